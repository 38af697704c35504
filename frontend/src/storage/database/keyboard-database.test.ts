import { getDatabasePath } from '@keyloom/stand-ins/sql-js-database';

import { createTestDevice } from '@/test-support/test-device';

import { applyOperations } from './data-operations';
import { KeyboardDatabase } from './keyboard-database';
import { openVocabulary } from './test-support/open-vocabulary';
import { createChanges } from './test-support/vocabulary-changes';
import { saveVocabularyChanges } from './vocabulary-repository';
import { countWords, deleteWord, listWords } from './word-list-repository';

const DATABASE_PATH = getDatabasePath('shared');
const CLEAR_OPERATION = { number: 1, type: 'clearLearnedData' };

let disk, appDatabase, keyboardDatabase, onQuarantined;

beforeEach(async () => {
  const device = await createTestDevice();
  disk = device.options.disk;
  onQuarantined = jest.fn();
  appDatabase = new KeyboardDatabase(device.database, { onRevisionRaised: () => {}, onQuarantined });
  keyboardDatabase = new KeyboardDatabase(device.database);
});

const learnText = (text) => saveVocabularyChanges(keyboardDatabase, 'en', createChanges(text));
const importText = (text, source) => saveVocabularyChanges(appDatabase, 'en', createChanges(text), source);
const findWords = async (search = '') =>
  (await listWords(appDatabase, { search, limit: 100 })).map(({ word }) => word);

describe('learned words', () => {
  test('increments add up', async () => {
    await learnText('zorblax stew');
    await learnText('zorblax stew');

    const vocabulary = await openVocabulary(keyboardDatabase);

    expect(vocabulary.getWord('stew')).toMatchObject({ count: 2, isAccepted: false });
    expect(vocabulary.getSuccessors('zorblax').getCount('stew')).toBe(2);
  });

  test('a word whose count returns to zero is deleted', async () => {
    await learnText('the');
    const changes = createChanges('the');
    changes.words[0].count = -1;

    await saveVocabularyChanges(keyboardDatabase, 'en', changes);

    expect(await countWords(appDatabase)).toBe(0);
  });

  test('the list joins casings and sources under the most used casing', async () => {
    await learnText('Paris');
    await learnText('Paris');
    await importText('paris', 'sms');

    const [listedWord] = await listWords(appDatabase, { search: '', limit: 10 });

    expect(listedWord).toMatchObject({
      word: 'Paris',
      count: 3,
      sources: expect.arrayContaining(['typed', 'sms']),
    });
  });

  test('search ignores case and accents, and puts prefix matches first', async () => {
    await learnText('decaf Café tea');

    expect(await findWords(' CAF')).toEqual(['Café', 'decaf']);
  });

  test('the next page continues in the order of use', async () => {
    await learnText('tea soup stew stew soup stew');

    expect(await listWords(appDatabase, { search: '', limit: 2, offset: 1 })).toMatchObject([
      { word: 'soup' },
      { word: 'tea' },
    ]);
  });

  test('search treats SQL wildcards as text', async () => {
    await learnText('stew');

    expect(await findWords('%')).toEqual([]);
  });
});

describe('deleting', () => {
  test('removing a source keeps what the user also typed', async () => {
    await learnText('brunch');
    await importText('shakshuka brunch', 'sms');

    await applyOperations(appDatabase, [{ number: 1, type: 'removeSmsWords' }]);

    expect(await findWords()).toEqual(['brunch']);
    expect((await openVocabulary(keyboardDatabase)).getSuccessors('shakshuka')).toBeUndefined();
  });

  test.each([
    ['deleteWord', () => deleteWord(appDatabase, 'zorblax')],
    ['clearLearnedData', () => applyOperations(appDatabase, [CLEAR_OPERATION])],
  ])('%s leaves no trace of the word in the file', async (_, deleteData) => {
    await learnText('my Zorblax stew');
    expect(disk.readText(DATABASE_PATH)).toMatch(/zorblax/i);

    await deleteData();

    expect(disk.readText(DATABASE_PATH)).not.toMatch(/zorblax/i);
  });

  test('an operation is applied once', async () => {
    await applyOperations(appDatabase, [CLEAR_OPERATION]);
    await learnText('stew');

    await applyOperations(keyboardDatabase, [CLEAR_OPERATION]);

    expect(await findWords()).toEqual(['stew']);
  });
});

describe('two processes', () => {
  test("only the app's writes raise the revision", async () => {
    await learnText('stew');
    expect(await keyboardDatabase.readRevision()).toBe(0);

    await deleteWord(appDatabase, 'stew');

    expect(await keyboardDatabase.readRevision()).toBe(1);
  });

  test('concurrent writes lose no increment', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () => [learnText('stew'), importText('stew', 'sms')]).flat(),
    );

    expect(await listWords(appDatabase, { search: '', limit: 1 })).toMatchObject([{ count: 40 }]);
  });
});

describe('faults', () => {
  test('a write to full storage fails whole and keeps the earlier data', async () => {
    await learnText('stew');
    disk.isFull = true;

    await expect(learnText('zorblax soup')).rejects.toThrow('No space left');

    expect(await findWords()).toEqual(['stew']);
  });

  test('a corrupt file is set aside and reported', async () => {
    const corruptContent = 'corrupt '.repeat(100);
    await disk.write(DATABASE_PATH, corruptContent);

    expect(await countWords(appDatabase)).toBe(0);

    expect(disk.listPaths(`${DATABASE_PATH}.`).map((path) => disk.readText(path))).toEqual([corruptContent]);
    expect(onQuarantined).toHaveBeenCalledTimes(1);
  });

  test('clearing learned data also deletes a file that was set aside', async () => {
    await disk.write(DATABASE_PATH, 'corrupt '.repeat(100));

    await applyOperations(appDatabase, [CLEAR_OPERATION]);

    expect(disk.listPaths(`${DATABASE_PATH}.`)).toEqual([]);
  });

  test('a database of a later release is refused and left unchanged', async () => {
    await keyboardDatabase.write((connection) => connection.execute('PRAGMA user_version = 99'));
    const bytes = disk.read(DATABASE_PATH);

    await expect(countWords(appDatabase)).rejects.toThrow('version 99');

    expect(disk.read(DATABASE_PATH)).toBe(bytes);
  });
});
