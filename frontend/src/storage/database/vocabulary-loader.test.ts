import { LearnedVocabulary } from '@keyloom/engine/vocabulary';

import { createTestDevice } from '@/test-support/test-device';

import { KeyboardDatabase } from './keyboard-database';
import { openVocabulary } from './test-support/open-vocabulary';
import { createChanges } from './test-support/vocabulary-changes';
import { loadVocabulary } from './vocabulary-loader';
import { ANY_LANGUAGE, saveVocabularyChanges } from './vocabulary-repository';

// Several pages of words and of pairs, in three scripts.
const MANY_WORDS = Array.from({ length: 2500 }, (_, index) => `${['w', 'ж', 'ک'][index % 3]}${index}`);

let database;

beforeEach(async () => {
  database = new KeyboardDatabase((await createTestDevice()).database);
});

const saveText = (text, language = 'en', source = undefined) =>
  saveVocabularyChanges(database, language, createChanges(text), source);

test('every word of several pages is loaded once', async () => {
  await saveText(MANY_WORDS.join(' '));

  const vocabulary = await openVocabulary(database);

  expect(MANY_WORDS.filter((word) => vocabulary.getWord(word)?.count !== 1)).toEqual([]);
});

test('every pair of several pages is loaded once', async () => {
  await saveText(MANY_WORDS.join(' '));

  const vocabulary = await openVocabulary(database);

  const counts = MANY_WORDS.slice(1).map((next, index) =>
    vocabulary.getSuccessors(MANY_WORDS[index])?.getCount(next),
  );
  expect(new Set(counts)).toEqual(new Set([1]));
});

test('rows that differ in case or source merge under the most used casing', async () => {
  await saveText('ana Ana ANA');
  await saveText('Ana');
  await saveText('ana', 'en', 'sms');

  expect((await openVocabulary(database)).getWord('ana')).toMatchObject({ text: 'Ana', count: 5 });
});

test('the pairs of every source add up', async () => {
  await saveText('ana lopez');
  await saveText('ana lopez', 'en', 'sms');
  await saveText('Ana Lopez', ANY_LANGUAGE, 'contacts');

  expect((await openVocabulary(database)).getSuccessors('ana')?.getCount('lopez')).toBe(3);
});

test('a language loads its own words and those of every language', async () => {
  await saveText('hola', 'es');
  await saveText('hello', 'en');
  await saveText('Zarmina', ANY_LANGUAGE);

  const vocabulary = await openVocabulary(database, 'es');

  expect(['hola', 'hello', 'zarmina'].map((key) => vocabulary.getWord(key)?.text)).toEqual([
    'hola',
    undefined,
    'Zarmina',
  ]);
});

test('only the latest words are recent', async () => {
  const changes = createChanges(MANY_WORDS.join(' '));
  changes.words.forEach((row, index) => (row.lastUsed = index + 1));
  await saveVocabularyChanges(database, 'en', changes);

  const vocabulary = await openVocabulary(database);

  expect(MANY_WORDS.filter((word) => vocabulary.getWord(word)?.recentCount)).toEqual(MANY_WORDS.slice(-400));
});

test('a word that is typed and saved between any two pages is counted once', async () => {
  await saveText(`${MANY_WORDS.join(' ')} zorb`);
  const vocabulary = new LearnedVocabulary('en');
  const loadPage = vocabulary.loadPage.bind(vocabulary);
  const saves = [];
  vocabulary.loadPage = (page) => {
    vocabulary.addUse('zorb', 2000);
    saves.push(saveVocabularyChanges(database, 'en', vocabulary.takeChanges()));
    loadPage(page);
  };

  await loadVocabulary(database, vocabulary);
  await Promise.all(saves);

  const counts = [vocabulary, await openVocabulary(database)].map((loaded) => loaded.getWord('zorb')?.count);
  expect(counts).toEqual([1 + saves.length, 1 + saves.length]);
});
