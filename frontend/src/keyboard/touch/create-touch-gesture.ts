import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';

import type { PointerTracker } from './pointer-tracker';
import type { TouchPoint, TouchTarget } from './touch-types';

export const KEY_GESTURE_TEST_ID = 'key-gesture';

function forEachTouch(
  callback: (pointerId: number, point: TouchPoint) => void,
): (event: GestureTouchEvent) => void {
  return ({ changedTouches }) => {
    const timeMs = Date.now();
    for (const { id, x, y } of changedTouches) callback(id, { x, y, timeMs });
  };
}

/**
 * Feeds raw touches to `tracker`. A pan carries them because it ends by itself when the last finger lifts,
 * whereas ending a manual gesture needs Reanimated.
 */
export function createTouchGesture<Key extends TouchTarget>(tracker: PointerTracker<Key>): PanGesture {
  return Gesture.Pan()
    .withTestId(KEY_GESTURE_TEST_ID)
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(forEachTouch((pointerId, point) => tracker.pressPointer(pointerId, point)))
    .onTouchesMove(forEachTouch((pointerId, point) => tracker.movePointer(pointerId, point)))
    .onTouchesUp(
      forEachTouch((pointerId, point) => {
        // A lift-off can report a position that no move event had.
        tracker.movePointer(pointerId, point);
        tracker.releasePointer(pointerId);
      }),
    )
    .onTouchesCancelled(() => tracker.cancelAllPointers());
}
