export { ContextModel, getLearnedCostOffset } from './context-model';
export { Lexicon, type LexiconEntry } from './lexicon';
export { appendWord, getPreviousKey, isFirstWord, type WordContext } from './word-context';
export { getUnknownWordCost } from './unknown-word';
