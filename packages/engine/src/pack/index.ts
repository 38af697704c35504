export { LanguagePack, openPack, toWordKey } from './language-pack';
export { NO_CONTEXT, NO_WORD_ID, SENTENCE_START_ID } from './ngram-table';
export * from './pack-content';
export { PackFormatError, WORD_FLAGS } from './pack-format';
