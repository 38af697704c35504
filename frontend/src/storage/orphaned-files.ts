import type { FileStore } from '@/services/file-store';

import type { StoreRegistry } from './stores/store-registry';

/** A file in these directories is written before a store names it, and removed after the store has dropped it. */
export const STORE_FILE_DIRECTORIES = { packs: 'packs', themeImages: 'themes', avatarGifs: 'avatars' };

/** Removes the files that a process left behind when it ended between those two steps. Call it only at launch. */
export async function removeOrphanedFiles(files: FileStore, stores: StoreRegistry): Promise<void> {
  const fileNames = await Promise.all(
    Object.values(STORE_FILE_DIRECTORIES).map((directory) => files.list(directory)),
  );
  for (const fileName of fileNames.flat()) {
    if (!stores.hadStoredText(fileName)) await files.remove(fileName);
  }
}
