import { getKeyContrast, READABLE_CONTRAST } from '@keyloom/contracts/theme';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { THEME_STORE } from '../theme-store';
import { ThemeEditorScreen } from './theme-editor-screen';

async function openDaylightInEditor() {
  const { stores } = await renderScreen(ThemeEditorScreen, createTestAppServices(await createTestDevice()), {
    params: { themeId: 'daylight' },
    otherScreens: { Tabs: () => <Text>Closed</Text> },
  });
  await screen.findByLabelText('Save theme');
  return stores.getStore(THEME_STORE);
}

async function saveWith(buttonLabel: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(buttonLabel));
  await screen.findByText('Closed');
}

function chooseWhiteText(): void {
  fireEvent.press(screen.getByText('Text'));
  fireEvent.press(screen.getByLabelText('White'));
}

test('a built-in theme is saved as an applied copy', async () => {
  const store = await openDaylightInEditor();
  fireEvent.press(screen.getByText('Keys'));
  fireEvent.press(screen.getByLabelText('Circle'));

  await saveWith('Save theme');

  const { themeId, themes } = store.getState();
  expect(themes).toMatchObject([{ id: themeId, name: 'Daylight 2', origin: 'own', keyShape: 'circle' }]);
});

test('low contrast warns on Save, and can be saved anyway', async () => {
  const store = await openDaylightInEditor();
  chooseWhiteText();

  fireEvent.press(screen.getByLabelText('Save theme'));
  await screen.findByText(/contrast with the keys is 1 to 1/);
  await saveWith('Save anyway');

  expect(store.getState().themes).toMatchObject([{ keyTextColor: '#ffffff' }]);
});

test('the contrast fix makes the letters readable', async () => {
  const store = await openDaylightInEditor();
  chooseWhiteText();

  fireEvent.press(screen.getByText('Fix it for me'));
  await saveWith('Save theme');

  expect(getKeyContrast(store.getState().themes[0])).toBeGreaterThanOrEqual(READABLE_CONTRAST);
});

test('a name of two characters is refused', async () => {
  await openDaylightInEditor();
  fireEvent.press(screen.getByLabelText('Rename'));

  fireEvent.changeText(screen.getByLabelText('Theme name'), 'ab');
  fireEvent.press(screen.getByLabelText('Done'));

  expect(await screen.findByText('Use 3 to 30 characters.')).toBeTruthy();
});

test('an invalid hex code shows an error and keeps the colour', async () => {
  const store = await openDaylightInEditor();
  fireEvent.press(screen.getByLabelText('Background colour: pick any colour'));

  fireEvent.changeText(screen.getByLabelText('Hex code'), '#123');
  fireEvent.changeText(screen.getByLabelText('Hex code'), '#12345z');

  expect(screen.getByText(/Use six digits/)).toBeTruthy();
  await saveWith('Save theme');
  expect(store.getState().themes[0].background.value).toBe('#e4eaf8');
});
