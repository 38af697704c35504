import type { LearnedBigramRow } from './vocabulary-rows';

/** Bounds the work per key after a word such as "the", which collects thousands of successors. */
const MAX_FREQUENT_COUNT = 48;

type Bigram = { readonly prev: string; readonly next: string; count: number };

export type LearnedSuccessors = {
  readonly totalCount: number;
  /** The number of different successors. */
  readonly distinctCount: number;
  /** The most frequent successors, in descending order of count. */
  readonly frequentBigrams: readonly LearnedBigramRow[];
};

type Successors = { totalCount: number; distinctCount: number; readonly frequentBigrams: Bigram[] };

export function getBigramKey(prev: string, next: string): string {
  return `${prev} ${next}`;
}

function updateFrequentBigrams(frequentBigrams: Bigram[], bigram: Bigram): void {
  const oldIndex = frequentBigrams.indexOf(bigram);
  if (oldIndex >= 0) frequentBigrams.splice(oldIndex, 1);
  if (bigram.count === 0) return;
  let index = frequentBigrams.length;
  while (index > 0 && frequentBigrams[index - 1].count <= bigram.count) index -= 1;
  frequentBigrams.splice(index, 0, bigram);
  if (frequentBigrams.length > MAX_FREQUENT_COUNT) frequentBigrams.pop();
}

export class LearnedBigrams {
  private readonly bigrams = new Map<string, Bigram>();
  private readonly successors = new Map<string, Successors>();

  getCount(prev: string, next: string): number {
    return this.bigrams.get(getBigramKey(prev, next))?.count ?? 0;
  }

  getSuccessors(prev: string): LearnedSuccessors | undefined {
    return this.successors.get(prev);
  }

  /** Returns the applied increment, which differs from `increment` where the count would be negative. */
  addCount(prev: string, next: string, increment: number): number {
    const key = getBigramKey(prev, next);
    const bigram = this.bigrams.get(key) ?? { prev, next, count: 0 };
    const appliedIncrement = Math.max(increment, -bigram.count);
    if (appliedIncrement === 0) return 0;
    const successors = this.successors.get(prev) ?? { totalCount: 0, distinctCount: 0, frequentBigrams: [] };
    this.successors.set(prev, successors);
    successors.totalCount += appliedIncrement;
    if (bigram.count === 0) {
      this.bigrams.set(key, bigram);
      successors.distinctCount += 1;
    }
    bigram.count += appliedIncrement;
    if (bigram.count === 0) {
      this.bigrams.delete(key);
      successors.distinctCount -= 1;
    }
    updateFrequentBigrams(successors.frequentBigrams, bigram);
    return appliedIncrement;
  }

  removeWord(key: string): void {
    this.bigrams.forEach(({ prev, next, count }) => {
      if (prev === key || next === key) this.addCount(prev, next, -count);
    });
  }
}
