/** Coordinates run from 0 to 1 across the keyboard's width and down its letter rows, and may overshoot. */
export type Point = { readonly x: number; readonly y: number };

export type SwipePoint = Point & { readonly timeMs: number };

/** The centre of a letter key. */
export type LetterKey = Point & {
  /** The key's lower-case output. */
  readonly letter: string;
  /** Other letters that this key gives by long-press or shift, such as accented forms. */
  readonly alternates: readonly string[];
};

/** Everything that the decoders know about a layout. */
export type LetterGeometry = {
  readonly keyWidth: number;
  readonly keyHeight: number;
  readonly keys: readonly LetterKey[];
};
