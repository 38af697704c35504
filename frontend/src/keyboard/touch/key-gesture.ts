import { getDistance, hasLeftKey } from './touch-geometry';
import {
  KEY_HYSTERESIS_DP,
  LONG_PRESS_TIMEOUT_MS,
  PAGE_DRAG_DP,
  SWIPE_START_KEY_WIDTHS,
  SWIPE_START_KEY_WIDTHS_PER_SECOND,
  TOUCH_SLOP_DP,
} from './touch-thresholds';
import type { GestureContext, PointerGesture, TouchListener, TouchPoint, TouchTarget } from './touch-types';

/** A pointer that has covered half of the swipe distance is moving, not holding. */
const LONG_PRESS_CANCEL_KEY_WIDTHS = SWIPE_START_KEY_WIDTHS / 2;

const FINISHED_GESTURE: PointerGesture = {
  kind: 'press',
  move: () => undefined,
  release: () => undefined,
  cancel: () => undefined,
};

function createSwipeGesture<Key extends TouchTarget>(
  listener: TouchListener<Key>,
  path: TouchPoint[],
): PointerGesture {
  listener.onSwipeMove(path);
  return {
    kind: 'swipe',
    move: (point) => {
      path.push(point);
      listener.onSwipeMove(path);
    },
    release: () => listener.onSwipeEnd(path),
    cancel: () => listener.onSwipeEnd(undefined),
  };
}

/** Reports movement only once the pointer has left `startPoint`, so that tremor keeps a popup's first option. */
function createLongPressGesture<Key extends TouchTarget>(
  listener: TouchListener<Key>,
  startPoint: TouchPoint,
): PointerGesture {
  let hasMoved = false;
  return {
    kind: 'press',
    move: (point) => {
      hasMoved ||= getDistance(startPoint, point) > KEY_HYSTERESIS_DP;
      if (hasMoved) listener.onLongPressMove(point);
    },
    release: () => listener.onLongPressEnd(true),
    cancel: () => listener.onLongPressEnd(false),
  };
}

/** A press that ends as a tap, unless it becomes a long-press, a swipe or a page drag first. */
export class KeyGesture<Key extends TouchTarget> implements PointerGesture {
  readonly kind = 'press';
  private readonly path: TouchPoint[];
  private readonly canSwipe: boolean;
  private tapPoint: TouchPoint;
  private movementStartMs: number | undefined;
  private longPressTimer: ReturnType<typeof setTimeout> | undefined;

  /** `swipeStartKeyWidths` is the distance at which a swipe starts, or undefined when none may. */
  constructor(
    private readonly context: GestureContext<Key>,
    private key: Key,
    downPoint: TouchPoint,
    private readonly swipeStartKeyWidths: number | undefined,
  ) {
    this.path = [downPoint];
    this.tapPoint = downPoint;
    this.canSwipe = swipeStartKeyWidths !== undefined;
    this.pressKey();
  }

  move(point: TouchPoint): void {
    this.path.push(point);
    const distance = getDistance(this.path[0], point);
    if (distance <= TOUCH_SLOP_DP) return;
    this.movementStartMs ??= point.timeMs;

    const keyWidths = distance / this.context.surface.getLetterKeyWidth();
    const elapsedSeconds = (point.timeMs - this.movementStartMs) / 1000;
    const horizontalOffset = point.x - this.path[0].x;
    if (this.key.touchRole === 'paged' && Math.abs(horizontalOffset) >= PAGE_DRAG_DP) {
      this.turnPage(horizontalOffset < 0 ? 1 : -1);
    } else if (this.canSwipe && keyWidths >= elapsedSeconds * SWIPE_START_KEY_WIDTHS_PER_SECOND) {
      this.trackFastMovement(keyWidths);
    } else if (hasLeftKey(point, this.key)) {
      this.slideToKey(point);
    }
  }

  release(): void {
    this.context.tapKey(this.key, this.tapPoint);
    this.releaseKey();
  }

  cancel(): void {
    this.releaseKey();
  }

  /** Fast movement that is too short for a swipe is a skid, and keeps the key of the touch-down. */
  private trackFastMovement(keyWidths: number): void {
    if (keyWidths >= LONG_PRESS_CANCEL_KEY_WIDTHS) clearTimeout(this.longPressTimer);
    if (keyWidths < (this.swipeStartKeyWidths ?? Infinity)) return;
    this.releaseKey();
    this.context.replaceGesture(createSwipeGesture(this.context.listener, this.path));
  }

  private turnPage(direction: 1 | -1): void {
    this.releaseKey();
    this.context.replaceGesture(FINISHED_GESTURE);
    this.context.listener.onPageDrag(direction);
  }

  private slideToKey(point: TouchPoint): void {
    const key = this.context.surface.findKey(point);
    if (!key || key === this.key || key.touchRole === 'modifier' || key.touchRole === 'backspace') return;
    this.releaseKey();
    this.key = key;
    this.tapPoint = point;
    this.pressKey();
  }

  private pressKey(): void {
    this.context.listener.onKeyHighlight(this.key, true);
    this.longPressTimer = setTimeout(() => this.startLongPress(), LONG_PRESS_TIMEOUT_MS);
  }

  private releaseKey(): void {
    clearTimeout(this.longPressTimer);
    this.context.listener.onKeyHighlight(this.key, false);
  }

  private startLongPress(): void {
    if (!this.context.listener.onLongPress(this.key)) return;
    this.releaseKey();
    this.context.replaceGesture(
      createLongPressGesture(this.context.listener, this.path[this.path.length - 1]),
    );
  }
}
