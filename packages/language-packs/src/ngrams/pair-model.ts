import { addWeight, mapWeights, sumWeights, type Distribution } from '../vocabulary/distribution';
import type { Sentences } from '../vocabulary/evidence';
import { BackoffModel } from './backoff-model';

const FITTING_ITERATION_COUNT = 4;
/** A word with this many listed successors is followed by one of them half as often as the maximum. */
const HALF_COVERAGE_PAIR_COUNT = 3;
const MAXIMUM_COVERAGE = 0.8;

function getCoverage(pairCount: number): number {
  return (MAXIMUM_COVERAGE * pairCount) / (pairCount + HALF_COVERAGE_PAIR_COUNT);
}

/**
 * Estimates bigram probabilities from pairs of keys that have no counts. Iterative proportional fitting weighs
 * the pairs so that each word occurs as often as `unigrams` says, both as the first word and as the second.
 */
export function createPairModel(pairs: Sentences, unigrams: Distribution): BackoffModel {
  const successorSets = new Map<string, Set<string>>();
  for (const [first, second] of pairs) {
    if (first === second || !unigrams.has(first) || !unigrams.has(second)) continue;
    successorSets.set(first, (successorSets.get(first) ?? new Set<string>()).add(second));
  }

  function estimateSuccessors(words: ReadonlySet<string>, weights: Distribution): Distribution {
    const successors = new Map([...words].map((word) => [word, weights.get(word) ?? 0]));
    const scale = getCoverage(words.size) / sumWeights(successors);
    return mapWeights(successors, (weight) => scale * weight);
  }

  let weights = unigrams;
  for (let iteration = 0; iteration < FITTING_ITERATION_COUNT; iteration += 1) {
    const marginals = mapWeights(unigrams, (probability) => (1 - MAXIMUM_COVERAGE) * probability);
    for (const [first, words] of successorSets) {
      for (const [word, probability] of estimateSuccessors(words, weights)) {
        addWeight(marginals, word, probability * Number(unigrams.get(first)));
      }
    }
    weights = mapWeights(
      weights,
      (weight, word) => (weight * Number(unigrams.get(word))) / Number(marginals.get(word)),
    );
  }

  const conditionals = new Map<string, Distribution>();
  for (const [first, words] of successorSets) {
    const backoffProbability = 1 - getCoverage(words.size);
    const successors = mapWeights(
      estimateSuccessors(words, weights),
      (probability, word) => probability + backoffProbability * Number(unigrams.get(word)),
    );
    conditionals.set(first, successors);
  }
  return new BackoffModel(unigrams, conditionals);
}
