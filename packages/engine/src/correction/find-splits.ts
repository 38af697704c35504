import { appendWord, ContextModel, type Lexicon, type LexiconEntry } from '../model';
import { findNode, NO_COST, NO_NODE, ROOT_NODE, type WordTrie } from '../trie';
import { ERROR_COSTS } from './error-costs';
import { getMisHitSpaceCost, type Keystroke } from './keystroke';
import type { LetterMap } from './letter-map';
import type { Reading } from './reading';

/** In nats: a keystroke farther from the space bar than this is not taken for it. */
const MAX_MIS_HIT_COST = 9;
/** Bounds the work per key. Contractions are short words. */
const MAX_CONTRACTION_LENGTH = 6;
const MIN_UNATTESTED_PART_LENGTH = 3;
const MAX_UNATTESTED_PAIR_COST = 20;

/** The word that is `key` with an apostrophe added, such as "don't" for "dont". */
function findContraction(trie: WordTrie, key: string): number {
  let prefixNode = ROOT_NODE;
  for (let index = 1; index < key.length && prefixNode !== NO_NODE; index += 1) {
    prefixNode = findNode(trie, key[index - 1], prefixNode);
    const node = findNode(trie, key.slice(index), findNode(trie, "'", prefixNode));
    if (node !== NO_NODE && trie.wordCosts[node] !== NO_COST) return node;
  }
  return NO_NODE;
}

function findPart(lexicon: Lexicon, key: string): LexiconEntry | undefined {
  const typedEntry = lexicon.getEntry(key);
  const node =
    key.length <= MAX_CONTRACTION_LENGTH && !lexicon.isValid(typedEntry)
      ? findContraction(lexicon.pack.trie, key)
      : NO_NODE;
  const entry = node === NO_NODE ? typedEntry : lexicon.getPackEntry(node);
  return lexicon.isCorrectionTarget(entry) ? entry : undefined;
}

function createSplit(
  model: ContextModel,
  first: LexiconEntry,
  second: LexiconEntry,
  errorCost: number,
): Reading {
  const secondModel = new ContextModel(model.lexicon, appendWord(model.context, first.key));
  const languageCost = model.getCost(first) + secondModel.getCost(second);
  // Without an attested pair, the input is more often a compound or a name than two words.
  const isCorrectionTarget = secondModel.hasBigram(second);
  const cost = languageCost + errorCost + (isCorrectionTarget ? 0 : ERROR_COSTS.unattestedPair);
  return { entries: [first, second], languageCost, cost, isCorrectionTarget };
}

/** Almost any input splits into something, such as "until l". */
function isPlausibleSplit({ entries, languageCost, isCorrectionTarget }: Reading): boolean {
  const hasLongParts = entries.every(({ key }) => key.length >= MIN_UNATTESTED_PART_LENGTH);
  return isCorrectionTarget || (hasLongParts && languageCost <= MAX_UNATTESTED_PAIR_COST);
}

/** The readings of `typedKey` as two words, with the space either omitted or typed as a letter. */
export function findSplits(
  model: ContextModel,
  typedKey: string,
  keystrokes: readonly Keystroke[],
  letterMap: LetterMap,
): Reading[] {
  const { lexicon } = model;
  const readings: Reading[] = [];
  for (let index = 1; index < typedKey.length; index += 1) {
    const first = findPart(lexicon, typedKey.slice(0, index));
    if (!first) continue;
    const misHitCost = getMisHitSpaceCost(keystrokes[index], letterMap);
    const remainders = [{ key: typedKey.slice(index), errorCost: ERROR_COSTS.missedSpace }];
    if (misHitCost <= MAX_MIS_HIT_COST)
      remainders.push({ key: typedKey.slice(index + 1), errorCost: misHitCost });
    for (const { key, errorCost } of remainders) {
      const second = findPart(lexicon, key);
      if (second) readings.push(createSplit(model, first, second, errorCost));
    }
  }
  return readings.filter(isPlausibleSplit);
}
