export type { LearnedSuccessors } from './learned-bigrams';
export { LearnedVocabulary } from './learned-vocabulary';
export { RECENT_WORD_COUNT, TRIE_COUNT_SCALE, type LearnedWord } from './learned-words';
export type * from './vocabulary-page';
export type * from './vocabulary-rows';
