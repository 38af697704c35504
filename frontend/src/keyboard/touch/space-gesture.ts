import { CURSOR_STEP_DP, DRAG_START_DP } from './touch-thresholds';
import type { GestureContext, PointerGesture, TouchPoint, TouchTarget } from './touch-types';

/** A press of the space bar: a tap, or a horizontal drag that moves the cursor. */
export class SpaceGesture<Key extends TouchTarget> implements PointerGesture {
  readonly kind = 'press';
  /** The x coordinate of the latest cursor step; undefined until the drag starts. */
  private stepX: number | undefined;

  constructor(
    private readonly context: GestureContext<Key>,
    private readonly key: Key,
    private readonly downPoint: TouchPoint,
  ) {
    context.listener.onKeyHighlight(key, true);
  }

  move(point: TouchPoint): void {
    if (this.stepX === undefined) {
      const offset = point.x - this.downPoint.x;
      if (Math.abs(offset) < DRAG_START_DP) return;
      this.stepX = this.downPoint.x + Math.sign(offset) * (DRAG_START_DP - CURSOR_STEP_DP);
    }
    const stepCount = Math.trunc((point.x - this.stepX) / CURSOR_STEP_DP);
    if (stepCount === 0) return;
    this.stepX += stepCount * CURSOR_STEP_DP;
    this.context.listener.onCursorDrag(stepCount);
  }

  release(): void {
    if (this.stepX === undefined) this.context.tapKey(this.key, this.downPoint);
    this.cancel();
  }

  cancel(): void {
    this.context.listener.onKeyHighlight(this.key, false);
  }
}
