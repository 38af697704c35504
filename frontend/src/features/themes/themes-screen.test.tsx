import { SYSTEM_THEME_ID, type Theme } from '@keyloom/contracts/theme';
import type { DeviceOptions } from '@keyloom/stand-ins/simulated-device';
import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createJsonResponse } from '@/api/test-support/test-connection';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { IMAGE_NAME, PHOTO_THEME, storeThemes } from './test-support/photo-theme';
import { THEME_STORE } from './theme-store';
import { ThemesScreen } from './themes-screen';

async function renderLibrary(themes: Theme[], fetch?: DeviceOptions['fetch']) {
  const device = await createTestDevice(fetch && { fetch });
  const services = createTestAppServices(device);
  await storeThemes(services, themes);
  const { stores } = await renderScreen(ThemesScreen, services);
  return { device, stores, files: services.files, store: stores.getStore(THEME_STORE) };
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

test('a deletion that cannot be saved keeps the theme and its image', async () => {
  const { device, stores, files, store } = await renderLibrary([PHOTO_THEME]);
  device.state.setState({ isStorageFull: true });

  await runAction('Delete');
  fireEvent.press(screen.getByLabelText('Delete'));

  await waitFor(() => expect(stores.problems.getState().latest).toBe('saveFailed'));
  expect(store.getState().themes).toEqual([PHOTO_THEME]);
  expect(await files.exists(IMAGE_NAME)).toBe(true);
});

test('publishing a photo first says that it will be public', async () => {
  await renderLibrary([PHOTO_THEME]);

  await runAction('Publish');

  expect(await screen.findByText('Your photo will be public')).toBeTruthy();
});

test('a link whose revoke token cannot be saved is turned off again', async () => {
  const link = { remoteId: 't_81', url: 'https://api.test/s/t_81', revokeToken: 'secret' };
  const fetch = jest.fn(async () => createJsonResponse(201, link));
  const { device } = await renderLibrary([PHOTO_THEME], fetch);
  await runAction('Share');
  device.state.setState({ isStorageFull: true });

  fireEvent.press(screen.getByLabelText('Create link'));

  await waitFor(() =>
    expect(fetch).toHaveBeenLastCalledWith(
      'https://api.test/shares/t_81',
      expect.objectContaining({ method: 'DELETE' }),
    ),
  );
});
