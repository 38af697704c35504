import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseLocation, SqlDatabase } from '../sql-database';
import { listFiles } from './native-file-store';

const FILE_NAME = 'keyboard.db';
const QUARANTINE_PREFIX = 'unreadable-';

export function createDatabase(directoryUris: Record<DatabaseLocation, string>): SqlDatabase {
  const getFile = (location: DatabaseLocation): File => new File(directoryUris[location], FILE_NAME);
  return {
    async open(location) {
      // expo-sqlite otherwise shares one connection, and with it one transaction, between all callers.
      const database = await openDatabaseAsync(
        FILE_NAME,
        { useNewConnection: true },
        directoryUris[location],
      );
      return {
        execute: (sql) => database.execAsync(sql),
        run: async (sql, parameters) => void (await database.runAsync(sql, [...parameters])),
        getAll: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },
    exists: async (location) => getFile(location).exists,
    quarantine: async (location) => getFile(location).rename(`${QUARANTINE_PREFIX}${Date.now()}.db`),
    async removeQuarantined(location) {
      for (const file of listFiles(new Directory(directoryUris[location]))) {
        if (file.name.startsWith(QUARANTINE_PREFIX)) file.delete();
      }
    },
  };
}
