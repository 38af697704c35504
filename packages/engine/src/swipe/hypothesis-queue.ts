const CAPACITY = 8192;
const BUCKETS_PER_NAT = 2;
/** In nats: far above the cost of a carelessly swiped long word, so that only scribbles exceed it. */
export const MAX_ESTIMATE = 128;
export const NO_HYPOTHESIS = -1;

/**
 * A bucket queue of word prefixes, which yields the lowest estimate first. A hypothesis is an index into the
 * public arrays. Each bucket is a linked list, so that neither operation sorts or allocates.
 */
export class HypothesisQueue {
  /** The prefix's node in the trie. */
  readonly nodes = new Int32Array(CAPACITY);
  /** The sample and the key of the prefix's last letter. */
  readonly samples = new Uint8Array(CAPACITY);
  readonly keys = new Uint8Array(CAPACITY);
  /** The cost of the trace up to that sample. */
  readonly costs = new Float32Array(CAPACITY);
  private readonly nextInBucket = new Int16Array(CAPACITY);
  private readonly bucketHeads = new Int16Array(MAX_ESTIMATE * BUCKETS_PER_NAT);
  private lowestBucket = 0;
  private length = 0;

  reset(): void {
    this.bucketHeads.fill(NO_HYPOTHESIS);
    this.lowestBucket = 0;
    this.length = 0;
  }

  /** @param estimate below `MAX_ESTIMATE`. A full queue drops the hypothesis. */
  push(node: number, sample: number, key: number, cost: number, estimate: number): void {
    const hypothesis = this.length;
    if (hypothesis === CAPACITY) return;
    const bucket = (estimate * BUCKETS_PER_NAT) | 0;
    if (bucket < this.lowestBucket) this.lowestBucket = bucket;
    this.nodes[hypothesis] = node;
    this.samples[hypothesis] = sample;
    this.keys[hypothesis] = key;
    this.costs[hypothesis] = cost;
    this.nextInBucket[hypothesis] = this.bucketHeads[bucket];
    this.bucketHeads[bucket] = hypothesis;
    this.length = hypothesis + 1;
  }

  /** Returns `NO_HYPOTHESIS` if no estimate is below `estimateLimit`, which is at most `MAX_ESTIMATE`. */
  pop(estimateLimit: number): number {
    const { bucketHeads } = this;
    for (let bucket = this.lowestBucket; bucket < estimateLimit * BUCKETS_PER_NAT; bucket += 1) {
      const hypothesis = bucketHeads[bucket];
      if (hypothesis === NO_HYPOTHESIS) continue;
      bucketHeads[bucket] = this.nextInBucket[hypothesis];
      this.lowestBucket = bucket;
      return hypothesis;
    }
    return NO_HYPOTHESIS;
  }
}
