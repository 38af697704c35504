/** A learned word of one language. */
export type LearnedWordRow = {
  readonly word: string;
  readonly count: number;
  /** Milliseconds since the epoch. */
  readonly lastUsed: number;
  /** The user confirmed the spelling, or it is a contact's name: it is offered and never corrected. */
  readonly isAccepted: boolean;
};

/** Both words are lower case. */
export type LearnedBigramRow = { readonly prev: string; readonly next: string; readonly count: number };

/** Sums of the distances from a key's centre to its touches, in key widths and key heights. */
export type TouchOffsetRow = {
  readonly letter: string;
  readonly sampleCount: number;
  readonly sumX: number;
  readonly sumY: number;
};

export type VocabularyRows = {
  readonly words: readonly LearnedWordRow[];
  readonly bigrams: readonly LearnedBigramRow[];
  readonly touchOffsets: readonly TouchOffsetRow[];
  /** Pack words that the user removed from the suggestions, in their mid-sentence casing. */
  readonly blockedWords: readonly string[];
};

/**
 * What changed since the last report. First delete `forgottenWords` (lower case; match any casing) with
 * their bigrams. Then add every count and sum, which may be zero or negative, to the stored row, keep the
 * greater `lastUsed`, and combine `isAccepted` with OR. A row left with no count and no flag is deleted.
 * `blockedWords` are added to the stored ones.
 */
export type VocabularyChanges = VocabularyRows & { readonly forgottenWords: readonly string[] };
