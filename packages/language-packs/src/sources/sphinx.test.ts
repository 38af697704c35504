import { expect, test } from 'vitest';
import { parseSphinxModel } from './sphinx';

const TABLE_BYTES = 4 * 65_536;

function toLogarithm(probability: number): number {
  return Math.log(probability) / Math.log(1.0001);
}

/** Packs [value, bit count] fields from the lowest bit. */
function packBits(fields: [number, number][], byteCount: number): Buffer {
  const bits = fields.flatMap(([value, bitCount]) =>
    Array.from({ length: bitCount }, (_, bit) => (value >> bit) & 1),
  );
  const bytes = Buffer.alloc(byteCount);
  bits.forEach((bit, index) => (bytes[index >> 3] |= bit << (index % 8)));
  return bytes;
}

/** The words "see", "you" and "soon", with P(soon | you) = 0.25 and P(soon | see you) = 0.5. */
function createModelFile(): Buffer {
  const header = Buffer.concat([
    Buffer.from('Trie Language Model\x03'),
    Buffer.from(Uint32Array.of(3, 1, 1, 0).buffer),
  ]);
  const tables = Buffer.alloc(3 * TABLE_BYTES);
  tables.writeFloatLE(toLogarithm(0.25), 4);
  tables.writeFloatLE(toLogarithm(0.5), 2 * TABLE_BYTES + 8);
  const unigrams = Buffer.alloc(4 * 12);
  unigrams.writeFloatLE(toLogarithm(0.1), 2 * 12);
  unigrams.writeUInt32LE(1, 3 * 12 + 8);
  // prettier-ignore
  const bigrams = packBits([[1, 2], [0, 16], [1, 16], [0, 1], [0, 2], [0, 16], [0, 16], [1, 1]], 17);
  // prettier-ignore
  const trigrams = packBits([[0, 2], [2, 16]], 13);
  return Buffer.concat([
    header,
    tables,
    unigrams,
    bigrams,
    trigrams,
    Buffer.alloc(4),
    Buffer.from('see\0you\0soon\0'),
  ]);
}

test('a unigram is converted to a probability', () => {
  expect(parseSphinxModel(createModelFile()).unigrams.get('soon')).toBeCloseTo(0.1);
});

test.each([
  ['you', 0.25],
  ['see you', 0.5],
])('the word after "%s" has its probability', (history, probability) => {
  expect(parseSphinxModel(createModelFile()).conditionals.get(history)?.get('soon')).toBeCloseTo(probability);
});

test('a file of another format is refused', () => {
  expect(() => parseSphinxModel(Buffer.from('\\data\\'))).toThrow('Sphinx trie language model');
});
