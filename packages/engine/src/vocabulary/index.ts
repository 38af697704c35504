export type { LearnedSuccessors } from './learned-bigrams';
export {
  LearnedVocabulary,
  RECENT_WORD_COUNT,
  TRIE_COUNT_SCALE,
  type LearnedWord,
} from './learned-vocabulary';
export type * from './vocabulary-rows';
