export { indexEmojiKeywords, type EmojiKeywordIndex, type EmojiKeywordTable } from './emoji-keywords';
export { buildKeywordIndex, EMOJI_WEIGHT, type KeywordIndex, type WeightedText } from './keyword-index';
export { rankDocuments } from './rank-documents';
export { foldTerm, getEmojiKey, splitTerms } from './terms';
