export { capitalize, toAllCapitals, toLowerCase, toUpperCase } from './casing';
export { foldCase, foldForSearch } from './folding';
export {
  containsEmoji,
  countGraphemes,
  getFirstGrapheme,
  getLastGrapheme,
  splitGraphemes,
} from './graphemes';
export { findWordSpans, isWordJoiner, splitWords, startsWithWordCharacter, type WordSpan } from './words';
