import type { FieldSnapshot, FieldTraits, TextInputPort } from '@keyloom/engine/session';

/** What the system tells the keyboard. `Dimensions`, `AppState` and `Appearance` are unreliable in its process. */
export type HostEnvironment = {
  readonly isVisible: boolean;
  /** The screen's size in dp, in its current orientation. The keyboard measures its own width. */
  readonly screenWidth: number;
  readonly screenHeight: number;
  readonly isDarkMode: boolean;
  /** The system gives no other way to switch keyboards: `needsInputModeSwitchKey` on iOS. */
  readonly needsGlobeKey: boolean;
  /** Always true on Android. Without it there is no network, pasteboard, sound or shared database. */
  readonly hasFullAccess: boolean;
};

export type FocusedField = {
  readonly traits: FieldTraits;
  readonly snapshot: FieldSnapshot;
  /** The image types that the field takes, possibly with wildcards such as `image/*`. Always empty on iOS. */
  readonly acceptedMimeTypes: readonly string[];
};

export type HostEvent =
  | { readonly type: 'environmentChange'; readonly environment: HostEnvironment }
  /** A field gained focus. It replaces the previous field, with or without a `fieldEnd` between them. */
  | { readonly type: 'fieldStart'; readonly field: FocusedField }
  | { readonly type: 'fieldEnd' }
  | { readonly type: 'textChange'; readonly snapshot: FieldSnapshot }
  | { readonly type: 'memoryWarning' };

export type KeySound = 'standard' | 'space' | 'delete' | 'enter';

export type KeyFeedback = { readonly sound: KeySound | null; readonly vibrates: boolean };

export type RichContent = {
  /** A file in `cacheFiles` or `files`, from `getUri`. */
  readonly uri: string;
  readonly mimeType: string;
  /** Read out by screen readers in the receiving app. */
  readonly description: string;
};

/** The keyboard's only connection to the operating system's input method framework. */
export interface TextInputHost extends TextInputPort {
  getEnvironment(): HostEnvironment;
  /** The field that has focus, with its latest snapshot: it can gain focus before the keyboard root mounts. */
  getFocusedField(): FocusedField | null;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: HostEvent) => void): () => void;

  /** Sets the root view's height in dp. The host adds the system's bottom inset below it. */
  setHeight(height: number): void;
  /** Sets the `#RRGGBB` colour of the inset that the host adds around the root view. */
  setInsetColor(color: string): void;
  playKeyFeedback(feedback: KeyFeedback): void;
  /** Resolves to false when the field refuses the content. */
  commitContent(content: RichContent): Promise<boolean>;

  switchToNextKeyboard(): void;
  /** Android's input method picker. iOS has no such call, and switches to the next keyboard. */
  showKeyboardPicker(): void;
  /** Opens the app at a `keyloom://` link. Resolves to false where the system does not allow it, as on iOS. */
  openApp(url: string): Promise<boolean>;
  hideKeyboard(): void;
}
