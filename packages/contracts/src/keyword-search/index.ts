export { createEmojiKeywordLookup, getEmojiKey, type EmojiKeywordTable } from './emoji-keyword-lookup';
export {
  buildKeywordIndex,
  createIndexLookup,
  type KeywordIndex,
  type KeywordLookup,
  type WeightedText,
} from './keyword-index';
export { rankDocuments } from './rank-documents';
export { removeDiacritics, splitTerms } from './terms';
