import type { LetterGeometry, Point } from '../geometry';
import type { ContextModel, Lexicon } from '../model';
import type { BeamSize } from './beam';
import { chooseCorrection, type TypedInput } from './choose-correction';
import { findSplits } from './find-splits';
import { createKeystroke, type Keystroke } from './keystroke';
import { LetterMap } from './letter-map';
import { compareReadings, type Reading } from './reading';
import { createReading, ReadingFinder } from './reading-finder';
import { TapSearch } from './tap-search';

export const PACK_BEAM: BeamSize = { width: 13, maxCount: 96 };
/** Narrower, because the pack's search covers every learned word that the pack lists. */
export const LEARNED_BEAM: BeamSize = { width: 9, maxCount: 16 };

export type TapDecoding = {
  /** Complete words and completions in ascending order of cost. A word may occur more than once. */
  readonly readings: readonly Reading[];
  readonly correction: Reading | null;
};

/** Decodes the taps of one word on one layout. */
export class TapDecoder {
  readonly letterMap: LetterMap;
  private readonly packSearch: TapSearch;
  private readonly learnedSearch: TapSearch;
  private readonly finder = new ReadingFinder();
  private vocabularyRevision: number;

  constructor(
    private readonly lexicon: Lexicon,
    geometry: LetterGeometry,
  ) {
    this.letterMap = new LetterMap(geometry, lexicon.pack.spelling);
    this.packSearch = new TapSearch(lexicon.pack.trie, this.letterMap, PACK_BEAM);
    this.learnedSearch = new TapSearch(lexicon.vocabulary.trie, this.letterMap, LEARNED_BEAM);
    this.vocabularyRevision = lexicon.vocabulary.revision;
  }

  /** @param points the touch of each letter of the typed key, where there was one */
  decode(model: ContextModel, typed: TypedInput, points: readonly (Point | undefined)[]): TapDecoding {
    const { lexicon, finder } = this;
    if (this.vocabularyRevision !== lexicon.vocabulary.revision) {
      this.vocabularyRevision = lexicon.vocabulary.revision;
      this.learnedSearch.reset();
    }
    const { key } = typed.entry;
    const keystrokes = this.createKeystrokes(key, points);
    const packFrontier = this.packSearch.search(keystrokes);
    const learnedFrontier = this.learnedSearch.search(keystrokes);

    const words = finder.findWords(model, packFrontier, learnedFrontier);
    if (lexicon.isSuggestible(typed.entry)) words.push(createReading(model, typed.entry, 0));
    if (!lexicon.isValid(typed.entry)) words.push(...findSplits(model, key, keystrokes, this.letterMap));
    words.sort(compareReadings);
    const completions = finder.findCompletions(model, key, packFrontier, learnedFrontier);
    return {
      readings: [...words, ...completions].sort(compareReadings),
      correction: chooseCorrection(model, typed, words),
    };
  }

  private createKeystrokes(key: string, points: readonly (Point | undefined)[]): Keystroke[] {
    const { vocabulary } = this.lexicon;
    return key
      .split('')
      .map((letter, index) =>
        createKeystroke(this.letterMap, letter, points[index], vocabulary.getTouchOffset(letter)),
      );
  }
}
