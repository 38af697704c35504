import {
  DRAG_START_DP,
  REPEAT_INTERVAL_MS,
  REPEAT_START_TIMEOUT_MS,
  WORD_DELETION_STEP_DP,
  WORD_REPEAT_INTERVAL_MS,
  WORD_REPEAT_START_MS,
} from './touch-thresholds';
import type { GestureContext, PointerGesture, TouchPoint, TouchTarget } from './touch-types';

/** A press of backspace: a tap, a hold that repeats, or a drag to the left that selects words to delete. */
export class BackspaceGesture<Key extends TouchTarget> implements PointerGesture {
  readonly kind = 'press';
  private phase: 'pressed' | 'repeating' | 'dragging' = 'pressed';
  private wordCount = 0;
  private repeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: GestureContext<Key>,
    private readonly key: Key,
    private readonly downPoint: TouchPoint,
  ) {
    context.listener.onKeyHighlight(key, true);
    this.scheduleRepeat(REPEAT_START_TIMEOUT_MS, REPEAT_START_TIMEOUT_MS);
  }

  move(point: TouchPoint): void {
    if (this.phase === 'repeating') return;
    const dragDistance = this.downPoint.x - point.x - DRAG_START_DP;
    const wordCount = dragDistance < 0 ? 0 : 1 + Math.floor(dragDistance / WORD_DELETION_STEP_DP);
    if (wordCount === this.wordCount) return;
    clearTimeout(this.repeatTimer);
    this.phase = 'dragging';
    this.wordCount = wordCount;
    this.context.listener.onWordDeletionChange(wordCount);
  }

  release(): void {
    if (this.phase === 'pressed') this.context.tapKey(this.key, this.downPoint);
    this.finish(this.wordCount);
  }

  cancel(): void {
    this.finish(0);
  }

  private finish(deletedWordCount: number): void {
    clearTimeout(this.repeatTimer);
    if (this.phase === 'dragging') this.context.listener.onWordDeletionEnd(deletedWordCount);
    this.context.listener.onKeyHighlight(this.key, false);
  }

  /** `heldMs` is the time for which the key will have been held when the timer fires. */
  private scheduleRepeat(delayMs: number, heldMs: number): void {
    this.repeatTimer = setTimeout(() => {
      const deletesWords = heldMs >= WORD_REPEAT_START_MS;
      const intervalMs = deletesWords ? WORD_REPEAT_INTERVAL_MS : REPEAT_INTERVAL_MS;
      this.phase = 'repeating';
      this.scheduleRepeat(intervalMs, heldMs + intervalMs);
      this.context.listener.onBackspaceRepeat(deletesWords ? 'word' : 'character');
    }, delayMs);
  }
}
