import { ContextModel, getUnknownWordCost, type LexiconEntry, type WordContext } from '../model';
import { findNode, NO_COST, NO_NODE } from '../trie';
import { ERROR_COSTS } from './error-costs';
import type { LetterMap } from './letter-map';
import { addCost, type Reading } from './reading';
import { createReading } from './reading-finder';

/** The input before the last space, if the user has just typed both. */
export type PreviousInput = {
  /** As typed, before any correction. */
  readonly text: string;
  readonly context: WordContext;
};

/** Without learned counts, which include the use of the previous input that is in question. */
function getTypedCost(model: ContextModel, { key, node }: LexiconEntry): number {
  return Math.min(model.getPackCost(node), getUnknownWordCost(model.lexicon.pack, key));
}

/** The most frequent word that is `previousKey` and `key` around one letter above the space bar, or around none. */
function findJoinedNode(
  { lexicon }: ContextModel,
  letterMap: LetterMap,
  previousKey: string,
  key: string,
): number {
  const { trie } = lexicon.pack;
  const prefixNode = findNode(trie, previousKey);
  let bestNode = NO_NODE;
  let bestCost = NO_COST;
  for (const letter of ['', ...letterMap.spaceBarLetters]) {
    const node = findNode(trie, letter + key, prefixNode);
    if (node === NO_NODE || trie.wordCosts[node] >= bestCost) continue;
    bestNode = node;
    bestCost = trie.wordCosts[node];
  }
  return bestNode;
}

/**
 * The previous input and `typedEntry` as one word, such as "problem" for "pro lem", if that is more probable than
 * the two as typed. The reading's cost excludes the previous input's, so it ranks among the readings of `typedEntry`.
 * Two valid words are never corrected to one.
 */
export function findJoin(
  model: ContextModel,
  letterMap: LetterMap,
  previousInput: PreviousInput,
  typedEntry: LexiconEntry,
): Reading | null {
  const { lexicon } = model;
  const previousKey = lexicon.toKey(previousInput.text);
  const node = findJoinedNode(model, letterMap, previousKey, typedEntry.key);
  if (node === NO_NODE) return null;

  const previousModel = new ContextModel(lexicon, previousInput.context);
  const previousEntry = lexicon.getEntry(previousKey);
  const reading = createReading(previousModel, lexicon.getPackEntry(node), ERROR_COSTS.straySpace);
  const join = addCost(reading, -getTypedCost(previousModel, previousEntry));
  if (!join.isCorrectionTarget || join.cost >= getTypedCost(model, typedEntry)) return null;
  const areWords = [previousEntry, typedEntry].every(
    (entry) => lexicon.isValid(entry) || lexicon.isChatWord(entry) || lexicon.isSecondaryWord(entry.key),
  );
  return { ...join, isCorrectionTarget: !areWords };
}
