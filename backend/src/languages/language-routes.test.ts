import { createHash } from 'node:crypto';

import { packListingPageSchema } from '@keyloom/contracts/languages';
import { expect, test } from 'vitest';

import { createTestBackend } from '../test-support/test-backend';

const { app } = createTestBackend();

test('every listed pack downloads with its listed size and digest', async () => {
  const { items } = packListingPageSchema.parse((await app.inject('/languages')).json());

  expect(items).toContainEqual(expect.objectContaining({ code: 'en', name: 'English' }));
  for (const { code, sizeBytes, sha256 } of items) {
    const { rawPayload } = await app.inject(`/languages/${code}`);
    expect(rawPayload.length, code).toBe(sizeBytes);
    expect(createHash('sha256').update(rawPayload).digest('hex'), code).toBe(sha256);
  }
});

test.each(['/languages', '/languages/en'])('%s responds to its own ETag with an empty 304', async (url) => {
  const { etag } = (await app.inject(url)).headers;

  const response = await app.inject({ url, headers: { 'if-none-match': `W/${etag}` } });

  expect([response.statusCode, response.body]).toEqual([304, '']);
});

test('an outdated ETag gets the pack', async () => {
  const response = await app.inject({ url: '/languages/en', headers: { 'if-none-match': '"outdated"' } });

  expect([response.statusCode, response.headers['content-type']]).toEqual([200, 'application/gzip']);
});

test.each(['xx', '..%2Fpackage.json'])('code %s gets a 404', async (code) => {
  expect((await app.inject(`/languages/${code}`)).statusCode).toBe(404);
});
