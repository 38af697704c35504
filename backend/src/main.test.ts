import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { type MailCatcher, startMailCatcher } from '@keyloom/dev-server/mail/mail-catcher';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createEnvironment, spawnBackend, startBackendProcess } from './test-support/backend-process';
import { createEmptyTestDatabase, type TestDatabase } from './test-support/test-database';

let testDatabase: TestDatabase;
let mailCatcher: MailCatcher;

beforeAll(async () => {
  testDatabase = await createEmptyTestDatabase();
  mailCatcher = await startMailCatcher();
});

afterAll(async () => {
  await mailCatcher?.close();
  await testDatabase?.drop();
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const { child, url } = await startBackendProcess(createEnvironment(testDatabase.url, mailCatcher.smtpUrl));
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
