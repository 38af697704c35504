import type { ContextModel, LexiconEntry } from '../model';
import {
  BestList,
  collectWords,
  COST_STEP,
  findNode,
  getSubtreeEnd,
  NO_COST,
  NO_NODE,
  type WordTrie,
} from '../trie';
import type { Frontier } from './beam';
import type { Reading } from './reading';

/** An error weighs more in an unfinished word, where fewer letters confirm it. */
const COMPLETION_ERROR_WEIGHT = 2;

/**
 * Turns a search frontier into scored words in three stages: many nodes by frequency alone, fewer by the
 * pack's n-grams, and only the best as strings with the learned counts.
 */
export class ReadingFinder {
  private readonly prefixes = new BestList(4);
  private readonly wordShortlist = new BestList(14);
  private readonly completionShortlist = new BestList(7);
  private readonly packFinalists = new BestList(7);
  private readonly learnedFinalists = new BestList(4);

  /** The complete words that the keystrokes may have meant. */
  findWords(model: ContextModel, packFrontier: Frontier, learnedFrontier: Frontier): Reading[] {
    const { pack, vocabulary } = model.lexicon;
    this.packFinalists.reset();
    collectFrontierWords(pack.trie, packFrontier, this.wordShortlist);
    this.promoteShortlist(model, this.wordShortlist);
    collectFrontierWords(vocabulary.trie, learnedFrontier, this.learnedFinalists);
    return this.readFinalists(model);
  }

  /** The longer words that the keystrokes may have begun. `typedKey` is empty for the next word. */
  findCompletions(
    model: ContextModel,
    typedKey: string,
    packFrontier?: Frontier,
    learnedFrontier?: Frontier,
  ): Reading[] {
    const { lexicon, learnedSuccessors } = model;
    this.packFinalists.reset();
    this.selectPrefixes(lexicon.pack.trie, typedKey, packFrontier);
    this.collectFrequentWords(lexicon.pack.trie, this.completionShortlist);
    this.promoteShortlist(model, this.completionShortlist);
    this.promoteSuccessors(model);

    this.selectPrefixes(lexicon.vocabulary.trie, typedKey, learnedFrontier);
    this.collectFrequentWords(lexicon.vocabulary.trie, this.learnedFinalists);

    const successorReadings = (learnedSuccessors?.frequentKeys ?? [])
      .filter((key) => key.startsWith(typedKey))
      .slice(0, this.learnedFinalists.nodes.length)
      .map((key) => createReading(model, lexicon.getEntry(key), 0));
    return [...this.readFinalists(model), ...successorReadings];
  }

  /** Fills `prefixes` with the typed letters and the best hypotheses. The payload is a completion's error cost. */
  private selectPrefixes(trie: WordTrie, typedKey: string, frontier: Frontier | undefined): void {
    const { prefixes } = this;
    prefixes.reset();
    const typedNode = findNode(trie, typedKey);
    if (typedNode !== NO_NODE) prefixes.add(typedNode, -Infinity, 0);
    if (!frontier) return;
    for (let index = 0; index < frontier.length; index += 1) {
      const node = frontier.nodes[index];
      const errorCost = COMPLETION_ERROR_WEIGHT * frontier.costs[index];
      const estimate = errorCost + trie.bestCosts[node] * COST_STEP;
      if (estimate < prefixes.costLimit) prefixes.add(node, estimate, errorCost);
    }
  }

  private collectFrequentWords(trie: WordTrie, list: BestList): void {
    const { nodes, payloads, length } = this.prefixes;
    list.reset();
    for (let index = 0; index < length; index += 1) collectWords(trie, nodes[index], payloads[index], list);
  }

  private promoteSuccessors(model: ContextModel): void {
    const { trie, ngrams } = model.lexicon.pack;
    const { prefixes, completionShortlist } = this;
    for (const context of [model.trigramContext, model.bigramContext]) {
      completionShortlist.reset(this.packFinalists.costLimit + 1);
      for (let index = 0; index < prefixes.length; index += 1) {
        const node = prefixes.nodes[index];
        ngrams.collectSuccessors(
          context,
          node + 1,
          getSubtreeEnd(trie, node),
          prefixes.payloads[index],
          completionShortlist,
        );
      }
      this.promoteShortlist(model, completionShortlist);
    }
  }

  private promoteShortlist(model: ContextModel, { nodes, payloads, length }: BestList): void {
    for (let index = 0; index < length; index += 1) {
      const errorCost = payloads[index];
      if (errorCost >= this.packFinalists.costLimit) continue;
      this.packFinalists.add(nodes[index], errorCost + model.getPackCost(nodes[index]), errorCost);
    }
  }

  private readFinalists(model: ContextModel): Reading[] {
    const { packFinalists, learnedFinalists } = this;
    const { lexicon } = model;
    const readings: Reading[] = [];
    for (let index = 0; index < packFinalists.length; index += 1) {
      const entry = lexicon.getPackEntry(packFinalists.nodes[index]);
      readings.push(createReading(model, entry, packFinalists.payloads[index]));
    }
    for (let index = 0; index < learnedFinalists.length; index += 1) {
      const entry = lexicon.getLearnedEntry(learnedFinalists.nodes[index]);
      readings.push(createReading(model, entry, learnedFinalists.payloads[index]));
    }
    return readings;
  }
}

export function createReading(model: ContextModel, entry: LexiconEntry, errorCost: number): Reading {
  const languageCost = model.getCost(entry);
  const isCorrectionTarget = model.lexicon.isCorrectionTarget(entry);
  return { entries: [entry], languageCost, cost: languageCost + errorCost, isCorrectionTarget };
}

function collectFrontierWords(
  { wordCosts }: WordTrie,
  { nodes, costs, length }: Frontier,
  list: BestList,
): void {
  list.reset();
  for (let index = 0; index < length; index += 1) {
    const storedCost = wordCosts[nodes[index]];
    if (storedCost !== NO_COST) list.add(nodes[index], costs[index] + storedCost * COST_STEP, costs[index]);
  }
}
