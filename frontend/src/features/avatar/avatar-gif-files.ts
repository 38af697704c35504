import type { FileStore } from '@/services/file-store';
import type { AvatarGif } from '@/storage/models/avatar-gif';
import { STORE_FILE_DIRECTORIES } from '@/storage/orphaned-files';
import type { PersistedStore } from '@/storage/stores/persisted-store';

type GifStorage = { files: FileStore; store: PersistedStore<AvatarGif[]> };

/** Writes the file before its entry, so that the keyboard never lists a missing GIF. Rejects if either fails. */
export async function saveAvatarGif(
  { files, store }: GifStorage,
  details: Omit<AvatarGif, 'filePath'>,
  gifBytes: Uint8Array,
): Promise<void> {
  const gif = { ...details, filePath: `${STORE_FILE_DIRECTORIES.avatarGifs}/${details.id}.gif` };
  await files.write(gif.filePath, gifBytes);
  if (await store.update((gifs) => [gif, ...gifs])) return;
  await files.remove(gif.filePath);
  throw new Error(`the entry for filePath "${gif.filePath}" could not be saved`);
}

/** Resolves to false, and keeps the file, when the list could not be saved. */
export async function deleteAvatarGif({ files, store }: GifStorage, gif: AvatarGif): Promise<boolean> {
  const isDeleted = await store.update((gifs) => gifs.filter(({ id }) => id !== gif.id));
  if (isDeleted) await files.remove(gif.filePath);
  return isDeleted;
}
