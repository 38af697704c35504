import { SYSTEM_THEME_ID, type Theme } from '@keyloom/contracts/theme';
import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { IMAGE_NAME, PHOTO_THEME } from './test-support/photo-theme';
import { THEME_STORE } from './theme-store';
import { ThemesScreen } from './themes-screen';

async function renderLibrary(themes: Theme[]) {
  const services = createTestAppServices(await createTestDevice());
  await services.files.write(IMAGE_NAME, new Uint8Array(1));
  await services.keyValueStorage.write(
    'themes',
    JSON.stringify({ version: 1, state: { themeId: 'beach', themes } }),
  );
  const { stores } = await renderScreen(ThemesScreen, services);
  return { files: services.files, store: stores.getStore(THEME_STORE) };
}

async function runAction(actionLabel: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Options for Beach'));
  fireEvent.press(screen.getByLabelText(actionLabel));
}

async function deleteTheme(): Promise<void> {
  await runAction('Delete');
  fireEvent.press(screen.getByLabelText('Delete'));
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Options for Beach'));
}

test('tapping a built-in theme applies it', async () => {
  const { store } = await renderLibrary([PHOTO_THEME]);

  fireEvent.press(await screen.findByLabelText('Aurora'));

  await screen.findByText('“Aurora” is on your keyboard.');
  expect(store.getState().themeId).toBe('aurora');
});

test('deleting the active theme falls back to the default', async () => {
  const { store } = await renderLibrary([PHOTO_THEME]);

  await deleteTheme();

  expect(store.getState()).toEqual({ themeId: SYSTEM_THEME_ID, themes: [] });
});

test('deleting a theme removes its image', async () => {
  const { files } = await renderLibrary([PHOTO_THEME]);

  await deleteTheme();

  await waitFor(async () => expect(await files.exists(IMAGE_NAME)).toBe(false));
});

test('deleting a theme keeps the image that its duplicate uses', async () => {
  const { files } = await renderLibrary([PHOTO_THEME, { ...PHOTO_THEME, id: 'copy', name: 'Beach 2' }]);

  await deleteTheme();

  expect(await files.exists(IMAGE_NAME)).toBe(true);
});

test('a duplicate of a published theme is unpublished', async () => {
  const { store } = await renderLibrary([{ ...PHOTO_THEME, publishState: 'published', remoteId: 't_81' }]);

  await runAction('Duplicate');

  await screen.findByText('“Beach 2” was added to your themes.');
  expect(store.getState().themes[0]).toEqual({ ...PHOTO_THEME, id: expect.any(String), name: 'Beach 2' });
});
