import { createFileStore } from './native-file-store';

jest.mock('../../../modules/input-method/src/system-module', () =>
  jest.requireActual('./test-support/fake-system-module'),
);

let storeCount = 0;
const createEmptyStore = () => createFileStore(`file:///mock/document/store-${++storeCount}`);

test('text is read back as it was written', async () => {
  const files = createEmptyStore();

  await files.write('notes/greeting.json', 'سلام 👋');

  expect(await files.readText('notes/greeting.json')).toBe('سلام 👋');
});

test('bytes are read back as they were written', async () => {
  const files = createEmptyStore();

  await files.write('packs/es.pack', Uint8Array.of(0, 255, 7));

  expect(await files.readBytes('packs/es.pack')).toEqual(Uint8Array.of(0, 255, 7));
});

test('an empty file, which cannot be mapped, reads as no bytes', async () => {
  const files = createEmptyStore();

  await files.write('empty.pack', '');

  expect(await files.readBytes('empty.pack')).toHaveLength(0);
});

test('a missing file reads as null', async () => {
  const files = createEmptyStore();

  expect([await files.readBytes('missing'), await files.readText('missing')]).toEqual([null, null]);
});

test('removing a file twice is no error', async () => {
  const files = createEmptyStore();
  await files.write('photo.jpg', 'x');

  await files.remove('photo.jpg');
  await files.remove('photo.jpg');

  expect(await files.exists('photo.jpg')).toBe(false);
});

test("a listing has the directory's own files, named relative to the store", async () => {
  const files = createEmptyStore();
  await files.write('packs/es.pack', 'x');
  await files.write('packs/old/fr.pack', 'x');

  expect(await files.list('packs')).toEqual(['packs/es.pack']);
});

test('a missing directory lists no files', async () => {
  expect(await createEmptyStore().list('packs')).toEqual([]);
});
