import { createKeyValueStorage } from '@keyloom/stand-ins/disk-stores';
import { SimulatedDisk } from '@keyloom/stand-ins/simulated-disk';
import { z } from 'zod';

import { StoreRegistry } from './store-registry';

const NAMES_STORE = { name: 'names', version: 1, schema: z.array(z.string()), initialState: [] };

async function launchStore(disk) {
  const registry = await StoreRegistry.load(createKeyValueStorage(disk));
  return { registry, store: registry.getStore(NAMES_STORE) };
}

const append = (name) => (names) => [...names, name];

test('updates made together all survive a restart', async () => {
  const disk = new SimulatedDisk();
  const { store } = await launchStore(disk);

  await Promise.all([store.update(append('a')), store.update(append('b'))]);

  expect((await launchStore(disk)).store.getState()).toEqual(['a', 'b']);
});

test('a failed save reverts every unsaved update and reports it', async () => {
  const disk = new SimulatedDisk();
  const { store, registry } = await launchStore(disk);
  await store.update(append('saved'));
  disk.isFull = true;

  const results = await Promise.all([store.update(append('a')), store.update(append('b'))]);

  expect(results).toEqual([false, false]);
  expect(store.getState()).toEqual(['saved']);
  expect(registry.problems.getState().latest).toBe('saveFailed');
});

test('saving works again after space is freed', async () => {
  const disk = new SimulatedDisk();
  const { store } = await launchStore(disk);
  disk.isFull = true;
  await store.update(append('a'));
  disk.isFull = false;

  await store.update(append('b'));

  expect((await launchStore(disk)).store.getState()).toEqual(['b']);
});

describe.each([
  ['truncated JSON', '{"version":1,"state":["a'],
  ['a state of the wrong shape', '{"version":1,"state":[1]}'],
  ['a later format version', '{"version":2,"state":["a"]}'],
])('%s', (_, storedJson) => {
  test('is reported', async () => {
    const disk = new SimulatedDisk();
    await disk.write('key-value/names', storedJson);

    const { registry } = await launchStore(disk);

    expect(registry.problems.getState().latest).toBe('unreadable');
  });

  test('is copied before it is replaced', async () => {
    const disk = new SimulatedDisk();
    await disk.write('key-value/names', storedJson);

    await (await launchStore(disk)).store.update(append('b'));

    const copies = disk.listPaths('key-value/unreadable/names/').map((path) => disk.readText(path));
    expect(copies).toEqual([storedJson]);
  });
});

test('a state that the next launch could not read is not saved', async () => {
  const disk = new SimulatedDisk();
  const { store } = await launchStore(disk);
  await store.update(append('saved'));

  const isSaved = await store.update(append(undefined));

  expect(isSaved).toBe(false);
  expect((await launchStore(disk)).store.getState()).toEqual(['saved']);
});
