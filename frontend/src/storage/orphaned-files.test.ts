import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { removeOrphanedFiles } from './orphaned-files';
import { StoreRegistry } from './stores/store-registry';

const IMAGE_NAME = 'themes/beach.jpg';
const THEMES_JSON = JSON.stringify({ version: 1, state: { image: IMAGE_NAME } });

async function launchWithFile(fileName, storedEntries = {}) {
  const { files, keyValueStorage } = createTestAppServices(await createTestDevice());
  await files.write(fileName, new Uint8Array(1));
  for (const [key, json] of Object.entries(storedEntries)) await keyValueStorage.write(key, json);
  return { files, stores: await StoreRegistry.load(keyValueStorage) };
}

test.each([IMAGE_NAME, 'packs/es-1.pack', 'avatars/wave.gif'])(
  '%s is removed when no store names it',
  async (fileName) => {
    const { files, stores } = await launchWithFile(fileName);

    await removeOrphanedFiles(files, stores);

    expect(await files.exists(fileName)).toBe(false);
  },
);

test.each([
  ['a store', { themes: THEMES_JSON }],
  ['an unreadable store', { themes: THEMES_JSON.slice(0, -2) }],
  ['the kept copy of an unreadable store', { 'unreadable/themes/1': THEMES_JSON }],
])('the file of %s is kept', async (_, storedEntries) => {
  const { files, stores } = await launchWithFile(IMAGE_NAME, storedEntries);

  await removeOrphanedFiles(files, stores);

  expect(await files.exists(IMAGE_NAME)).toBe(true);
});

test('a file that is written during the removal is kept', async () => {
  const { files, stores } = await launchWithFile('packs/es-1.pack');

  await Promise.all([removeOrphanedFiles(files, stores), files.write(IMAGE_NAME, new Uint8Array(1))]);

  expect(await files.exists(IMAGE_NAME)).toBe(true);
});
