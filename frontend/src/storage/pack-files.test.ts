import { gzipSync, strToU8 } from 'fflate';

import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { installBundledPack, readPackBytes, unpackPack } from './pack-files';

function createBundledPack(content) {
  return { code: 'en', contentHash: content, readCompressedBytes: async () => gzipSync(strToU8(content)) };
}

async function createServices() {
  return createTestAppServices(await createTestDevice({ bundledPack: createBundledPack('first') }));
}

test('the bundled pack is readable before the app has installed it', async () => {
  expect(await readPackBytes(await createServices(), 'en', {})).toEqual(strToU8('first'));
});

test("a new release's bundled pack replaces the installed one", async () => {
  const services = await createServices();
  await installBundledPack(services);

  await installBundledPack({ ...services, bundledPack: createBundledPack('second') });

  expect(await services.files.list('bundled-packs')).toEqual(['bundled-packs/en-second.pack']);
});

test('a language without a pack has no bytes', async () => {
  expect(await readPackBytes(await createServices(), 'es', {})).toBeNull();
});

test('a pack that declares an oversized content is refused before it is inflated', async () => {
  const compressed = gzipSync(strToU8('pack'));
  compressed.fill(0xff, -4);

  await expect(unpackPack(compressed)).rejects.toThrow('the limit is');
});
