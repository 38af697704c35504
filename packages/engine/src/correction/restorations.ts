import type { Lexicon, LexiconEntry } from '../model';
import { COST_STEP, NO_NODE } from '../trie';
import { ERROR_COSTS } from './error-costs';
import type { LetterMap } from './letter-map';
import { addCost, getErrorCost, getReadingKey, type Reading } from './reading';

/** In nats. */
const RESTORATION_BONUS = 4;
/** In nats: about the 300 most frequent words. */
const MAX_FREQUENT_WORD_COST = 8;

/**
 * Input that is no word without its marks ("im") was typed so on purpose, and its restoration gets a bonus.
 * The restoration of a frequent word ("were") is only offered, because the context cannot tell them apart.
 * Whoever omits one accent omits them all, so a restoration costs as much as one missing accent.
 */
export function weighRestorations(
  lexicon: Lexicon,
  letterMap: LetterMap,
  typedEntry: LexiconEntry,
  readings: readonly Reading[],
): readonly Reading[] {
  const { key, node } = typedEntry;
  const isValid = lexicon.isValid(typedEntry);
  const isFrequent =
    node !== NO_NODE && lexicon.pack.trie.wordCosts[node] * COST_STEP <= MAX_FREQUENT_WORD_COST;
  // Where marks are composed from keys, as in Vietnamese, people type them all.
  const isKept = isFrequent || (isValid && lexicon.rules.syllables !== null);
  return readings.map((reading) => {
    if (!letterMap.addsOnlyMarks(key, getReadingKey(reading))) return reading;
    if (isKept) return { ...reading, isCorrectionTarget: false };
    const errorCost = ERROR_COSTS.missingAccent - (isValid ? 0 : RESTORATION_BONUS);
    return addCost(reading, errorCost - getErrorCost(reading));
  });
}
