import { COST_STEP, findChild, NO_NODE, type WordTrie } from '../trie';
import type { Frontier } from './beam';
import { getSubstitutionCost, type Keystroke } from './keystroke';
import type { LetterMap } from './letter-map';

/** In nats. Only a touch this close to a neighbour can go to it: about the outer fifth of a key. */
const MAX_TOUCH_COST = 2;
/** In nats: how much more probable the neighbour's letter must be, its touch cost included. */
const NEIGHBOUR_MARGIN = 3.5;
/** In nats. Hypotheses with more errors than this are guesses at an unknown word, and move no touch. */
const MAX_ERROR_COST = 8;

/** The hypotheses before the touch, in one trie. `costOffset` makes the trie's costs comparable to the pack's. */
export type PrefixHypotheses = {
  readonly trie: WordTrie;
  readonly frontier: Frontier;
  readonly costOffset: number;
};

/** The cost of the most probable word that continues with `letter`. */
function getContinuationCost(sources: readonly PrefixHypotheses[], letter: string): number {
  let bestCost = Infinity;
  for (const { trie, frontier, costOffset } of sources) {
    const symbol = trie.symbolByLetter.get(letter) ?? NO_NODE;
    for (let index = 0; index < frontier.length; index += 1) {
      const errorCost = frontier.costs[index];
      const child =
        errorCost > MAX_ERROR_COST ? NO_NODE : findChild(trie.nodes, frontier.nodes[index], symbol);
      if (child !== NO_NODE)
        bestCost = Math.min(bestCost, errorCost + trie.bestCosts[child] * COST_STEP + costOffset);
    }
  }
  return bestCost;
}

/**
 * Key-target resizing: a touch at the edge of a key goes to the neighbour if that letter continues the word
 * and the touched one hardly does. The middle of a key always gives its own letter.
 */
export function resolveTouch(
  keystroke: Keystroke,
  letterMap: LetterMap,
  sources: readonly PrefixHypotheses[],
): string {
  let bestLetter = keystroke.typed.letter;
  let bestCost: number | undefined;
  for (const { letter } of letterMap.geometry.keys) {
    const touchCost = getSubstitutionCost(keystroke, letterMap.getInfo(letter), false);
    if (letter === keystroke.typed.letter || touchCost > MAX_TOUCH_COST) continue;
    bestCost ??= getContinuationCost(sources, keystroke.typed.letter) - NEIGHBOUR_MARGIN;
    const cost = touchCost + getContinuationCost(sources, letter);
    if (cost < bestCost) {
      bestCost = cost;
      bestLetter = letter;
    }
  }
  return bestLetter;
}
