import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { KEPT_FILE_COUNT, writeTemporaryGif } from './temporary-gif';

test('only the latest temporary GIFs are kept', async () => {
  const { cacheFiles } = createTestAppServices(await createTestDevice());
  const uris: string[] = [];
  const now = jest.spyOn(Date, 'now');

  for (let index = 0; index < 8; index += 1) {
    now.mockReturnValue(1_800_000_000_000 + index);
    uris.push(await writeTemporaryGif(cacheFiles, Uint8Array.of(index)));
  }

  const keptUris = (await cacheFiles.list('animations')).map((name) => cacheFiles.getUri(name));
  expect(keptUris.sort()).toEqual(uris.slice(-KEPT_FILE_COUNT));
});
