// Each test kills the process after every step of one write, launches again, and checks what is stored.
import { getDatabasePath } from '@keyloom/stand-ins/sql-js-database';
import { gzipSync, strFromU8, strToU8 } from 'fflate';

import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { mergePrivateDatabase } from '@/storage/database/private-merge';
import { createChanges } from '@/storage/database/test-support/vocabulary-changes';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import { countWords, listWords } from '@/storage/database/word-list-repository';
import { readKeyboardConfiguration } from '@/storage/keyboard-configuration';
import { installBundledPack, readPackBytes } from '@/storage/pack-files';
import { requestOperation } from '@/storage/stores/operations-store';
import { recordCrashStates } from '@/test-support/crash-states';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { createAppInstance } from './app-instance';
import { startConfigurationSync } from './configuration-sync';
import { recoverStorage } from './recover-storage';
import { writeSampleDatabase } from './test-support/samples';

function createBundledPack(content) {
  return { code: 'en', contentHash: content, readCompressedBytes: async () => gzipSync(strToU8(content)) };
}

const flushTasks = () => new Promise(setImmediate);

async function launchApp(device) {
  const app = await createAppInstance(createTestAppServices(device));
  startConfigurationSync(app);
  await recoverStorage(app);
  await flushTasks();
  return app;
}

/** The distinct results of `inspect` over the crash states of `operation`, in their order. */
async function listOutcomes(operation, inspect) {
  const outcomes = new Map();
  for (const crashedDevice of await recordCrashStates(device, () => operation().then(flushTasks))) {
    const outcome = await inspect(crashedDevice);
    outcomes.set(JSON.stringify(outcome), outcome);
  }
  return [...outcomes.values()];
}

function findPaths({ options: { disk } }, text) {
  return disk.listPaths().filter((path) => disk.readText(path).includes(text));
}

const listStoredWords = (database) => listWords(database, { search: '', limit: 10 });

let device;

beforeEach(async () => {
  device = await createTestDevice({ bundledPack: createBundledPack('first') });
});

test('after a changed setting, the app and the keyboard agree on the old value or the new', async () => {
  const { stores } = await launchApp(device);

  const outcomes = await listOutcomes(
    () => stores.getStore(SETTINGS_STORE).update((settings) => ({ ...settings, swipe: false })),
    async (crashedDevice) => {
      const app = await launchApp(crashedDevice);
      const configuration = await readKeyboardConfiguration(app.services.files);
      return [app.stores.getStore(SETTINGS_STORE).getState().swipe, configuration.settings.swipe];
    },
  );

  expect(outcomes).toEqual([
    [true, true],
    [false, false],
  ]);
});

test('an unreadable store is kept throughout its replacement', async () => {
  await device.options.disk.write(`key-value/${SETTINGS_STORE.name}`, '{"unreadable');
  const { stores } = await launchApp(device);

  const outcomes = await listOutcomes(
    () => stores.getStore(SETTINGS_STORE).update((settings) => ({ ...settings, swipe: false })),
    (crashedDevice) => findPaths(crashedDevice, '{"unreadable').length > 0,
  );

  expect(outcomes).toEqual([true]);
});

test('clearing learned data deletes the words and their unreadable copy together', async () => {
  const { stores, database } = await launchApp(device);
  await saveVocabularyChanges(database, 'en', createChanges('zorblax'));
  await device.options.disk.write(`${getDatabasePath('shared')}.unreadable-1`, 'zorblax');

  const outcomes = await listOutcomes(
    () => requestOperation(stores, database, 'clearLearnedData'),
    async (crashedDevice) => {
      await launchApp(crashedDevice);
      return findPaths(crashedDevice, 'zorblax').length;
    },
  );

  expect(outcomes).toEqual([2, 0]);
});

test('an import of several batches is saved whole or not at all', async () => {
  const { database } = await launchApp(device);
  const text = Array.from({ length: 1200 }, (_, index) => `word${index}`).join(' ');

  const outcomes = await listOutcomes(
    () => saveVocabularyChanges(database, 'en', createChanges(text), 'sms'),
    async (crashedDevice) => countWords((await launchApp(crashedDevice)).database),
  );

  expect(outcomes).toEqual([0, 1200]);
});

test('a migration keeps the words', async () => {
  await writeSampleDatabase(device.database, 1);

  const outcomes = await listOutcomes(
    () => new KeyboardDatabase(device.database).readRevision(),
    (crashedDevice) => countWords(new KeyboardDatabase(crashedDevice.database)),
  );

  expect(outcomes).toEqual([2]);
});

test("a merge of the keyboard's private database adds each count once", async () => {
  for (const location of ['shared', 'private']) {
    await saveVocabularyChanges(
      new KeyboardDatabase(device.database, { location }),
      'en',
      createChanges('stew'),
    );
  }
  async function mergeDatabases({ database }) {
    const sharedDatabase = new KeyboardDatabase(database);
    await mergePrivateDatabase(database, sharedDatabase, []);
    return listStoredWords(sharedDatabase);
  }

  const outcomes = await listOutcomes(() => mergeDatabases(device), mergeDatabases);

  expect(outcomes).toMatchObject([[{ word: 'stew', count: 2 }]]);
});

test("a new release's bundled pack is readable, and its predecessor is removed", async () => {
  await launchApp(device);
  device.options.bundledPack = createBundledPack('second');

  const outcomes = await listOutcomes(
    () => installBundledPack(createTestAppServices(device)),
    async (crashedDevice) => {
      const content = strFromU8(await readPackBytes(createTestAppServices(crashedDevice), 'en', {}));
      const { services } = await launchApp(crashedDevice);
      return [content, await services.files.list('bundled-packs')];
    },
  );

  expect(outcomes).toEqual([['second', ['bundled-packs/en-second.pack']]]);
});
