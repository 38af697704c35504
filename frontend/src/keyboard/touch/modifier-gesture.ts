import { hasLeftKey } from './touch-geometry';
import type { GestureContext, PointerGesture, TouchPoint, TouchTarget } from './touch-types';

/** A press of shift or a layer key. It acts at once, and the same pointer may slide to a key to type it. */
export class ModifierGesture<Key extends TouchTarget> implements PointerGesture {
  readonly kind = 'modifier';
  private slideTarget: { key: Key; point: TouchPoint } | undefined;

  constructor(
    private readonly context: GestureContext<Key>,
    private readonly key: Key,
  ) {
    context.listener.onKeyHighlight(key, true);
    context.listener.onModifierDown(key);
  }

  move(point: TouchPoint): void {
    if (!hasLeftKey(point, this.slideTarget?.key ?? this.key)) return;
    const key = this.context.surface.findKey(point);
    if (key === this.slideTarget?.key) return;
    this.clearSlideTarget();
    if (!key || key.touchRole === 'modifier' || key.touchRole === 'backspace') return;
    this.slideTarget = { key, point };
    this.context.listener.onKeyHighlight(key, true);
  }

  release(): void {
    if (this.slideTarget) this.context.tapKey(this.slideTarget.key, this.slideTarget.point);
    this.cancel();
  }

  cancel(): void {
    this.clearSlideTarget();
    this.context.listener.onKeyHighlight(this.key, false);
    this.context.listener.onModifierUp(this.key);
  }

  private clearSlideTarget(): void {
    if (this.slideTarget) this.context.listener.onKeyHighlight(this.slideTarget.key, false);
    this.slideTarget = undefined;
  }
}
