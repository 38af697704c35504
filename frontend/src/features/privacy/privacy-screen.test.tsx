import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listWords } from '@/storage/database/word-list-repository';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { PrivacyScreen } from './privacy-screen';

async function openScreen(state = {}) {
  const device = await createTestDevice({ state: { contactNames: ['Zarmina Khattak'], ...state } });
  const { database, stores } = await renderScreen(PrivacyScreen, createTestAppServices(device));
  await screen.findByText('0 learned words');
  return { device, database, stores, readWords: () => listWords(database, { search: '', limit: 10 }) };
}

const pressSwitch = (name) => fireEvent.press(screen.getByRole('switch', { name }));

test('no permission is requested until a toggle is turned on', async () => {
  const { device } = await openScreen();

  expect(device.getCalls('requestPermission')).toEqual([]);
});

test('turning contacts on learns their names', async () => {
  const { readWords } = await openScreen();

  pressSwitch('Contacts');

  await screen.findByRole('button', { name: 'Read again' });
  await screen.findAllByText('2 learned words');
  expect(await readWords()).toMatchObject([{ word: 'Khattak', sources: ['contacts'] }, { word: 'Zarmina' }]);
});

test('turning contacts off deletes their names', async () => {
  const { readWords } = await openScreen();
  pressSwitch('Contacts');
  await screen.findAllByText('2 learned words');

  pressSwitch('Contacts');

  await screen.findByText('0 learned words');
  expect(await readWords()).toEqual([]);
});

test('a source whose words cannot be deleted stays on', async () => {
  const { database, stores } = await openScreen();
  pressSwitch('Contacts');
  await screen.findAllByText('2 learned words');
  jest.spyOn(database, 'write').mockRejectedValue(new Error('disk I/O error'));

  pressSwitch('Contacts');

  await waitFor(() => expect(stores.problems.getState().latest).toBe('saveFailed'));
  await screen.findByRole('switch', { name: 'Contacts', checked: true });
});

test('reading again replaces the names instead of counting them twice', async () => {
  const { device, readWords } = await openScreen();
  pressSwitch('Contacts');
  await screen.findAllByText('2 learned words');
  device.state.setState({ contactNames: ['Zarmina'] });

  fireEvent.press(await screen.findByRole('button', { name: 'Read again' }));

  await screen.findAllByText('1 learned word');
  expect(await readWords()).toMatchObject([{ word: 'Zarmina', count: 1 }]);
});

test('on iOS SMS has no toggle and says why', async () => {
  await openScreen({ platform: 'ios' });

  expect(screen.queryByRole('switch', { name: 'SMS' })).toBeNull();
  expect(screen.getByText("iPhone and iPad don't let apps read messages")).toBeOnTheScreen();
});
