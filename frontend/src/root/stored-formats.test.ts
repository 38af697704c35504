// The samples are what each format version stored. Never edit one: when a test fails, migrate the old format in its reader.
import { readFileSync } from 'node:fs';

import { themeFileSchema } from '@keyloom/contracts/market';
import { openPack } from '@keyloom/engine/pack';
import { createPredictor } from '@keyloom/engine/prediction';
import { createVocabulary } from '@keyloom/engine/test-support';
import { LearnedVocabulary } from '@keyloom/engine/vocabulary';

import { QUEUE_STORE } from '@/api/queue-store';
import { SessionStore } from '@/api/session-store';
import { DeviceContent } from '@/expressions/device-content';
import { decodeExpression } from '@/expressions/library/stored-expression';
import { MARKET_QUEUE_HANDLERS } from '@/features/market/queue-handlers';
import { parseSettingsFile } from '@/features/typing/backup/settings-file';
import { listBlockedWords } from '@/storage/database/blocked-word-repository';
import { listClips } from '@/storage/database/clip-repository';
import { applyOperations } from '@/storage/database/data-operations';
import { listExpressions, loadEmojiTones } from '@/storage/database/expression-repository';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { loadPreferences } from '@/storage/database/preference-repository';
import { SCHEMA_VERSION } from '@/storage/database/schema';
import { openVocabulary } from '@/storage/database/test-support/open-vocabulary';
import { listWords } from '@/storage/database/word-list-repository';
import { readKeyboardConfiguration } from '@/storage/keyboard-configuration';
import { StoreRegistry } from '@/storage/stores/store-registry';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { getSamplePath, readSample, writeSampleDatabase } from './test-support/samples';
import { listStoreDefinitions } from './test-support/store-definitions';

describe('persisted stores', () => {
  const definitions = listStoreDefinitions();
  const samples: Record<string, { state: unknown }> = JSON.parse(readSample('stores.json'));

  async function loadSampleStores(storeSamples = samples): Promise<StoreRegistry> {
    const { keyValueStorage } = createTestAppServices(await createTestDevice());
    for (const [name, sample] of Object.entries(storeSamples)) {
      await keyValueStorage.write(name, JSON.stringify(sample));
    }
    return StoreRegistry.load(keyValueStorage);
  }

  test('every stored key is still read by a store', () => {
    expect(definitions.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(samples)));
  });

  test.each(definitions)('the store $name keeps its state', async (definition) => {
    const stores = await loadSampleStores();

    expect(stores.getStore(definition).getState()).toMatchObject(samples[definition.name].state as object);
  });

  test('the stores that gained fields in release 2 keep them', async () => {
    const laterSamples: typeof samples = JSON.parse(readSample('stores.json', 2));
    const stores = await loadSampleStores(laterSamples);

    for (const [name, { state }] of Object.entries(laterSamples)) {
      const definition = definitions.find((candidate) => candidate.name === name)!;
      expect(stores.getStore(definition).getState()).toMatchObject(state as object);
    }
  });

  test.each(['publishTheme', 'rateTheme'])('a queued %s item is accepted by its handler', async (type) => {
    const items = (await loadSampleStores()).getStore(QUEUE_STORE).getState();
    const [{ payload }] = items.filter((item) => item.type === type);
    const [handler] = MARKET_QUEUE_HANDLERS.filter((candidate) => candidate.type === type);

    expect(handler.payloadSchema.parse(payload)).toEqual(payload);
  });
});

describe('JSON documents', () => {
  test('the session keeps its token and user', async () => {
    const json = readSample('session.json');
    const { secureStorage } = createTestAppServices(await createTestDevice());
    await secureStorage.write('session', json);
    const sessions = new SessionStore(secureStorage, jest.fn());

    await sessions.load();

    expect(sessions.getSession()).toMatchObject(JSON.parse(json).session);
  });

  test('the keyboard configuration keeps every field', async () => {
    const json = readSample('keyboard-configuration.json');
    const { files } = createTestAppServices(await createTestDevice());
    await files.write('keyboard-configuration.json', json);

    expect(await readKeyboardConfiguration(files)).toMatchObject(JSON.parse(json));
  });

  test('an exported settings file keeps every section', () => {
    const json = readSample('settings-file.json');

    expect(parseSettingsFile(json)).toMatchObject(JSON.parse(json));
  });

  test('a theme file keeps every field', () => {
    const themeFile = JSON.parse(readSample('theme-file.json'));

    expect(themeFileSchema.parse(themeFile)).toMatchObject(themeFile);
  });
});

