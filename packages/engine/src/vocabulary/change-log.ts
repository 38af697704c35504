import { addTouchOffsetRows } from './touch-offsets';
import type { LearnedBigramRow, LearnedWordRow, TouchOffsetRow, VocabularyChanges } from './vocabulary-rows';

/** Sums the increments that have not been reported yet. */
export class ChangeLog {
  private readonly words = new Map<string, { key: string; row: LearnedWordRow }>();
  private readonly bigrams = new Map<string, LearnedBigramRow>();
  private readonly touchOffsets = new Map<string, TouchOffsetRow>();
  private readonly forgottenWords = new Set<string>();
  private readonly blockedWords = new Set<string>();

  addWord(key: string, increment: LearnedWordRow): void {
    const pending = this.words.get(increment.word)?.row;
    const row = {
      word: increment.word,
      count: increment.count + (pending?.count ?? 0),
      lastUsed: Math.max(increment.lastUsed, pending?.lastUsed ?? 0),
      isAccepted: increment.isAccepted || pending?.isAccepted === true,
    };
    if (row.count === 0 && !row.isAccepted) this.words.delete(row.word);
    else this.words.set(row.word, { key, row });
  }

  addBigram({ prev, next, count: increment }: LearnedBigramRow): void {
    const key = `${prev} ${next}`;
    const count = increment + (this.bigrams.get(key)?.count ?? 0);
    if (count === 0) this.bigrams.delete(key);
    else this.bigrams.set(key, { prev, next, count });
  }

  addTouchOffset(increment: TouchOffsetRow): void {
    this.touchOffsets.set(
      increment.letter,
      addTouchOffsetRows(increment, this.touchOffsets.get(increment.letter)),
    );
  }

  /** Also drops the word's pending increments, because deletions are applied before increments. */
  forgetWord(key: string): void {
    this.forgottenWords.add(key);
    for (const [text, pending] of this.words) {
      if (pending.key === key) this.words.delete(text);
    }
    for (const [bigramKey, { prev, next }] of this.bigrams) {
      if (prev === key || next === key) this.bigrams.delete(bigramKey);
    }
  }

  blockWord(text: string): void {
    this.blockedWords.add(text);
  }

  getChanges(): VocabularyChanges {
    return {
      words: [...this.words.values()].map(({ row }) => row),
      bigrams: [...this.bigrams.values()],
      touchOffsets: [...this.touchOffsets.values()],
      blockedWords: [...this.blockedWords],
      forgottenWords: [...this.forgottenWords],
    };
  }
}
