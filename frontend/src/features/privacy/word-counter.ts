import { toLowerCase } from '@keyloom/engine/text';
import type { LearnedBigramRow, LearnedWordRow, VocabularyChanges } from '@keyloom/engine/vocabulary';

type Mutable<Row> = { -readonly [Field in keyof Row]: Row[Field] };

/** Sums the words and pairs of many texts of one language. */
export class WordCounter {
  private readonly words = new Map<string, Mutable<LearnedWordRow>>();
  private readonly bigrams = new Map<string, Mutable<LearnedBigramRow>>();

  constructor(
    private readonly language: string,
    private readonly isAccepted: boolean,
  ) {}

  addPhrase(words: readonly string[]): void {
    let prev: string | null = null;
    for (const word of words) {
      // Imported words have no time of use, which keeps them out of the recency score.
      const wordRow = this.words.get(word) ?? { word, count: 0, lastUsed: 0, isAccepted: this.isAccepted };
      wordRow.count += 1;
      this.words.set(word, wordRow);

      const next = toLowerCase(word, this.language);
      if (prev !== null) {
        const bigramRow = this.bigrams.get(`${prev} ${next}`) ?? { prev, next, count: 0 };
        bigramRow.count += 1;
        this.bigrams.set(`${prev} ${next}`, bigramRow);
      }
      prev = next;
    }
  }

  getChanges(): VocabularyChanges {
    return {
      words: [...this.words.values()],
      bigrams: [...this.bigrams.values()],
      touchOffsets: [],
      blockedWords: [],
      forgottenWords: [],
    };
  }
}
