export { LetterMap, type LetterInfo } from './letter-map';
export { compareReadings, getReadingKey, type Reading } from './reading';
export { findJoin, type PreviousInput } from './find-join';
export { ReadingFinder } from './reading-finder';
export { TapDecoder } from './tap-decoder';
export { applyCasing, getCasing, repairCasing, type TypedInput } from './typed-casing';
