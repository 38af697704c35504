export type LayerName = 'letters' | 'symbols' | 'moreSymbols' | 'number' | 'phone' | 'date';

export type FieldType = 'text' | 'url' | 'email' | 'password' | 'number' | 'phone' | 'date';

/** A letter, digit or symbol. The input session picks `shiftedText` while shift is on. */
export type CharacterAction = {
  readonly type: 'character';
  readonly text: string;
  readonly shiftedText: string;
};

/** Text that is inserted exactly as given: an emoji, a snippet or a custom key's output. */
export type TextAction = { readonly type: 'text'; readonly text: string };

export type KeyAction =
  | CharacterAction
  | TextAction
  | { readonly type: 'layer'; readonly layer: LayerName }
  | { readonly type: 'space' }
  | { readonly type: 'backspace' }
  | { readonly type: 'enter' }
  | { readonly type: 'shift' }
  | { readonly type: 'emoji' }
  | { readonly type: 'globe' };

/** A key, or one entry of a key's long-press popup. The labels are empty where an icon is drawn. */
export type KeyOption = { readonly action: KeyAction; readonly label: string; readonly shiftedLabel: string };

/** Selects the key's colour in a theme. */
export type KeyRole = 'character' | 'function' | 'space' | 'enter';

export type Key = KeyOption & {
  /** Unique in its layout: a letter key's lower-case letter, a function key's action type. */
  readonly id: string;
  readonly role: KeyRole;
  /** A fraction of the keyboard's width. */
  readonly width: number;
  /** The long-press popup. The first entry is selected when it opens. */
  readonly alternates: readonly KeyOption[];
  /** The small label in the key's corner, or an empty string. */
  readonly hint: string;
  /** Whether a long-press lists the languages: true for the globe key, and for the comma key in its position. */
  readonly hasLanguageMenu: boolean;
};

export type KeyRow = {
  readonly kind: 'fifth' | 'letters' | 'symbols' | 'bottom';
  /** Left to right in every language. A row whose widths sum to less than 1 is centred. */
  readonly keys: readonly Key[];
};

export type Layout = { readonly layer: LayerName; readonly rows: readonly KeyRow[] };

export type CustomKeyText = { readonly label: string; readonly output: string };

/** A custom key in the long-press popup of the key whose id is `keyId`. */
export type LongPressKey = CustomKeyText & { readonly keyId: string };
