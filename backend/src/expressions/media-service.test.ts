import { expect, test, vi } from 'vitest';

import { setUpTestDatabase } from '../test-support/test-backend';
import { BUILT_IN_ENTRIES } from './catalogue/built-in-entries';
import { MediaService } from './media-service';
import { PostgresExpressionRepository } from './postgres-expression-repository';

const [ENTRY] = BUILT_IN_ENTRIES;
const IMAGE = Buffer.from('image');
const getTestDatabase = setUpTestDatabase();

function createMediaService(render: () => Promise<Buffer>): MediaService {
  return new MediaService(new PostgresExpressionRepository(getTestDatabase().database), { render });
}

test('concurrent requests for one image share a render', async () => {
  const render = vi.fn(async () => IMAGE);
  const service = createMediaService(render);

  await Promise.all([service.getMedia(ENTRY, 'full'), service.getMedia(ENTRY, 'full')]);

  expect(render).toHaveBeenCalledTimes(1);
});

test('another instance serves the stored image without rendering', async () => {
  await createMediaService(async () => IMAGE).getMedia(ENTRY, 'full');

  const content = await createMediaService(async () => Buffer.from('second render')).getMedia(ENTRY, 'full');

  expect(content).toEqual(IMAGE);
});

test('a failed render is tried again by the next request', async () => {
  const service = createMediaService(
    vi.fn(async () => IMAGE).mockRejectedValueOnce(new Error('worker exited')),
  );
  await expect(service.getMedia(ENTRY, 'full')).rejects.toThrow('worker exited');

  expect(await service.getMedia(ENTRY, 'full')).toEqual(IMAGE);
});
