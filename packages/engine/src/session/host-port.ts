import type { FieldType } from '../layout';

/** `newline` inserts a line break. The others are performed by the host app. */
export type EnterAction = 'newline' | 'done' | 'go' | 'next' | 'previous' | 'search' | 'send';

export type Capitalization = 'none' | 'sentences' | 'words' | 'characters';

/** What the focused field asks of the keyboard. */
export type FieldTraits = {
  readonly fieldType: FieldType;
  readonly enterAction: EnterAction;
  readonly capitalization: Capitalization;
  /** False when the field turns correction off, as user-name and code fields do. */
  readonly allowsAutocorrect: boolean;
  /** Android's `IME_FLAG_NO_PERSONALIZED_LEARNING`. */
  readonly isIncognito: boolean;
  /** A numeric password: `fieldType` is `password`, and the number layer is shown. */
  readonly isNumericPassword?: boolean;
};

export const DEFAULT_FIELD_TRAITS: FieldTraits = {
  fieldType: 'text',
  enterAction: 'newline',
  capitalization: 'sentences',
  allowsAutocorrect: true,
  isIncognito: false,
};

/** The text around the cursor. A host may give only the nearest part of `textBefore` and `textAfter`. */
export type FieldText = {
  readonly textBefore: string;
  readonly selectedText: string;
  readonly textAfter: string;
};

/** The host sends one after edits and after every outside change. They may be late or merged, but stay in order. */
export type FieldSnapshot = {
  /** The host takes a new id whenever a field gains focus. */
  readonly sessionId: number;
  /** The `editNumber` of the last edit that the host had handled when it read the text, or 0. */
  readonly editNumber: number;
  /** Null when the field cannot be read. */
  readonly text: FieldText | null;
};

/**
 * There is no composing text. An operation that deletes names the text that it expects before the cursor, so an
 * outside change that the keyboard has not seen yet cannot make it delete something else. The expectation holds
 * when nothing is selected and the text before the cursor ends with `expectedText`, as far as the host can read it.
 */
export type EditOperation =
  /** Inserts `text` in place of the selection. */
  | { readonly type: 'insert'; readonly text: string }
  /** Replaces `expectedText` with `text`. If the expectation fails, inserts `fallbackText` unless it is empty. */
  | {
      readonly type: 'replace';
      readonly expectedText: string;
      readonly text: string;
      readonly fallbackText: string;
    }
  /** Deletes `expectedText`. If it is empty or the expectation fails, performs the platform's own backspace. */
  | { readonly type: 'delete'; readonly expectedText: string }
  /**
   * Moves over `expectedText`, whose signed length in UTF-16 code units is `offset`, or stays if other text is
   * there. If it is empty, acts as an arrow key: collapses the selection or moves by one character.
   */
  | { readonly type: 'moveCursor'; readonly offset: number; readonly expectedText: string }
  | { readonly type: 'performAction'; readonly action: Exclude<EnterAction, 'newline'> };

/** The host drops an edit whose `sessionId` is not the focused field's. `editNumber` counts from 1 in each field. */
export type TextEdit = EditOperation & { readonly sessionId: number; readonly editNumber: number };

export type TextInputPort = { applyEdit(edit: TextEdit): void };
