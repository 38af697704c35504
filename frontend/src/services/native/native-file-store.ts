import { Directory, File } from 'expo-file-system';
import { strToU8 } from 'fflate';

import { systemModule } from '../../../modules/input-method/src/system-module';
import type { FileStore } from '../file-store';

/** Maps the file instead of copying it, so that language packs stay outside the JavaScript heap. */
export async function readFileBytes(file: File): Promise<Uint8Array> {
  return file.size === 0 ? new Uint8Array() : new Uint8Array(await systemModule.mapFile(file.uri));
}

export function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function createFileStore(rootUri: string): FileStore {
  const getFile = (name: string): File => new File(rootUri, name);
  return {
    async readBytes(name) {
      const file = getFile(name);
      return file.exists ? readFileBytes(file) : null;
    },
    async readText(name) {
      const file = getFile(name);
      return file.exists ? file.text() : null;
    },
    async write(name, content) {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      await systemModule.writeFile(getFile(name).uri, bytes);
    },
    exists: async (name) => getFile(name).exists,
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    list: async (directory) =>
      listFiles(new Directory(rootUri, directory)).map((file) => `${directory}/${file.name}`),
    getUri: (name) => getFile(name).uri,
  };
}
