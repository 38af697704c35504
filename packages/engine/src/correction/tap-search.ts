import {
  findChild,
  findNode,
  MAX_ALPHABET_SIZE,
  NO_NODE,
  ROOT_NODE,
  SYMBOL_BITS,
  SYMBOL_MASK,
  type WordTrie,
} from '../trie';
import { Beam, createFrontier, type BeamSize, type Frontier } from './beam';
import { ERROR_COSTS } from './error-costs';
import {
  getInsertionCost,
  getOmissionCost,
  getSubstitutionCost,
  isSameKeystroke,
  type Keystroke,
} from './keystroke';
import type { LetterInfo, LetterMap } from './letter-map';

/** After this many hypotheses the beam has most of its best, and a lower limit spares the work on the rest. */
const EARLY_PRUNING_INDEX = 40;

/**
 * A beam search through a trie that keeps one frontier per keystroke, so that a new key costs one step and a
 * backspace none. The errors are those of a weighted edit distance.
 */
export class TapSearch {
  private readonly beam: Beam;
  private readonly keystrokes: Keystroke[] = [];
  /** `frontiers[count]` holds the hypotheses after `count` keystrokes. */
  private readonly frontiers: Frontier[] = [];
  private readonly letters: LetterInfo[] = [];
  private readonly omissionCosts = new Float64Array(MAX_ALPHABET_SIZE);
  /** By symbol, for the newest keystroke. */
  private readonly substitutionCosts = new Float64Array(MAX_ALPHABET_SIZE);

  constructor(
    private readonly trie: WordTrie,
    private readonly letterMap: LetterMap,
    private readonly beamSize: BeamSize,
  ) {
    this.beam = new Beam(trie, beamSize);
    this.reset();
  }

  /** Drops every frontier. Required after the trie changes. */
  reset(): void {
    for (let symbol = this.letters.length; symbol < this.trie.alphabet.length; symbol += 1) {
      this.letters.push(this.letterMap.getInfo(this.trie.alphabet[symbol]));
      this.omissionCosts[symbol] = getOmissionCost(this.letters[symbol]);
    }
    this.keystrokes.length = 0;
    this.beam.reset();
    this.beam.add(ROOT_NODE, 0);
    this.finishStep();
  }

  /** The result is overwritten by a later call. */
  search(keystrokes: readonly Keystroke[]): Frontier {
    const reusableCount = Math.min(keystrokes.length, this.keystrokes.length);
    let count = 0;
    while (count < reusableCount && isSameKeystroke(keystrokes[count], this.keystrokes[count])) count += 1;
    if (count < keystrokes.length) this.keystrokes.length = count;
    for (; count < keystrokes.length; count += 1) this.advance(keystrokes[count]);
    return this.frontiers[keystrokes.length];
  }

  private advance(keystroke: Keystroke): void {
    const { keystrokes, letters, substitutionCosts } = this;
    const count = keystrokes.length;
    keystrokes.push(keystroke);
    for (let symbol = 1; symbol < letters.length; symbol += 1) {
      substitutionCosts[symbol] = getSubstitutionCost(keystroke, letters[symbol], count === 0);
    }
    this.beam.reset();
    this.addSubstitutionsAndInsertions(
      this.frontiers[count],
      getInsertionCost(keystroke, keystrokes[count - 1]),
    );
    this.beam.tightenLimit();
    this.addTransposition(2, ERROR_COSTS.transposition);
    this.addTransposition(3, ERROR_COSTS.distantTransposition);
    this.addConfusions();
    this.finishStep();
  }

