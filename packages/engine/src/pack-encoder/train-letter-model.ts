import { getLetterTrigrams, LETTER_CLASS_COUNT } from '../pack/letter-model';
import { quantizeProbability } from '../trie';

/** The weight of the shorter history, in observations. */
const PRIOR_COUNT = 8;

function estimateProbabilities(trigrams: readonly number[], order: number): Float64Array {
  if (order === 0) return Float64Array.of(1 / LETTER_CLASS_COUNT);
  const lowerOrder = estimateProbabilities(trigrams, order - 1);
  const counts = new Float64Array(LETTER_CLASS_COUNT ** order);
  const historyCounts = new Float64Array(LETTER_CLASS_COUNT ** (order - 1));
  for (const trigram of trigrams) {
    const ngram = trigram % counts.length;
    counts[ngram] += 1;
    historyCounts[Math.floor(ngram / LETTER_CLASS_COUNT)] += 1;
  }
  return counts.map(
    (count, ngram) =>
      (count + PRIOR_COUNT * lowerOrder[ngram % lowerOrder.length]) /
      (historyCounts[Math.floor(ngram / LETTER_CLASS_COUNT)] + PRIOR_COUNT),
  );
}

/** Letter trigram costs over word types, each counted once, because unknown words resemble rare ones. */
export function trainLetterModel(
  keys: readonly string[],
  symbolByLetter: ReadonlyMap<string, number>,
): Uint8Array {
  const trigrams = keys.flatMap((key) => getLetterTrigrams(key, symbolByLetter));
  return Uint8Array.from(estimateProbabilities(trigrams, 3), quantizeProbability);
}
