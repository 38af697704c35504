import { NO_COST } from './cost';
import { indexAlphabet, ROOT_NODE, SYMBOL_BITS, SYMBOL_MASK, type WordTrie } from './word-trie';

export const MAX_ALPHABET_SIZE = SYMBOL_MASK + 1;

export type BuiltTrie = {
  readonly trie: WordTrie;
  /** The node of each key. */ readonly wordNodes: Uint32Array;
};

export function countSharedLetters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/**
 * @param sortedKeys distinct, non-empty and in the order of `Array.prototype.sort`
 * @param storedCosts the cost of each key
 * @param alphabet the empty string, then every UTF-16 code unit of the keys
 */
export function buildTrie(
  sortedKeys: readonly string[],
  storedCosts: readonly number[],
  alphabet: readonly string[],
): BuiltTrie {
  const sharedCounts = sortedKeys.map((key, index) => countSharedLetters(key, sortedKeys[index - 1] ?? ''));
  const nodeCount = sortedKeys.reduce((count, key, index) => count + key.length - sharedCounts[index], 1);
  const symbolByLetter = indexAlphabet(alphabet);
  const nodes = new Uint32Array(nodeCount);
  const wordCosts = new Uint8Array(nodeCount).fill(NO_COST);
  const bestCosts = new Uint8Array(nodeCount).fill(NO_COST);
  const wordNodes = new Uint32Array(sortedKeys.length);
  const path = [ROOT_NODE];
  let nextNode = ROOT_NODE + 1;

  function closeSubtrees(remainingLength: number): void {
    for (let depth = path.length - 1; depth >= remainingLength; depth -= 1) {
      const node = path[depth];
      nodes[node] |= (nextNode - node) << SYMBOL_BITS;
      if (depth > 0) bestCosts[path[depth - 1]] = Math.min(bestCosts[path[depth - 1]], bestCosts[node]);
    }
    path.length = remainingLength;
  }

  sortedKeys.forEach((key, keyIndex) => {
    closeSubtrees(sharedCounts[keyIndex] + 1);
    for (let index = sharedCounts[keyIndex]; index < key.length; index += 1) {
      const symbol = symbolByLetter.get(key[index]);
      if (symbol === undefined) throw new RangeError(`alphabet lacks "${key[index]}" of the key "${key}"`);
      nodes[nextNode] = symbol;
      path.push(nextNode);
      nextNode += 1;
    }
    const wordNode = nextNode - 1;
    wordNodes[keyIndex] = wordNode;
    wordCosts[wordNode] = storedCosts[keyIndex];
    bestCosts[wordNode] = storedCosts[keyIndex];
  });
  closeSubtrees(0);
  return { trie: { alphabet, symbolByLetter, nodes, wordCosts, bestCosts }, wordNodes };
}
