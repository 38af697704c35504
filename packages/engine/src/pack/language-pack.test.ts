import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { encodePack } from '../pack-encoder';
import { findWordNode, getNodeKey } from '../trie';
import { openPack, PackFormatError } from '.';
import { computeChecksum, HEADER_FIELD_COUNT, HEADER_FIELDS, SECTION_NAMES } from './pack-format';
import { createPackContent, createTestPack, createWords } from './test-support/create-test-pack';

const SEEDED_RUNS = { seed: 7, numRuns: 200 };
const emojiByKeyword = new Map([
  ['cat', ['🐈', '🐱']],
  ['car', ['🚗']],
  ['dog', ['🐕']],
]);

describe('an intact pack', () => {
  test('carries its language, version and attribution', () => {
    const attribution = [{ name: 'Wörterbuch', license: 'CC BY 4.0' }];

    const pack = createTestPack({ language: 'de', version: 3, attribution });

    expect(pack).toMatchObject({ language: 'de', version: 3, attribution, wordCount: 3 });
  });

  test('finds and spells every word of any word list', () => {
    const word = fc.string({ unit: fc.constantFrom(..."abcé'яب"), minLength: 1, maxLength: 6 });

    fc.assert(
      fc.property(fc.uniqueArray(word, { maxLength: 40 }), (texts) => {
        const { trie } = createTestPack({ words: texts.map((text) => ({ text, probability: 0.01 })) });

        expect(texts.map((text) => getNodeKey(trie, findWordNode(trie, text)))).toEqual(texts);
      }),
      { ...SEEDED_RUNS, numRuns: 30 },
    );
  });

  test('does not take the prefix of a word for a word', () => {
    expect(createTestPack().hasWord('th')).toBe(false);
  });

  test.each([
    ['en', 'London', 'london'],
    ['en', 'iPhone', 'iphone'],
    ['tr', 'İzmir', 'izmir'],
  ])('restores the casing of the %s word %s', (language, text, key) => {
    const pack = createTestPack({ language, words: createWords({ [text]: 0.01 }) });

    expect(pack.getWordText(findWordNode(pack.trie, key), key)).toBe(text);
  });

  test('gives the emoji of a keyword in any casing', () => {
    expect(createTestPack({ emojiByKeyword }).getEmoji('Cat')).toEqual(['🐈', '🐱']);
  });

  test('lists its emoji keywords', () => {
    expect(createTestPack({ emojiByKeyword }).listEmojiKeywords()).toEqual([...emojiByKeyword.keys()].sort());
  });

  test('is read in place', () => {
    const bytes = encodePack(createPackContent());

    expect(openPack(bytes).trie.nodes.buffer).toBe(bytes.buffer);
  });

  test('opens at an unaligned offset', () => {
    const bytes = Uint8Array.from([0, ...encodePack(createPackContent())]).subarray(1);

    expect(openPack(bytes).hasWord('the')).toBe(true);
  });
});

describe('a damaged pack', () => {
  const bytes = encodePack(createPackContent({ emojiByKeyword }));
  const byteIndex = fc.nat({ max: bytes.length - 1 });

  test('is reported as truncated at any length', () => {
    fc.assert(
      fc.property(byteIndex, (length) => {
        expect(() => openPack(bytes.slice(0, length))).toThrow(/truncated/);
      }),
      SEEDED_RUNS,
    );
  });

  test('is refused after a change to any byte', () => {
    fc.assert(
      fc.property(byteIndex, fc.integer({ min: 1, max: 255 }), (index, flippedBits) => {
        const damagedBytes = bytes.slice();
        damagedBytes[index] ^= flippedBits;

        expect(() => openPack(damagedBytes)).toThrow(PackFormatError);
      }),
      SEEDED_RUNS,
    );
  });

  test('is refused with any bytes after its end', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 1 }), (extraBytes) => {
        expect(() => openPack(Uint8Array.from([...bytes, ...extraBytes]))).toThrow(
          `expected ${bytes.length} bytes`,
        );
      }),
      SEEDED_RUNS,
    );
  });

  test('is refused if a section claims more elements than the pack holds, even with a matching checksum', () => {
    const sectionIndex = fc.nat({ max: SECTION_NAMES.length - 1 });

    fc.assert(
      fc.property(
        sectionIndex,
        fc.integer({ min: bytes.length, max: 2 ** 32 - 1 }),
        (index, elementCount) => {
          const words = new Int32Array(bytes.slice().buffer);
          words[HEADER_FIELD_COUNT + index] = elementCount;
          const { sum, weightedSum } = computeChecksum(words);
          words.set([sum, weightedSum], HEADER_FIELDS.sum);

          expect(() => openPack(new Uint8Array(words.buffer))).toThrow(`section "${SECTION_NAMES[index]}"`);
        },
      ),
      SEEDED_RUNS,
    );
  });

  test('names an unsupported format version', () => {
    const newerBytes = bytes.slice();
    newerBytes[4] = 9;

    expect(() => openPack(newerBytes)).toThrow('format version must be 1, received 9');
  });

  test('is told apart from a file of another kind', () => {
    expect(() => openPack(new TextEncoder().encode('<html>'.repeat(40)))).toThrow('not a language pack');
  });
});

describe('encodePack', () => {
  test('refuses two casings of one word', () => {
    expect(() => createTestPack({ words: createWords({ may: 0.1, May: 0.1 }) })).toThrow(
      '"may" more than once',
    );
  });

  test('refuses an n-gram with an unlisted word', () => {
    expect(() => createTestPack({ ngrams: [{ history: ['the'], successors: [['dog', 0.1]] }] })).toThrow(
      '"dog"',
    );
  });

  test('refuses a probability of zero', () => {
    expect(() => createTestPack({ words: createWords({ the: 0 }) })).toThrow('must be in (0, 1], received 0');
  });
});
