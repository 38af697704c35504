import type { Point } from '@keyloom/engine/geometry';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { KEY_GESTURE_TEST_ID } from '../touch/create-touch-gesture';
import { LONG_PRESS_TIMEOUT_MS } from '../touch/touch-thresholds';
import { actAndWait } from './render-keyboard';

type TouchHandlerName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp';

const KEY_IDS: Record<string, string> = { ' ': 'space', '\n': 'enter', '\b': 'backspace' };

export function getCenter(testID: string): Point {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(testID).props.style);
  return { x: left + width / 2, y: top + height / 2 };
}

/** Calls the key area's gesture as the native recogniser does. It needs `act`, unlike the helpers below. */
export function sendTouch(handlerName: TouchHandlerName, point: Point, id = 0) {
  const { handlers } = getByGestureTestId(KEY_GESTURE_TEST_ID) as unknown as {
    handlers: Record<TouchHandlerName, (event: object) => void>;
  };
  handlers[handlerName]({ changedTouches: [{ id, ...point }] });
}

export async function pressKey(keyId: string) {
  const start = getCenter(`key-${keyId}`);
  let position = start;
  function moveTo(point: Point) {
    position = point;
    return actAndWait(() => sendTouch('onTouchesMove', point), 20);
  }
  await actAndWait(() => sendTouch('onTouchesDown', start));
  return {
    moveTo,
    moveBy: (x: number) => moveTo({ ...start, x: start.x + x }),
    hold: (durationMs = LONG_PRESS_TIMEOUT_MS) => actAndWait(undefined, durationMs),
    release: () => actAndWait(() => sendTouch('onTouchesUp', position)),
  };
}

export async function tapKey(keyId: string) {
  await (await pressKey(keyId)).release();
}

/** Taps keys of the current layer. `\n` is enter and `\b` is backspace. */
export async function typeText(text: string) {
  for (const character of text) await tapKey(KEY_IDS[character] ?? character);
}

export function pressControl(name: string) {
  return actAndWait(() => fireEvent.press(screen.getByLabelText(name)));
}

export async function openTool(toolId: string) {
  await actAndWait(() => fireEvent.press(screen.getByTestId('tools-button')));
  await actAndWait(() => fireEvent.press(screen.getByTestId(`tool-${toolId}`)));
}

export function getSuggestions(): string[] {
  return screen.queryAllByTestId('suggestion').map((slot) => within(slot).getByText(/./).props.children);
}

/** Draws a path through the letters of `word`, and returns the finger, which is still down. */
export async function drawPath(word: string) {
  const finger = await pressKey(word[0]);
  const points = [...word].map((letter) => getCenter(`key-${letter}`));
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index];
    for (const progress of [0.25, 0.5, 0.75, 1]) {
      await finger.moveTo({ x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress });
    }
  }
  return finger;
}
