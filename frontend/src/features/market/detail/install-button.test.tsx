import type { ThemeDetail } from '@keyloom/contracts/market';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PHOTO_THEME } from '@/features/themes/test-support/photo-theme';
import { THEME_STORE } from '@/features/themes/theme-store';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { InstallButton } from './install-button';

const DETAIL = { remoteId: 't_81', status: 'published' } as ThemeDetail;
const FILE_JSON = JSON.stringify({ ...PHOTO_THEME, version: 1, remoteId: 't_81', imageUrl: '/image' });

async function renderButton({ fileJson = FILE_JSON, imageStatus = 200 } = {}) {
  const device = await createTestDevice({
    fetch: async (url) =>
      String(url).endsWith('/image') ? new Response('JPEG', { status: imageStatus }) : new Response(fileJson),
  });
  const services = createTestAppServices(device);
  const { stores } = await renderScreen(() => <InstallButton theme={DETAIL} />, services);
  const readStored = async () => ({
    themes: stores.getStore(THEME_STORE).getState().themes,
    images: await services.files.list('themes'),
  });
  return { device, services, stores, readStored };
}

async function pressInstall(): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Install'));
}

test("an installed photo gets a name of the phone's choosing", async () => {
  const { readStored } = await renderButton();

  await pressInstall();

  await screen.findByText('“Beach” is on your keyboard.');
  const { themes, images } = await readStored();
  expect(images).toEqual([themes[0].background.value]);
  expect(images).not.toContain(PHOTO_THEME.background.value);
});

test.each([
  ['a truncated theme file', { fileJson: FILE_JSON.slice(0, -20) }],
  ["a captive portal's page", { fileJson: '<html>Sign in to Wi-Fi</html>' }],
  ['a failed photo download', { imageStatus: 503 }],
])('%s shows an error and stores nothing', async (_description, responses) => {
  const { readStored } = await renderButton(responses);

  await pressInstall();

  await screen.findByText(/try again/i);
  expect(await readStored()).toEqual({ themes: [], images: [] });
});

test('full storage is named as the cause', async () => {
  const { device } = await renderButton();
  device.state.setState({ isStorageFull: true });

  await pressInstall();

  expect(await screen.findByText(/Free up some space/)).toBeTruthy();
});

test('a theme that cannot be saved after its photo leaves no file', async () => {
  const { services, stores, readStored } = await renderButton();
  jest.spyOn(services.keyValueStorage, 'write').mockRejectedValue(new Error('No space left on device'));

  await pressInstall();

  await waitFor(() => expect(stores.problems.getState().latest).toBe('saveFailed'));
  await waitFor(async () => expect(await readStored()).toEqual({ themes: [], images: [] }));
});
