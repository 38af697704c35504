import { findWordNode, NO_COST, NO_NODE, quantizeProbability } from '../trie';
import { LearnedTrie } from './learned-trie';

/** The number of most recently committed words over which recency is measured. */
export const RECENT_WORD_COUNT = 400;
/** The trie stores the cost of count ÷ this number, so that its costs do not change with the total count. */
export const TRIE_COUNT_SCALE = 1e7;
/** In the trie, a recent use counts this many times more, so that searches find it among equal counts. */
const RECENT_USE_WEIGHT = 3;

export type LearnedWord = {
  readonly text: string;
  readonly count: number;
  readonly recentCount: number;
  readonly isAccepted: boolean;
};

/** The counts are in the trie's typed arrays. Only a word with capitals, a flag or a recent use takes heap. */
export class LearnedWords {
  readonly trie = new LearnedTrie();
  totalCount = 0;
  private readonly textByKey = new Map<string, string>();
  private readonly acceptedKeys = new Set<string>();
  /** Oldest first. */
  private recentKeys: string[] = [];
  private readonly recentCountByKey = new Map<string, number>();

  getWord(key: string): LearnedWord | undefined {
    const node = findWordNode(this.trie, key);
    if (node === NO_NODE) return undefined;
    return {
      text: this.textByKey.get(key) ?? key,
      count: this.trie.counts[node],
      recentCount: this.recentCountByKey.get(key) ?? 0,
      isAccepted: this.acceptedKeys.has(key),
    };
  }

  /** `text` becomes the word's casing. */
  setText(key: string, text: string): void {
    if (text === key) this.textByKey.delete(key);
    else this.textByKey.set(key, text);
  }

  acceptWord(key: string): void {
    this.acceptedKeys.add(key);
    this.addCount(key, 0);
  }

  /** Also updates the word's cost in the trie. A word that does not fit in the trie's alphabet is left out. */
  addCount(key: string, increment: number): void {
    if (!this.trie.selectWord(key)) return;
    this.totalCount += increment;
    const recentWeight = RECENT_USE_WEIGHT * (this.recentCountByKey.get(key) ?? 0);
    const weight = this.trie.addCount(increment) + recentWeight + (this.acceptedKeys.has(key) ? 1 : 0);
    this.trie.setCost(weight === 0 ? NO_COST : quantizeProbability(weight / TRIE_COUNT_SCALE));
  }

  addRecentUse(key: string): void {
    this.recentKeys.push(key);
    this.addRecentCount(key, 1);
    if (this.recentKeys.length > RECENT_WORD_COUNT) this.removeRecentUseAt(0);
  }

  /** Adds a use before all others, unless the list is full or has the word already. */
  addOldestRecentUse(key: string): void {
    if (this.recentKeys.length === RECENT_WORD_COUNT || this.recentCountByKey.has(key)) return;
    this.recentKeys.unshift(key);
    this.addRecentCount(key, 1);
  }

  removeLatestRecentUse(key: string): void {
    const index = this.recentKeys.lastIndexOf(key);
    if (index >= 0) this.removeRecentUseAt(index);
  }

  removeWord(key: string): void {
    const word = this.getWord(key);
    if (!word) return;
    this.textByKey.delete(key);
    this.acceptedKeys.delete(key);
    this.recentCountByKey.delete(key);
    this.recentKeys = this.recentKeys.filter((recentKey) => recentKey !== key);
    this.addCount(key, -word.count);
  }

  private removeRecentUseAt(index: number): void {
    const [key] = this.recentKeys.splice(index, 1);
    this.addRecentCount(key, -1);
  }

  private addRecentCount(key: string, increment: number): void {
    const recentCount = (this.recentCountByKey.get(key) ?? 0) + increment;
    if (recentCount === 0) this.recentCountByKey.delete(key);
    else this.recentCountByKey.set(key, recentCount);
    this.addCount(key, 0);
  }
}
