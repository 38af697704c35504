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
import { OMISSION_COST, type KeyAutomaton } from './key-automaton';
import { MISSING_KEY, OPTIONAL_KEY, type SwipeKeys } from './swipe-keys';

/** The weight of a word's frequency, or its probability in context, against the automaton's costs. */
export const LANGUAGE_WEIGHT = 0.85;
const STORED_COST_WEIGHT = LANGUAGE_WEIGHT * COST_STEP;
/** In nats: a word that costs this much more than the best one is beyond what context can make up. */
const SEARCH_WIDTH = 8;
/** Bounds the time of one search. A typical swipe needs a quarter of it. */
const MAX_EXPANSION_COUNT = 700;

/** Shared by all searches, so that a change of language or layout leaves no buffers to collect. */
const queue = new HypothesisQueue();

/**
 * A best-first search for the words of a trie that a `KeyAutomaton` accepts most cheaply. A prefix's estimate
 * is its cost so far, the expected cost of the rest of the trace, and the cost of its most frequent word.
 */
export class SwipeSearch {
  private keyBySymbol: readonly number[] = [];
  private estimateLimit = MAX_ESTIMATE;

  constructor(
    private readonly keys: SwipeKeys,
    private readonly automaton: KeyAutomaton,
  ) {}

  /**
   * Fills `words` with word nodes. The payload is the automaton's cost alone.
   * @param bestKnownCost the cost of a word that another search has found, in this trie's scale
   */
  findWords(trie: WordTrie, words: BestList, bestKnownCost: number = Infinity): void {
    this.keyBySymbol = trie.alphabet.map((letter) => this.keys.getKeyIndex(letter));
    this.estimateLimit = Math.min(MAX_ESTIMATE, bestKnownCost + SEARCH_WIDTH);
    words.reset(this.estimateLimit);
    queue.reset();
    this.pushFirstLetters(trie, ROOT_NODE);
    for (let expansionCount = 0; expansionCount < MAX_EXPANSION_COUNT; expansionCount += 1) {
      const hypothesis = queue.pop(this.estimateLimit);
      if (hypothesis === NO_HYPOTHESIS) return;
      if (trie.wordCosts[queue.nodes[hypothesis]] !== NO_COST) this.addWord(trie, hypothesis, words);
      this.pushNextLetters(trie, hypothesis);
    }
  }

  private addWord({ wordCosts }: WordTrie, hypothesis: number, words: BestList): void {
    const { nodes, samples, keys, costs } = queue;
    const traceCost = costs[hypothesis] + this.automaton.getEndCost(samples[hypothesis], keys[hypothesis]);
    const cost = traceCost + wordCosts[nodes[hypothesis]] * STORED_COST_WEIGHT;
    words.add(nodes[hypothesis], cost, traceCost);
    this.estimateLimit = Math.min(this.estimateLimit, words.costLimit, cost + SEARCH_WIDTH);
  }

  private pushFirstLetters(trie: WordTrie, parent: number): void {
    const { automaton } = this;
    const { nodes, bestCosts } = trie;
    const end = parent + (nodes[parent] >>> SYMBOL_BITS);
    for (let child = parent + 1; child < end; child += nodes[child] >>> SYMBOL_BITS) {
      const key = this.keyBySymbol[nodes[child] & SYMBOL_MASK];
      if (key === OPTIONAL_KEY) this.pushFirstLetters(trie, child);
      if (key < 0) continue;
      const cost = automaton.getStartCost(key);
      const estimate = cost + automaton.remainingEstimates[0] + bestCosts[child] * STORED_COST_WEIGHT;
      if (estimate < this.estimateLimit) queue.push(child, 0, key, cost, estimate);
    }
  }

  /** A double letter and a character without a key leave the state as it is. */
  private pushNextLetters({ nodes, bestCosts }: WordTrie, hypothesis: number): void {
    const { automaton, keyBySymbol, estimateLimit } = this;
    const { targets, costs, remainingEstimates } = automaton;
    const parent = queue.nodes[hypothesis];
    const parentSample = queue.samples[hypothesis];
    const parentKey = queue.keys[hypothesis];
    const parentCost = queue.costs[hypothesis];
    const end = parent + (nodes[parent] >>> SYMBOL_BITS);
    for (let child = parent + 1; child < end; child += nodes[child] >>> SYMBOL_BITS) {
      const key = keyBySymbol[nodes[child] & SYMBOL_MASK];
      let sample = parentSample;
      let cost = parentCost;
      if (key === MISSING_KEY) {
        cost += OMISSION_COST;
      } else if (key !== OPTIONAL_KEY && key !== parentKey) {
        const transition = automaton.findTransition(parentSample, key);
        sample = targets[transition];
        cost += costs[transition];
      }
      const estimate = cost + remainingEstimates[sample] + bestCosts[child] * STORED_COST_WEIGHT;
      if (estimate < estimateLimit) queue.push(child, sample, key < 0 ? parentKey : key, cost, estimate);
    }
  }
}
