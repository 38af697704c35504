import type { Point } from '../geometry';
import { MAX_SAMPLE_COUNT, type Trace } from './trace';

export const LATTICE = {
  radius: 2,
  miss: 2.5,
  detour: 2.5,
  overrun: 2.5,
  maxTransit: 12,
  reversal: 2,
  maxReversal: 2,
};

/**
 * The places where a trace may have meant each key, and the cost of moving between them. A visit is a sample
 * at which the distance to a key has a local minimum. Costs are in nats.
 */
export class KeyLattice {
  /** The visits of key k are the range [visitStarts[k], visitStarts[k + 1]), in the order of the trace. */
  readonly visitStarts: Int32Array;
  readonly visitSamples: Int32Array;
  readonly visitCosts: Float64Array;
  /** At [from * MAX_SAMPLE_COUNT + to]: the cost of consecutive letters at these samples. */
  readonly transitCosts = new Float64Array(MAX_SAMPLE_COUNT * MAX_SAMPLE_COUNT);
  /** By sample: `transitCosts` is defined for targets from `firstTargets` to `lastTargets`. */
  readonly firstTargets = new Int32Array(MAX_SAMPLE_COUNT);
  readonly lastTargets = new Int32Array(MAX_SAMPLE_COUNT);
  /** By sample: the lowest cost of the rest of the trace after a letter there, with any letters. */
  readonly remainingCosts = new Float64Array(MAX_SAMPLE_COUNT);
  /** The cost of each sample before the first letter or after the last. */
  overrunCost = 0;
  sampleCount = 0;
  private readonly bestVisitCosts = new Float64Array(MAX_SAMPLE_COUNT);

  constructor(private readonly centers: readonly Point[]) {
    const maxVisitCount = (centers.length * MAX_SAMPLE_COUNT) / 2;
    this.visitStarts = new Int32Array(centers.length + 1);
    this.visitSamples = new Int32Array(maxVisitCount);
    this.visitCosts = new Float64Array(maxVisitCount);
  }

  build(trace: Trace): void {
    this.sampleCount = trace.count;
    this.overrunCost = LATTICE.overrun * trace.spacing;
    this.bestVisitCosts.fill(Infinity);
    for (let key = 0; key < this.centers.length; key += 1) this.addVisits(trace, key);
    for (let sample = trace.count - 1; sample >= 0; sample -= 1) {
      if (this.bestVisitCosts[sample] < Infinity) this.addTransits(trace, sample);
    }
  }

  private addVisits({ xs, ys, count }: Trace, key: number): void {
    const { x, y } = this.centers[key];
    const maxSquare = LATTICE.radius * LATTICE.radius;
    let visit = this.visitStarts[key];
    let previousSquare = Infinity;
    let isApproaching = true;
    for (let sample = 0; sample <= count; sample += 1) {
      let square = Infinity;
      if (sample < count) {
        const dx = xs[sample] - x;
        const dy = ys[sample] - y;
        square = dx * dx + dy * dy;
      }
      if (isApproaching && square >= previousSquare && previousSquare < maxSquare) {
        const cost = LATTICE.miss * previousSquare;
        this.visitSamples[visit] = sample - 1;
        this.visitCosts[visit] = cost;
        if (cost < this.bestVisitCosts[sample - 1]) this.bestVisitCosts[sample - 1] = cost;
        visit += 1;
      }
      isApproaching = square < previousSquare;
      previousSquare = square;
    }
    this.visitStarts[key + 1] = visit;
  }

  /** Requires the remaining costs of all later samples. */
  private addTransits(trace: Trace, from: number): void {
    const { transitCosts, bestVisitCosts, remainingCosts } = this;
    const { count, spacing } = trace;
    const row = from * MAX_SAMPLE_COUNT;
    const firstTarget = Math.max(0, from - LATTICE.maxReversal);
    for (let to = firstTarget; to <= from; to += 1)
      transitCosts[row + to] = LATTICE.reversal * (from - to) * spacing;

    let remainingCost = this.overrunCost * (count - 1 - from);
    let to = from + 1;
    for (; to < count; to += 1) {
      if (bestVisitCosts[to] === Infinity) continue;
      const cost = LATTICE.detour * ((to - from) * spacing - trace.getChord(from, to));
      // By the triangle inequality, the detour to any later sample is at least as long.
      if (cost > LATTICE.maxTransit) break;
      transitCosts[row + to] = cost;
      const totalCost = cost + bestVisitCosts[to] + remainingCosts[to];
      if (totalCost < remainingCost) remainingCost = totalCost;
    }
    this.firstTargets[from] = firstTarget;
    this.lastTargets[from] = to - 1;
    remainingCosts[from] = remainingCost;
  }
}
