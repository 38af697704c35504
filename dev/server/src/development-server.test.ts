import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { type DevelopmentServer, startDevelopmentServer } from './development-server';
import type { Fault } from './fault-schema';
import type { CaughtMail } from './mail/inbox-page';
import { DEFAULT_PORT_BASE } from './ports';

// Clear of the ports of `npm run dev` and of the end-to-end tests.
const PORT_BASE = Number(process.env.PORT_BASE ?? DEFAULT_PORT_BASE) + 7;

let server: DevelopmentServer;

beforeAll(async () => {
  server = await startDevelopmentServer({ portBase: PORT_BASE });
});
afterEach(() => setFault({ mode: 'none' }));
afterAll(() => server.close());

function sendJson(method: string, path: string, body: unknown): Promise<Response> {
  const headers = { 'content-type': 'application/json' };
  return fetch(server.apiUrl + path, { method, headers, body: JSON.stringify(body) });
}

async function setFault(fault: Fault): Promise<void> {
  await sendJson('PUT', '/dev/faults', fault);
}

test('the code in the inbox signs the user in', async () => {
  await sendJson('POST', '/auth/code', { email: 'writer@example.com' });
  const inboxResponse = await fetch(`${server.inboxUrl}/messages?to=writer@example.com`);
  const [mail] = (await inboxResponse.json()) as CaughtMail[];

  const response = await sendJson('POST', '/auth/verify', {
    email: 'writer@example.com',
    code: /\d{6}/.exec(mail.text)?.[0],
  });

  expect(await response.json()).toMatchObject({ user: { email: 'writer@example.com' } });
});

test.each([
  ['refuse', 422],
  ['unavailable', 503],
  ['unauthorized', 401],
] as const)('fault %s responds with %i and CORS headers', async (mode, expectedStatus) => {
  await setFault({ mode });

  const response = await fetch(`${server.apiUrl}/health`, { headers: { origin: 'http://localhost' } });

  expect(response.status).toBe(expectedStatus);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test('fault slow delays the response', async () => {
  await setFault({ mode: 'slow' });

  const response = fetch(`${server.apiUrl}/health`, { signal: AbortSignal.timeout(200) });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a fault with userAgent affects only that client', async () => {
  await setFault({ mode: 'refuse', userAgent: 'faulty-client' });

  const affectedResponse = await fetch(`${server.apiUrl}/health`, {
    headers: { 'user-agent': 'faulty-client' },
  });
  const otherResponse = await fetch(`${server.apiUrl}/health`);

  expect([affectedResponse.status, otherResponse.status]).toEqual([422, 200]);
});
