import { NO_COST } from './cost';

export const ROOT_NODE = 0;
export const NO_NODE = -1;
export const SYMBOL_BITS = 8;
export const SYMBOL_MASK = 0xff;
/** The root's symbol. Letters have the symbols 1 to 255. */
export const BOUNDARY_SYMBOL = 0;

/**
 * Lower-case words as a trie in preorder. A node is an index into the three arrays, and a word is
 * identified by its last node. With `size = nodes[node] >>> SYMBOL_BITS`, the subtree of a node is the range
 * [node, node + size), its first child is node + 1 and its next sibling is node + size.
 */
export type WordTrie = {
  /** The letter of each symbol. Index 0 is the empty string. */
  readonly alphabet: readonly string[];
  readonly symbolByLetter: ReadonlyMap<string, number>;
  /** Subtree size << SYMBOL_BITS | symbol. */
  readonly nodes: Uint32Array;
  /** The stored cost of the word that ends at the node, or NO_COST. */
  readonly wordCosts: Uint8Array;
  /** The lowest stored word cost in the node's subtree. */
  readonly bestCosts: Uint8Array;
};

export function indexAlphabet(alphabet: readonly string[]): Map<string, number> {
  return new Map(alphabet.map((letter, symbol) => [letter, symbol]));
}

export function getSubtreeEnd(trie: WordTrie, node: number): number {
  return node + (trie.nodes[node] >>> SYMBOL_BITS);
}

export function findChild(nodes: Uint32Array, parent: number, symbol: number): number {
  const end = parent + (nodes[parent] >>> SYMBOL_BITS);
  for (let child = parent + 1; child < end; child += nodes[child] >>> SYMBOL_BITS) {
    if ((nodes[child] & SYMBOL_MASK) === symbol) return child;
  }
  return NO_NODE;
}

/** Follows the letters of `text` from `start`. */
export function findNode(trie: WordTrie, text: string, start: number = ROOT_NODE): number {
  let node = start;
  for (let index = 0; index < text.length && node !== NO_NODE; index += 1) {
    const symbol = trie.symbolByLetter.get(text[index]);
    node = symbol === undefined ? NO_NODE : findChild(trie.nodes, node, symbol);
  }
  return node;
}

export function findWordNode(trie: WordTrie, key: string): number {
  const node = findNode(trie, key);
  return node !== NO_NODE && trie.wordCosts[node] !== NO_COST ? node : NO_NODE;
}

/** Spells the path from the root to `node`. */
export function getNodeKey(trie: WordTrie, node: number): string {
  const { nodes, alphabet } = trie;
  let key = '';
  let current = ROOT_NODE + 1;
  while (current <= node) {
    const end = current + (nodes[current] >>> SYMBOL_BITS);
    if (node < end) {
      key += alphabet[nodes[current] & SYMBOL_MASK];
      current += 1;
    } else {
      current = end;
    }
  }
  return key;
}
