import { COST_STEP, type WordTrie } from '../trie';

/** A power of two. Hypotheses beyond it are dropped. */
const CAPACITY = 1024;
const HISTOGRAM_SIZE = 64;
/** Below 1, because the context can make a rare word probable. */
const LOOKAHEAD_WEIGHT = 0.8;

export type BeamSize = {
  /** In nats: a hypothesis whose estimate exceeds the best one's by this much is dropped. */
  readonly width: number;
  readonly maxCount: number;
};

/** The trie nodes that the keystrokes so far may have spelled, each with its error cost. The best is first. */
export type Frontier = { readonly nodes: Int32Array; readonly costs: Float64Array; length: number };

export function createFrontier(capacity: number): Frontier {
  return { nodes: new Int32Array(capacity), costs: new Float64Array(capacity), length: 0 };
}

/**
 * The frontier under construction. A hypothesis is judged by its estimate: its error cost plus the weighted
 * cost of the most probable word that it can become.
 */
export class Beam implements Frontier {
  readonly nodes = new Int32Array(CAPACITY);
  readonly costs = new Float64Array(CAPACITY);
  readonly estimates = new Float64Array(CAPACITY);
  length = 0;
  /** A hypothesis enters the beam only if its estimate is below this limit. */
  estimateLimit = Infinity;
  /** Converts `bestCosts` to the second term of an estimate. */
  readonly lookaheadScale = LOOKAHEAD_WEIGHT * COST_STEP;
  /** A direct-mapped index by the low bits of the node. A collision only lets a duplicate in. */
  private readonly indexByHash = new Uint16Array(CAPACITY);
  private readonly histogram = new Uint16Array(HISTOGRAM_SIZE);

  constructor(
    private readonly trie: WordTrie,
    private readonly size: BeamSize,
  ) {}

  reset(): void {
    this.length = 0;
    this.estimateLimit = Infinity;
  }

  add(node: number, cost: number): void {
    const estimate = cost + this.trie.bestCosts[node] * this.lookaheadScale;
    if (estimate >= this.estimateLimit) return;
    const hash = node & (CAPACITY - 1);
    let index = this.indexByHash[hash];
    if (index < this.length && this.nodes[index] === node) {
      if (this.costs[index] <= cost) return;
    } else {
      if (this.length === CAPACITY) return;
      index = this.length;
      this.length = index + 1;
      this.indexByHash[hash] = index;
      this.nodes[index] = node;
    }
    this.costs[index] = cost;
    this.estimates[index] = estimate;
    if (estimate + this.size.width < this.estimateLimit) this.estimateLimit = estimate + this.size.width;
  }

  /** Lowers `estimateLimit` until about `maxCount` hypotheses are below it. Returns the best one's index. */
  tightenLimit(): number {
    const { estimates, histogram, length } = this;
    const { width, maxCount } = this.size;
    let bestIndex = 0;
    for (let index = 1; index < length; index += 1) {
      if (estimates[index] < estimates[bestIndex]) bestIndex = index;
    }
    if (length <= maxCount) return bestIndex;

    const bestEstimate = estimates[bestIndex];
    const bucketsPerNat = HISTOGRAM_SIZE / width;
    histogram.fill(0);
    for (let index = 0; index < length; index += 1) {
      const bucket = ((estimates[index] - bestEstimate) * bucketsPerNat) | 0;
      if (bucket < HISTOGRAM_SIZE) histogram[bucket] += 1;
    }
    let bucketCount = 1;
    for (let count = histogram[0]; bucketCount < HISTOGRAM_SIZE; bucketCount += 1) {
      count += histogram[bucketCount];
      if (count > maxCount) break;
    }
    this.estimateLimit = Math.min(this.estimateLimit, bestEstimate + bucketCount / bucketsPerNat);
    return bestIndex;
  }

  /** Writes the hypotheses that remain after pruning to `frontier`. */
  copyTo(frontier: Frontier): void {
    const bestIndex = this.tightenLimit();
    const { nodes, costs, estimates, estimateLimit, length } = this;
    frontier.nodes[0] = nodes[bestIndex];
    frontier.costs[0] = costs[bestIndex];
    let count = Math.min(1, length);
    for (let index = 0; index < length && count < this.size.maxCount; index += 1) {
      if (estimates[index] >= estimateLimit || index === bestIndex) continue;
      frontier.nodes[count] = nodes[index];
      frontier.costs[count] = costs[index];
      count += 1;
    }
    frontier.length = count;
  }
}
