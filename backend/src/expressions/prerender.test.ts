import { expect, test, vi } from 'vitest';

import { setUpTestDatabase } from '../test-support/test-backend';
import { MediaService } from './media-service';
import { PostgresExpressionRepository } from './postgres-expression-repository';
import { listSlowImages, prerenderImages } from './prerender';

const IMAGES = listSlowImages().slice(0, 3);
const IMAGE = Buffer.from('image');
const getTestDatabase = setUpTestDatabase();
const createRepository = () => new PostgresExpressionRepository(getTestDatabase().database);

test('a prerendered image is served without rendering', async () => {
  await prerenderImages(createRepository(), { render: async () => IMAGE }, IMAGES);
  const service = new MediaService(createRepository(), { render: async () => Buffer.from('second render') });

  expect(await service.getMedia(IMAGES[2].entry, IMAGES[2].variant)).toEqual(IMAGE);
});

test('a second run renders only what an aborted run left', async () => {
  const controller = new AbortController();
  const render = vi.fn(async () => {
    controller.abort();
    return IMAGE;
  });

  const firstCount = await prerenderImages(createRepository(), { render }, IMAGES, controller.signal);
  const secondCount = await prerenderImages(createRepository(), { render }, IMAGES);

  expect([firstCount, secondCount]).toEqual([1, 2]);
});
