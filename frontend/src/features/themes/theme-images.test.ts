import { StoreRegistry } from '@/storage/stores/store-registry';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { IMAGE_NAME, PHOTO_THEME } from './test-support/photo-theme';
import { removeOrphanedImages } from './theme-images';
import { THEME_STORE, upsertTheme } from './theme-store';

const THEMES_JSON = JSON.stringify({ version: 1, state: { themeId: 'beach', themes: [PHOTO_THEME] } });

async function launchWithImage(storedEntries: Record<string, string> = {}) {
  const { files, keyValueStorage } = createTestAppServices(await createTestDevice());
  await files.write(IMAGE_NAME, new Uint8Array(1));
  for (const [key, json] of Object.entries(storedEntries)) await keyValueStorage.write(key, json);
  return { files, stores: await StoreRegistry.load(keyValueStorage) };
}

test('the image of a theme that was never saved is removed', async () => {
  const { files, stores } = await launchWithImage();

  await removeOrphanedImages(files, stores);

  expect(await files.list('themes')).toEqual([]);
});

test.each([
  ['a saved theme', { themes: THEMES_JSON }],
  ['an unreadable store', { themes: THEMES_JSON.slice(0, -5) }],
  ['the kept copy of an unreadable store', { 'unreadable/themes/1': THEMES_JSON }],
])('the image of %s is kept', async (_description, storedEntries) => {
  const { files, stores } = await launchWithImage(storedEntries);

  await removeOrphanedImages(files, stores);

  expect(await files.list('themes')).toEqual([IMAGE_NAME]);
});

test('the image of a theme that was saved after launch is kept', async () => {
  const { files, stores } = await launchWithImage();
  await stores.getStore(THEME_STORE).update((state) => upsertTheme(state, PHOTO_THEME));

  await removeOrphanedImages(files, stores);

  expect(await files.list('themes')).toEqual([IMAGE_NAME]);
});
