import { createHash } from 'node:crypto';

import { encodePack } from '@keyloom/engine/pack-encoder';
import { gzipSync } from 'fflate';

import { removeOrphanedFiles } from '@/storage/orphaned-files';
import { installBundledPack, readPackBytes } from '@/storage/pack-files';
import { StoreRegistry } from '@/storage/stores/store-registry';
import { recordCrashStates } from '@/test-support/crash-states';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { LANGUAGES_STORE } from './languages-store';
import { PackManager } from './pack-manager';

const PACK_CONTENT = {
  attribution: [],
  words: [{ text: 'taxi', probability: 0.01 }],
  ngrams: [],
  emojiByKeyword: new Map(),
  spelling: { letterEquivalences: [], optionalCharacters: '', vowels: '', confusionRules: [] },
};

function createPack(code, version = 1) {
  const bytes = encodePack({ ...PACK_CONTENT, language: code, version });
  const compressed = gzipSync(bytes);
  return { bytes, compressed, listing: createListing(code, version, compressed) };
}

function createListing(code, version, compressed) {
  const sha256 = createHash('sha256').update(compressed).digest('hex');
  const sizeBytes = compressed.length;
  return {
    code,
    name: code,
    nativeName: code,
    version,
    sizeBytes,
    unpackedSizeBytes: 1000,
    sha256,
    wordCount: 1,
  };
}

/** A response whose body arrives as `chunks`; an `Error` among them breaks the connection. */
function createStreamedResponse(chunks) {
  const remaining = [...chunks];
  async function read() {
    const value = await remaining.shift();
    if (value instanceof Error) throw value;
    return { done: value === undefined, value };
  }
  return { ok: true, body: { getReader: () => ({ read }) } };
}

const SPANISH_V1 = createPack('es');
const SPANISH_V2 = createPack('es', 2);
const ENGLISH = createPack('en');

let device, server;

function servePack({ listing, compressed }, chunks = [compressed.subarray(0, 50), compressed.subarray(50)]) {
  server = { listing, chunks };
}

async function launchManager() {
  const services = createTestAppServices(device);
  const stores = await StoreRegistry.load(services.keyValueStorage);
  const selection = stores.getStore(LANGUAGES_STORE);
  const manager = new PackManager(services, stores);
  const readPack = (code) => readPackBytes(services, code, selection.getState().installedPacks);
  return {
    services,
    stores,
    selection,
    manager,
    readPack,
    getTransfer: () => manager.transfers.getState().es,
  };
}

beforeEach(async () => {
  servePack(SPANISH_V1);
  device = await createTestDevice({
    bundledPack: { code: 'en', contentHash: 'test', readCompressedBytes: async () => ENGLISH.compressed },
    fetch: async (url) =>
      url.endsWith('/languages')
        ? { ok: true, text: async () => JSON.stringify({ items: [server.listing], nextCursor: null }) }
        : createStreamedResponse(server.chunks),
  });
});

test('a download is installed and enabled', async () => {
  const { manager, selection, readPack } = await launchManager();

  await manager.installPack('es');

  expect(selection.getState().activeLanguages).toEqual(['en', 'es']);
  expect(await readPack('es')).toEqual(SPANISH_V1.bytes);
});

test('a download reports its progress', async () => {
  const { manager } = await launchManager();
  const progressValues = new Set();
  manager.transfers.subscribe(({ es }) => es && progressValues.add(es.progress));

  await manager.installPack('es');

  expect([...progressValues]).toEqual([0, 50 / SPANISH_V1.compressed.length, 1]);
});

test('a sixth language is installed but not enabled', async () => {
  const { manager, selection } = await launchManager();
  const activeLanguages = ['en', 'fr', 'de', 'it', 'pt'];
  await selection.update((state) => ({ ...state, activeLanguages }));

  await manager.installPack('es');

  expect(selection.getState()).toMatchObject({ activeLanguages, installedPacks: { es: { version: 1 } } });
});

test("an update replaces the older pack's file", async () => {
  const { manager, services, readPack } = await launchManager();
  await manager.installPack('es');
  servePack(SPANISH_V2);

  await manager.installPack('es');

  expect(await readPack('es')).toEqual(SPANISH_V2.bytes);
  expect(await services.files.list('packs')).toHaveLength(1);
});

