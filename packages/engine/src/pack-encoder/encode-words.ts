import { capitalize } from '../text';
import { toWordKey, WORD_FLAGS, type PackWord } from '../pack';
import { buildTrie, MAX_ALPHABET_SIZE, quantizeProbability, type WordTrie } from '../trie';

/** Rarer words use every second cost step, which saves about one bit per word after compression. */
const RARE_WORD_PROBABILITY = 1e-5;

export type EncodedWord = PackWord & { readonly key: string; readonly node: number };

export type EncodedWords = {
  readonly trie: WordTrie;
  readonly wordFlags: Uint8Array;
  readonly irregularCasings: ReadonlyMap<string, string>;
  /** In the trie's order. */
  readonly words: readonly EncodedWord[];
};

function sortByKey(words: readonly PackWord[], language: string): (PackWord & { key: string })[] {
  const sortedWords = words
    .map((word) => ({ ...word, key: toWordKey(word.text, language) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  sortedWords.forEach(({ text, key, probability }, index) => {
    if (key === '' || /\s/.test(key)) throw new RangeError(`text must be one word, received "${text}"`);
    if (key === sortedWords[index - 1]?.key) throw new RangeError(`words lists "${key}" more than once`);
    if (!(probability > 0 && probability <= 1)) {
      throw new RangeError(`The probability of "${text}" must be in (0, 1], received ${probability}`);
    }
  });
  return sortedWords;
}

function createAlphabet(keys: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const key of keys) {
    for (const letter of key.split('')) counts.set(letter, (counts.get(letter) ?? 0) + 1);
  }
  if (counts.size >= MAX_ALPHABET_SIZE) {
    throw new RangeError(`words may use ${MAX_ALPHABET_SIZE - 1} distinct letters, received ${counts.size}`);
  }
  return ['', ...[...counts].sort(([, first], [, second]) => second - first).map(([letter]) => letter)];
}

function getStoredCost({ probability }: PackWord): number {
  const storedCost = quantizeProbability(probability);
  return probability < RARE_WORD_PROBABILITY ? storedCost - (storedCost % 2) : storedCost;
}

function getWordFlags(word: EncodedWord, language: string): number {
  let flags = 0;
  if (word.isOffensive) flags |= WORD_FLAGS.offensive;
  if (word.isCompletionOnly) flags |= WORD_FLAGS.completionOnly;
  if (word.text === word.key) return flags;
  flags |= word.text === capitalize(word.key, language) ? WORD_FLAGS.capitalized : WORD_FLAGS.irregularCasing;
  return word.caseVariants?.includes(word.key) ? flags | WORD_FLAGS.lowerCaseVariant : flags;
}

export function encodeWords(packWords: readonly PackWord[], language: string): EncodedWords {
  const sortedWords = sortByKey(packWords, language);
  const keys = sortedWords.map(({ key }) => key);
  const { trie, wordNodes } = buildTrie(keys, sortedWords.map(getStoredCost), createAlphabet(keys));
  const words = sortedWords.map((word, index) => ({ ...word, node: wordNodes[index] }));
  const wordFlags = new Uint8Array(trie.nodes.length);
  const irregularCasings = new Map<string, string>();
  for (const word of words) {
    wordFlags[word.node] = getWordFlags(word, language);
    if (wordFlags[word.node] & WORD_FLAGS.irregularCasing) irregularCasings.set(word.key, word.text);
  }
  return { trie, wordFlags, irregularCasings, words };
}
