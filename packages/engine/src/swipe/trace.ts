import type { SwipePoint } from '../geometry';
import type { SwipeKeys } from './swipe-keys';

/** Bounds the work for one swipe. A longer path is sampled more coarsely. */
export const MAX_SAMPLE_COUNT = 80;
/** In key widths: small enough that a sample lies well inside every key that the finger crosses. */
const SAMPLE_SPACING = 0.33;
/** Half a frame at 60 Hz. Added to each duration, it keeps equal timestamps from looking infinitely fast. */
const DURATION_FLOOR_MS = 8;

/** A finger's path in the plane of `SwipeKeys`, sampled at equal distances. The arrays are reused. */
export class Trace {
  readonly xs = new Float64Array(MAX_SAMPLE_COUNT);
  readonly ys = new Float64Array(MAX_SAMPLE_COUNT);
  /** The time that the finger spent within half a spacing of each sample. */
  readonly durationsMs = new Float64Array(MAX_SAMPLE_COUNT);
  /** The logarithm of each duration, less the mean: positive where this swipe slows down. */
  readonly slowness = new Float64Array(MAX_SAMPLE_COUNT);
  /** At least 2. */
  count = 0;
  /** The path length between consecutive samples. */
  spacing = 0;

  /** @param points at least one, in the coordinates of `LetterGeometry` */
  resample(points: readonly SwipePoint[], keys: SwipeKeys): void {
    const { xs, ys, durationsMs } = this;
    const path = points.map((point) => keys.toPlane(point));
    const arcLengths = [0];
    for (let index = 1; index < path.length; index += 1) {
      const step = Math.hypot(path[index].x - path[index - 1].x, path[index].y - path[index - 1].y);
      arcLengths.push(arcLengths[index - 1] + step);
    }
    const lastIndex = path.length - 1;
    this.count = Math.min(MAX_SAMPLE_COUNT, Math.floor(arcLengths[lastIndex] / SAMPLE_SPACING) + 2);
    this.spacing = arcLengths[lastIndex] / (this.count - 1);

    // Even half steps are samples. Odd ones are the borders between samples, where the time is read.
    let from = 0;
    let borderTimeMs = points[0].timeMs;
    for (let halfStep = 0; halfStep <= 2 * (this.count - 1); halfStep += 1) {
      const arcLength = (halfStep * this.spacing) / 2;
      while (from + 1 < lastIndex && arcLengths[from + 1] < arcLength) from += 1;
      const to = Math.min(from + 1, lastIndex);
      const fraction = (arcLength - arcLengths[from]) / (arcLengths[to] - arcLengths[from] || 1);
      const sample = halfStep >> 1;
      if (halfStep % 2 === 0) {
        xs[sample] = path[from].x + fraction * (path[to].x - path[from].x);
        ys[sample] = path[from].y + fraction * (path[to].y - path[from].y);
      } else {
        const timeMs = points[from].timeMs + fraction * (points[to].timeMs - points[from].timeMs);
        durationsMs[sample] = Math.max(0, timeMs - borderTimeMs);
        borderTimeMs = timeMs;
      }
    }
    durationsMs[this.count - 1] = Math.max(0, points[lastIndex].timeMs - borderTimeMs);
    this.computeSlowness();
  }

  /** The straight distance between two samples. */
  getChord(from: number, to: number): number {
    const dx = this.xs[to] - this.xs[from];
    const dy = this.ys[to] - this.ys[from];
    return Math.sqrt(dx * dx + dy * dy);
  }

  private computeSlowness(): void {
    const { slowness, durationsMs, count } = this;
    let sum = 0;
    for (let sample = 0; sample < count; sample += 1) {
      slowness[sample] = Math.log(durationsMs[sample] + DURATION_FLOOR_MS);
      sum += slowness[sample];
    }
    for (let sample = 0; sample < count; sample += 1) slowness[sample] -= sum / count;
  }
}
