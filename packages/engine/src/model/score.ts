import type { LearnedSuccessors } from '../vocabulary';

/** The pack's word frequencies weigh as much as this many typed words. */
export const UNIGRAM_PRIOR_COUNT = 8000;
/** The pack's successors of a word weigh as much as this many typed uses of that word. */
const BIGRAM_PRIOR_COUNT = 8;
/** Moved from each learned pair's count to the pack, because most pairs that occur once never recur. */
const BIGRAM_DISCOUNT = 0.8;

/** Combines a word's probability in context, its frequency, and its share of the recent words. */
export function computeScore(bigramProbability: number, unigramProbability: number, recency: number): number {
  return 0.6 * bigramProbability + 0.3 * unigramProbability + 0.1 * recency;
}

export function blendUnigram(count: number, totalCount: number, packProbability: number): number {
  return (count + UNIGRAM_PRIOR_COUNT * packProbability) / (totalCount + UNIGRAM_PRIOR_COUNT);
}

/** Pitman-Yor smoothing: the pack keeps most of its weight after a word whose successors keep changing. */
export function blendBigram(count: number, successors: LearnedSuccessors, packProbability: number): number {
  const packWeight = BIGRAM_PRIOR_COUNT + BIGRAM_DISCOUNT * successors.distinctCount;
  const learnedWeight = Math.max(0, count - BIGRAM_DISCOUNT);
  return (learnedWeight + packWeight * packProbability) / (successors.totalCount + BIGRAM_PRIOR_COUNT);
}