  private addSubstitutionsAndInsertions(frontier: Frontier, insertionCost: number): void {
    const { beam, substitutionCosts } = this;
    const { nodes, bestCosts } = this.trie;
    const { lookaheadScale } = beam;
    for (let index = 0; index < frontier.length; index += 1) {
      if (index === EARLY_PRUNING_INDEX) beam.tightenLimit();
      const parent = frontier.nodes[index];
      const parentCost = frontier.costs[index];
      const budget = beam.estimateLimit - parentCost;
      // No child leads to a more probable word than its parent does.
      const maxStepCost = budget - bestCosts[parent] * lookaheadScale;
      if (maxStepCost <= 0) continue;
      const end = parent + (nodes[parent] >>> SYMBOL_BITS);
      for (let child = parent + 1; child < end;) {
        const packedNode = nodes[child];
        const stepCost = substitutionCosts[packedNode & SYMBOL_MASK];
        if (stepCost < maxStepCost && stepCost + bestCosts[child] * lookaheadScale < budget)
          beam.add(child, parentCost + stepCost);
        child += packedNode >>> SYMBOL_BITS;
      }
      if (insertionCost < maxStepCost) beam.add(parent, parentCost + insertionCost);
    }
  }

  /** Reads the last `letterCount` keystrokes in reverse order. */
  private addTransposition(letterCount: number, stepCost: number): void {
    const start = this.keystrokes.length - letterCount;
    if (start < 0) return;
    const letters = this.keystrokes.slice(start).map(({ typed }) => typed.letter);
    if (letters[0] === letters[letterCount - 1]) return;
    this.addReplacements(this.frontiers[start], letters.reverse().join(''), stepCost);
  }

  private addConfusions(): void {
    const { keystrokes } = this;
    const typedText = keystrokes.map(({ typed }) => typed.letter).join('');
    for (const { typed, intended } of this.letterMap.spelling.confusionRules) {
      if (!typedText.endsWith(typed)) continue;
      this.addReplacements(this.frontiers[keystrokes.length - typed.length], intended, ERROR_COSTS.confusion);
    }
  }

  /** Continues each hypothesis of an earlier frontier with the letters of `intended`. */
  private addReplacements(frontier: Frontier, intended: string, stepCost: number): void {
    const { beam, trie } = this;
    const { nodes, bestCosts } = trie;
    const firstSymbol = trie.symbolByLetter.get(intended[0]) ?? NO_NODE;
    const remainingLetters = intended.slice(1);
    const budget = beam.estimateLimit - stepCost;
    for (let index = 0; index < frontier.length; index += 1) {
      const parent = frontier.nodes[index];
      if (frontier.costs[index] + bestCosts[parent] * beam.lookaheadScale >= budget) continue;
      const node = findNode(trie, remainingLetters, findChild(nodes, parent, firstSymbol));
      if (node !== NO_NODE) beam.add(node, frontier.costs[index] + stepCost);
    }
  }

  /** Extends the beam by letters that were not typed. It visits its own additions, for several in a row. */
  private addOmissions(): void {
    const { beam, omissionCosts } = this;
    const { nodes, bestCosts } = this.trie;
    const { lookaheadScale, estimateLimit } = beam;
    const { doubleOmission, firstLetter } = ERROR_COSTS;
    for (let index = 0; index < beam.length; index += 1) {
      if (beam.estimates[index] + doubleOmission >= estimateLimit) continue;
      const parent = beam.nodes[index];
      const parentCost = beam.costs[index] + (parent === ROOT_NODE ? firstLetter : 0);
      const parentSymbol = nodes[parent] & SYMBOL_MASK;
      const end = parent + (nodes[parent] >>> SYMBOL_BITS);
      for (let child = parent + 1; child < end;) {
        const packedNode = nodes[child];
        const symbol = packedNode & SYMBOL_MASK;
        const cost = parentCost + (symbol === parentSymbol ? doubleOmission : omissionCosts[symbol]);
        if (cost + bestCosts[child] * lookaheadScale < estimateLimit) beam.add(child, cost);
        child += packedNode >>> SYMBOL_BITS;
      }
    }
  }

  private finishStep(): void {
    this.addOmissions();
    const count = this.keystrokes.length;
    this.frontiers[count] ??= createFrontier(this.beamSize.maxCount);
    this.beam.copyTo(this.frontiers[count]);
  }
}
