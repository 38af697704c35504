export type KeyboardStatus = {
  /** The keyboard is turned on in the system's settings. */
  isEnabled: boolean;
  /** The keyboard is the current input method. */
  isSelected: boolean;
  /** The keyboard can write to the shared container. Always true on Android. */
  hasFullAccess: boolean;
};

export interface KeyboardSetup {
  getStatus(): Promise<KeyboardStatus>;
  /** Calls `listener` when the status may have changed, as on return from the system's settings. */
  subscribe(listener: () => void): () => void;
  openKeyboardSettings(): Promise<void>;
  /** Android only: iOS switches keyboards with the globe key. */
  showKeyboardPicker(): Promise<void>;
}
