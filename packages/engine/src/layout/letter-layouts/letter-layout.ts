/** The letter keys of one language. Every list is space-separated and runs left to right on the screen. */
export type LetterLayout = {
  readonly rows: readonly string[];
  /** Long-press outputs by key. */
  readonly alternates?: Readonly<Record<string, string>>;
  /** For scripts without capitals: shift gives each key's first alternate. */
  readonly shift?: 'firstAlternate' | 'none';
  /** Marks that the language adds to the period key's long-press popup. */
  readonly punctuation?: string;
  /** The label of the key that returns to the letters. */
  readonly label?: string;
};
