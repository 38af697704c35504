import { createTestDevice } from '@/test-support/test-device';

/** Await this before starting fake timers, because SQLite's WebAssembly compiles in real time. */
export const sqliteDevice = createTestDevice();

/** The part of expo-sqlite that the app calls, on the database of a simulated phone. */
export async function openDatabaseAsync() {
  const connection = await (await sqliteDevice).database.open('shared');
  return {
    execAsync: connection.execute.bind(connection),
    runAsync: connection.run.bind(connection),
    getAllAsync: connection.getAll.bind(connection),
    closeAsync: connection.close.bind(connection),
  };
}
