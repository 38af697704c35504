import type { LearnedBigramRow } from './vocabulary-rows';

/** Bounds the work per key after a word such as "the", which collects thousands of successors. */
const MAX_FREQUENT_COUNT = 48;

/** The words that the user has typed after one word. */
export class LearnedSuccessors {
  totalCount = 0;
  /** The most frequent successors, in descending order of count. */
  readonly frequentKeys: string[] = [];
  private readonly countByKey = new Map<string, number>();

  get distinctCount(): number {
    return this.countByKey.size;
  }

  getCount(key: string): number {
    return this.countByKey.get(key) ?? 0;
  }

  /** Returns the applied increment, which differs from `increment` where the count would be negative. */
  addCount(key: string, increment: number): number {
    const oldCount = this.getCount(key);
    const count = Math.max(0, oldCount + increment);
    this.totalCount += count - oldCount;
    if (count > 0) this.countByKey.set(key, count);
    else this.countByKey.delete(key);

    const { frequentKeys } = this;
    const oldIndex = oldCount > 0 ? frequentKeys.indexOf(key) : -1;
    if (oldIndex >= 0) frequentKeys.splice(oldIndex, 1);
    if (count > 0) this.insertFrequentKey(key, count);
    return count - oldCount;
  }

  private insertFrequentKey(key: string, count: number): void {
    const { frequentKeys } = this;
    let index = frequentKeys.length;
    while (index > 0 && this.getCount(frequentKeys[index - 1]) < count) index -= 1;
    if (index === MAX_FREQUENT_COUNT) return;
    frequentKeys.splice(index, 0, key);
    if (frequentKeys.length > MAX_FREQUENT_COUNT) frequentKeys.pop();
  }
}

/** Loaded rows are only grouped by their first word, and indexed when that word is first typed. */
export class LearnedBigrams {
  private readonly unindexedRows = new Map<string, LearnedBigramRow[]>();
  private readonly successorsByPrev = new Map<string, LearnedSuccessors>();

  constructor(rows: readonly LearnedBigramRow[]) {
    for (const row of rows) {
      const group = this.unindexedRows.get(row.prev);
      if (group) group.push(row);
      else this.unindexedRows.set(row.prev, [row]);
    }
  }

  getSuccessors(prev: string): LearnedSuccessors | undefined {
    const rows = this.unindexedRows.get(prev);
    if (rows) {
      this.unindexedRows.delete(prev);
      const successors = this.createSuccessors(prev);
      for (const { next, count } of rows) successors.addCount(next, count);
    }
    return this.successorsByPrev.get(prev);
  }

  /** Returns the applied increment. */
  addCount(prev: string, next: string, increment: number): number {
    return (this.getSuccessors(prev) ?? this.createSuccessors(prev)).addCount(next, increment);
  }

  removeWord(key: string): void {
    this.unindexedRows.delete(key);
    this.successorsByPrev.delete(key);
    this.successorsByPrev.forEach((successors) => successors.addCount(key, -Infinity));
    this.unindexedRows.forEach((rows, prev) => {
      this.unindexedRows.set(
        prev,
        rows.filter(({ next }) => next !== key),
      );
    });
  }

  private createSuccessors(prev: string): LearnedSuccessors {
    const successors = new LearnedSuccessors();
    this.successorsByPrev.set(prev, successors);
    return successors;
  }
}
