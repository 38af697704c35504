/** Keeps the lowest-cost distinct nodes in ascending order of cost, without allocating. */
export class BestList {
  readonly nodes: Int32Array;
  readonly costs: Float64Array;
  /** A number that the caller attaches to each node. */
  readonly payloads: Float64Array;
  length = 0;
  /** A node enters the list only if its cost is below this limit. */
  costLimit = Infinity;

  constructor(private readonly capacity: number) {
    this.nodes = new Int32Array(capacity);
    this.costs = new Float64Array(capacity);
    this.payloads = new Float64Array(capacity);
  }

  reset(costLimit: number = Infinity): void {
    this.length = 0;
    this.costLimit = costLimit;
  }

  add(node: number, cost: number, payload: number): void {
    if (cost >= this.costLimit) return;
    const { nodes, costs, payloads, capacity, length } = this;
    let index = 0;
    while (index < length && nodes[index] !== node) index += 1;
    if (index < length && costs[index] <= cost) return;
    if (index === capacity) index -= 1;
    else if (index === length) this.length += 1;

    for (; index > 0 && costs[index - 1] > cost; index -= 1) {
      nodes[index] = nodes[index - 1];
      costs[index] = costs[index - 1];
      payloads[index] = payloads[index - 1];
    }
    nodes[index] = node;
    costs[index] = cost;
    payloads[index] = payload;
    if (this.length === capacity) this.costLimit = costs[capacity - 1];
  }
}
