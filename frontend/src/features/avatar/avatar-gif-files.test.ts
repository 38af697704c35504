import { waitFor } from '@testing-library/react-native';

import { createPersistedStore } from '@/storage/stores/persisted-store';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { deleteAvatarGif, saveAvatarGif } from './avatar-gif-files';
import { AVATAR_GIFS_STORE } from './avatar-gifs-store';

const DETAILS = { id: 'one', avatarId: 'first', animation: 'wave', description: 'Avatar: Wave' };
const GIF_BYTES = Uint8Array.of(71, 73, 70);

async function createStorage() {
  const device = await createTestDevice();
  const { files, keyValueStorage } = createTestAppServices(device);
  const options = { storage: keyValueStorage, storedJson: undefined, reportProblem: jest.fn() };
  const failNextListWrite = () =>
    jest.spyOn(keyValueStorage, 'write').mockRejectedValueOnce(new Error('disk full'));
  return { device, files, store: createPersistedStore(AVATAR_GIFS_STORE, options), failNextListWrite };
}

test('a saved GIF is listed by its relative file name', async () => {
  const storage = await createStorage();

  await saveAvatarGif(storage, DETAILS, GIF_BYTES);

  expect(storage.store.getState()).toEqual([{ ...DETAILS, filePath: 'avatars/one.gif' }]);
  expect(await storage.files.readBytes('avatars/one.gif')).toEqual(GIF_BYTES);
});

test('a GIF whose entry cannot be saved leaves no file', async () => {
  const storage = await createStorage();
  storage.failNextListWrite();

  await expect(saveAvatarGif(storage, DETAILS, GIF_BYTES)).rejects.toThrow('could not be saved');

  expect(await storage.files.list('avatars')).toEqual([]);
});

test('a save on full storage keeps the earlier GIF and its entry', async () => {
  const storage = await createStorage();
  await saveAvatarGif(storage, DETAILS, GIF_BYTES);
  storage.device.state.setState({ isStorageFull: true });

  await expect(saveAvatarGif(storage, { ...DETAILS, id: 'two' }, GIF_BYTES)).rejects.toThrow();

  expect(storage.store.getState()).toMatchObject([{ id: 'one' }]);
  expect(await storage.files.list('avatars')).toEqual(['avatars/one.gif']);
});

test('a save that is interrupted during the file write lists no GIF', async () => {
  const storage = await createStorage();
  const writeFile = jest.spyOn(storage.files, 'write').mockReturnValueOnce(new Promise(() => undefined));
  const updateList = jest.spyOn(storage.store, 'update');

  void saveAvatarGif(storage, DETAILS, GIF_BYTES);
  await waitFor(() => expect(writeFile).toHaveBeenCalled());

  expect(updateList).not.toHaveBeenCalled();
});

test('deleting a GIF removes its file', async () => {
  const storage = await createStorage();
  await saveAvatarGif(storage, DETAILS, GIF_BYTES);

  await deleteAvatarGif(storage, storage.store.getState()[0]);

  expect(await storage.files.list('avatars')).toEqual([]);
});

test('a deletion that cannot be saved keeps the file', async () => {
  const storage = await createStorage();
  await saveAvatarGif(storage, DETAILS, GIF_BYTES);
  storage.failNextListWrite();

  await deleteAvatarGif(storage, storage.store.getState()[0]);

  expect(await storage.files.list('avatars')).toEqual(['avatars/one.gif']);
});
