import type { FileStore } from '@/services/file-store';

const DIRECTORY = 'animations';
/** A receiving app can read a file some time after it was sent, so the latest ones stay. */
export const KEPT_FILE_COUNT = 5;

/** Writes a GIF for sending or sharing, deletes older ones and resolves to its URI. */
export async function writeTemporaryGif(cacheFiles: FileStore, gifBytes: Uint8Array): Promise<string> {
  const newestNamesFirst = (await cacheFiles.list(DIRECTORY)).sort().reverse();
  await Promise.all(newestNamesFirst.slice(KEPT_FILE_COUNT - 1).map((name) => cacheFiles.remove(name)));
  const fileName = `${DIRECTORY}/keyloom-${Date.now()}.gif`;
  await cacheFiles.write(fileName, gifBytes);
  return cacheFiles.getUri(fileName);
}
