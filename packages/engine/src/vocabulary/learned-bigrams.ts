import type { BigramPage } from './vocabulary-page';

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

/** The fields of the line of `prev` after the word itself: each successor, followed by its count. */
function readSuccessorFields({ firstKey, lastKey, text }: BigramPage, prev: string): string[] {
  const start = firstKey <= prev && prev <= lastKey ? text.indexOf(`\n${prev} `) : -1;
  if (start < 0) return [];
  const end = text.indexOf('\n', start + 1);
  return text.slice(start + prev.length + 2, end < 0 ? text.length : end).split(' ');
}

/** Stored pairs stay in their pages. A word's successors are indexed when that word is first typed. */
export class LearnedBigrams {
  private readonly pages: BigramPage[] = [];
  private readonly successorsByPrev = new Map<string, LearnedSuccessors>();

  /** @param forgottenKeys words whose stored pairs are skipped */
  constructor(private readonly forgottenKeys: ReadonlySet<string>) {}

  loadPage(page: BigramPage): void {
    this.pages.push(page);
    this.successorsByPrev.forEach((successors, prev) => this.addStoredCounts(successors, page, prev));
  }

  getSuccessors(prev: string): LearnedSuccessors | undefined {
    const successors = this.indexSuccessors(prev);
    return successors.distinctCount > 0 ? successors : undefined;
  }

  /** Returns the applied increment. */
  addCount(prev: string, next: string, increment: number): number {
    return this.indexSuccessors(prev).addCount(next, increment);
  }

  removeWord(key: string): void {
    this.successorsByPrev.delete(key);
    this.successorsByPrev.forEach((successors) => successors.addCount(key, -Infinity));
  }

  private indexSuccessors(prev: string): LearnedSuccessors {
    let successors = this.successorsByPrev.get(prev);
    if (!successors) {
      successors = new LearnedSuccessors();
      for (const page of this.pages) this.addStoredCounts(successors, page, prev);
      this.successorsByPrev.set(prev, successors);
    }
    return successors;
  }

  private addStoredCounts(successors: LearnedSuccessors, page: BigramPage, prev: string): void {
    const fields = this.forgottenKeys.has(prev) ? [] : readSuccessorFields(page, prev);
    for (let index = 0; index < fields.length; index += 2) {
      if (!this.forgottenKeys.has(fields[index]))
        successors.addCount(fields[index], Number(fields[index + 1]));
    }
  }
}