test.each([
  ['an update', (manager) => manager.installPack('es'), SPANISH_V2.bytes],
  ['a removal', (manager) => manager.removePack('es'), null],
])(
  'a crash at any step of %s leaves the old pack or the result, and no other file',
  async (_, changePack, resultBytes) => {
    const { manager } = await launchManager();
    await manager.installPack('es');
    servePack(SPANISH_V2);

    for (device of await recordCrashStates(device, () => changePack(manager))) {
      const { services, stores, selection, readPack } = await launchManager();
      await removeOrphanedFiles(services.files, stores);

      expect([SPANISH_V1.bytes, resultBytes]).toContainEqual(await readPack('es'));
      const fileNames = Object.values(selection.getState().installedPacks).map(({ fileName }) => fileName);
      expect(await services.files.list('packs')).toEqual(fileNames);
    }
  },
);

const NOT_A_PACK = gzipSync(new Uint8Array(500));

test.each([
  [
    'a broken connection',
    'interrupted',
    () => servePack(SPANISH_V2, [new Uint8Array(9), new Error('reset')]),
  ],
  ['a truncated body', 'interrupted', () => servePack(SPANISH_V2, [SPANISH_V2.compressed.subarray(0, 50)])],
  ['no network', 'interrupted', () => device.state.setState({ isOnline: false })],
  ['changed bytes', 'corrupt', () => servePack(SPANISH_V2, [SPANISH_V2.compressed.map((byte) => byte ^ 1)])],
  [
    'a file that is not a pack',
    'corrupt',
    () => servePack({ listing: createListing('es', 2, NOT_A_PACK), compressed: NOT_A_PACK }),
  ],
  [
    'more bytes than listed',
    'oversized',
    () => servePack(SPANISH_V2, [SPANISH_V2.compressed, new Uint8Array(1)]),
  ],
  [
    'a huge listed size',
    'oversized',
    () => servePack({ ...SPANISH_V2, listing: { ...SPANISH_V2.listing, sizeBytes: 2e9 } }),
  ],
  ['full storage', 'noSpace', () => device.state.setState({ isStorageFull: true })],
])('%s fails as "%s" and keeps the older pack', async (_, failure, causeFault) => {
  const { manager, readPack, getTransfer } = await launchManager();
  await manager.installPack('es');
  causeFault();

  await manager.installPack('es');

  expect(getTransfer()).toEqual({ status: 'failed', failure });
  expect(await readPack('es')).toEqual(SPANISH_V1.bytes);
});

test('a download that the app did not finish shows as failed after a restart', async () => {
  servePack(SPANISH_V1, [new Error('process ended')]);
  await (await launchManager()).manager.installPack('es');

  expect((await launchManager()).getTransfer()).toEqual({ status: 'failed', failure: 'interrupted' });
});

test('a cancelled download installs nothing', async () => {
  const { manager, readPack, getTransfer } = await launchManager();
  manager.transfers.subscribe(({ es }) => es?.progress === 1 && manager.cancelTransfer('es'));

  await manager.installPack('es');

  expect(getTransfer()).toBeUndefined();
  expect(await readPack('es')).toBeNull();
});

test('removing the only active language enables the bundled one and deletes the file', async () => {
  const { manager, selection, services } = await launchManager();
  await manager.installPack('es');
  await selection.update((state) => ({ ...state, activeLanguages: ['es'] }));

  await manager.removePack('es');

  expect(selection.getState()).toEqual({ activeLanguages: ['en'], installedPacks: {} });
  expect(await services.files.list('packs')).toEqual([]);
});

test('verification marks a damaged download as failed', async () => {
  const { manager, selection, services, getTransfer } = await launchManager();
  await manager.installPack('es');
  await services.files.write(selection.getState().installedPacks.es.fileName, SPANISH_V1.bytes.slice(0, 60));

  await manager.verifyActivePacks();

  expect(getTransfer()).toEqual({ status: 'failed', failure: 'damaged' });
});

test('verification repairs the bundled pack', async () => {
  const { manager, services, readPack } = await launchManager();
  await installBundledPack(services);
  const [fileName] = await services.files.list('bundled-packs');
  await services.files.write(fileName, 'damaged');

  await manager.verifyActivePacks();

  expect(await readPack('en')).toEqual(ENGLISH.bytes);
});
