import { COST_STEP, NO_COST, type BestList } from '../trie';
import type { PackSections } from './pack-format';

/** N-grams name words by a 16-bit id, their index in `ngramWordNodes`. The two highest ids are reserved. */
export const SENTENCE_START_ID = 0xfffe;
export const NO_WORD_ID = 0xffff;
export const MAX_NGRAM_WORD_COUNT = SENTENCE_START_ID;
export const NO_CONTEXT = -1;
/** `blockCosts` holds the lowest cost of every 2^5 successors, so that a scan can skip whole blocks. */
export const BLOCK_BITS = 5;

const MIN_DENSE_NGRAM_COUNT = 100_000;

/** A bigram context has `NO_WORD_ID` as its older word. */
export function getContextKey(olderId: number, newerId: number): number {
  return newerId * 0x10000 + olderId;
}

function findLowerBound(
  values: Uint16Array | Uint32Array,
  start: number,
  end: number,
  value: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findIndex(values: Uint16Array | Uint32Array, start: number, end: number, value: number): number {
  const index = findLowerBound(values, start, end, value);
  return index < end && values[index] === value ? index : -1;
}

/**
 * Bigram and trigram contexts, sorted by key. A context's successors are sorted by id, and ids follow the
 * trie's order, so the successors with a common prefix are one range.
 */
export class NgramTable {
  /** Whether the n-grams come from so little text that most words have no known successor. */
  readonly isSparse: boolean;

  constructor(private readonly sections: PackSections) {
    this.isSparse = sections.successorIds.length < MIN_DENSE_NGRAM_COUNT;
  }

  getWordId(node: number): number {
    const { ngramWordNodes } = this.sections;
    const wordId = findIndex(ngramWordNodes, 0, ngramWordNodes.length, node);
    return wordId < 0 ? NO_WORD_ID : wordId;
  }

  /** Returns the context's index, or `NO_CONTEXT`. */
  findContext(olderId: number, newerId: number): number {
    const { contextKeys } = this.sections;
    return findIndex(contextKeys, 0, contextKeys.length, getContextKey(olderId, newerId));
  }

  getBackoffCost(context: number): number {
    return context === NO_CONTEXT ? 0 : this.sections.backoffCosts[context] * COST_STEP;
  }

  /** Returns the cost of the word in the context, or Infinity if the context does not list it. */
  getSuccessorCost(context: number, wordId: number): number {
    if (context === NO_CONTEXT || wordId === NO_WORD_ID) return Infinity;
    const { contextStarts, successorIds, successorCosts } = this.sections;
    const index = findIndex(successorIds, contextStarts[context], contextStarts[context + 1], wordId);
    return index < 0 ? Infinity : successorCosts[index] * COST_STEP;
  }

  /** Adds the successors with nodes in [firstNode, endNode) to `list` at their cost plus `baseCost`, the payload. */
  collectSuccessors(
    context: number,
    firstNode: number,
    endNode: number,
    baseCost: number,
    list: BestList,
  ): void {
    if (context === NO_CONTEXT) return;
    const { contextStarts, successorIds, successorCosts, blockCosts, ngramWordNodes } = this.sections;
    const firstId = findLowerBound(ngramWordNodes, 0, ngramWordNodes.length, firstNode);
    const endId = findLowerBound(ngramWordNodes, firstId, ngramWordNodes.length, endNode);
    let index = findLowerBound(successorIds, contextStarts[context], contextStarts[context + 1], firstId);
    const end = findLowerBound(successorIds, index, contextStarts[context + 1], endId);
    let storedLimit = Math.min(NO_COST, (list.costLimit - baseCost) / COST_STEP);
    while (index < end) {
      const block = index >>> BLOCK_BITS;
      const blockEnd = Math.min(end, (block + 1) << BLOCK_BITS);
      if (blockCosts[block] >= storedLimit) index = blockEnd;
      for (; index < blockEnd; index += 1) {
        if (successorCosts[index] >= storedLimit) continue;
        list.add(ngramWordNodes[successorIds[index]], baseCost + successorCosts[index] * COST_STEP, baseCost);
        storedLimit = Math.min(NO_COST, (list.costLimit - baseCost) / COST_STEP);
      }
    }
  }
}
