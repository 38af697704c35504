import fc from 'fast-check';

import { applyOperations } from '@/storage/database/data-operations';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { openVocabulary } from '@/storage/database/test-support/open-vocabulary';
import { createChanges } from '@/storage/database/test-support/vocabulary-changes';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import { deleteWord } from '@/storage/database/word-list-repository';
import { DEFAULT_KEYBOARD_CONFIGURATION, writeKeyboardConfiguration } from '@/storage/keyboard-configuration';
import {
  createTestAppServices,
  createTestDevice,
  createTestField,
  createTestKeyboardServices,
} from '@/test-support/test-device';

import { TEST_PACKS } from '../test-support/test-packs';
import { KeyboardRuntime } from './keyboard-runtime';

const WORDS = ['cat', 'stew', 'zorb'];

const flushTasks = () => new Promise(setImmediate);

/** Holds each SQL statement of one process until the test releases it. */
function pauseStatements(sqlDatabase) {
  const releaseFunctions = [];
  const pause =
    (connection, method) =>
    async (...parameters) => {
      await new Promise((resolve) => releaseFunctions.push(resolve));
      return connection[method](...parameters);
    };
  return {
    database: {
      ...sqlDatabase,
      async open(location) {
        const connection = await sqlDatabase.open(location);
        const [execute, run, getAll] = ['execute', 'run', 'getAll'].map((method) =>
          pause(connection, method),
        );
        return { execute, run, getAll, close: () => connection.close() };
      },
    },
    hasPausedStatement: () => releaseFunctions.length > 0,
    async releaseStatements(count) {
      for (let index = 0; index < count && releaseFunctions.length > 0; index += 1) {
        releaseFunctions.shift()();
        await flushTasks();
      }
    },
  };
}

/** A running keyboard and an app on one database, with a model that follows their commits. */
async function launchProcesses() {
  const device = await createTestDevice();
  const appServices = createTestAppServices(device);
  await appServices.files.write('packs/en.pack', TEST_PACKS.en);
  await writeKeyboardConfiguration(appServices.files, {
    ...DEFAULT_KEYBOARD_CONFIGURATION,
    revision: 1,
    settings: { ...DEFAULT_KEYBOARD_CONFIGURATION.settings, autocorrect: false },
    installedPacks: { en: { version: 1, fileName: 'packs/en.pack', sizeBytes: 1 } },
  });
  const app = pauseStatements(device.database);
  const keyboard = pauseStatements(device.database);
  const appDatabase = new KeyboardDatabase(app.database, {
    onRevisionRaised: appServices.changeNotifier.notify,
  });
  const services = { ...createTestKeyboardServices(device), database: keyboard.database };
  const field = createTestField({ capitalization: 'none' });
  services.textInputHost.setFocusedField(field);
  const runtime = new KeyboardRuntime(services);
  const stop = runtime.start();

  /** One entry for each stored use of a word. */
  let uses = [];
  let operationNumber = 0;
  const addUse = (word, source) => () => uses.push({ word, source });
  const removeUses = (isRemoved) => () => (uses = uses.filter((use) => !isRemoved(use)));
  const applyOperation = (type) => applyOperations(appDatabase, [{ number: (operationNumber += 1), type }]);
  // The keyboard's tasks run in order, so this one runs as soon as its latest save has committed.
  const runAfterKeyboardSave = (task) => runtime.store.getState().database.read(async () => task());

  const actions = {
    typeWord(word) {
      for (const text of word) runtime.field.dispatch({ type: 'character', text });
      runtime.field.dispatch({ type: 'space' });
      return runAfterKeyboardSave(addUse(word, 'typed'));
    },
    forgetWord(word) {
      runtime.field.dispatch({ type: 'forgetSuggestion', suggestion: { text: word, kind: 'word' } });
      return runAfterKeyboardSave(removeUses((use) => use.word === word));
    },
    reopenKeyboard() {
      services.textInputHost.setFocusedField(null);
      services.textInputHost.setFocusedField(field);
    },
    importWord: (word) =>
      saveVocabularyChanges(appDatabase, 'en', createChanges(word), 'sms').then(addUse(word, 'sms')),
    deleteWord: (word) => deleteWord(appDatabase, word).then(removeUses((use) => use.word === word)),
    removeImport: () => applyOperation('removeSmsWords').then(removeUses(({ source }) => source === 'sms')),
    clearAll: () => applyOperation('clearLearnedData').then(removeUses(() => true)),
  };

  async function finishStatements() {
    await flushTasks();
    while (app.hasPausedStatement() || keyboard.hasPausedStatement()) {
      await app.releaseStatements(1);
      await keyboard.releaseStatements(1);
    }
  }

  await finishStatements();
  const getExpectedCounts = () => WORDS.map((word) => uses.filter((use) => use.word === word).length);
  return { device, app, keyboard, runtime, actions, finishStatements, getExpectedCounts, stop };
}

const getCounts = (vocabulary) => WORDS.map((word) => vocabulary.getWord(word)?.count ?? 0);

const STEP = fc.record({
  action: fc.oneof(
    fc.constantFrom('typeWord', 'importWord'),
    fc.constantFrom('typeWord', 'forgetWord', 'reopenKeyboard', 'deleteWord', 'removeImport', 'clearAll'),
  ),
  word: fc.constantFrom(...WORDS),
  appStatementCount: fc.nat(12),
  keyboardStatementCount: fc.nat(12),
});

test("the database and the keyboard's vocabulary match a model after any interleaving of both processes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(STEP, { minLength: 5, maxLength: 25, size: 'max' }), async (steps) => {
      const { device, app, keyboard, runtime, actions, finishStatements, getExpectedCounts, stop } =
        await launchProcesses();

      for (const { action, word, appStatementCount, keyboardStatementCount } of steps) {
        void actions[action](word);
        await flushTasks();
        await app.releaseStatements(appStatementCount);
        await keyboard.releaseStatements(keyboardStatementCount);
      }
      await finishStatements();
      stop();

      expect(getCounts(await openVocabulary(new KeyboardDatabase(device.database)))).toEqual(
        getExpectedCounts(),
      );
      expect(getCounts(runtime.store.getState().model.vocabulary)).toEqual(getExpectedCounts());
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the strip offers a stored word that arrives after its first letters were typed', async () => {
  const { app, keyboard, runtime, actions, finishStatements, stop } = await launchProcesses();
  const runSuggestionTimer = () => new Promise((resolve) => setTimeout(resolve, 0));
  const previousModel = runtime.store.getState().model;
  void Promise.all([actions.importWord('zorb'), actions.importWord('zorb')]);
  await flushTasks();
  await app.releaseStatements(Infinity);
  while (keyboard.hasPausedStatement() && runtime.store.getState().model === previousModel)
    await keyboard.releaseStatements(1);
  for (const text of 'zo') runtime.field.dispatch({ type: 'character', text });
  await runSuggestionTimer();

  await finishStatements();
  await runSuggestionTimer();
  stop();

  expect(runtime.field.session.getState().strip.candidates).toContain('zorb');
});
