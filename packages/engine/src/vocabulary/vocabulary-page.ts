import type { TouchOffsetRow } from './vocabulary-rows';

/** The sum of a word's stored rows, under its most used casing. */
export type StoredWord = { readonly word: string; readonly count: number; readonly isAccepted: boolean };

/** The stored pairs whose first words lie between `firstKey` and `lastKey`, inclusive. */
export type BigramPage = {
  readonly firstKey: string;
  readonly lastKey: string;
  /**
   * For each first word: a line feed, the word, and then each successor and its count, all separated by spaces,
   * as in "\ngood day 3 night 1\nthe cat 2". Text takes a tenth of the heap of objects, and loads without parsing.
   */
  readonly text: string;
};

/** A part of a stored vocabulary, small enough to load between two touches. */
export type VocabularyPage = {
  readonly blockedWords?: readonly string[];
  readonly touchOffsets?: readonly TouchOffsetRow[];
  /** Words load fastest in alphabetical order, across pages too. */
  readonly words?: readonly StoredWord[];
  /** The most recently used words, newest first. Only words that have been loaded count. */
  readonly recentWords?: readonly string[];
  readonly bigrams?: BigramPage;
};
