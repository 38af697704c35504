import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findWordNode, getNodeKey, NO_NODE } from '../trie';
import { LearnedVocabulary, RECENT_WORD_COUNT, type LearnedWordRow } from '.';

function loadWords(...rows: Partial<LearnedWordRow>[]): LearnedVocabulary {
  const words = rows.map((row) => ({ word: 'stew', count: 1, lastUsed: 0, isAccepted: false, ...row }));
  return new LearnedVocabulary('en', { words, bigrams: [], touchOffsets: [], blockedWords: [] });
}

test('rows that differ in case merge under the most frequent casing', () => {
  const vocabulary = loadWords({ word: 'ana', isAccepted: true }, { word: 'Ana', count: 5 }, { word: 'ANA' });

  expect(vocabulary.getWord('ana')).toMatchObject({ text: 'Ana', count: 7, isAccepted: true });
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

test('the trie holds exactly the words that remain after any loads, uses and deletions', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'я'), minLength: 1, maxLength: 4 });

  fc.assert(
    fc.property(
      fc.array(word),
      fc.array(fc.tuple(word, fc.boolean()), { maxLength: 40 }),
      (loaded, operations) => {
        const vocabulary = loadWords(...loaded.map((text) => ({ word: text })));
        for (const [text, isUse] of operations) {
          if (isUse) vocabulary.addUse(text, 1);
          else vocabulary.forgetWord(text);
        }

        for (const text of [...loaded, ...operations.map(([operand]) => operand)]) {
          const node = findWordNode(vocabulary.trie, text);
          const spelledText = node === NO_NODE ? undefined : getNodeKey(vocabulary.trie, node);
          expect(spelledText).toBe(vocabulary.getWord(text)?.text);
        }
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});
