import type { FileStore } from '@/services/file-store';
import type { KeyValueStorage, SecureStorage } from '@/services/key-value-storage';

import type { SimulatedDisk } from './simulated-disk';

type FileStoreOptions = { root: string; getUri: (path: string) => string; isWritable?: () => boolean };

export function createFileStore(
  disk: SimulatedDisk,
  { root, getUri, isWritable }: FileStoreOptions,
): FileStore {
  function getWritablePath(name: string): string {
    if (isWritable?.() === false) throw new Error(`${root} is read-only; cannot change ${name}`);
    return `${root}/${name}`;
  }

  return {
    readBytes: async (name) => disk.read(`${root}/${name}`) ?? null,
    readText: async (name) => disk.readText(`${root}/${name}`),
    write: async (name, content) => disk.write(getWritablePath(name), content),
    exists: async (name) => disk.read(`${root}/${name}`) !== undefined,
    remove: async (name) => disk.remove(getWritablePath(name)),
    list: async (directory) =>
      disk.listPaths(`${root}/${directory}/`).map((path) => path.slice(root.length + 1)),
    getUri: (name) => getUri(`${root}/${name}`),
  };
}

export function createKeyValueStorage(disk: SimulatedDisk): KeyValueStorage {
  const prefix = 'key-value/';
  return {
    readAll: async () =>
      Object.fromEntries(
        disk.listPaths(prefix).map((path) => [path.slice(prefix.length), disk.readText(path) ?? '']),
      ),
    write: (key, value) => disk.write(prefix + key, value),
  };
}

export function createSecureStorage(disk: SimulatedDisk): SecureStorage {
  const prefix = 'keychain/';
  return {
    read: async (key) => disk.readText(prefix + key),
    write: (key, value) => disk.write(prefix + key, value),
    remove: (key) => disk.remove(prefix + key),
  };
}
