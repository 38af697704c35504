import type { Rectangle } from '@keyloom/engine/layout';

/** A position in density-independent pixels, relative to the key area's top left corner. */
export type TouchPoint = { readonly x: number; readonly y: number; readonly timeMs: number };

/** `letter` keys can start a swipe, `paged` keys turn their row's page, and `modifier` keys act on touch-down. */
export type TouchRole = 'letter' | 'paged' | 'plain' | 'space' | 'backspace' | 'modifier';

export type TouchTarget = Rectangle & { readonly touchRole: TouchRole };

/** The keys under the pointers. It is queried on every event, because a modifier can change the layer. */
export interface TouchSurface<Key extends TouchTarget> {
  findKey(point: TouchPoint): Key | undefined;
  getLetterKeyWidth(): number;
  isSwipeEnabled(): boolean;
}

export interface TouchListener<Key extends TouchTarget> {
  /** A pointer went down on `key`. Sliding onto a key does not call this. */
  onKeyDown(key: Key): void;
  onKeyHighlight(key: Key, isPressed: boolean): void;
  onKeyTap(key: Key, point: TouchPoint): void;
  onModifierDown(key: Key): void;
  onModifierUp(key: Key): void;
  /** Returns true when the long-press takes over the pointer, which then reports through `onLongPressMove`. */
  onLongPress(key: Key): boolean;
  onLongPressMove(point: TouchPoint): void;
  onLongPressEnd(isCommitted: boolean): void;
  onBackspaceRepeat(unit: 'character' | 'word'): void;
  onWordDeletionChange(wordCount: number): void;
  /** `wordCount` is 0 when the drag was cancelled or returned to its start. */
  onWordDeletionEnd(wordCount: number): void;
  /** `stepCount` is negative for a drag to the left. */
  onCursorDrag(stepCount: number): void;
  /** `direction` is 1 for a drag to the left, which reveals the next page. */
  onPageDrag(direction: 1 | -1): void;
  onSwipeMove(path: readonly TouchPoint[]): void;
  /** `path` is undefined when the swipe was cancelled. */
  onSwipeEnd(path: readonly TouchPoint[] | undefined): void;
}

/** The state of one pointer between touch-down and lift-off. */
export interface PointerGesture {
  readonly kind: 'press' | 'modifier' | 'swipe';
  move(point: TouchPoint): void;
  release(): void;
  cancel(): void;
}

export type GestureContext<Key extends TouchTarget> = {
  readonly surface: TouchSurface<Key>;
  readonly listener: TouchListener<Key>;
  /** Hands the pointer to another gesture. */
  replaceGesture(gesture: PointerGesture): void;
  tapKey(key: Key, point: TouchPoint): void;
};
