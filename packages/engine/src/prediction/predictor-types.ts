import type { PreviousInput } from '../correction';
import type { LetterGeometry, Point, SwipePoint } from '../geometry';
import type { WordContext } from '../model';

export type TypedCharacter = {
  /** One code point, cased as in the field. */
  readonly character: string;
  /** The touch on the letter layer. Absent for long-press input, other layers and text already in the field. */
  readonly point?: Point;
};

export type TypedWord = {
  readonly context: WordContext;
  readonly characters: readonly TypedCharacter[];
  readonly geometry: LetterGeometry;
  /** What the strip showed for shorter prefixes of this word. As completions, these words rank lower. */
  readonly skippedWords?: readonly string[];
  readonly previousInput?: PreviousInput;
};

export type SwipedWord = {
  readonly context: WordContext;
  readonly points: readonly SwipePoint[];
  readonly geometry: LetterGeometry;
};

export type WordPrediction = {
  /**
   * Corrections, completions and the typed word if it is valid: best first, at most 5, with the typed
   * capitals applied. A candidate for a missed space contains a space.
   */
  readonly candidates: readonly string[];
  /** What a word separator replaces the typed word with, or null to keep it. A completion may outrank it. */
  readonly correction: string | null;
  /** The candidate or correction that replaces `previousInput` and its space too: "problem" for "pro lem". */
  readonly joinedWord?: string;
};

export type CommittedWord = {
  readonly context: WordContext;
  /** The word as committed. Text with a space counts as consecutive words. */
  readonly word: string;
  readonly timeMs: number;
  /** The taps that produced the word, from which the touch offset is learned. */
  readonly taps?: Pick<TypedWord, 'characters' | 'geometry'>;
};

/** Without a pack every query returns an empty result and nothing is learned. */
export type Predictor = {
  /**
   * The character to enter for the last of `characters`, which is not in the field yet: that character, or
   * a neighbouring key's if the touch was at the edge and only the neighbour continues the word well.
   */
  resolveTouch(typedWord: Pick<TypedWord, 'characters' | 'geometry'>): string;
  /** Reuses the search of the previous call for the characters that both have in common. */
  predictWord(typedWord: TypedWord): WordPrediction;
  /** At most 5 words, best first, in mid-sentence casing: the caller applies the shift state. */
  predictNextWords(context: WordContext): readonly string[];
  /** At most 5 words, best first, in mid-sentence casing. Accepts an unfinished path. */
  decodeSwipe(swipedWord: SwipedWord): readonly string[];
  /** Emoji for a word in any casing, best first. */
  getEmoji(word: string): readonly string[];
  /** Counts one use of the word and of its pair with the previous word. */
  learnWord(committedWord: CommittedWord): void;
  /** Reverts `learnWord` with the same argument, after an undone correction or a deleted swipe. */
  unlearnWord(committedWord: CommittedWord): void;
  /** Records an undone correction or a tap on the typed word: it is offered and never corrected again. */
  acceptWord(word: string, timeMs: number): void;
  /** Removes what was learned about a word. A word of the pack is also blocked: it is no longer offered. */
  forgetWord(word: string): void;
};
