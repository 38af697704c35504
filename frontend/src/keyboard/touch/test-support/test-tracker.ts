import { getDistanceToRectangle } from '@keyloom/engine/layout';

import { PointerTracker } from '../pointer-tracker';
import type { TouchListener, TouchRole, TouchTarget } from '../touch-types';

export const KEY_WIDTH = 40;
const KEY_HEIGHT = 50;

type TestKey = TouchTarget & { name: string };

function createKey(name: string, touchRole: TouchRole, column: number, row: number, columnSpan = 1): TestKey {
  const frame = {
    x: column * KEY_WIDTH,
    y: row * KEY_HEIGHT,
    width: columnSpan * KEY_WIDTH,
    height: KEY_HEIGHT,
  };
  return { name, touchRole, ...frame };
}

const KEYS = [
  ...[...'qwertyuiop'].map((letter, column) => createKey(letter, 'letter', column, 0)),
  createKey('shift', 'modifier', 0, 1),
  createKey('space', 'space', 1, 1, 7),
  createKey('.', 'plain', 8, 1),
  createKey('backspace', 'backspace', 9, 1),
  createKey('5', 'paged', 4, 2),
];

type Offset = { x?: number; y?: number };

/** A tracker on three rows of keys, where only `e` has a long-press. It needs Jest's fake timers. */
export function createTestTracker({ isSwipeEnabled = true } = {}) {
  const events: string[] = [];
  const pressedKeys = new Set<string>();
  const record = (event: string) => void events.push(event);
  const listener: TouchListener<TestKey> = {
    onKeyDown: () => undefined,
    onKeyHighlight: (key, isPressed) =>
      isPressed ? pressedKeys.add(key.name) : pressedKeys.delete(key.name),
    onKeyTap: (key) => record(`tap ${key.name}`),
    onModifierDown: (key) => record(`down ${key.name}`),
    onModifierUp: (key) => record(`up ${key.name}`),
    onLongPress: (key) => key.name === 'e' && events.push('long-press e') > 0,
    onLongPressMove: () => record('long-press move'),
    onLongPressEnd: (isCommitted) => record(isCommitted ? 'long-press commit' : 'long-press cancel'),
    onBackspaceRepeat: (unit) => record(`repeat ${unit}`),
    onWordDeletionChange: (wordCount) => record(`select ${wordCount}`),
    onWordDeletionEnd: (wordCount) => record(`delete ${wordCount}`),
    onCursorDrag: (stepCount) => record(`cursor ${stepCount}`),
    onPageDrag: (direction) => record(`page ${direction}`),
    onSwipeMove: () => undefined,
    onSwipeEnd: (path) => record(path ? `swipe of ${path.length} points` : 'swipe cancel'),
  };
  const tracker = new PointerTracker<TestKey>(
    {
      findKey: (point) => KEYS.find((key) => getDistanceToRectangle(key, point) === 0),
      getLetterKeyWidth: () => KEY_WIDTH,
      isSwipeEnabled: () => isSwipeEnabled,
    },
    listener,
  );
  let nextPointerId = 0;

  /** Puts a new pointer on the centre of a key. Offsets are relative to that centre. */
  function pressKey(name: string) {
    const frame = KEYS.find((key) => key.name === name)!;
    const pointerId = nextPointerId++;
    const getPoint = ({ x = 0, y = 0 }: Offset) => ({
      x: frame.x + frame.width / 2 + x,
      y: frame.y + frame.height / 2 + y,
      timeMs: Date.now(),
    });
    tracker.pressPointer(pointerId, getPoint({}));
    return {
      move(offset: Offset, durationMs = 16) {
        jest.advanceTimersByTime(durationMs);
        tracker.movePointer(pointerId, getPoint(offset));
      },
      release: () => tracker.releasePointer(pointerId),
    };
  }

  return { tracker, events, pressedKeys, pressKey };
}
