import type { Point } from '../geometry';
import { toWordKey } from '../pack';
import { NO_COST, quantizeProbability, type WordTrie } from '../trie';
import { ChangeLog } from './change-log';
import { LearnedBigrams, type LearnedSuccessors } from './learned-bigrams';
import { LearnedTrie } from './learned-trie';
import { TouchOffsets } from './touch-offsets';
import type { LearnedWordRow, TouchOffsetRow, VocabularyChanges, VocabularyRows } from './vocabulary-rows';

/** The number of most recently committed words over which recency is measured. */
export const RECENT_WORD_COUNT = 400;
/** The trie stores the cost of count ÷ this number, so that its costs do not change with the total count. */
export const TRIE_COUNT_SCALE = 1e7;
/** In the trie, a recent use counts this many times more, so that searches find it among equal counts. */
const RECENT_USE_WEIGHT = 3;

const NO_ROWS: VocabularyRows = { words: [], bigrams: [], touchOffsets: [], blockedWords: [] };

type WordRecord = { text: string; count: number; recentCount: number; isAccepted: boolean };
export type LearnedWord = Readonly<WordRecord>;

function getStoredCost({ count, recentCount, isAccepted }: LearnedWord): number {
  const weight = count + RECENT_USE_WEIGHT * recentCount + Number(isAccepted);
  return weight === 0 ? NO_COST : quantizeProbability(weight / TRIE_COUNT_SCALE);
}

/** The most recently used rows, oldest first. Rows of a bulk import share one time and are left out. */
function selectRecentRows(rows: readonly LearnedWordRow[]): LearnedWordRow[] {
  const times = Float64Array.from(rows, ({ lastUsed }) => lastUsed).sort();
  const cutoffTime = times[times.length - RECENT_WORD_COUNT - 1] ?? 0;
  return rows
    .filter(({ lastUsed }) => lastUsed > cutoffTime)
    .sort((first, second) => first.lastUsed - second.lastUsed);
}

/** One language's learned words, pairs, touch offsets and blocked words. Keys are those of `toWordKey`. */
export class LearnedVocabulary {
  /** Increases with every change, so that cached searches can be dropped. */
  revision = 0;
  /** The sum of all word counts. */
  totalCount = 0;
  private readonly words = new Map<string, WordRecord>();
  private readonly recentKeys: string[] = [];
  private readonly learnedTrie: LearnedTrie;
  private readonly bigrams: LearnedBigrams;
  private readonly touchOffsets = new TouchOffsets();
  private readonly blockedKeys = new Set<string>();
  private changeLog = new ChangeLog();

  constructor(
    readonly language: string,
    rows: VocabularyRows = NO_ROWS,
  ) {
    for (const row of rows.words) this.loadWord(row);
    this.bigrams = new LearnedBigrams(rows.bigrams);
    for (const row of rows.touchOffsets) this.touchOffsets.addSamples(row);
    for (const text of rows.blockedWords) this.blockedKeys.add(toWordKey(text, language));
    for (const { word } of selectRecentRows(rows.words)) {
      const key = toWordKey(word, language);
      const record = this.words.get(key);
      if (record?.recentCount !== 0) continue;
      record.recentCount = 1;
      this.recentKeys.push(key);
    }
    const storedCosts = new Map<string, number>();
    this.words.forEach((word, key) => storedCosts.set(key, getStoredCost(word)));
    this.learnedTrie = new LearnedTrie(storedCosts);
  }

  get trie(): WordTrie {
    return this.learnedTrie;
  }

  getWord(key: string): LearnedWord | undefined {
    return this.words.get(key);
  }

  isBlocked(key: string): boolean {
    return this.blockedKeys.has(key);
  }

  getSuccessors(prev: string): LearnedSuccessors | undefined {
    return this.bigrams.getSuccessors(prev);
  }

  /** The mean distance of this person's touches from the letter's key centre, in key widths and heights. */
  getTouchOffset(letter: string): Point {
    return this.touchOffsets.getOffset(letter);
  }

  /** Counts one use. `text` becomes the word's casing. */
  addUse(text: string, timeMs: number): void {
    const key = toWordKey(text, this.language);
    this.addCount(key, { word: text, count: 1, lastUsed: timeMs, isAccepted: false });
    this.recentKeys.push(key);
    this.updateWord(key, 1);
    if (this.recentKeys.length > RECENT_WORD_COUNT) this.removeRecentUse(0);
  }

  removeUse(text: string): void {
    const key = toWordKey(text, this.language);
    if (!this.words.get(key)?.count) return;
    this.addCount(key, { word: text, count: -1, lastUsed: 0, isAccepted: false });
    const recentIndex = this.recentKeys.lastIndexOf(key);
    if (recentIndex >= 0) this.removeRecentUse(recentIndex);
    else this.updateWord(key, 0);
  }

  acceptWord(text: string, timeMs: number): void {
    const key = toWordKey(text, this.language);
    this.addCount(key, { word: text, count: 0, lastUsed: timeMs, isAccepted: true });
    this.updateWord(key, 0);
  }

  forgetWord(key: string): void {
    this.totalCount -= this.words.get(key)?.count ?? 0;
    if (this.words.delete(key)) this.learnedTrie.setCost(key, NO_COST);
    while (this.recentKeys.includes(key)) this.recentKeys.splice(this.recentKeys.indexOf(key), 1);
    this.bigrams.removeWord(key);
    this.changeLog.forgetWord(key);
    this.revision += 1;
  }

  blockWord(text: string): void {
    this.blockedKeys.add(toWordKey(text, this.language));
    this.changeLog.blockWord(text);
    this.revision += 1;
  }

  addBigramCount(prev: string, next: string, increment: number): void {
    this.changeLog.addBigram({ prev, next, count: this.bigrams.addCount(prev, next, increment) });
    this.revision += 1;
  }

  addTouchSamples(increment: TouchOffsetRow): void {
    this.touchOffsets.addSamples(increment);
    this.changeLog.addTouchOffset(increment);
    this.revision += 1;
  }

  /** Returns the increments since the previous call, for the caller to persist. */
  takeChanges(): VocabularyChanges {
    const changes = this.changeLog.getChanges();
    this.changeLog = new ChangeLog();
    return changes;
  }

  private loadWord(row: LearnedWordRow): void {
    if (row.word === '' || row.count < 0 || (row.count === 0 && !row.isAccepted)) return;
    const key = toWordKey(row.word, this.language);
    const record = this.mergeRow(key, row);
    if (2 * row.count > record.count) record.text = row.word;
  }

  private mergeRow(key: string, { word, count, isAccepted }: LearnedWordRow): WordRecord {
    const record = this.words.get(key) ?? { text: word, count: 0, recentCount: 0, isAccepted: false };
    record.count += count;
    record.isAccepted ||= isAccepted;
    this.totalCount += count;
    this.words.set(key, record);
    return record;
  }

  private addCount(key: string, increment: LearnedWordRow): void {
    const record = this.mergeRow(key, increment);
    if (increment.count > 0) record.text = increment.word;
    this.changeLog.addWord(key, increment);
  }

  private removeRecentUse(recentIndex: number): void {
    const [key] = this.recentKeys.splice(recentIndex, 1);
    this.updateWord(key, -1);
  }

  private updateWord(key: string, recentCountIncrement: number): void {
    const record = this.words.get(key);
    if (!record) return;
    record.recentCount += recentCountIncrement;
    const storedCost = getStoredCost(record);
    if (storedCost === NO_COST) this.words.delete(key);
    this.learnedTrie.setCost(key, storedCost);
    this.revision += 1;
  }
}
