import { createDatabase } from './native-database';
import { createFileStore } from './native-file-store';

jest.mock('expo-sqlite', () => ({}));
jest.mock('../../../modules/input-method/src/system-module', () =>
  jest.requireActual('./test-support/fake-system-module'),
);

let deviceCount = 0;

async function createQuarantinedDatabase() {
  const rootUri = `file:///mock/document/device-${++deviceCount}`;
  const files = createFileStore(rootUri);
  const database = createDatabase({ shared: `${rootUri}/shared`, private: `${rootUri}/private` });
  await files.write('shared/keyboard.db', 'unreadable');
  await database.quarantine('shared');
  return { files, database };
}

test('a quarantined database no longer exists at its location', async () => {
  const { database } = await createQuarantinedDatabase();

  expect(await database.exists('shared')).toBe(false);
});

test('a quarantined file keeps its content', async () => {
  const { files } = await createQuarantinedDatabase();

  const [fileName] = await files.list('shared');

  expect(await files.readText(fileName)).toBe('unreadable');
});

test('removing quarantined files keeps the current database', async () => {
  const { files, database } = await createQuarantinedDatabase();
  await files.write('shared/keyboard.db', 'current');

  await database.removeQuarantined('shared');

  expect(await files.list('shared')).toEqual(['shared/keyboard.db']);
});