test('the current version of the keyboard database has a sample', () => {
  expect(readSample('keyboard-database.sql', SCHEMA_VERSION)).toContain(`user_version = ${SCHEMA_VERSION}`);
});

describe.each([
  { version: 1, blockedWords: [] },
  { version: 2, blockedWords: [{ language: 'en', word: 'London' }] },
])('the keyboard database of version $version', ({ version, blockedWords }) => {
  let database: KeyboardDatabase;

  beforeEach(async () => {
    const services = createTestAppServices(await createTestDevice());
    await writeSampleDatabase(services.database, version);
    database = new KeyboardDatabase(services.database);
  });

  test('keeps the learned words', async () => {
    const vocabulary = await openVocabulary(database);

    expect([vocabulary.getWord('café'), vocabulary.getWord('okafor')]).toEqual([
      { text: 'Café', count: 4, recentCount: 1, isAccepted: true },
      { text: 'Okafor', count: 1, recentCount: 1, isAccepted: false },
    ]);
  });

  test('keeps the bigrams', async () => {
    expect((await openVocabulary(database)).getSuccessors('the')?.getCount('café')).toBe(3);
  });

  test('keeps the touch offsets', async () => {
    const expected = createVocabulary('en', {
      touchOffsets: [{ letter: 'e', sampleCount: 12, sumX: 1.5, sumY: -0.75 }],
    });

    expect((await openVocabulary(database)).getTouchOffset('e')).toEqual(expected.getTouchOffset('e'));
  });

  test('keeps the blocked words', async () => {
    expect(await listBlockedWords(database)).toEqual(blockedWords);
  });

  test("keeps a word's search key and source", async () => {
    expect(await listWords(database, { search: 'CAFE', limit: 10 })).toEqual([
      { lowerWord: 'café', word: 'Café', count: 4, sources: ['typed'] },
    ]);
  });

  test('keeps the recents', async () => {
    expect(await listExpressions(database, 'recent')).toEqual([
      { id: 1, type: 'emoji', value: '🎉', usedAt: 1799055000000 },
    ]);
  });

  test('keeps the catalogue item of a favourite GIF', async () => {
    const [favorite] = await listExpressions(database, 'favorite');

    expect(decodeExpression(favorite, new DeviceContent(15), [])).toMatchObject({
      type: 'gif',
      item: JSON.parse(favorite.value).item,
    });
  });

  test('keeps the emoji tones', async () => {
    expect(await loadEmojiTones(database)).toEqual({ '👍': '👍🏾' });
  });

  test('keeps the pinned clips', async () => {
    expect(await listClips(database)).toEqual([
      { text: '12 Harbour Road', copiedAt: 1799055000000, isPinned: true },
    ]);
  });

  test('keeps the preferences', async () => {
    expect(await loadPreferences(database)).toMatchObject({
      heightScale: 1.15,
      landscapeHeightScale: 0.9,
      fontStyle: 'script',
      currentLanguage: 'es',
      incognito: true,
      oneHandedSide: 'left',
      splitLayout: true,
      clipboardHistory: true,
      voiceNoticeLanguages: ['ps'],
    });
  });

  test('does not repeat a deletion that it has applied', async () => {
    expect(await applyOperations(database, [{ number: 1799055060000, type: 'clearClips' }])).toBe(false);
  });
});

describe('a language pack', () => {
  const openSamplePack = () => openPack(new Uint8Array(readFileSync(getSamplePath('en.pack'))));

  test('keeps its metadata', () => {
    expect(openSamplePack()).toMatchObject({
      language: 'en',
      version: 3,
      wordCount: 7,
      attribution: [{ name: 'Sample words', license: 'CC0-1.0' }],
      spelling: { vowels: 'aeiou', confusionRules: [{ typed: 'f', intended: 'ph' }] },
    });
  });

  test.each(['the', 'to', 'go', 'cat', 'London', 'iPhone', 'hell'])('keeps the word %s', (word) => {
    expect(openSamplePack().hasWord(word)).toBe(true);
  });

  test.each([
    { previousWords: ['to'], expected: 'go' },
    { previousWords: ['go', 'to'], expected: 'London' },
  ])('predicts $expected after $previousWords', ({ previousWords, expected }) => {
    const predictor = createPredictor({ pack: openSamplePack(), vocabulary: new LearnedVocabulary('en') });

    expect(predictor.predictNextWords({ previousWords, startsSentence: false })[0]).toBe(expected);
  });

  test('keeps its emoji keywords', () => {
    expect(openSamplePack().getEmoji('cat')).toEqual(['🐈', '🐱']);
  });
});
