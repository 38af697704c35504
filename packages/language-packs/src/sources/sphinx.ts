/** P(word | history) by history, where a history is one or two words joined by a space. */
export type ConditionalProbabilities = Map<string, Map<string, number>>;

export type SphinxModel = {
  readonly unigrams: Map<string, number>;
  readonly conditionals: ConditionalProbabilities;
};

// The trie file is little-endian and keyed by the last word, so a node's children are the words before it:
// magic, order, three counts, 4 unused bytes; three float32 tables (bigram probability, bigram back-off,
// trigram probability); unigram records; bit-packed bigram and trigram records; NUL-separated words.
const MAGIC = 'Trie Language Model';
const ORDER = 3;
const COUNTS_OFFSET = MAGIC.length + 1;
const TABLES_OFFSET = COUNTS_OFFSET + ORDER * 4 + 4;
const TABLE_INDEX_BITS = 16;
const TABLE_BYTES = 4 * 2 ** TABLE_INDEX_BITS;
const UNIGRAMS_OFFSET = TABLES_OFFSET + 3 * TABLE_BYTES;
const UNIGRAM_BYTES = 12;
const UNIGRAM_CHILD_OFFSET = 8;
const PADDING_BYTES = 8;
const LOGARITHM_BASE = 1.0001;

function countRequiredBits(maximumValue: number): number {
  return 32 - Math.clz32(maximumValue);
}

function getSectionBytes(recordCount: number, recordBits: number): number {
  return Math.ceil(((recordCount + 1) * recordBits) / 8) + PADDING_BYTES;
}

function readBits(file: Buffer, bitOffset: number, bitCount: number): number {
  return (file.readUInt32LE(Math.floor(bitOffset / 8)) >>> (bitOffset % 8)) & (2 ** bitCount - 1);
}

function readProbability(file: Buffer, offset: number): number {
  return LOGARITHM_BASE ** file.readFloatLE(offset);
}

/** Reads a CMU Sphinx trigram model in the binary trie format. Back-off weights are not returned. */
export function parseSphinxModel(file: Buffer): SphinxModel {
  if (file.toString('latin1', 0, MAGIC.length) !== MAGIC || file[MAGIC.length] !== ORDER) {
    throw new Error(`file must be a Sphinx trie language model of order ${ORDER}`);
  }
  const [wordCount, bigramCount, trigramCount] = [0, 4, 8].map((offset) =>
    file.readUInt32LE(COUNTS_OFFSET + offset),
  );
  const wordBits = countRequiredBits(wordCount);
  const childBits = countRequiredBits(trigramCount);
  const bigramChildBit = wordBits + 2 * TABLE_INDEX_BITS;
  const bigramBits = bigramChildBit + childBits;
  const trigramBits = wordBits + TABLE_INDEX_BITS;
  const bigramsOffset = UNIGRAMS_OFFSET + (wordCount + 1) * UNIGRAM_BYTES;
  const trigramsOffset = bigramsOffset + getSectionBytes(bigramCount, bigramBits);
  const wordsOffset = trigramsOffset + getSectionBytes(trigramCount, trigramBits) + 4;
  const words = file.toString('utf8', wordsOffset).split('\0');

  const unigrams = new Map<string, number>();
  const conditionals: ConditionalProbabilities = new Map();

  function addNgram(history: string, word: string, tableIndex: number, indexBit: number): void {
    const valueIndex = readBits(file, indexBit, TABLE_INDEX_BITS);
    const successors = conditionals.get(history) ?? new Map<string, number>();
    successors.set(word, readProbability(file, TABLES_OFFSET + tableIndex * TABLE_BYTES + valueIndex * 4));
    conditionals.set(history, successors);
  }

  function addBigramAndTrigrams(bigramIndex: number, word: string): void {
    const bigramBit = bigramsOffset * 8 + bigramIndex * bigramBits;
    const previousWord = words[readBits(file, bigramBit, wordBits)];
    addNgram(previousWord, word, 0, bigramBit + wordBits + TABLE_INDEX_BITS);

    const endIndex = readBits(file, bigramBit + bigramBits + bigramChildBit, childBits);
    for (let index = readBits(file, bigramBit + bigramChildBit, childBits); index < endIndex; index += 1) {
      const trigramBit = trigramsOffset * 8 + index * trigramBits;
      addNgram(
        `${words[readBits(file, trigramBit, wordBits)]} ${previousWord}`,
        word,
        2,
        trigramBit + wordBits,
      );
    }
  }

  for (let wordId = 0; wordId < wordCount; wordId += 1) {
    const offset = UNIGRAMS_OFFSET + wordId * UNIGRAM_BYTES;
    unigrams.set(words[wordId], readProbability(file, offset));
    const endIndex = file.readUInt32LE(offset + UNIGRAM_BYTES + UNIGRAM_CHILD_OFFSET);
    for (let index = file.readUInt32LE(offset + UNIGRAM_CHILD_OFFSET); index < endIndex; index += 1) {
      addBigramAndTrigrams(index, words[wordId]);
    }
  }
  return { unigrams, conditionals };
}
