/** Probabilities, or unnormalised weights, by word. */
export type Distribution = Map<string, number>;

export type WeightedDistribution = readonly [distribution: Distribution, weight: number];

export function addWeight(distribution: Distribution, word: string, weight: number): void {
  distribution.set(word, (distribution.get(word) ?? 0) + weight);
}

export function sumWeights(distribution: Distribution): number {
  let sum = 0;
  for (const weight of distribution.values()) sum += weight;
  return sum;
}

export function mapWeights(
  distribution: Distribution,
  getWeight: (weight: number, word: string) => number,
): Distribution {
  const result: Distribution = new Map();
  for (const [word, weight] of distribution) result.set(word, getWeight(weight, word));
  return result;
}

export function filterWords(distribution: Distribution, isIncluded: (word: string) => boolean): Distribution {
  const result: Distribution = new Map();
  for (const [word, weight] of distribution) if (isIncluded(word)) result.set(word, weight);
  return result;
}

export function normalizeWeights(distribution: Distribution): Distribution {
  const sum = sumWeights(distribution);
  return mapWeights(distribution, (weight) => weight / sum);
}

export function countWords(words: Iterable<string>): Distribution {
  const counts: Distribution = new Map();
  for (const word of words) addWeight(counts, word, 1);
  return counts;
}

/** The normalised weighted sum of `components`. An empty component has no effect. */
export function mixDistributions(components: readonly WeightedDistribution[]): Distribution {
  const mixture: Distribution = new Map();
  for (const [distribution, weight] of components) {
    for (const [word, probability] of distribution) addWeight(mixture, word, weight * probability);
  }
  const sum = sumWeights(mixture);
  for (const [word, weight] of mixture) mixture.set(word, weight / sum);
  return mixture;
}

/** Entries by descending weight. Ties are in code unit order, so the result is independent of insertion order. */
export function sortByWeight(distribution: Distribution): [word: string, weight: number][] {
  return [...distribution].sort((first, second) => second[1] - first[1] || (first[0] < second[0] ? -1 : 1));
}
