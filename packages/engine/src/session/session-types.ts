import type { FontStyle } from '../fonts';
import type { LetterGeometry, Point, SwipePoint } from '../geometry';
import type { Language } from '../languages';
import type { LayerName, TextAction } from '../layout';
import type { Predictor } from '../prediction';
import type { FieldPolicy } from './field-policy';
import type { FieldSnapshot, FieldTraits, TextInputPort } from './host-port';

export type ShiftState = 'off' | 'manual' | 'automatic' | 'locked';

export type Suggestion = {
  /** Plain text, without the font style. */
  readonly text: string;
  /** `typed` is the word as typed, `shortcut` an expansion. */
  readonly kind: 'typed' | 'word' | 'shortcut' | 'emoji';
  /** Whether space applies it. The strip shows it in bold. */
  readonly isAutomatic: boolean;
};

export type SuggestionStrip = {
  /** At most 3, in reading order: the best is at index 1 whenever there are two or more. */
  readonly words: readonly Suggestion[];
  /** At most 2. */
  readonly emoji: readonly Suggestion[];
  /** The predictor's ranking, best first, at most 5. */
  readonly candidates: readonly string[];
};

/** Every `KeyAction` except `emoji` and `globe` is also an input event. */
export type InputEvent =
  /** `point` is the touch on a letter key, from `toLetterPoint`. */
  | {
      readonly type: 'character';
      readonly text: string;
      readonly shiftedText?: string;
      readonly point?: Point;
    }
  | TextAction
  | { readonly type: 'space' }
  | { readonly type: 'enter' }
  | { readonly type: 'backspace' }
  | { readonly type: 'deleteWords'; readonly wordCount: number }
  /** Positive counts move towards the end of the text. */
  | { readonly type: 'moveCursor'; readonly characterCount: number }
  /** Touch-down and lift-off. A character typed between them makes the key momentary. */
  | { readonly type: 'shift' }
  | { readonly type: 'shiftRelease' }
  | { readonly type: 'layer'; readonly layer: LayerName }
  | { readonly type: 'layerRelease' }
  /** An unfinished path: the strip shows its best word. */
  | { readonly type: 'swipeProgress'; readonly points: readonly SwipePoint[] }
  | { readonly type: 'swipeCancel' }
  | { readonly type: 'swipe'; readonly points: readonly SwipePoint[] }
  | { readonly type: 'selectSuggestion'; readonly suggestion: Suggestion }
  | { readonly type: 'forgetSuggestion'; readonly suggestion: Suggestion };

export type TypingSettings = {
  readonly autocorrect: boolean;
  readonly prediction: boolean;
  readonly emojiSuggest: boolean;
  readonly swipe: boolean;
  readonly autoCapitalize: boolean;
  readonly doubleSpacePeriod: boolean;
  readonly incognito: boolean;
  readonly fontStyle: FontStyle;
};

export const DEFAULT_TYPING_SETTINGS: TypingSettings = {
  autocorrect: true,
  prediction: true,
  emojiSuggest: true,
  swipe: true,
  autoCapitalize: true,
  doubleSpacePeriod: true,
  incognito: false,
  fontStyle: 'none',
};

export type TextShortcut = { readonly trigger: string; readonly expansion: string };

export type SessionConfiguration = {
  readonly language: Language;
  readonly geometry: LetterGeometry;
  readonly predictor: Predictor;
  readonly settings: TypingSettings;
  readonly shortcuts: readonly TextShortcut[];
};

export type InputSessionOptions = SessionConfiguration & {
  readonly host: TextInputPort;
  /** Called with the plain text of each finished word, except in password fields. */
  readonly onWordCommitted?: (word: string) => void;
  /** Called after the session has changed the predictor's vocabulary. */
  readonly onVocabularyChanged?: () => void;
};

/** A field keeps its identity until its value changes, so it can serve as a store selector. */
export type SessionState = {
  readonly shift: ShiftState;
  readonly layer: LayerName;
  readonly traits: FieldTraits;
  readonly policy: FieldPolicy;
  readonly strip: SuggestionStrip;
};

export type InputSession = {
  getState(): SessionState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  configure(changes: Partial<SessionConfiguration>): void;
  startField(traits: FieldTraits, snapshot: FieldSnapshot): void;
  /** Drops the field's text. Events are ignored until the next `startField`. */
  endField(): void;
  reconcile(snapshot: FieldSnapshot): void;
  /** Sends the event's edits to the host. `timeMs` is Unix time. */
  dispatch(event: InputEvent, timeMs: number): void;
  /** Brings the strip up to date. The caller schedules it after any other call; it is free when nothing changed. */
  updateSuggestions(): void;
  /** The text that `deleteWords` would remove. Empty in a password field. */
  previewWordDeletion(wordCount: number): string;
};
