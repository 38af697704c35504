import {
  getUnknownWordCost,
  isFirstWord,
  type ContextModel,
  type Lexicon,
  type LexiconEntry,
} from '../model';
import { NO_NODE } from '../trie';
import { getEditDistance } from './edit-distance';
import { getReadingKey, type Reading } from './reading';
import type { Casing } from './typed-casing';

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

const JOINER_PATTERN = /[^\p{L}\p{M}]/gu;
const DIGIT_PATTERN = /\p{N}/u;

export type TypedInput = { readonly text: string; readonly entry: LexiconEntry; readonly casing: Casing };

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
    lexicon.isSecondaryWord(text) ||
    (entry.node === NO_NODE && isCompound(lexicon, entry.key))
  );
}

function isFrequentTypo({ node, learnedWord }: LexiconEntry, { entries }: Reading): boolean {
  const correctionCount = entries.length === 1 ? (entries[0].learnedWord?.count ?? 0) : 0;
  return node === NO_NODE && correctionCount >= TYPO_COUNT_RATIO * (learnedWord?.count ?? 0);
}

/** The cost that a reading must undercut to replace the typed word. */
function getCostLimit(model: ContextModel, { entry, casing }: TypedInput, reading: Reading): number {
  const { lexicon } = model;
  const hasDeliberateCapital =
    casing === 'upper' || (casing === 'capitalized' && !isFirstWord(model.context));
  const isRareSplit = reading.entries.length > 1 && reading.languageCost > MAX_FREQUENT_PAIR_COST;
  const margin =
    (hasDeliberateCapital ? MARGINS.deliberateCapital : 0) + (isRareSplit ? MARGINS.rareSplit : 0);
  const unknownCost = getUnknownWordCost(lexicon.pack, entry.key);
  if (!lexicon.isValid(entry) || isFrequentTypo(entry, reading)) return unknownCost - margin;

  const typedCost = model.getCost(entry);
  if (reading.languageCost > typedCost - MIN_SCORE_ADVANTAGE) return -Infinity;
  return Math.min(unknownCost, typedCost - MARGINS.validWord) - margin;
}

/**
 * Decides on auto-correction.
 * @param readings complete words in ascending order of cost
 */
export function chooseCorrection(
  model: ContextModel,
  typed: TypedInput,
  readings: readonly Reading[],
): Reading | null {
  const { lexicon } = model;
  // A suppressed word is not a target, but as the best reading it prevents a correction to the next best.
  const reading = readings.find(
    (candidate) =>
      getReadingKey(candidate) !== typed.entry.key &&
      (candidate.isCorrectionTarget || lexicon.isSuppressed(candidate.entries[0])),
  );
  if (!reading?.isCorrectionTarget || reading.cost >= getCostLimit(model, typed, reading)) return null;
  if (isProtected(lexicon, typed)) return null;
  return getEditDistance(typed.entry.key, getReadingKey(reading)) <= MAX_EDIT_DISTANCE ? reading : null;
}
