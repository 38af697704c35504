import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fetchTestCatalogue } from '@/expressions/test-support/test-catalogue';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { listExpressions } from '@/storage/database/expression-repository';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { ExpressionsScreen } from './expressions-screen';

async function openScreen() {
  const device = await createTestDevice({ fetch: fetchTestCatalogue });
  const instance = await renderScreen(ExpressionsScreen, createTestAppServices(device));
  const layout = { width: 358, height: 300 };
  fireEvent(await screen.findByTestId('expression-content'), 'layout', { nativeEvent: { layout } });
  return { device, ...instance };
}

async function pressLabel(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

test('Copy puts the emoji on the clipboard', async () => {
  const { device } = await openScreen();
  await pressLabel('winking face');

  await pressText('Copy');

  await screen.findByText('Copied');
  expect(device.state.getState().clip?.text).toBe('😉');
});

test('Share hands the downloaded GIF to the share sheet', async () => {
  const { device } = await openScreen();
  await pressText('GIF');
  await pressLabel('featured gif');

  await pressText('Share');

  await screen.findByText('Recently used');
  expect(device.getCalls('shareFile')).toMatchObject([
    { value: expect.stringMatching(/gif-featured\.gif$/) },
  ]);
});

test('sharing a GIF after the network is lost says so', async () => {
  const { device } = await openScreen();
  await pressText('GIF');
  await pressLabel('featured gif');
  device.options.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await pressText('Share');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('a starred emoji is listed under Favourites', async () => {
  await openScreen();
  await pressLabel('winking face');
  await pressLabel('Add to favourites');
  await screen.findByLabelText('Remove from favourites');
  await pressLabel('Close');

  fireEvent.press(screen.getByRole('button', { name: 'All favourites' }));

  expect(screen.getByTestId('emoji-cell')).toHaveTextContent('😉');
});

test('the default skin tone is saved', async () => {
  const { stores } = await openScreen();
  await pressLabel('Expression settings');

  await pressLabel('Dark skin tone');

  await waitFor(() => expect(stores.getStore(SETTINGS_STORE).getState().skinTone).toBe('dark'));
});

test('clearing the recents keeps the favourites', async () => {
  const { database } = await openScreen();
  await pressLabel('winking face');
  await pressLabel('Add to favourites');
  await pressText('Copy');
  await screen.findByLabelText('Recently used');

  await pressLabel('Expression settings');
  await pressText('Clear recently used');
  await pressText('Clear');

  await screen.findByText('Recently used items cleared');
  expect(screen.queryAllByLabelText('Recently used')).toHaveLength(0);
  expect(await listExpressions(database, 'favorite')).toMatchObject([{ value: '😉' }]);
});
