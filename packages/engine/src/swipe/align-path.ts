import type { Point } from '../geometry';
import { MAX_SAMPLE_COUNT, type Trace } from './trace';
import { getDirection, subtractVectors } from './vector';

/** In squared key widths per unit of `Trace.slowness`: a letter moves this far to lie where the finger slows. */
const SLOWNESS_ATTRACTION = 0.4;
/** The finger always lingers at the touch down and the lift, which says nothing about an inner letter. */
const END_SLOWNESS = -1;

/** A word's path matched to a trace. */
export type Alignment = {
  /** The key centres: at least two, because a word on one key starts and ends there. */
  readonly centers: readonly Point[];
  /** The direction from each centre to the next. */
  readonly directions: readonly Point[];
  /** The sample of each centre, in ascending order. The first and the last are the trace's ends. */
  readonly samples: readonly number[];
};

/** By sample: the lowest cost of the letters so far, with the latest one at or before that sample. */
const lowestCosts = new Float64Array(MAX_SAMPLE_COUNT);

/** Finds the samples that are nearest to the keys in order, by dynamic programming. */
export function alignPath(trace: Trace, keyCenters: readonly Point[]): Alignment {
  const centers = keyCenters.length === 1 ? [keyCenters[0], keyCenters[0]] : keyCenters;
  const directions = centers.slice(1).map((center, index) => getDirection(centers[index], center));
  lowestCosts.fill(0);
  const bestSamplesByLetter = centers
    .slice(1, -1)
    .map((center, index) =>
      addLetter(trace, center, subtractVectors(directions[index], directions[index + 1])),
    );

  const samples = [trace.points.length - 1];
  for (const bestSamples of bestSamplesByLetter.reverse()) samples.unshift(bestSamples[samples[0]]);
  return { centers, directions, samples: [0, ...samples] };
}

/**
 * Updates `lowestCosts`, and returns the letter's best sample at or before each sample.
 * @param outward points out of the word's corner at this letter, so that the trace's own corner is preferred
 */
function addLetter({ points, slowness }: Trace, { x, y }: Point, outward: Point): number[] {
  const targetX = x + outward.x / 2;
  const targetY = y + outward.y / 2;
  const lastSample = points.length - 1;
  const bestSamples = new Array<number>(points.length);
  let lowestCost = Infinity;
  let bestSample = 0;
  for (let sample = 0; sample <= lastSample; sample += 1) {
    const point = points[sample];
    const dx = point.x - targetX;
    const dy = point.y - targetY;
    const sampleSlowness = sample === 0 || sample === lastSample ? END_SLOWNESS : slowness[sample];
    const cost = lowestCosts[sample] + dx * dx + dy * dy - SLOWNESS_ATTRACTION * sampleSlowness;
    if (cost < lowestCost) {
      lowestCost = cost;
      bestSample = sample;
    }
    lowestCosts[sample] = lowestCost;
    bestSamples[sample] = bestSample;
  }
  return bestSamples;
}
