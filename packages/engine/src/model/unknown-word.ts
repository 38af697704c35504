import type { LanguagePack } from '../pack';
import { COST_STEP, findNode, findWordNode, NO_NODE, ROOT_NODE } from '../trie';

const MIN_STEM_LENGTH = 3;
const MAX_PREFIX_LENGTH = 4;
/** In nats. A very frequent base makes a form no likelier, because its real forms are all listed. */
const MIN_BASE_COST = 9;
/** In nats. Letter trigrams make every real word look too improbable by about this much. */
const LETTER_MODEL_BIAS = 1.4;
/**
 * Deriving a word costs nothing extra at this unknown-word rate, and `DERIVATION_SLOPE` nats more for each
 * factor e below it: a language with many unlisted words owes them to inflection and compounding.
 */
const NEUTRAL_UNKNOWN_WORD_RATE = 0.045;
const DERIVATION_SLOPE = 5.5;

function sumCosts(costs: readonly number[], start: number, end: number): number {
  let sum = 0;
  for (let index = start; index < end; index += 1) sum += costs[index];
  return sum;
}

function getBaseCost(storedCost: number): number {
  return Math.max(MIN_BASE_COST, storedCost * COST_STEP);
}

/** The cheapest way to read `key` as a listed stem with a new ending, or as a new prefix before a listed word. */
function getDerivationCost({ trie }: LanguagePack, key: string, letterCosts: readonly number[]): number {
  let bestCost = Infinity;
  let stemNode = ROOT_NODE;
  for (let length = 1; length <= key.length; length += 1) {
    stemNode = findNode(trie, key[length - 1], stemNode);
    if (stemNode !== NO_NODE && length >= MIN_STEM_LENGTH) {
      const endingCost = sumCosts(letterCosts, length, letterCosts.length);
      bestCost = Math.min(bestCost, getBaseCost(trie.bestCosts[stemNode]) + endingCost);
    }
    const hasRoomForWord = length <= MAX_PREFIX_LENGTH && key.length - length >= MIN_STEM_LENGTH;
    const wordNode = hasRoomForWord ? findWordNode(trie, key.slice(length)) : NO_NODE;
    if (wordNode !== NO_NODE) {
      bestCost = Math.min(bestCost, sumCosts(letterCosts, 0, length) + getBaseCost(trie.wordCosts[wordNode]));
    }
  }
  return bestCost;
}

/** The cost of `key` as a correctly typed word that the pack lacks: a name, or a form of a listed word. */
export function getUnknownWordCost(pack: LanguagePack, key: string): number {
  const letterCosts = pack.getLetterCosts(key);
  const novelCost =
    sumCosts(letterCosts, 0, letterCosts.length) - LETTER_MODEL_BIAS - Math.log(pack.unknownWordRate);
  const derivationPenalty = DERIVATION_SLOPE * Math.log(NEUTRAL_UNKNOWN_WORD_RATE / pack.unknownWordRate);
  return Math.min(novelCost, getDerivationCost(pack, key, letterCosts) + derivationPenalty);
}
