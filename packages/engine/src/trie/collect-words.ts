import type { BestList } from './best-list';
import { COST_STEP, NO_COST } from './cost';
import { getSubtreeEnd, SYMBOL_BITS, type WordTrie } from './word-trie';

/** Adds the words below `prefixNode` to `list` at their own cost plus `baseCost`, which is the payload. */
export function collectWords(trie: WordTrie, prefixNode: number, baseCost: number, list: BestList): void {
  const { nodes, wordCosts, bestCosts } = trie;
  const end = getSubtreeEnd(trie, prefixNode);
  let storedLimit = Math.min(NO_COST, (list.costLimit - baseCost) / COST_STEP);
  if (bestCosts[prefixNode] >= storedLimit) return;
  let node = prefixNode + 1;
  while (node < end) {
    if (bestCosts[node] >= storedLimit) {
      node += nodes[node] >>> SYMBOL_BITS;
      continue;
    }
    if (wordCosts[node] < storedLimit) {
      list.add(node, baseCost + wordCosts[node] * COST_STEP, baseCost);
      storedLimit = Math.min(NO_COST, (list.costLimit - baseCost) / COST_STEP);
    }
    node += 1;
  }
}
