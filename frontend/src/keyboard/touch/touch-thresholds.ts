export const LONG_PRESS_TIMEOUT_MS = 300;

export const REPEAT_START_TIMEOUT_MS = 400;
export const REPEAT_INTERVAL_MS = 50;
/** A backspace that is held this long deletes whole words, at a rate that the eye can follow. */
export const WORD_REPEAT_START_MS = 3000;
export const WORD_REPEAT_INTERVAL_MS = 200;

/** A pointer keeps its key until it is this far outside the key's frame. */
export const KEY_HYSTERESIS_DP = 8;
/** Movement below this distance is sensor noise. */
export const TOUCH_SLOP_DP = 4;

/** Horizontal travel that turns a press of the space bar or backspace into a drag. */
export const DRAG_START_DP = 20;
export const PAGE_DRAG_DP = 32;
export const CURSOR_STEP_DP = 10;
export const WORD_DELETION_STEP_DP = 36;

export const SWIPE_START_KEY_WIDTHS_PER_SECOND = 1.5;
/** Shorter than one key width, so that a word of two adjacent letters can be swiped. */
export const SWIPE_START_KEY_WIDTHS = 0.75;
/** Thumbs skid while tapping quickly, so a swipe must be longer when it follows a tap within the window. */
export const SWIPE_START_AFTER_TAP_KEY_WIDTHS = 1.8;
export const FAST_TAPPING_WINDOW_MS = 350;
