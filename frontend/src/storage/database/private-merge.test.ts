import { createTestDevice } from '@/test-support/test-device';

import { KeyboardDatabase } from './keyboard-database';
import { loadPreferences, savePreferences } from './preference-repository';
import { mergePrivateDatabase } from './private-merge';
import { createChanges } from './test-support/vocabulary-changes';
import { saveVocabularyChanges } from './vocabulary-repository';
import { countWords, listWords } from './word-list-repository';

let device, sharedDatabase, privateDatabase;

beforeEach(async () => {
  device = await createTestDevice();
  sharedDatabase = new KeyboardDatabase(device.database);
  privateDatabase = new KeyboardDatabase(device.database, { location: 'private' });
  await saveVocabularyChanges(privateDatabase, 'en', createChanges('stew'));
});

const mergeDatabases = (operations = []) => mergePrivateDatabase(device.database, sharedDatabase, operations);
const readSharedWords = () => listWords(sharedDatabase, { search: '', limit: 10 });

test('private counts are added to the shared ones', async () => {
  await saveVocabularyChanges(sharedDatabase, 'en', createChanges('stew'));

  await mergeDatabases();

  expect(await readSharedWords()).toMatchObject([{ word: 'stew', count: 2 }]);
});

test('the private database keeps no word after the merge', async () => {
  await mergeDatabases();

  expect(await countWords(privateDatabase)).toBe(0);
});

test('preferences move too', async () => {
  await savePreferences(privateDatabase, { heightScale: 1.2, incognito: true });

  await mergeDatabases();

  expect(await loadPreferences(sharedDatabase)).toMatchObject({ heightScale: 1.2, incognito: true });
});

test('words that the app cleared meanwhile are not merged', async () => {
  await mergeDatabases([{ number: 1, type: 'clearLearnedData' }]);

  expect(await readSharedWords()).toEqual([]);
});

test('a merge that failed on full storage is completed later', async () => {
  device.options.disk.isFull = true;
  await expect(mergeDatabases()).rejects.toThrow('No space left');
  device.options.disk.isFull = false;

  await mergeDatabases();

  expect(await readSharedWords()).toMatchObject([{ count: 1 }]);
});

test('words learned after Full Access was revoked again are merged too', async () => {
  await mergeDatabases();
  await saveVocabularyChanges(privateDatabase, 'en', createChanges('stew'));

  await mergeDatabases();

  expect(await readSharedWords()).toMatchObject([{ count: 2 }]);
});
