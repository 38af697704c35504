import {
  countSharedLetters,
  getSubtreeEnd,
  MAX_ALPHABET_SIZE,
  NO_COST,
  ROOT_NODE,
  SYMBOL_BITS,
  SYMBOL_MASK,
  type WordTrie,
} from '../trie';

const GROWTH_FACTOR = 1.5;

/**
 * The learned words in the layout of a pack's trie, so that the decoders search both with the same code. Siblings
 * are in the order of their letters, so words that arrive sorted are appended and move no other node.
 */
export class LearnedTrie implements WordTrie {
  readonly alphabet = [''];
  readonly symbolByLetter = new Map<string, number>();
  nodes = Uint32Array.of(1 << SYMBOL_BITS);
  wordCosts = Uint8Array.of(NO_COST);
  bestCosts = Uint8Array.of(NO_COST);
  /** The number of uses of the word that ends at the node. */
  counts = Uint32Array.of(0);
  private selectedKey = '';
  /** The root, then the node of each letter of `selectedKey`. Later entries are stale. */
  private readonly path = [ROOT_NODE];

  /**
   * Selects the word that the other methods change, and inserts its missing nodes, which changes node indexes.
   * Returns false if the alphabet has no room for a letter of `key`.
   */
  selectWord(key: string): boolean {
    const { path } = this;
    const sharedCount = countSharedLetters(key, this.selectedKey);
    if (!this.registerLetters(key, sharedCount)) return false;
    this.selectedKey = key;
    for (let depth = sharedCount; depth < key.length; depth += 1) {
      const { nodes, alphabet } = this;
      const letter = key[depth];
      const end = getSubtreeEnd(this, path[depth]);
      let child = path[depth] + 1;
      while (child < end && alphabet[nodes[child] & SYMBOL_MASK] < letter)
        child += nodes[child] >>> SYMBOL_BITS;
      if (child === end || alphabet[nodes[child] & SYMBOL_MASK] !== letter) {
        this.insertSuffix(depth, child);
        break;
      }
      path[depth + 1] = child;
    }
    return true;
  }

  /** Returns the selected word's new count. */
  addCount(increment: number): number {
    const node = this.path[this.selectedKey.length];
    this.counts[node] += increment;
    return this.counts[node];
  }

  /** `NO_COST` removes the selected word. A raised cost leaves `bestCosts` too low, which is still a valid bound. */
  setCost(storedCost: number): void {
    const { path, bestCosts, selectedKey } = this;
    this.wordCosts[path[selectedKey.length]] = storedCost;
    for (let depth = selectedKey.length; depth >= 0 && bestCosts[path[depth]] > storedCost; depth -= 1) {
      bestCosts[path[depth]] = storedCost;
    }
  }

  private registerLetters(key: string, startIndex: number): boolean {
    for (let index = startIndex; index < key.length; index += 1) {
      if (this.symbolByLetter.has(key[index])) continue;
      if (this.alphabet.length === MAX_ALPHABET_SIZE) return false;
      this.symbolByLetter.set(key[index], this.alphabet.length);
      this.alphabet.push(key[index]);
    }
    return true;
  }

  /** Inserts a chain of nodes at index `start`, one for each letter of `selectedKey` from `depth` on. */
  private insertSuffix(depth: number, start: number): void {
    const { path, selectedKey, symbolByLetter } = this;
    const suffixLength = selectedKey.length - depth;
    this.openGap(start, suffixLength);
    const { nodes, wordCosts, bestCosts, counts } = this;
    for (let index = 0; index <= depth; index += 1) nodes[path[index]] += suffixLength << SYMBOL_BITS;
    for (let index = 0; index < suffixLength; index += 1) {
      const node = start + index;
      const symbol = symbolByLetter.get(selectedKey[depth + index]) ?? 0;
      nodes[node] = ((suffixLength - index) << SYMBOL_BITS) | symbol;
      wordCosts[node] = NO_COST;
      bestCosts[node] = NO_COST;
      counts[node] = 0;
      path[depth + index + 1] = node;
    }
  }

  private openGap(start: number, gapLength: number): void {
    const nodeCount = getSubtreeEnd(this, ROOT_NODE);
    if (nodeCount + gapLength > this.nodes.length)
      this.grow(Math.ceil(GROWTH_FACTOR * (nodeCount + gapLength)));
    if (start === nodeCount) return;
    for (const array of [this.nodes, this.wordCosts, this.bestCosts, this.counts]) {
      array.set(array.subarray(start, nodeCount), start + gapLength);
    }
  }

  private grow(capacity: number): void {
    const { nodes, wordCosts, bestCosts, counts } = this;
    this.nodes = new Uint32Array(capacity);
    this.wordCosts = new Uint8Array(capacity);
    this.bestCosts = new Uint8Array(capacity);
    this.counts = new Uint32Array(capacity);
    this.nodes.set(nodes);
    this.wordCosts.set(wordCosts);
    this.bestCosts.set(bestCosts);
    this.counts.set(counts);
  }
}
