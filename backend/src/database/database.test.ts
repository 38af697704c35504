import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { SIGN_IN_LIMITS } from '../account/sign-in-routes';
import { getSignInCode, requestCode, submitSupportRequest, verifyCode } from '../test-support/requests';
import { startTcpProxy } from '../test-support/tcp-proxy';
import { createTestBackend, setUpTestDatabase, type TestBackend } from '../test-support/test-backend';
import { createEmptyTestDatabase } from '../test-support/test-database';
import { publishThemes, rateTheme, readTheme } from '../themes/test-support/theme-requests';
import { createDatabase, type Database, REQUEST_OPERATION_TIMEOUT_MS } from './database';
import { applyMigrations } from './migrations';
import { createPostgresRepositories } from './postgres-repositories';

const EMAIL = 'writer@example.com';

function connectDatabase(databaseUrl: string, operationTimeoutMs?: number): Database {
  const database = createDatabase(databaseUrl, { operationTimeoutMs });
  onTestFinished(() => database.destroy());
  return database;
}

function createInstance(databaseUrl: string, operationTimeoutMs?: number): TestBackend {
  const database = connectDatabase(databaseUrl, operationTimeoutMs);
  return createTestBackend({ repositories: createPostgresRepositories(database) });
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

  test('accounts that rated the same themes in different orders can be deleted concurrently', async () => {
    const instance = createInstance(getTestDatabase().url);
    const themeIds = await publishThemes(instance, ['Dawn', 'Noon', 'Dusk', 'Night']);
    const sessions = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((index) => instance.signIn(`${index}@example.com`)),
    );
    for (const { user } of sessions) {
      for (const id of themeIds.reverse()) await rateTheme(instance, id, user.email, 5);
    }

    const responses = await Promise.all(
      sessions.map(({ headers }) => instance.app.inject({ method: 'DELETE', url: '/account', headers })),
    );

    expect(responses.map((response) => response.statusCode)).toEqual(sessions.map(() => 204));
    expect((await readTheme(instance, themeIds[0])).ratingCount).toBe(0);
  });

  async function createProxiedInstance() {
    const proxy = await startTcpProxy(getTestDatabase().url);
    onTestFinished(proxy.close);
    const instance = createInstance(proxy.url, REQUEST_OPERATION_TIMEOUT_MS);
    return { app: instance.app, headers: (await instance.signIn(EMAIL)).headers, proxy };
  }

  test.each(['interrupt', 'stall'] as const)(
    'after a database %s, routes give a 503 and then recover',
    async (fault) => {
      const { app, headers, proxy } = await createProxiedInstance();

      proxy[fault]();
      const responses = await Promise.all(['/health', '/account'].map((url) => app.inject({ url, headers })));
      proxy.restore();

      for (const response of responses) {
        expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
      }
      expect((await submitSupportRequest(app)).statusCode).toBe(201);
    },
  );

  test('a write that waits for a lock gives a 503', async () => {
    const { app } = createInstance(getTestDatabase().url, 200);

    const response = await getTestDatabase()
      .database.transaction()
      .execute(async (transaction) => {
        await sql`LOCK TABLE support_requests`.execute(transaction);
        return submitSupportRequest(app);
      });

    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });
});
