import type { ShiftState } from './session-types';

export const SHIFT_DOUBLE_TAP_TIMEOUT_MS = 300;

/** The user's use of the shift key, which overrides automatic capitals. */
export class ShiftKey {
  private override: Exclude<ShiftState, 'automatic'> | null = null;
  private lastPressTimeMs = -Infinity;
  private isHeld = false;
  private wasUsedWhileHeld = false;

  getState(isCapitalExpected: boolean): ShiftState {
    return this.override ?? (isCapitalExpected ? 'automatic' : 'off');
  }

  press(currentState: ShiftState, timeMs: number): void {
    const isDoubleTap = timeMs - this.lastPressTimeMs <= SHIFT_DOUBLE_TAP_TIMEOUT_MS;
    if (isDoubleTap && currentState !== 'locked') this.override = 'locked';
    else this.override = currentState === 'off' ? 'manual' : 'off';
    this.lastPressTimeMs = currentState === 'locked' ? -Infinity : timeMs;
    this.isHeld = true;
    this.wasUsedWhileHeld = false;
  }

  release(): void {
    this.isHeld = false;
    if (this.wasUsedWhileHeld) this.consume();
    this.wasUsedWhileHeld = false;
  }

  /** Called for each character before it is typed: a held key shifts it even if the press turned shift off. */
  applyChord(): void {
    if (this.isHeld && this.override !== 'locked') this.override = 'manual';
  }

  /** Ends a one-time shift after an edit. */
  consume(): void {
    this.lastPressTimeMs = -Infinity;
    if (this.isHeld) this.wasUsedWhileHeld = true;
    else if (this.override !== 'locked') this.override = null;
  }
}
