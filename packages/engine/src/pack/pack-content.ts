/** Stands for the start of a sentence in the history of a bigram or trigram. */
export const SENTENCE_START = '<s>';

export type PackSource = {
  readonly name: string;
  readonly license: string;
  readonly version?: string;
  readonly credit?: string;
  readonly url?: string;
};

/** One entry per lower-case spelling: "may" and "May" are one word with a case variant. */
export type PackWord = {
  /** The usual mid-sentence casing, such as "the", "I'm", "London" or "iPhone". */
  readonly text: string;
  /** Unigram probability of all casings together, in (0, 1]. */
  readonly probability: number;
  /** Other valid mid-sentence casings. A word typed in one of them keeps it. */
  readonly caseVariants?: readonly string[];
  /** Never suggested, never a correction, and never corrected away. */
  readonly isOffensive?: boolean;
  /** Left alone when typed and offered as a completion, but never an auto-correction. */
  readonly isCompletionOnly?: boolean;
};

/** The successors of one history. `encodePack` derives the back-off weight from the remaining mass. */
export type PackNgramContext = {
  /** One word for bigrams; two, oldest first, for trigrams. Each is a word's `text` or `SENTENCE_START`. */
  readonly history: readonly [string] | readonly [string, string];
  /** Pairs of a word's `text` and P(word | history). The probabilities sum to less than 1. */
  readonly successors: readonly (readonly [text: string, probability: number])[];
};

/** A misspelling pattern, such as "f" typed for "ph". Each side has one to three lower-case letters. */
export type ConfusionRule = { readonly typed: string; readonly intended: string };

export type SpellingRules = {
  /**
   * Groups of lower-case letters that people type for each other, such as "يیى" or "её". Letters that
   * differ only by a combining mark ("e", "é") and a key's alternates need no group.
   */
  readonly letterEquivalences: readonly string[];
  /** Characters inside words that people omit, such as the apostrophe, the hyphen and U+200C. */
  readonly optionalCharacters: string;
  /** Vowel letters, which misspellings substitute, omit and insert more often than other letters. */
  readonly vowels: string;
  /** Directional: list both directions of a symmetric confusion. */
  readonly confusionRules: readonly ConfusionRule[];
};

/** The input of `encodePack`. All text is in NFC, and apostrophes are U+0027. */
export type PackContent = {
  /** BCP 47 code. */
  readonly language: string;
  readonly version: number;
  readonly attribution: readonly PackSource[];
  readonly words: readonly PackWord[];
  readonly ngrams: readonly PackNgramContext[];
  /** Emoji by lower-case keyword, best first. */
  readonly emojiByKeyword: ReadonlyMap<string, readonly string[]>;
  readonly spelling: SpellingRules;
};
