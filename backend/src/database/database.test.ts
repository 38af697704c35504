import { readdir } from 'node:fs/promises';

import { describe, expect, onTestFinished, test } from 'vitest';

import { SIGN_IN_LIMITS } from '../account/sign-in-routes';
import { getSignInCode, requestCode, submitSupportRequest, verifyCode } from '../test-support/requests';
import { startTcpProxy } from '../test-support/tcp-proxy';
import { createTestBackend, setUpTestDatabase, type TestBackend } from '../test-support/test-backend';
import { createEmptyTestDatabase } from '../test-support/test-database';
import { createDatabase, type Database } from './database';
import { applyMigrations } from './migrations';
import { createPostgresRepositories } from './postgres-repositories';

const EMAIL = 'writer@example.com';

function connectDatabase(databaseUrl: string): Database {
  const database = createDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  return database;
}

function createInstance(databaseUrl: string): TestBackend {
  return createTestBackend({ repositories: createPostgresRepositories(connectDatabase(databaseUrl)) });
}

test('instances that start together apply each migration once', async () => {
  const { url, drop } = await createEmptyTestDatabase();
  onTestFinished(drop);

  const appliedNames = await Promise.all([1, 2, 3].map(() => applyMigrations(connectDatabase(url))));

  expect(appliedNames.flat()).toEqual(await readdir(new URL('../../migrations', import.meta.url)));
});

describe('on a migrated database', () => {
  const getTestDatabase = setUpTestDatabase();

  test('codes and tokens are stored only as hashes', async () => {
    const { app, sentMail, signIn } = createInstance(getTestDatabase().url);
    const { token } = await signIn(EMAIL);
    await requestCode(app, EMAIL);
    const { database } = getTestDatabase();

    const session = await database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
    const code = await database.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();

    expect(JSON.stringify(session)).not.toContain(token);
    expect(JSON.stringify(code)).not.toContain(getSignInCode(sentMail[0]));
  });

  test('two instances share codes and sessions', async () => {
    const [first, second] = [1, 2].map(() => createInstance(getTestDatabase().url));
    await requestCode(first.app, EMAIL);
    const { token } = (await verifyCode(second.app, EMAIL, getSignInCode(first.sentMail[0]))).json();

    const response = await first.app.inject({
      url: '/account',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.json().email).toBe(EMAIL);
  });

  test('two instances share rate limits', async () => {
    const instances = [1, 2].map(() => createInstance(getTestDatabase().url));

    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => requestCode(instances[index % 2].app, EMAIL)),
    );

    const acceptedCount = responses.filter((response) => response.statusCode === 200).length;
    expect(acceptedCount).toBe(SIGN_IN_LIMITS.codesPerEmail.maxRequests);
  });

  async function createInterruptedInstance() {
    const proxy = await startTcpProxy(getTestDatabase().url);
    onTestFinished(proxy.close);
    const instance = createInstance(proxy.url);
    const { headers } = await instance.signIn(EMAIL);
    proxy.interrupt();
    return { app: instance.app, headers, proxy };
  }

  test.each(['/health', '/account'])('GET %s gives a 503 during a database outage', async (url) => {
    const { app, headers } = await createInterruptedInstance();

    const response = await app.inject({ url, headers });

    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });

  test('an instance recovers from a database outage without a restart', async () => {
    const { app, proxy } = await createInterruptedInstance();
    await submitSupportRequest(app);

    proxy.restore();

    expect((await submitSupportRequest(app)).statusCode).toBe(201);
  });
});
