import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveSnippet } from '@/features/shortcuts/saved-text-edits';
import { SAVED_TEXTS_STORE } from '@/features/shortcuts/saved-texts-store';
import { NO_SAVED_TEXTS } from '@/storage/models/saved-texts';
import { DEFAULT_SETTINGS } from '@/storage/models/settings';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { SETTINGS_STORE } from '../settings-store';
import { BackupGroup } from './backup-group';
import { formatSettingsFile, MAX_SETTINGS_FILE_BYTES } from './settings-file';

const FILE_TEXT = formatSettingsFile(
  { ...DEFAULT_SETTINGS, swipe: false },
  saveSnippet(NO_SAVED_TEXTS, { text: 'Hello' }),
  {},
);

async function pickFile(sizeBytes) {
  const device = await createTestDevice();
  const readText = jest.fn(async () => FILE_TEXT);
  const documentPicker = { pickDocument: async () => ({ name: 'settings.json', sizeBytes, readText }) };
  const { stores } = await renderScreen(BackupGroup, createTestAppServices(device, { documentPicker }));
  fireEvent.press(await screen.findByText('Import from a file'));
  return { device, stores, readText };
}

test('an oversized file is refused without being read', async () => {
  const { readText } = await pickFile(MAX_SETTINGS_FILE_BYTES + 1);

  await screen.findByText("It's too large to be a Keyloom settings file.");
  expect(readText).not.toHaveBeenCalled();
});

test('an import onto full storage reports the failure and changes nothing', async () => {
  const { device, stores } = await pickFile(FILE_TEXT.length);
  const importButton = await screen.findByRole('button', { name: 'Import' });
  device.state.setState({ isStorageFull: true });

  fireEvent.press(importButton);

  await waitFor(() => expect(stores.problems.getState().latest).toBe('saveFailed'));
  expect(stores.getStore(SAVED_TEXTS_STORE).getState()).toEqual(NO_SAVED_TEXTS);
  expect(stores.getStore(SETTINGS_STORE).getState()).toEqual(DEFAULT_SETTINGS);
});
