import type { LearnedSuccessors } from '../vocabulary';

/** The pack's word frequencies weigh as much as this many typed words. */
export const UNIGRAM_PRIOR_COUNT = 8000;
/** The pack's successors of a word weigh as much as this many typed uses of that word. */
const BIGRAM_PRIOR_COUNT = 8;
/** Subtracted from each learned count, because most words and pairs that occur once do not recur. */
const COUNT_DISCOUNT = 0.8;

/** Combines a word's probability in context, its frequency, and its share of the recent words. */
export function computeScore(bigramProbability: number, unigramProbability: number, recency: number): number {
  return 0.6 * bigramProbability + 0.3 * unigramProbability + 0.1 * recency;
}

function discountCount(count: number): number {
  return Math.max(0, count - COUNT_DISCOUNT);
}

export function blendUnigram(count: number, totalCount: number, packProbability: number): number {
  return (discountCount(count) + UNIGRAM_PRIOR_COUNT * packProbability) / (totalCount + UNIGRAM_PRIOR_COUNT);
}

/** Pitman-Yor smoothing: the pack keeps most of its weight after a word whose successors keep changing. */
export function blendBigram(count: number, successors: LearnedSuccessors, packProbability: number): number {
  const packWeight = BIGRAM_PRIOR_COUNT + COUNT_DISCOUNT * successors.distinctCount;
  return (discountCount(count) + packWeight * packProbability) / (successors.totalCount + BIGRAM_PRIOR_COUNT);
}
