import type { Lexicon, LexiconEntry } from '../model';
import { COST_STEP, NO_NODE } from '../trie';
import type { LetterMap } from './letter-map';
import { addCost, getReadingKey, type Reading } from './reading';

/** In nats: above two missing accents, and below one letter that was typed in another form. */
const MAX_RESTORATION_COST = 3.5;
/** In nats. */
const RESTORATION_BONUS = 4;
/** In nats: about the 300 most frequent words. */
const MAX_FREQUENT_WORD_COST = 8;

/** Whether `reading` only adds accents or optional characters to the typed letters. */
function isRestoration(reading: Reading, typedKey: string, letterMap: LetterMap): boolean {
  const key = getReadingKey(reading);
  const hasOnlyCheapErrors = reading.cost - reading.languageCost < MAX_RESTORATION_COST;
  return (
    hasOnlyCheapErrors && key !== typedKey && letterMap.removeMarks(key) === letterMap.removeMarks(typedKey)
  );
}

/**
 * Input that is no word without its marks ("im") was typed so on purpose, and its restoration gets a bonus.
 * The restoration of a frequent word ("were") is only offered, because the context cannot tell them apart.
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
  if (isValid && !isFrequent) return readings;
  return readings.map((reading) => {
    if (!isRestoration(reading, key, letterMap)) return reading;
    return isValid ? { ...reading, isCorrectionTarget: false } : addCost(reading, -RESTORATION_BONUS);
  });
}
