import { getDistanceToRectangle, type Rectangle } from '@keyloom/engine/layout';

import { KEY_HYSTERESIS_DP } from './touch-thresholds';
import type { TouchPoint } from './touch-types';

export function getDistance(from: TouchPoint, to: TouchPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function hasLeftKey(point: TouchPoint, key: Rectangle): boolean {
  return getDistanceToRectangle(key, point) > KEY_HYSTERESIS_DP;
}
