import type { Point } from '../geometry';
import { alignPath, type Alignment } from './align-path';
import type { WordPath } from './swipe-keys';
import type { SwipeFeatures } from './swipe-weights';
import { DIRECTION_SPAN, type Trace } from './trace';
import { getCrossProduct, getDotProduct, getDirection, getDistance, subtractVectors } from './vector';

/** In squared key widths: beyond it a miss counts logarithmically, so that one slip does not exclude a word. */
const MISS_SCALE_SQUARE = 0.4;
/** In squared key widths: even exact swipes miss by this much, so smaller misses tell no words apart. */
const MISS_FLOOR_SQUARE = 0.04;
/** A local maximum of `Trace.slowness` is a pause from the first value, and no longer grows from the second. */
const MIN_PAUSE_SLOWNESS = -0.3;
const MAX_PAUSE_SLOWNESS = 1.2;

/** Sets the features that compare a word's path with the trace. They must be zero before. */
export function measurePath(trace: Trace, path: WordPath, features: SwipeFeatures): void {
  const alignment = alignPath(trace, path.centers);
  measureEnds(trace, alignment, features);
  measureLetters(trace, alignment, features);
  for (let segment = 0; segment < alignment.directions.length; segment += 1) {
    measureSegment(trace, alignment, segment, features);
    measureSkippedSamples(trace, alignment, segment, features);
  }
  features.keyCount = path.centers.length;
  features.singleKey = Number(path.centers.length === 1);
  features.doubleLetterCount = path.repeatedIndexes.length;
  for (const index of path.repeatedIndexes) {
    const sample = alignment.samples[index];
    features.doubleLetterSlowness += Math.max(...trace.slowness.slice(Math.max(0, sample - 1), sample + 2));
  }
}

function compressMiss(distance: number): number {
  return Math.log(1 + (distance * distance) / MISS_SCALE_SQUARE);
}

/** From 0 if the move from `from` to `to` follows the unit vector `direction` to 2 if it opposes it. */
function getAngleError(from: Point, to: Point, direction: Point): number {
  return 1 - getDotProduct(getDirection(from, to), direction);
}

function measureEnds({ points }: Trace, { centers, directions }: Alignment, features: SwipeFeatures): void {
  const lastSample = points.length - 1;
  const endOffset = subtractVectors(points[lastSample], centers[centers.length - 1]);
  const endDirection = directions[directions.length - 1];
  features.startMiss = getDistance(points[0], centers[0]);
  features.startAngleError = getAngleError(
    points[0],
    points[Math.min(DIRECTION_SPAN, lastSample)],
    directions[0],
  );
  features.endOvershoot = getDotProduct(endOffset, endDirection);
  features.endSidewaysMiss = compressMiss(getCrossProduct(endOffset, endDirection));
  features.endDownwardOffset = endOffset.y;
}

function measureLetters(
  trace: Trace,
  { centers, directions, samples }: Alignment,
  features: SwipeFeatures,
): void {
  const { points, slowness } = trace;
  let squareSum = 0;
  for (let index = 0; index < centers.length; index += 1) {
    const sample = samples[index];
    const miss = getDistance(points[sample], centers[index]);
    squareSum += miss * miss;
    features.paceWeightedMiss += trace.pace * compressMiss(miss);
    if (sample === 0 || sample === points.length - 1) continue;
    const straightness = 1 - getDistance(directions[index - 1], directions[index]) / 2;
    features.straightLetterCount += straightness;
    features.straightLetterSlowness += slowness[sample] * straightness;
    features.slowLetterMiss += slowness[sample] * miss;
  }
  features.meanMiss = Math.log(MISS_FLOOR_SQUARE + squareSum / centers.length);
}

/** Compares the trace between two consecutive letters with the straight line between their keys. */
function measureSegment(
  { points, spacing }: Trace,
  { centers, directions, samples }: Alignment,
  segment: number,
  features: SwipeFeatures,
): void {
  const from = samples[segment];
  const to = samples[segment + 1];
  features.angleError += getAngleError(points[from], points[to], directions[segment]);
  features.detour += (to - from) * spacing - getDistance(points[from], points[to]);
  const deviation = getLargestDeviation(points.slice(from + 1, to), centers[segment], centers[segment + 1]);
  features.deviation += compressMiss(deviation);
}

/** The largest distance of `points` from the line segment between `start` and `end`. */
function getLargestDeviation(points: readonly Point[], start: Point, end: Point): number {
  const length = getDistance(start, end);
  const { x: unitX, y: unitY } = getDirection(start, end);
  let largestSquare = 0;
  for (let index = 0; index < points.length; index += 1) {
    const dx = points[index].x - start.x;
    const dy = points[index].y - start.y;
    const along = dx * unitX + dy * unitY;
    const sideways = dx * unitY - dy * unitX;
    let excess = along < 0 ? along : 0;
    if (along > length) excess = along - length;
    const square = sideways * sideways + excess * excess;
    if (square > largestSquare) largestSquare = square;
  }
  return Math.sqrt(largestSquare);
}

/** Sums the corners and pauses between two consecutive letters: each suggests a letter that the word lacks. */
function measureSkippedSamples(
  { points, spacing, slowness, turns }: Trace,
  { centers, samples }: Alignment,
  segment: number,
  features: SwipeFeatures,
): void {
  const from = samples[segment];
  const to = samples[segment + 1];
  for (let sample = from + DIRECTION_SPAN; sample <= to - DIRECTION_SPAN; sample += 1) {
    features.skippedTurns += spacing * turns[sample] ** 2;
  }
  const lastInnerSample = Math.min(to, points.length - 2);
  for (let sample = from + 1; sample <= lastInnerSample; sample += 1) {
    const value = slowness[sample];
    const isPause =
      value > MIN_PAUSE_SLOWNESS && value > slowness[sample - 1] && value >= slowness[sample + 1];
    if (!isPause) continue;
    const point = points[sample];
    const miss = Math.min(getDistance(point, centers[segment]), getDistance(point, centers[segment + 1]));
    features.pauseMiss += (Math.min(value, MAX_PAUSE_SLOWNESS) - MIN_PAUSE_SLOWNESS) * compressMiss(miss);
  }
}
