import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';

import type { AppSettings } from '../dependencies';
import { SUPPORT_LIMIT } from '../support/support-routes';
import { submitSupportRequest } from '../test-support/requests';
import { createTestBackend } from '../test-support/test-backend';

const PROXY_ADDRESS = '192.0.2.1';

/** Uses up the limit as `firstClient`, and returns the status of one further request as `secondClient`. */
async function getStatusAfterLimit(
  firstClient: InjectOptions,
  secondClient: InjectOptions,
  settings: Partial<AppSettings> = {},
): Promise<number> {
  const { app } = createTestBackend({ settings });
  for (let index = 0; index < SUPPORT_LIMIT.maxRequests; index++)
    await submitSupportRequest(app, firstClient);
  return (await submitSupportRequest(app, secondClient)).statusCode;
}

function forwardFor(address: string): InjectOptions {
  return { remoteAddress: PROXY_ADDRESS, headers: { 'x-forwarded-for': address } };
}

test('a client beyond its limit gets a 429', async () => {
  expect(await getStatusAfterLimit({}, {})).toBe(429);
});

test('another client has its own limit', async () => {
  expect(await getStatusAfterLimit({ remoteAddress: '192.0.2.7' }, { remoteAddress: '192.0.2.8' })).toBe(201);
});

test('addresses in one IPv6 /64 network share a limit', async () => {
  expect(
    await getStatusAfterLimit({ remoteAddress: '2001:db8::1' }, { remoteAddress: '2001:db8::2:1' }),
  ).toBe(429);
});

test('IPv4-mapped IPv6 addresses have their own limits', async () => {
  const status = await getStatusAfterLimit(
    { remoteAddress: '::ffff:192.0.2.7' },
    { remoteAddress: '::ffff:192.0.2.8' },
  );

  expect(status).toBe(201);
});

test('X-Forwarded-For is ignored without a configured proxy', async () => {
  expect(await getStatusAfterLimit(forwardFor('198.51.100.1'), forwardFor('198.51.100.2'))).toBe(429);
});

test('X-Forwarded-For identifies the client behind a configured proxy', async () => {
  const settings = { trustedProxies: [PROXY_ADDRESS] };

  expect(await getStatusAfterLimit(forwardFor('198.51.100.1'), forwardFor('198.51.100.2'), settings)).toBe(
    201,
  );
});

test("addresses that a client prepends to a configured proxy's header are ignored", async () => {
  const settings = { trustedProxies: [PROXY_ADDRESS] };
  const prependingClient = forwardFor('203.0.113.9, 198.51.100.1');

  expect(await getStatusAfterLimit(forwardFor('198.51.100.1'), prependingClient, settings)).toBe(429);
});

test('clientRateLimitMultiplier raises the limit', async () => {
  expect(await getStatusAfterLimit({}, {}, { clientRateLimitMultiplier: 2 })).toBe(201);
});
