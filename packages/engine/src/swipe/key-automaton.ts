import type { Point } from '../geometry';
import { MAX_SAMPLE_COUNT, type Trace } from './trace';
import { getDistance } from './vector';

// Costs are in nats and distances in key widths. The values are tuned to the share of recorded swipes whose word
// the search finds. `SWIPE_WEIGHTS` decides the final order.

/** Per distance from the key. The touch down is the most exact part of a swipe and the lift the least. */
const START_MISS_COST = 6;
const LETTER_MISS_COST = 3;
const END_MISS_COST = 2;
/** The squared distance at which a letter's cost turns from quadratic to linear. */
const MISS_KNEE_SQUARE = 1.5;
/** Per length by which the path between two letters exceeds a straight line. */
const DETOUR_COST = 1;
/** Two letters are not consecutive if the detour between them costs more. */
const MAX_DETOUR_COST = 8;
/** Per length of the path after the last letter. */
const OVERRUN_COST = 1;
/** For a letter that the finger never approaches, or that has no key. */
export const OMISSION_COST = 7;
/** Per length: what real words cost beyond the best sequence of arbitrary keys. It steers the search forward. */
const EXPECTED_EXCESS_COST = 0.3;

const UNKNOWN_TARGET = -1;

/**
 * A trace as a weighted automaton over keys. The state is the sample of the latest letter, and a key moves it to
 * the sample at which the finger most probably meant that key. Transitions are computed on first use.
 */
export class KeyAutomaton {
  /** At `findTransition(from, key)`: the next state, and the cost of reaching it. */
  readonly targets: Int8Array;
  readonly costs: Float32Array;
  /** By sample: the expected cost of the rest of the trace after a letter there. */
  readonly remainingEstimates = new Float32Array(MAX_SAMPLE_COUNT);
  /** By sample: the lowest cost of the rest of the trace, with arbitrary keys. */
  private readonly remainingCosts = new Float32Array(MAX_SAMPLE_COUNT);
  /** At [key * MAX_SAMPLE_COUNT + sample]. */
  private readonly missCosts: Float32Array;
  private readonly lowestMissCosts = new Float32Array(MAX_SAMPLE_COUNT);
  /** At [from * MAX_SAMPLE_COUNT + to], for `to` below `targetEnds[from]`: the detour and the remaining cost. */
  private readonly onwardCosts = new Float32Array(MAX_SAMPLE_COUNT * MAX_SAMPLE_COUNT);
  private readonly targetEnds = new Int8Array(MAX_SAMPLE_COUNT);
  private points: readonly Point[] = [];
  private spacing = 0;

  constructor(private readonly centers: readonly Point[]) {
    this.targets = new Int8Array(centers.length * MAX_SAMPLE_COUNT);
    this.costs = new Float32Array(this.targets.length);
    this.missCosts = new Float32Array(this.targets.length);
  }

  loadTrace({ points, spacing }: Trace): void {
    this.points = points;
    this.spacing = spacing;
    this.targets.fill(UNKNOWN_TARGET);
    this.lowestMissCosts.fill(Infinity);
    for (let key = 0; key < this.centers.length; key += 1) this.computeMissCosts(key);
    for (let sample = points.length - 1; sample >= 0; sample -= 1) this.computeOnwardCosts(sample);
  }

  /** The cost of a first letter on `key`, after which the state is sample 0. */
  getStartCost(key: number): number {
    return START_MISS_COST * getDistance(this.points[0], this.centers[key]);
  }

  /** The cost of ending the word in the state `sample`, with a last letter on `key`. */
  getEndCost(sample: number, key: number): number {
    const missDistance = getDistance(this.points[this.points.length - 1], this.centers[key]);
    return OVERRUN_COST * this.getRemainingLength(sample) + END_MISS_COST * missDistance;
  }

  /** Returns an index into `targets` and `costs`. */
  findTransition(from: number, key: number): number {
    const transition = key * MAX_SAMPLE_COUNT + from;
    if (this.targets[transition] === UNKNOWN_TARGET) this.computeTransition(from, key);
    return transition;
  }

  private getRemainingLength(sample: number): number {
    return this.spacing * (this.points.length - 1 - sample);
  }

  private computeTransition(from: number, key: number): void {
    const { missCosts, onwardCosts, remainingCosts } = this;
    const keyRow = key * MAX_SAMPLE_COUNT;
    const fromRow = from * MAX_SAMPLE_COUNT;
    const end = this.targetEnds[from];
    let target = from;
    let lowestCost = OMISSION_COST + remainingCosts[from];
    for (let to = from; to < end; to += 1) {
      const cost = missCosts[keyRow + to] + onwardCosts[fromRow + to];
      if (cost >= lowestCost) continue;
      lowestCost = cost;
      target = to;
    }
    this.targets[keyRow + from] = target;
    this.costs[keyRow + from] = lowestCost - remainingCosts[target];
  }

  private computeMissCosts(key: number): void {
    const { points, missCosts, lowestMissCosts } = this;
    const { sqrt } = Math;
    const { x, y } = this.centers[key];
    const keyRow = key * MAX_SAMPLE_COUNT;
    for (let sample = 0; sample < points.length; sample += 1) {
      const point = points[sample];
      const dx = point.x - x;
      const dy = point.y - y;
      const square = dx * dx + dy * dy;
      const cost = (LETTER_MISS_COST * square) / sqrt(MISS_KNEE_SQUARE + square);
      missCosts[keyRow + sample] = cost;
      if (cost < lowestMissCosts[sample]) lowestMissCosts[sample] = cost;
    }
  }

  /** Requires the remaining costs of all later samples. */
  private computeOnwardCosts(from: number): void {
    const { points, spacing, onwardCosts, lowestMissCosts, remainingCosts } = this;
    const fromRow = from * MAX_SAMPLE_COUNT;
    let remainingCost = OVERRUN_COST * this.getRemainingLength(from);
    let to = from + 1;
    for (; to < points.length; to += 1) {
      const detourCost = DETOUR_COST * ((to - from) * spacing - getDistance(points[from], points[to]));
      // By the triangle inequality, the detour to any later sample is at least as long.
      if (detourCost > MAX_DETOUR_COST) break;
      const onwardCost = detourCost + remainingCosts[to];
      onwardCosts[fromRow + to] = onwardCost;
      if (onwardCost + lowestMissCosts[to] < remainingCost) remainingCost = onwardCost + lowestMissCosts[to];
    }
    this.targetEnds[from] = to;
    onwardCosts[fromRow + from] = remainingCost;
    remainingCosts[from] = remainingCost;
    this.remainingEstimates[from] = remainingCost + EXPECTED_EXCESS_COST * this.getRemainingLength(from);
  }
}
