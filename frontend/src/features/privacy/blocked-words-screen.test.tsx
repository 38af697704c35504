import { fireEvent, screen } from '@testing-library/react-native';

import { listBlockedWords } from '@/storage/database/blocked-word-repository';
import { KeyboardDatabase } from '@/storage/database/keyboard-database';
import { createChanges } from '@/storage/database/test-support/vocabulary-changes';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { BlockedWordsScreen } from './blocked-words-screen';

async function openScreen() {
  const device = await createTestDevice();
  const changes = { ...createChanges('hello'), blockedWords: ['duck', 'goose'] };
  await saveVocabularyChanges(new KeyboardDatabase(device.database), 'en', changes);
  const { database } = await renderScreen(BlockedWordsScreen, createTestAppServices(device));
  return { device, database, restoreButton: await screen.findByRole('button', { name: 'Restore duck' }) };
}

test('restoring a word unblocks only that word', async () => {
  const { database, restoreButton } = await openScreen();

  fireEvent.press(restoreButton);

  await screen.findByText('“duck” can be suggested again.');
  expect(await listBlockedWords(database)).toEqual([{ language: 'en', word: 'goose' }]);
});

test('a restore that cannot be saved says so and keeps the word listed', async () => {
  const { device, restoreButton } = await openScreen();
  device.state.setState({ isStorageFull: true });

  fireEvent.press(restoreButton);

  await screen.findByText(/couldn't be saved/);
  expect(screen.getByText('duck')).toBeOnTheScreen();
});
