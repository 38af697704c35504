import {
  COST_STEP,
  NO_COST,
  ROOT_NODE,
  SYMBOL_BITS,
  SYMBOL_MASK,
  type BestList,
  type WordTrie,
} from '../trie';
import { HypothesisQueue, MAX_ESTIMATE, NO_HYPOTHESIS } from './hypothesis-queue';
import type { KeyLattice } from './key-lattice';
import { OPTIONAL_KEY, type SwipeKeys } from './swipe-keys';
import { MAX_SAMPLE_COUNT } from './trace';

export const SEARCH = { frequency: 0.7, width: 10, omission: 7, maxExpansions: 1500, expansions: 0 };

/** An A* search for the words of a trie whose keys the lattice visits in order. */
export class SwipeSearch {
  private readonly queue = new HypothesisQueue();
  private estimateLimit = MAX_ESTIMATE;

  constructor(
    private readonly keys: SwipeKeys,
    private readonly lattice: KeyLattice,
  ) {}

  /** Fills `words` with word nodes. The payload is the cost of the trace alone. */
  findWords(trie: WordTrie, words: BestList): void {
    const { queue, lattice } = this;
    const keyBySymbol = trie.alphabet.map((letter) => this.keys.getKeyIndex(letter));
    words.reset(MAX_ESTIMATE);
    queue.reset();
    this.estimateLimit = MAX_ESTIMATE;
    this.pushFirstLetters(trie, keyBySymbol, ROOT_NODE);
    for (let count = 0; count < SEARCH.maxExpansions; count += 1) {
      const hypothesis = queue.pop(this.estimateLimit);
      if (hypothesis === NO_HYPOTHESIS) return;
      SEARCH.expansions++;
      const node = queue.nodes[hypothesis];
      const visit = queue.visits[hypothesis];
      const cost = queue.costs[hypothesis];
      if (trie.wordCosts[node] !== NO_COST) {
        const traceCost =
          cost + lattice.overrunCost * (lattice.sampleCount - 1 - lattice.visitSamples[visit]);
        words.add(node, traceCost + trie.wordCosts[node] * COST_STEP * SEARCH.frequency, traceCost);
        if (words.length > 0) this.estimateLimit = Math.min(words.costLimit, words.costs[0] + SEARCH.width);
      }
      this.pushNextLetters(trie, keyBySymbol, node, visit, cost);
    }
  }

  private pushFirstLetters(trie: WordTrie, keyBySymbol: readonly number[], parent: number): void {
    const { visitStarts, visitSamples, visitCosts, remainingCosts, overrunCost } = this.lattice;
    const { nodes, bestCosts } = trie;
    const end = parent + (nodes[parent] >>> SYMBOL_BITS);
    for (let child = parent + 1; child < end; child += nodes[child] >>> SYMBOL_BITS) {
      const key = keyBySymbol[nodes[child] & SYMBOL_MASK];
      if (key === OPTIONAL_KEY) this.pushFirstLetters(trie, keyBySymbol, child);
      if (key < 0) continue;
      for (let visit = visitStarts[key]; visit < visitStarts[key + 1]; visit += 1) {
        const cost = overrunCost * visitSamples[visit] + visitCosts[visit];
        const estimate =
          cost + remainingCosts[visitSamples[visit]] + bestCosts[child] * COST_STEP * SEARCH.frequency;
        if (estimate < MAX_ESTIMATE) this.queue.push(child, visit, cost, estimate);
      }
    }
  }

  private pushNextLetters(
    { nodes, bestCosts }: WordTrie,
    keyBySymbol: readonly number[],
    parent: number,
    parentVisit: number,
    parentCost: number,
  ): void {
    const { queue, lattice, estimateLimit } = this;
    const { visitStarts, visitSamples, visitCosts, transitCosts, remainingCosts } = lattice;
    const from = visitSamples[parentVisit];
    const firstTarget = lattice.firstTargets[from];
    const lastTarget = lattice.lastTargets[from];
    const row = from * MAX_SAMPLE_COUNT;
    const parentEstimate = parentCost + remainingCosts[from];
    const frequencyScale = COST_STEP * SEARCH.frequency;
    const end = parent + (nodes[parent] >>> SYMBOL_BITS);
    for (let child = parent + 1; child < end; child += nodes[child] >>> SYMBOL_BITS) {
      const frequencyCost = bestCosts[child] * frequencyScale;
      const bestEstimate = parentEstimate + frequencyCost;
      if (bestEstimate >= estimateLimit) continue;
      const key = keyBySymbol[nodes[child] & SYMBOL_MASK];
      const firstVisit = key < 0 ? 0 : visitStarts[key];
      const endVisit = key < 0 ? 0 : visitStarts[key + 1];
      if (key === OPTIONAL_KEY || (parentVisit >= firstVisit && parentVisit < endVisit)) {
        queue.push(child, parentVisit, parentCost, bestEstimate);
        continue;
      }
      let lowestEstimate = Infinity;
      for (let visit = firstVisit; visit < endVisit; visit += 1) {
        const to = visitSamples[visit];
        if (to < firstTarget) continue;
        if (to > lastTarget) break;
        const cost = parentCost + transitCosts[row + to] + visitCosts[visit];
        const estimate = cost + remainingCosts[to] + frequencyCost;
        if (estimate < estimateLimit) queue.push(child, visit, cost, estimate);
        if (estimate < lowestEstimate) lowestEstimate = estimate;
      }
      const omissionEstimate = bestEstimate + SEARCH.omission;
      if (omissionEstimate < estimateLimit && omissionEstimate < lowestEstimate)
        queue.push(child, parentVisit, parentCost + SEARCH.omission, omissionEstimate);
    }
  }
}
