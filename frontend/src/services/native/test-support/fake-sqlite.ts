import { createTestDevice } from '@/test-support/test-device';

/** The part of expo-sqlite that the app calls, on an empty database of the simulated phone. */
export async function openDatabaseAsync() {
  const connection = await (await createTestDevice()).database.open('shared');
  return {
    execAsync: connection.execute.bind(connection),
    runAsync: connection.run.bind(connection),
    getAllAsync: connection.getAll.bind(connection),
    closeAsync: connection.close.bind(connection),
  };
}
