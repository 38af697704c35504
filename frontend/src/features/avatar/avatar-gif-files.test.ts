import { createPersistedStore } from '@/storage/stores/persisted-store';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { deleteAvatarGif, saveAvatarGif } from './avatar-gif-files';
import { AVATAR_GIFS_STORE } from './avatar-gifs-store';

const DETAILS = { id: 'one', avatarId: 'first', animation: 'wave', description: 'Avatar: Wave' };
const GIF_BYTES = Uint8Array.of(71, 73, 70);

async function createStorage() {
  const { files, keyValueStorage } = createTestAppServices(await createTestDevice());
  const options = { storage: keyValueStorage, storedJson: undefined, reportProblem: jest.fn() };
  const failNextListWrite = () =>
    jest.spyOn(keyValueStorage, 'write').mockRejectedValueOnce(new Error('disk full'));
  return { files, store: createPersistedStore(AVATAR_GIFS_STORE, options), failNextListWrite };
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
