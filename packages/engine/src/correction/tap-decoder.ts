import type { LetterGeometry, Point } from '../geometry';
import { getLearnedCostOffset, type ContextModel, type Lexicon, type LexiconEntry } from '../model';
import type { BeamSize, Frontier } from './beam';
import { chooseCorrection } from './choose-correction';
import { findSplits } from './find-splits';
import { createKeystroke, type Keystroke } from './keystroke';
import { LetterMap } from './letter-map';
import { addCost, compareReadings, getReadingKey, type Reading } from './reading';
import { createReading, ReadingFinder } from './reading-finder';
import { resolveTouch } from './resolve-touch';
import { weighRestorations } from './restorations';
import { TapSearch } from './tap-search';
import type { TypedInput } from './typed-casing';

const PACK_BEAM: BeamSize = { width: 16, maxCount: 176 };
/** Narrower, because the pack's search covers every learned word that the pack lists. */
const LEARNED_BEAM: BeamSize = { width: 9, maxCount: 16 };

/** Short input is usually unfinished, and long input finished: completions gain or lose this many nats a letter. */
const COMPLETION_COST_PER_LETTER = 0.5;
const NEUTRAL_LETTER_COUNT = 5;
/** In nats. A word that was offered and not taken stays in front only if it is far more probable than the rest. */
const SKIPPED_COMPLETION_COST = 4;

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
  decode(
    model: ContextModel,
    typed: TypedInput,
    points: readonly (Point | undefined)[],
    skippedKeys: readonly string[],
  ): TapDecoding {
    const { finder } = this;
    const { key } = typed.entry;
    const keystrokes = this.createKeystrokes(key, points);
    const packFrontier = this.packSearch.search(keystrokes);
    const learnedFrontier = this.searchLearnedWords(keystrokes);

    const words = this.rankWords(
      model,
      typed.entry,
      keystrokes,
      finder.findWords(model, packFrontier, learnedFrontier),
    );

    const completionCost = COMPLETION_COST_PER_LETTER * (key.length - NEUTRAL_LETTER_COUNT);
    const completions = finder.findCompletions(model, key, packFrontier, learnedFrontier).map((reading) => {
      const skipCost = skippedKeys.includes(getReadingKey(reading)) ? SKIPPED_COMPLETION_COST : 0;
      return addCost(reading, completionCost + skipCost);
    });
    const correction = chooseCorrection(model, this.letterMap, typed, words);
    const typedReading = createReading(model, typed.entry, Math.min(0, completionCost));
    return {
      readings: [typedReading, ...words, ...completions].sort(compareReadings),
      correction: correction && this.keepsDeliberateLetters(key, correction) ? correction : null,
    };
  }

  /** The letter that the last touch of `typedKey` stands for. */
  resolveLastTouch(typedKey: string, points: readonly (Point | undefined)[]): string {
    const { pack, vocabulary } = this.lexicon;
    const keystrokes = this.createKeystrokes(typedKey, points);
    const prefix = keystrokes.slice(0, -1);
    return resolveTouch(keystrokes[prefix.length], this.letterMap, [
      { trie: pack.trie, frontier: this.packSearch.search(prefix), costOffset: 0 },
      {
        trie: vocabulary.trie,
        frontier: this.searchLearnedWords(prefix),
        costOffset: getLearnedCostOffset(vocabulary),
      },
    ]);
  }

  /** Ranks the search's readings together with the splits of an invalid word. */
  private rankWords(
    model: ContextModel,
    typedEntry: LexiconEntry,
    keystrokes: readonly Keystroke[],
    readings: readonly Reading[],
  ): Reading[] {
    const { lexicon, letterMap } = this;
    const splits = lexicon.isValid(typedEntry)
      ? []
      : findSplits(model, typedEntry.key, keystrokes, letterMap);
    const weighedReadings = weighRestorations(lexicon, letterMap, typedEntry, readings);
    return [...weighedReadings, ...splits].sort(compareReadings);
  }

  /** An accent from a long-press may be corrected to another accent, but never removed. */
  private keepsDeliberateLetters(typedKey: string, correction: Reading): boolean {
    const { letterMap } = this;
    return (
      correction.entries.reduce((count, { key }) => count + letterMap.countDeliberateLetters(key), 0) >=
      letterMap.countDeliberateLetters(typedKey)
    );
  }

  private searchLearnedWords(keystrokes: readonly Keystroke[]): Frontier {
    const { revision } = this.lexicon.vocabulary;
    if (this.vocabularyRevision !== revision) this.learnedSearch.reset();
    this.vocabularyRevision = revision;
    return this.learnedSearch.search(keystrokes);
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
