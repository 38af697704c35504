import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createVocabulary } from '../test-support';
import { findNode, findWordNode, getNodeKey, NO_NODE } from '../trie';
import { LearnedVocabulary, RECENT_WORD_COUNT, type LearnedWordRow } from '.';

function loadWords(...rows: Partial<LearnedWordRow>[]): LearnedVocabulary {
  const words = rows.map((row) => ({ word: 'stew', count: 1, lastUsed: 0, isAccepted: false, ...row }));
  return createVocabulary('en', { words });
}

test('stored words that share a key merge', () => {
  const vocabulary = loadWords({ word: "O'Neil", isAccepted: true }, { word: 'O’Neil', count: 5 });

  expect(vocabulary.getWord("o'neil")).toMatchObject({ count: 6, isAccepted: true });
});

test('changes hold increments and not the loaded counts', () => {
  const vocabulary = loadWords({ count: 40 });

  vocabulary.addUse('stew', 5);
  vocabulary.addUse('stew', 9);

  expect(vocabulary.takeChanges().words).toEqual([
    { word: 'stew', count: 2, lastUsed: 9, isAccepted: false },
  ]);
});

test('a change is reported once', () => {
  const vocabulary = loadWords();
  vocabulary.addUse('stew', 5);

  vocabulary.takeChanges();

  expect(vocabulary.takeChanges().words).toEqual([]);
});

test('removing a use that was already reported gives a negative increment', () => {
  const vocabulary = loadWords({ count: 1 });

  vocabulary.removeUse('stew');

  expect(vocabulary.takeChanges().words).toMatchObject([{ word: 'stew', count: -1 }]);
});

test('counts never fall below zero', () => {
  const vocabulary = loadWords();

  vocabulary.removeUse('stew');
  vocabulary.addBigramCount('beef', 'stew', -1);

  expect(vocabulary.takeChanges()).toMatchObject({ words: [], bigrams: [] });
});

test('forgetting a word drops its pending increments', () => {
  const vocabulary = loadWords();
  vocabulary.addUse('Stew', 1);
  vocabulary.addBigramCount('beef', 'stew', 1);

  vocabulary.forgetWord('stew');

  expect(vocabulary.takeChanges()).toEqual({
    words: [],
    bigrams: [],
    touchOffsets: [],
    blockedWords: [],
    forgottenWords: ['stew'],
  });
});

test('a word stops being recent after enough other words', () => {
  const vocabulary = loadWords({ lastUsed: 1 });
  const countBefore = vocabulary.getWord('stew')?.recentCount;

  for (let index = 0; index < RECENT_WORD_COUNT; index += 1) vocabulary.addUse('the', 2);

  expect([countBefore, vocabulary.getWord('stew')?.recentCount]).toEqual([1, 0]);
});

describe('a page that arrives after typing has begun', () => {
  const page = {
    words: [{ word: 'stew', count: 3, isAccepted: false }],
    bigrams: { firstKey: 'beef', lastKey: 'stew', text: '\nbeef stew 3 pie 1\nstew pot 2' },
  };

  test('adds its pairs to the typed ones', () => {
    const vocabulary = new LearnedVocabulary('en');
    vocabulary.addBigramCount('beef', 'stew', 1);

    vocabulary.loadPage(page);

    expect(vocabulary.getSuccessors('beef')?.getCount('stew')).toBe(4);
  });

  test('does not restore a forgotten word or its pairs', () => {
    const vocabulary = new LearnedVocabulary('en');
    vocabulary.forgetWord('stew');

    vocabulary.loadPage(page);

    expect(vocabulary.getWord('stew')).toBeUndefined();
    expect(vocabulary.getSuccessors('stew')).toBeUndefined();
    expect(vocabulary.getSuccessors('beef')?.frequentKeys).toEqual(['pie']);
  });
});

test('a new word is learned after names with more letters than the trie has symbols', () => {
  const vocabulary = loadWords(
    ...Array.from({ length: 300 }, (_, index) => ({ word: String.fromCharCode(0x4e00 + index) })),
  );

  vocabulary.addUse('stew', 1);

  expect(vocabulary.getWord('stew')?.count).toBe(1);
});

test('the trie matches a map of counts after any order of loads, uses and deletions', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'я'), minLength: 1, maxLength: 4 });
  const operation = fc.tuple(fc.constantFrom('load', 'use', 'forget'), word);

  fc.assert(
    fc.property(fc.array(operation, { maxLength: 60, size: 'max' }), (operations) => {
      const vocabulary = new LearnedVocabulary('en');
      const expectedCounts = new Map<string, number>();
      const forgottenKeys = new Set<string>();
      for (const [type, key] of operations) {
        if (type === 'load') vocabulary.loadPage({ words: [{ word: key, count: 1, isAccepted: false }] });
        if (type === 'use') vocabulary.addUse(key, 1);
        if (type === 'forget') vocabulary.forgetWord(key);
        if (type === 'forget') forgottenKeys.add(key);
        const increment = type === 'load' && forgottenKeys.has(key) ? 0 : 1;
        expectedCounts.set(key, type === 'forget' ? 0 : (expectedCounts.get(key) ?? 0) + increment);
      }

      const { trie } = vocabulary;
      for (const [key, expectedCount] of expectedCounts) {
        expect(vocabulary.getWord(key)?.count).toBe(expectedCount || undefined);
        const node = findWordNode(trie, key);
        if (node === NO_NODE) continue;
        expect(getNodeKey(trie, node)).toBe(key);
        expect(trie.bestCosts[findNode(trie, key[0])]).toBeLessThanOrEqual(trie.wordCosts[node]);
      }
    }),
    { seed: 5, numRuns: 100 },
  );
});
