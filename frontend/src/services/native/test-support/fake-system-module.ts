import { File } from 'expo-file-system';

import type { SystemModule } from '../../../../modules/input-method/src/system-module';

/** Plays the Kotlin and Swift module on the in-memory file system that expo-file-system provides to Jest. */
export const systemModule: SystemModule = {
  addListener: () => ({ remove() {} }),
  getDirectories: () => ({
    files: 'file:///mock/document/shared',
    cacheFiles: 'file:///mock/cache/files',
    sharedDatabase: 'file:///mock/document/shared-database',
    privateDatabase: 'file:///mock/document/private-database',
  }),
  async writeFile(uri, bytes) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async mapFile(uri) {
    const bytes = await new File(uri).bytes();
    if (bytes.length === 0) throw new Error(`mmap of the empty file ${uri} failed`);
    return bytes.slice().buffer;
  },
  notifyStorageChange: jest.fn(),
  readClip: async () => null,
  copyImage: jest.fn(),
  getKeyboardStatus: async () => ({ isEnabled: false, isSelected: false, hasFullAccess: true }),
  showKeyboardPicker: jest.fn(),
};
