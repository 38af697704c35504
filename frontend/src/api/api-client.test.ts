import { z } from 'zod';

import type { CommonServices } from '@/services';

import { createApiClient, REQUEST_TIMEOUT_MS } from './api-client';
import { createJsonResponse } from './test-support/test-connection';

const request = { path: '/themes', schema: z.object({ count: z.number() }) };

function createClient(fetch: CommonServices['fetch'], isOnline = true) {
  const network = { isOnline: () => isOnline, subscribe: () => () => undefined };
  return createApiClient({ fetch, network, apiBaseUrl: 'https://api.test' });
}

const fetchUntilAborted: CommonServices['fetch'] = (_url, init) =>
  new Promise((_resolve, reject) =>
    init?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

afterEach(() => jest.useRealTimers());

test('query values are encoded, and empty ones omitted', async () => {
  const fetch = jest.fn().mockResolvedValue(createJsonResponse(200, { count: 1 }));

  await createClient(fetch).requestJson({ ...request, query: { q: 'a&b=#é', cursor: null } });

  expect(fetch.mock.calls[0][0]).toBe('https://api.test/themes?q=a%26b%3D%23%C3%A9');
});

test('the token is not sent to another host', async () => {
  const fetch = jest.fn().mockResolvedValue(createJsonResponse(200));

  await createClient(fetch).sendRequest({ path: 'https://api.test.example.com/image', token: 'secret' });

  expect(fetch.mock.calls[0][1].headers).toEqual({});
});

test('without a network it fails as offline and sends nothing', async () => {
  const fetch = jest.fn();

  await expect(createClient(fetch, false).requestJson(request)).rejects.toMatchObject({ kind: 'offline' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a request without a response fails as offline at the timeout', async () => {
  jest.useFakeTimers();
  const result = createClient(fetchUntilAborted).requestJson(request);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: 'offline' });
});

test("the caller's signal aborts the request", async () => {
  const controller = new AbortController();
  const result = createClient(fetchUntilAborted).requestJson({ ...request, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('Aborted');
});

test('an error response yields its status, code and Retry-After', async () => {
  const response = createJsonResponse(
    429,
    { code: 'rate_limited', message: 'Wait' },
    { 'retry-after': '90' },
  );

  await expect(createClient(async () => response).requestJson(request)).rejects.toMatchObject({
    kind: 'http',
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test("a proxy's HTML error page yields its status", async () => {
  const response = new Response('<h1>Bad gateway</h1>', { status: 502 });

  await expect(createClient(async () => response).requestJson(request)).rejects.toMatchObject({
    status: 502,
  });
});

test.each(['<h1>Wi-Fi login</h1>', '{"count":"1"}'])(
  'the successful response %s is invalid',
  async (body) => {
    const result = createClient(async () => new Response(body)).requestJson(request);

    await expect(result).rejects.toMatchObject({ kind: 'invalidResponse' });
  },
);
