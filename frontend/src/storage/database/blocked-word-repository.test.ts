import { createTestDevice } from '@/test-support/test-device';

import { listBlockedWords, unblockWord } from './blocked-word-repository';
import { applyOperations } from './data-operations';
import { KeyboardDatabase } from './keyboard-database';
import { mergePrivateDatabase } from './private-merge';
import { openVocabulary } from './test-support/open-vocabulary';
import { createChanges } from './test-support/vocabulary-changes';
import { saveVocabularyChanges } from './vocabulary-repository';

let device, database;

beforeEach(async () => {
  device = await createTestDevice();
  database = new KeyboardDatabase(device.database);
});

const blockWords = (language, blockedWords, target = database) =>
  saveVocabularyChanges(target, language, { ...createChanges('stew'), blockedWords });

test('a word is blocked in its own language only', async () => {
  await blockWords('en', ['die']);

  const vocabularies = [await openVocabulary(database, 'en'), await openVocabulary(database, 'de')];

  expect(vocabularies.map((vocabulary) => vocabulary.isBlocked('die'))).toEqual([true, false]);
});

test('the list is alphabetical and has each word once', async () => {
  await blockWords('en', ['London', 'duck']);
  await blockWords('en', ['duck']);

  expect((await listBlockedWords(database)).map(({ word }) => word)).toEqual(['duck', 'London']);
});

test('unblocking a word leaves it blocked in another language', async () => {
  await blockWords('en', ['die']);
  await blockWords('de', ['die']);

  await unblockWord(database, { language: 'de', word: 'die' });

  expect(await listBlockedWords(database)).toEqual([{ language: 'en', word: 'die' }]);
});

test('clearing learned data unblocks every word', async () => {
  await blockWords('en', ['duck']);

  await applyOperations(database, [{ number: 1, type: 'clearLearnedData' }]);

  expect(await listBlockedWords(database)).toEqual([]);
});

test('words blocked without Full Access join the shared ones', async () => {
  await blockWords('en', ['duck']);
  await blockWords('en', ['duck', 'goose'], new KeyboardDatabase(device.database, { location: 'private' }));

  await mergePrivateDatabase(device.database, database, []);

  expect((await listBlockedWords(database)).map(({ word }) => word)).toEqual(['duck', 'goose']);
});
