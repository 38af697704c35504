import type { LetterGeometry, Point } from '../../geometry';
import { getLanguage } from '../../languages';
import { createLayout, getLetterGeometry } from '../../layout';
import type { LanguagePack } from '../../pack';
import { createVocabulary } from '../../test-support';
import type { LearnedVocabulary, VocabularyRows } from '../../vocabulary';
import { createPredictor, type Predictor, type TypedWord, type WordContext, type WordPrediction } from '..';

type TypistOptions = { readonly secondaryPacks?: readonly LanguagePack[]; readonly rows?: VocabularyRows };
/** Touch offsets in key sizes, by the index of the letter. */
type Offsets = Readonly<Record<number, Point>>;

/** A context in the middle of a sentence. */
export function createContext(...previousWords: string[]): WordContext {
  return { previousWords, startsSentence: false };
}

/** Drives a predictor with touches on the pack language's own layout. */
export class TestTypist {
  readonly vocabulary: LearnedVocabulary;
  readonly predictor: Predictor;
  readonly geometry: LetterGeometry;
  private timeMs = 0;

  constructor(pack: LanguagePack, { secondaryPacks, rows }: TypistOptions = {}) {
    this.vocabulary = createVocabulary(pack.language, rows);
    this.predictor = createPredictor({ pack, secondaryPacks, vocabulary: this.vocabulary });
    this.geometry = getLetterGeometry(createLayout({ language: getLanguage(pack.language) }));
  }

  /** The last word of `text` is typed, and the others are its context. */
  createTypedWord(text: string, offsets: Offsets = {}): TypedWord {
    const { geometry } = this;
    const previousWords = text.split(' ');
    const characters = [...(previousWords.pop() ?? '')].map((character, index) => {
      const key = geometry.keys.find(({ letter }) => letter === character.toLowerCase());
      const { x, y } = offsets[index] ?? { x: 0, y: 0 };
      return {
        character,
        point: key && { x: key.x + x * geometry.keyWidth, y: key.y + y * geometry.keyHeight },
      };
    });
    return { context: createContext(...previousWords), characters, geometry };
  }

  predictWord(text: string, offsets?: Offsets): WordPrediction {
    return this.predictor.predictWord(this.createTypedWord(text, offsets));
  }

  predictNextWords(text: string): readonly string[] {
    return this.predictor.predictNextWords(createContext(...text.split(' ')));
  }

  /** Commits each word of `text` unchanged. */
  learnText(text: string, repeatCount: number = 1): void {
    const words = text.split(' ');
    for (let repeat = 0; repeat < repeatCount; repeat += 1) {
      words.forEach((word, index) => {
        this.timeMs += 1;
        this.predictor.learnWord({
          context: createContext(...words.slice(0, index)),
          word,
          timeMs: this.timeMs,
        });
      });
    }
  }
}
