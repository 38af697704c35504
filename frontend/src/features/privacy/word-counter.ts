import { toLowerCase } from '@keyloom/engine/text';
import type { VocabularyChanges } from '@keyloom/engine/vocabulary';

type WordEntry = {
  count: number;
  lowerWord: string;
  /** By the lower-case next word. Shared by every casing of the word. */
  nextCounts: Map<string, number>;
};

/** Sums the words and pairs of many texts of one language. */
export class WordCounter {
  private readonly entries = new Map<string, WordEntry>();
  private readonly nextCountsByWord = new Map<string, Map<string, number>>();

  constructor(
    private readonly language: string,
    private readonly isAccepted: boolean,
  ) {}

  addPhrase(words: readonly string[]): void {
    let nextCounts: Map<string, number> | undefined;
    for (const word of words) {
      const entry = this.entries.get(word) ?? this.addEntry(word);
      entry.count += 1;
      nextCounts?.set(entry.lowerWord, (nextCounts.get(entry.lowerWord) ?? 0) + 1);
      nextCounts = entry.nextCounts;
    }
  }

  getChanges(): VocabularyChanges {
    const { isAccepted } = this;
    return {
      // Imported words have no time of use, which keeps them out of the recency score.
      words: [...this.entries].map(([word, { count }]) => ({ word, count, lastUsed: 0, isAccepted })),
      bigrams: [...this.nextCountsByWord].flatMap(([prev, nextCounts]) =>
        [...nextCounts].map(([next, count]) => ({ prev, next, count })),
      ),
      touchOffsets: [],
      blockedWords: [],
      forgottenWords: [],
    };
  }

  private addEntry(word: string): WordEntry {
    const lowerWord = toLowerCase(word, this.language);
    const nextCounts = this.nextCountsByWord.get(lowerWord) ?? new Map<string, number>();
    const entry = { count: 0, lowerWord, nextCounts };
    this.nextCountsByWord.set(lowerWord, nextCounts);
    this.entries.set(word, entry);
    return entry;
  }
}
