import {
  applyCasing,
  compareReadings,
  findJoin,
  getCasing,
  getReadingKey,
  ReadingFinder,
  repairCasing,
  TapDecoder,
  type PreviousInput,
  type Reading,
  type TypedInput,
} from '../correction';
import type { LetterGeometry, Point } from '../geometry';
import { ContextModel, type Lexicon, type WordContext } from '../model';
import { SwipeDecoder } from '../swipe';
import { NO_NODE } from '../trie';
import { countTouches, countWords, getStoredText, isLearnableWord, MAX_WORD_LENGTH } from './learning';
import type {
  CommittedWord,
  Predictor,
  SwipedWord,
  TypedCharacter,
  TypedWord,
  WordPrediction,
} from './predictor-types';

const MAX_CANDIDATE_COUNT = 5;

export const NO_PREDICTION: WordPrediction = { candidates: [], correction: null };

function joinCharacters(characters: readonly TypedCharacter[]): string {
  return characters.map(({ character }) => character).join('');
}

function getPoints(characters: readonly TypedCharacter[]): (Point | undefined)[] {
  return characters.map(({ point }) => point);
}

export class PackPredictor implements Predictor {
  private readonly nextWordFinder = new ReadingFinder();
  private tapDecoder: TapDecoder | undefined;
  private swipeDecoder: SwipeDecoder | undefined;

  constructor(private readonly lexicon: Lexicon) {}

  resolveTouch({ characters, geometry }: Pick<TypedWord, 'characters' | 'geometry'>): string {
    const { lexicon } = this;
    const { character, point } = characters[characters.length - 1];
    const text = joinCharacters(characters);
    const key = lexicon.toKey(text);
    const isEligible =
      point !== undefined &&
      key.length === characters.length &&
      key.length <= MAX_WORD_LENGTH &&
      key.endsWith(character) &&
      !lexicon.isSecondaryPrefix(text);
    return isEligible ? this.getTapDecoder(geometry).resolveLastTouch(key, getPoints(characters)) : character;
  }

  predictWord({
    context,
    characters,
    geometry,
    skippedWords = [],
    previousInput,
  }: TypedWord): WordPrediction {
    if (characters.length === 0 || characters.length > MAX_WORD_LENGTH) return NO_PREDICTION;
    const { lexicon } = this;
    const text = joinCharacters(characters).normalize('NFC');
    const entry = lexicon.getEntry(lexicon.toKey(text));
    const typed = { text, entry, casing: getCasing(text, lexicon.pack.language) };
    // Normalization can merge characters, after which the touches no longer line up with the letters.
    const points = entry.key.length === characters.length ? getPoints(characters) : [];
    const skippedKeys = skippedWords.map((word) => lexicon.toKey(word));
    const model = new ContextModel(lexicon, context);
    const decoder = this.getTapDecoder(geometry);
    const { readings, correction } = decoder.decode(model, typed, points, skippedKeys);

    const correctedText = correction
      ? this.formatCandidate(model, correction, typed)
      : repairCasing(model, typed);
    const selected = this.selectReadings(readings);
    const candidates = selected.map((reading) => this.formatCandidate(model, reading, typed));
    const prediction = { candidates, correction: correctedText === text ? null : correctedText };

    const join =
      previousInput && typed.casing === 'lower' && findJoin(model, decoder.letterMap, previousInput, entry);
    if (!join) return prediction;
    const rank = selected.filter(({ cost }) => cost < join.cost).length;
    return this.insertJoin(prediction, join, rank, previousInput);
  }

  predictNextWords(context: WordContext): readonly string[] {
    const readings = this.nextWordFinder.findCompletions(new ContextModel(this.lexicon, context), '');
    return this.selectReadings(readings.sort(compareReadings)).map((reading) => this.getReadingText(reading));
  }

  decodeSwipe({ context, points, geometry }: SwipedWord): readonly string[] {
    if (this.swipeDecoder?.geometry !== geometry)
      this.swipeDecoder = new SwipeDecoder(this.lexicon, geometry);
    const candidates = this.swipeDecoder.decode(context, points).slice(0, MAX_CANDIDATE_COUNT);
    return candidates.map(({ entry }) => this.lexicon.getText(entry));
  }

  getEmoji(word: string): readonly string[] {
    return this.lexicon.pack.getEmoji(word);
  }

  learnWord(committedWord: CommittedWord): void {
    this.countUse(committedWord, 1);
  }

  unlearnWord(committedWord: CommittedWord): void {
    this.countUse(committedWord, -1);
  }

  acceptWord(word: string, timeMs: number): void {
    if (isLearnableWord(word))
      this.lexicon.vocabulary.acceptWord(getStoredText(this.lexicon, word, false), timeMs);
  }

  forgetWord(word: string): void {
    const { lexicon } = this;
    const entry = lexicon.getEntry(lexicon.toKey(word));
    lexicon.vocabulary.forgetWord(entry.key);
    // Any other word is gone already. Blocking it would keep a copy, and stop a learned typo from being corrected.
    if (entry.node !== NO_NODE) lexicon.vocabulary.blockWord(lexicon.getText(entry));
  }

  private insertJoin(
    { candidates, correction }: WordPrediction,
    join: Reading,
    rank: number,
    previousInput: PreviousInput,
  ): WordPrediction {
    const { language } = this.lexicon.pack;
    const casing = getCasing(previousInput.text, language);
    const joinedWord = applyCasing(this.getReadingText(join), casing, language);
    const allCandidates = [...candidates.slice(0, rank), joinedWord, ...candidates.slice(rank)];
    return {
      candidates: allCandidates.slice(0, MAX_CANDIDATE_COUNT),
      correction: rank === 0 && join.isCorrectionTarget ? joinedWord : correction,
      joinedWord,
    };
  }

  private countUse(committedWord: CommittedWord, increment: 1 | -1): void {
    countWords(this.lexicon, committedWord, increment);
    const { word, taps } = committedWord;
    if (taps)
      countTouches(
        this.lexicon,
        this.getTapDecoder(taps.geometry).letterMap,
        word,
        taps.characters,
        increment,
      );
  }

  private getTapDecoder(geometry: LetterGeometry): TapDecoder {
    if (this.tapDecoder?.letterMap.geometry !== geometry)
      this.tapDecoder = new TapDecoder(this.lexicon, geometry);
    return this.tapDecoder;
  }

  /** The first distinct readings that may be offered. */
  private selectReadings(rankedReadings: readonly Reading[]): Reading[] {
    const selected = new Map<string, Reading>();
    for (const reading of rankedReadings) {
      if (selected.size === MAX_CANDIDATE_COUNT) break;
      if (this.lexicon.isSuggestible(reading.entries[0])) selected.set(getReadingKey(reading), reading);
    }
    return [...selected.values()];
  }

  private getReadingText({ entries }: Reading): string {
    return entries.map((entry) => this.lexicon.getText(entry)).join(' ');
  }

  private formatCandidate(model: ContextModel, reading: Reading, typed: TypedInput): string {
    if (getReadingKey(reading) === typed.entry.key) return repairCasing(model, typed);
    return applyCasing(this.getReadingText(reading), typed.casing, this.lexicon.pack.language);
  }
}
