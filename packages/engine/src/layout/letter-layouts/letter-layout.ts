/** Long-press outputs by key. */
export type AlternatesByKey = Readonly<Record<string, string>>;

/** The letter keys of one language. Every list is space-separated and runs left to right on the screen. */
export type LetterLayout = {
  readonly rows: readonly string[];
  /** The language's own letters that have no key, most frequent first. */
  readonly alternates: AlternatesByKey;
  /** Letters of names and loanwords. They follow `alternates` in the popup. */
  readonly foreignAlternates?: AlternatesByKey;
  /** For scripts without capitals: shift gives each key's first alternate, or there is no shift key. */
  readonly shift?: 'firstAlternate' | 'none';
  /** Marks that the language adds to the period key's long-press popup. */
  readonly punctuation?: string;
  /** A key beside the space bar. */
  readonly bottomRowKey?: string;
  /** The label of the key that returns to the letters. */
  readonly label?: string;
};
