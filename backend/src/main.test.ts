import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { type MailCatcher, startMailCatcher } from '@keyloom/dev-server/mail/mail-catcher';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  type BackendProcess,
  createEnvironment,
  spawnBackend,
  startBackendProcess,
} from './test-support/backend-process';
import { startTcpProxy, type TcpProxy } from './test-support/tcp-proxy';
import { createEmptyTestDatabase, type TestDatabase } from './test-support/test-database';

const WRITE_COUNT = 200;
const CLIENT_COUNT = 8;
const ACKNOWLEDGEMENTS_BEFORE_FAULT = 60;

let testDatabase: TestDatabase;
let proxy: TcpProxy;
let mailCatcher: MailCatcher;
let backend: BackendProcess;

async function startBackend(): Promise<void> {
  backend = await startBackendProcess(createEnvironment(proxy.url, mailCatcher.smtpUrl));
}

beforeAll(async () => {
  testDatabase = await createEmptyTestDatabase();
  proxy = await startTcpProxy(testDatabase.url);
  mailCatcher = await startMailCatcher();
  await startBackend();
});

beforeEach(async () => {
  await testDatabase.database.deleteFrom('supportRequests').execute();
});

afterAll(async () => {
  backend?.child.kill('SIGKILL');
  proxy?.close();
  await mailCatcher?.close();
  await testDatabase?.drop();
});

/** Sends one write per key, with the key as its message, and returns the keys that were acknowledged. */
async function sendWrites(keys: string[], injectFault?: () => void): Promise<string[]> {
  const pendingKeys = [...keys];
  const acknowledgedKeys: string[] = [];
  async function runClient(): Promise<void> {
    for (let key = pendingKeys.pop(); key; key = pendingKeys.pop()) {
      const response = await fetch(`${backend.url}/support`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'idempotency-key': key },
        body: JSON.stringify({ topic: 'load', message: key }),
      }).catch(() => undefined);
      expect([undefined, 201, 503]).toContain(response?.status);
      if (response?.ok && acknowledgedKeys.push(key) === ACKNOWLEDGEMENTS_BEFORE_FAULT) injectFault?.();
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return acknowledgedKeys;
}

async function readStoredKeys(): Promise<string[]> {
  const rows = await testDatabase.database.selectFrom('supportRequests').select('message').execute();
  return rows.map((row) => row.message).sort();
}

test.each([
  {
    fault: 'a cut database connection',
    injectFault: () => proxy.interrupt(),
    recover: () => proxy.restore(),
  },
  { fault: 'SIGKILL', injectFault: () => backend.child.kill('SIGKILL'), recover: startBackend },
])(
  '$fault under load loses no acknowledged write and doubles no retried one',
  async ({ injectFault, recover }) => {
    const keys = Array.from({ length: WRITE_COUNT }, () => randomUUID()).sort();

    const acknowledgedKeys = await sendWrites(keys, injectFault);
    await recover();

    expect(acknowledgedKeys.length).toBeLessThan(WRITE_COUNT);
    expect(await readStoredKeys()).toEqual(expect.arrayContaining(acknowledgedKeys));
    expect(await sendWrites(keys)).toHaveLength(WRITE_COUNT);
    expect(await readStoredKeys()).toEqual(keys);
  },
);

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const stoppingBackend = await startBackendProcess(createEnvironment(testDatabase.url, mailCatcher.smtpUrl));
  const { child, url } = stoppingBackend;
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(`${url}/support`, { method: 'POST', headers, agent: false });
  await once(pendingRequest, 'continue');

  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 10_000 });
  const [response] = await once(pendingRequest.end('{"topic":"a","message":"b"}'), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await exit).toEqual([0, null]);
});

test('an invalid environment exits with code 1 and names the variable', async () => {
  const child = spawnBackend({ ...createEnvironment(testDatabase.url, mailCatcher.smtpUrl), SMTP_URL: '' });

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toContain('SMTP_URL: is required');
});
