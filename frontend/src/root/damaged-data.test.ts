import { getDatabasePath } from '@keyloom/stand-ins/sql-js-database';

import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { loadPreferences } from '@/storage/database/preference-repository';
import { mergePrivateDatabase } from '@/storage/database/private-merge';
import { openVocabulary } from '@/storage/database/test-support/open-vocabulary';
import { createChanges } from '@/storage/database/test-support/vocabulary-changes';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import { countWords } from '@/storage/database/word-list-repository';
import { CONFIGURATION_FILE_NAME, readKeyboardConfiguration } from '@/storage/keyboard-configuration';
import { UnreadableDataError } from '@/storage/stored-json';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { createAppInstance } from './app-instance';
import { startConfigurationSync } from './configuration-sync';
import { readSample, writeSampleDatabase } from './test-support/samples';
import { listStoreDefinitions } from './test-support/store-definitions';

const DATABASE_PATH = getDatabasePath('shared');
const SQLITE_PAGE_BYTES = 4096;

const JSON_DAMAGES = [
  ['empty', () => ''],
  ['truncated', (json) => json.slice(0, -5)],
  ['overwritten with zeros', (json) => '\0'.repeat(json.length)],
  ['of a later version', (json) => json.replace(/([vV]ersion": ?)\d+/, '$199')],
];

let device, disk, services;

beforeEach(async () => {
  device = await createTestDevice();
  disk = device.options.disk;
  services = createTestAppServices(device);
});

describe.each(JSON_DAMAGES)('JSON that is %s', (_, damageJson) => {
  test.each(listStoreDefinitions())('in the store $name is reported and kept', async (definition) => {
    const { name, version, initialState } = definition;
    const json = damageJson(JSON.stringify({ version, state: initialState }));
    await services.keyValueStorage.write(name, json);
    const { stores } = await createAppInstance(services);

    await stores.getStore(definition).update((state) => JSON.parse(JSON.stringify(state)));

    expect(stores.problems.getState().latest).toBe('unreadable');
    expect(Object.values(await services.keyValueStorage.readAll())).toContain(json);
  });

  describe('in the configuration', () => {
    beforeEach(() =>
      services.files.write(CONFIGURATION_FILE_NAME, damageJson(readSample(CONFIGURATION_FILE_NAME))),
    );

    test('is refused by the keyboard', async () => {
      await expect(readKeyboardConfiguration(services.files)).rejects.toThrow(UnreadableDataError);
    });

    test('is written again when the app launches', async () => {
      startConfigurationSync(await createAppInstance(services));
      await new Promise(setImmediate);

      expect((await readKeyboardConfiguration(services.files)).revision).toBeGreaterThan(0);
    });
  });
});

describe('the database', () => {
  beforeEach(() => writeSampleDatabase(device.database, 2));

  describe.each([
    ['cut within its header', (bytes) => bytes.slice(0, 50)],
    ['cut after two pages', (bytes) => bytes.slice(0, 2 * SQLITE_PAGE_BYTES)],
    ['overwritten after its schema', (bytes) => bytes.slice().fill(0xab, SQLITE_PAGE_BYTES)],
  ])('when it is %s', (_, damageBytes) => {
    beforeEach(() => disk.write(DATABASE_PATH, damageBytes(disk.read(DATABASE_PATH))));

    test('is reported and kept', async () => {
      const bytes = disk.read(DATABASE_PATH);
      const onQuarantined = jest.fn();

      await openVocabulary(new KeyboardDatabase(device.database, { onQuarantined }));

      expect(onQuarantined).toHaveBeenCalledTimes(1);
      expect(disk.listPaths(`${DATABASE_PATH}.`).map((path) => disk.read(path))).toEqual([bytes]);
    });

    test('is replaced by one that saves the next word', async () => {
      const database = new KeyboardDatabase(device.database);

      await saveVocabularyChanges(database, 'en', createChanges('stew'));

      expect(await countWords(database)).toBe(1);
    });
  });

  test('is migrated once full storage has room again', async () => {
    await disk.remove(DATABASE_PATH);
    await writeSampleDatabase(device.database, 1);
    const database = new KeyboardDatabase(device.database);
    disk.isFull = true;
    await expect(countWords(database)).rejects.toThrow('No space left');

    disk.isFull = false;

    expect(await countWords(database)).toBe(2);
  });

  test('keeps the other preferences when one is not JSON', async () => {
    const database = new KeyboardDatabase(device.database);
    await database.write((connection) =>
      connection.execute(`UPDATE preference SET json = '"scr' WHERE name = 'fontStyle'`),
    );

    expect(await loadPreferences(database)).toMatchObject({ fontStyle: 'none', incognito: true });
  });

  test('receives the words of a private database that was replaced since the last merge', async () => {
    const database = new KeyboardDatabase(device.database);
    const privateDatabase = new KeyboardDatabase(device.database, { location: 'private' });
    await saveVocabularyChanges(privateDatabase, 'en', createChanges('soup'));
    await mergePrivateDatabase(device.database, database, []);
    await disk.write(getDatabasePath('private'), 'corrupt '.repeat(100));
    await saveVocabularyChanges(privateDatabase, 'en', createChanges('stew'));

    await mergePrivateDatabase(device.database, database, []);

    expect((await openVocabulary(database)).getWord('stew')).toBeDefined();
  });
});
