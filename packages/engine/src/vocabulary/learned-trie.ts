import {
  buildTrie,
  findChild,
  getSubtreeEnd,
  MAX_ALPHABET_SIZE,
  NO_COST,
  NO_NODE,
  ROOT_NODE,
  SYMBOL_BITS,
  type WordTrie,
} from '../trie';

const SPARE_NODE_COUNT = 1024;

/** The learned words in the layout of a pack's trie, so that the decoders search both with the same code. */
export class LearnedTrie implements WordTrie {
  readonly alphabet = [''];
  readonly symbolByLetter = new Map<string, number>();
  nodes: Uint32Array;
  wordCosts: Uint8Array;
  bestCosts: Uint8Array;

  constructor(storedCostByKey: ReadonlyMap<string, number>) {
    const keys = [...storedCostByKey.keys()].filter((key) => this.registerLetters(key)).sort();
    const storedCosts = keys.map((key) => storedCostByKey.get(key) ?? NO_COST);
    const { trie } = buildTrie(keys, storedCosts, this.alphabet);
    this.nodes = trie.nodes;
    this.wordCosts = trie.wordCosts;
    this.bestCosts = trie.bestCosts;
  }

  /**
   * Adds or updates a word, or removes it with `NO_COST`. Node indexes change. A raised cost leaves
   * `bestCosts` too low, which is still a valid bound for the searches.
   */
  setCost(key: string, storedCost: number): void {
    if (!this.registerLetters(key)) return;
    const path = [ROOT_NODE];
    for (let index = 0; index < key.length; index += 1) {
      const symbol = this.symbolByLetter.get(key[index]) ?? 0;
      const child = findChild(this.nodes, path[index], symbol);
      if (child === NO_NODE) this.insertChain(path, key.slice(index));
      path.push(child === NO_NODE ? path[index] + 1 : child);
    }
    this.wordCosts[path[key.length]] = storedCost;
    for (const node of path) this.bestCosts[node] = Math.min(this.bestCosts[node], storedCost);
  }

  /** Returns false if the alphabet has no room for a letter of `key`. Such a word is not searchable. */
  private registerLetters(key: string): boolean {
    for (let index = 0; index < key.length; index += 1) {
      if (this.symbolByLetter.has(key[index])) continue;
      if (this.alphabet.length === MAX_ALPHABET_SIZE) return false;
      this.symbolByLetter.set(key[index], this.alphabet.length);
      this.alphabet.push(key[index]);
    }
    return true;
  }

  /** Inserts one node per letter of `suffix`, as the first child of the last node of `path`. */
  private insertChain(path: readonly number[], suffix: string): void {
    const nodeCount = getSubtreeEnd(this, ROOT_NODE);
    if (nodeCount + suffix.length > this.nodes.length)
      this.grow(nodeCount + suffix.length + SPARE_NODE_COUNT);
    const start = path[path.length - 1] + 1;
    const end = start + suffix.length;
    for (const array of [this.nodes, this.wordCosts, this.bestCosts])
      array.set(array.subarray(start, nodeCount), end);
    for (const ancestor of path) this.nodes[ancestor] += suffix.length << SYMBOL_BITS;
    for (let node = start; node < end; node += 1) {
      this.nodes[node] = ((end - node) << SYMBOL_BITS) | (this.symbolByLetter.get(suffix[node - start]) ?? 0);
      this.wordCosts[node] = NO_COST;
      this.bestCosts[node] = NO_COST;
    }
  }

  private grow(capacity: number): void {
    const { nodes, wordCosts, bestCosts } = this;
    this.nodes = new Uint32Array(capacity);
    this.wordCosts = new Uint8Array(capacity);
    this.bestCosts = new Uint8Array(capacity);
    this.nodes.set(nodes);
    this.wordCosts.set(wordCosts);
    this.bestCosts.set(bestCosts);
  }
}
