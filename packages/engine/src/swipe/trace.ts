import type { Point, SwipePoint } from '../geometry';
import type { SwipeKeys } from './swipe-keys';
import { getDirection, getDistance } from './vector';

/** Bounds the work for one swipe. A longer path is sampled more coarsely. */
export const MAX_SAMPLE_COUNT = 72;
/** In key widths: every key that the finger crosses gets about two samples. */
const SAMPLE_SPACING = 0.45;
/** Added to each duration, so that equal timestamps do not count as infinite speed. */
const DURATION_FLOOR_MS = 2;
/** About the median of recorded swipes, and the range of `Trace.pace` that holds most of them. */
const TYPICAL_MS_PER_KEY_WIDTH = 80;
const MAX_PACE = 0.8;
/** A direction is measured over this many samples, about one key width, which hides the finger's tremor. */
export const DIRECTION_SPAN = 2;

/** A finger's path in the plane of `SwipeKeys`, sampled at equal distances. The arrays are indexed by sample. */
export type Trace = {
  /** At least two. The first and the last are the touch down and the lift. */
  readonly points: readonly Point[];
  /** The path length between consecutive samples. */
  readonly spacing: number;
  /** The logarithm of the time spent at the sample, less the trace's mean: positive where the finger slows down. */
  readonly slowness: readonly number[];
  /** From 0 where the path runs straight to 1 where it reverses. */
  readonly turns: readonly number[];
  /** The logarithm of the time per length, relative to a typical swipe's: positive for a careful swipe. */
  readonly pace: number;
};

/** @param touches at least one, in the coordinates of `LetterGeometry` */
export function createTrace(touches: readonly SwipePoint[], keys: SwipeKeys): Trace {
  const path = touches.map((touch) => keys.projectTouch(touch));
  const arcLengths = getArcLengths(path);
  const length = arcLengths[path.length - 1];
  const intervalCount = Math.min(MAX_SAMPLE_COUNT - 1, Math.floor(length / SAMPLE_SPACING) + 1);
  const spacing = length / intervalCount;
  const startTimeMs = touches[0].timeMs;
  const endTimeMs = touches[touches.length - 1].timeMs;

  // Even half steps are samples. Odd ones are the borders between samples, where the time is read.
  const points: Point[] = [];
  const borderTimesMs = [startTimeMs];
  let from = 0;
  for (let halfStep = 0; halfStep <= 2 * intervalCount; halfStep += 1) {
    const arcLength = (halfStep * spacing) / 2;
    while (from + 2 < path.length && arcLengths[from + 1] < arcLength) from += 1;
    const to = Math.min(from + 1, path.length - 1);
    const fraction = (arcLength - arcLengths[from]) / (arcLengths[to] - arcLengths[from] || 1);
    if (halfStep % 2 === 1) {
      borderTimesMs.push(interpolateValue(touches[from].timeMs, touches[to].timeMs, fraction));
    } else {
      const x = interpolateValue(path[from].x, path[to].x, fraction);
      points.push({ x, y: interpolateValue(path[from].y, path[to].y, fraction) });
    }
  }
  borderTimesMs.push(endTimeMs);
  const pace = getPace(endTimeMs - startTimeMs, length);
  return { points, spacing, slowness: getSlowness(borderTimesMs), turns: getTurns(points), pace };
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + fraction * (to - from);
}

function getArcLengths(path: readonly Point[]): number[] {
  const arcLengths = [0];
  for (let index = 1; index < path.length; index += 1) {
    arcLengths.push(arcLengths[index - 1] + getDistance(path[index - 1], path[index]));
  }
  return arcLengths;
}

function getPace(durationMs: number, length: number): number {
  // One key width at the typical pace is added, because a very short path has no meaningful speed.
  const ratio = (Math.max(0, durationMs) / TYPICAL_MS_PER_KEY_WIDTH + 1) / (length + 1);
  return Math.max(-MAX_PACE, Math.min(MAX_PACE, Math.log(ratio)));
}

function getSlowness(borderTimesMs: readonly number[]): number[] {
  const logDurations = borderTimesMs
    .slice(1)
    .map((timeMs, sample) => Math.log(Math.max(0, timeMs - borderTimesMs[sample]) + DURATION_FLOOR_MS));
  const mean = logDurations.reduce((sum, value) => sum + value) / logDurations.length;
  return logDurations.map((value) => value - mean);
}

function getTurns(points: readonly Point[]): number[] {
  const lastSample = points.length - 1;
  return points.map((point, sample) => {
    if (sample === 0 || sample === lastSample) return 0;
    const incoming = getDirection(points[Math.max(0, sample - DIRECTION_SPAN)], point);
    const outgoing = getDirection(point, points[Math.min(lastSample, sample + DIRECTION_SPAN)]);
    return getDistance(incoming, outgoing) / 2;
  });
}
