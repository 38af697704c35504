import { BackspaceGesture } from './backspace-gesture';
import { KeyGesture } from './key-gesture';
import { ModifierGesture } from './modifier-gesture';
import { SpaceGesture } from './space-gesture';
import {
  FAST_TAPPING_WINDOW_MS,
  SWIPE_START_AFTER_TAP_KEY_WIDTHS,
  SWIPE_START_KEY_WIDTHS,
} from './touch-thresholds';
import type {
  GestureContext,
  PointerGesture,
  TouchListener,
  TouchPoint,
  TouchSurface,
  TouchTarget,
} from './touch-types';

/** Turns the raw touches of any number of pointers into taps, long-presses, drags and swipes. */
export class PointerTracker<Key extends TouchTarget> {
  private readonly gestures = new Map<number, PointerGesture>();
  private lastTapTimeMs = -Infinity;

  constructor(
    private readonly surface: TouchSurface<Key>,
    private readonly listener: TouchListener<Key>,
  ) {}

  pressPointer(pointerId: number, point: TouchPoint): void {
    this.cancelPointer(pointerId);
    // A palm or a resting thumb must not cut a swipe short.
    if (this.hasGesture('swipe')) return;
    // Ending earlier presses first keeps overlapping touches in touch-down order.
    for (const [earlierPointerId, gesture] of this.gestures) {
      if (gesture.kind === 'press') this.releasePointer(earlierPointerId);
    }
    const key = this.surface.findKey(point);
    if (!key) return;
    this.listener.onKeyDown(key);
    this.gestures.set(pointerId, this.createGesture(pointerId, key, point));
  }

  movePointer(pointerId: number, point: TouchPoint): void {
    this.gestures.get(pointerId)?.move(point);
  }

  releasePointer(pointerId: number): void {
    this.takeGesture(pointerId)?.release();
  }

  cancelPointer(pointerId: number): void {
    this.takeGesture(pointerId)?.cancel();
  }

  cancelAllPointers(): void {
    for (const pointerId of this.gestures.keys()) this.cancelPointer(pointerId);
  }

  private takeGesture(pointerId: number): PointerGesture | undefined {
    const gesture = this.gestures.get(pointerId);
    this.gestures.delete(pointerId);
    return gesture;
  }

  private hasGesture(kind: PointerGesture['kind']): boolean {
    return [...this.gestures.values()].some((gesture) => gesture.kind === kind);
  }

  private createGesture(pointerId: number, key: Key, point: TouchPoint): PointerGesture {
    const context: GestureContext<Key> = {
      surface: this.surface,
      listener: this.listener,
      replaceGesture: (gesture) => this.gestures.set(pointerId, gesture),
      tapKey: (tappedKey, tapPoint) => {
        this.lastTapTimeMs = tapPoint.timeMs;
        this.listener.onKeyTap(tappedKey, tapPoint);
      },
    };
    switch (key.touchRole) {
      case 'modifier':
        return new ModifierGesture(context, key);
      case 'backspace':
        return new BackspaceGesture(context, key, point);
      case 'space':
        return new SpaceGesture(context, key, point);
      case 'letter':
        return new KeyGesture(context, key, point, this.getSwipeStartKeyWidths(point));
      case 'paged':
      case 'plain':
        return new KeyGesture(context, key, point, undefined);
    }
  }

  private getSwipeStartKeyWidths(point: TouchPoint): number | undefined {
    if (!this.surface.isSwipeEnabled() || this.hasGesture('modifier')) return undefined;
    const isTappingFast = point.timeMs - this.lastTapTimeMs < FAST_TAPPING_WINDOW_MS;
    return isTappingFast ? SWIPE_START_AFTER_TAP_KEY_WIDTHS : SWIPE_START_KEY_WIDTHS;
  }
}
