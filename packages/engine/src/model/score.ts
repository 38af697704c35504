/** The weight of a word's probability in context, of its frequency, and of its share of the recent words. */
export function computeScore(bigramProbability: number, unigramProbability: number, recency: number): number {
  return 0.6 * bigramProbability + 0.3 * unigramProbability + 0.1 * recency;
}

/** Blends a learned relative frequency with the pack's probability, which counts as `priorCount` uses. */
export function blendProbability(
  count: number,
  totalCount: number,
  packProbability: number,
  priorCount: number,
): number {
  return (count + priorCount * packProbability) / (totalCount + priorCount);
}
