import {
  getUnknownWordCost,
  isFirstWord,
  type ContextModel,
  type Lexicon,
  type LexiconEntry,
} from '../model';
import { NO_NODE } from '../trie';
import { getEditDistance } from './edit-distance';
import type { LetterMap } from './letter-map';
import { getErrorCost, getReadingKey, type Reading } from './reading';
import type { TypedInput } from './typed-casing';

const MAX_EDIT_DISTANCE = 2;
/** A correction needs at least twice the typed word's score. */
const MIN_SCORE_ADVANTAGE = Math.log(2);
/** A learned word is still a typo if its correction has been typed this many times as often. */
const TYPO_COUNT_RATIO = 10;

/** In nats: how much better than the typed word a correction must be. */
const MARGINS = {
  validWord: 2,
  /** A capital that was typed on purpose suggests a name or an abbreviation. */
  deliberateCapital: 4,
  /** Two words written as one are often a new compound, unless the pair is frequent. */
  rareSplit: 6,
};
const MAX_FREQUENT_PAIR_COST = 12;
/** In nats. Cheaper errors are missing marks and touches off a key's centre; the others are misspellings. */
const MIN_MISSPELLING_COST = 4;
/** With sparse n-grams, the misspelling of an uncommon word adds this share of its cost to the margin. */
const SPARSE_MISSPELLING_WEIGHT = 0.5;
/** In nats: about the 1,000 most frequent words. */
const MAX_COMMON_WORD_COST = 9.5;

const JOINER_PATTERN = /[^\p{L}\p{M}]/gu;
const DIGIT_PATTERN = /\p{N}/u;
const LETTER_RUN_PATTERN = /(.)\1{2,}/g;

/** Whether every part between apostrophes and hyphens is a word, as in "left-over". */
function isCompound(lexicon: Lexicon, key: string): boolean {
  const parts = key.replace(JOINER_PATTERN, ' ').split(' ');
  return parts.length > 1 && parts.every((part) => lexicon.isValid(lexicon.getEntry(part)));
}

function isProtected(lexicon: Lexicon, { text, entry, casing }: TypedInput): boolean {
  return (
    entry.learnedWord?.isAccepted === true ||
    casing === 'mixed' ||
    lexicon.isSuppressed(entry) ||
    DIGIT_PATTERN.test(text) ||
    (entry.node === NO_NODE && isCompound(lexicon, entry.key))
  );
}

/** Whether a word's letter is repeated for emphasis, as in "sooo" and "heyy". "alll" for "all" is a typo. */
function isEmphatic(lexicon: Lexicon, letterMap: LetterMap, typedKey: string, key: string): boolean {
  const plainKey = typedKey.replace(LETTER_RUN_PATTERN, '$1');
  if (plainKey === typedKey) {
    const lastLetter = key.slice(-1);
    return typedKey === key + lastLetter && letterMap.getInfo(lastLetter).isVowel;
  }
  const isWord = plainKey.length === 1 || lexicon.isValid(lexicon.getEntry(plainKey));
  return isWord && typedKey.replace(LETTER_RUN_PATTERN, '$1$1') !== key;
}

function isFrequentTypo({ node, learnedWord }: LexiconEntry, { entries }: Reading): boolean {
  const correctionCount = entries.length === 1 ? (entries[0].learnedWord?.count ?? 0) : 0;
  return node === NO_NODE && correctionCount >= TYPO_COUNT_RATIO * (learnedWord?.count ?? 0);
}

/** The margin for reading the input as a misspelling. It is infinite if only a touch error is plausible. */
function getMisspellingMargin(lexicon: Lexicon, entry: LexiconEntry, reading: Reading): number {
  const errorCost = getErrorCost(reading);
  if (errorCost < MIN_MISSPELLING_COST) return 0;
  const isUnlistedLetter = entry.key.length === 1 && entry.node === NO_NODE;
  if (isUnlistedLetter || lexicon.isChatWord(entry)) return Infinity;
  const { isSparse } = lexicon.pack.ngrams;
  if (entry.node !== NO_NODE) return isSparse || lexicon.rules.syllables ? Infinity : 0;
  return isSparse && reading.languageCost > MAX_COMMON_WORD_COST ? SPARSE_MISSPELLING_WEIGHT * errorCost : 0;
}

function getMargin(
  { lexicon, context }: ContextModel,
  { entry, casing }: TypedInput,
  reading: Reading,
): number {
  const hasDeliberateCapital = casing === 'upper' || (casing === 'capitalized' && !isFirstWord(context));
  const isRareSplit = reading.entries.length > 1 && reading.languageCost > MAX_FREQUENT_PAIR_COST;
  return (
    (hasDeliberateCapital ? MARGINS.deliberateCapital : 0) +
    (isRareSplit ? MARGINS.rareSplit : 0) +
    getMisspellingMargin(lexicon, entry, reading)
  );
}

/** The cost that a reading and its margin must undercut to replace the typed word. */
function getCostLimit(
  model: ContextModel,
  entry: LexiconEntry,
  reading: Reading,
  isRestoration: boolean,
): number {
  const { lexicon } = model;
  const unknownCost = getUnknownWordCost(lexicon.pack, entry.key);
  if (!lexicon.isValid(entry) || isFrequentTypo(entry, reading)) return unknownCost;

  const typedCost = model.getCost(entry);
  if (reading.languageCost > typedCost - MIN_SCORE_ADVANTAGE) return -Infinity;
  return Math.min(isRestoration ? Infinity : unknownCost, typedCost - MARGINS.validWord);
}

/**
 * Decides on auto-correction.
 * @param readings complete words in ascending order of cost
 */
export function chooseCorrection(
  model: ContextModel,
  letterMap: LetterMap,
  typed: TypedInput,
  readings: readonly Reading[],
): Reading | null {
  const { lexicon } = model;
  const typedKey = typed.entry.key;
  // A suppressed word is not a target, but as the best reading it prevents a correction to the next best.
  const reading = readings.find(
    (candidate) =>
      getReadingKey(candidate) !== typedKey &&
      (candidate.isCorrectionTarget || lexicon.isSuppressed(candidate.entries[0])),
  );
  if (!reading?.isCorrectionTarget) return null;

  const key = getReadingKey(reading);
  const isRestoration = letterMap.addsOnlyMarks(typedKey, key);
  const costLimit = getCostLimit(model, typed.entry, reading, isRestoration);
  if (reading.cost + getMargin(model, typed, reading) >= costLimit) return null;
  if (isProtected(lexicon, typed) || isEmphatic(lexicon, letterMap, typedKey, key)) return null;
  if (getEditDistance(typedKey, key) > MAX_EDIT_DISTANCE) return null;
  const isOtherLanguage = isRestoration
    ? lexicon.isSecondaryPhrase(model.context.previousWords, typed.text, reading.entries[0])
    : lexicon.isSecondaryWord(typed.text);
  return isOtherLanguage ? null : reading;
}
