import { addWeight, normalizeWeights, type Distribution } from './distribution';

const CASING_COUNT_EXPONENT = 2;
const EXTENSION_COUNT_EXPONENT = 0.6;
const LENGTH_EXPONENT = -2;
/** Shorter words are prefixes of many unrelated words. */
const MINIMUM_STEM_LENGTH = 3;

/**
 * Estimates probabilities for a word list that has no counts. Frequent words tend to be short, to be listed in
 * several casings and to be the beginning of many other words.
 */
export function estimateLexiconPrior(lexiconForms: ReadonlyMap<string, readonly string[]>): Distribution {
  const extensionCounts: Distribution = new Map();
  for (const key of lexiconForms.keys()) {
    for (let length = MINIMUM_STEM_LENGTH; length < key.length; length += 1) {
      const stem = key.slice(0, length);
      if (lexiconForms.has(stem)) addWeight(extensionCounts, stem, 1);
    }
  }

  const weights: Distribution = new Map();
  for (const [key, forms] of lexiconForms) {
    const casingCount = forms.length + Number(forms.includes(key));
    const weight =
      casingCount ** CASING_COUNT_EXPONENT *
      (1 + (extensionCounts.get(key) ?? 0)) ** EXTENSION_COUNT_EXPONENT *
      Math.max(key.length, MINIMUM_STEM_LENGTH + 2) ** LENGTH_EXPONENT;
    weights.set(key, weight);
  }
  return normalizeWeights(weights);
}
