import { type MailCatcher, startMailCatcher } from '@keyloom/dev-server/mail/mail-catcher';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createPostgresRepositories } from './database/postgres-repositories';
import { type BackendProcess, createEnvironment, startBackendProcess } from './test-support/backend-process';
import { startTcpProxy, type TcpProxy } from './test-support/tcp-proxy';
import { createTestBackend, setUpTestDatabase } from './test-support/test-backend';
import { createWorkload, type Write, WRITE_KIND_COUNT } from './test-support/write-workload';

const ROUND_COUNT = 6;
// One client for each kind of write, so that a fault interrupts a mix of them.
const CLIENT_COUNT = WRITE_KIND_COUNT;
const ACKNOWLEDGEMENTS_BEFORE_FAULT = 2 * WRITE_KIND_COUNT;

const getTestDatabase = setUpTestDatabase();
let proxy: TcpProxy;
let mailCatcher: MailCatcher;
let backend: BackendProcess;
let writes: Write[];

const startBackend = () => startBackendProcess(createEnvironment(proxy.url, mailCatcher.smtpUrl));

beforeAll(async () => {
  proxy = await startTcpProxy(getTestDatabase().url);
  mailCatcher = await startMailCatcher();
  backend = await startBackend();
});

beforeEach(async () => {
  const fixtureBackend = createTestBackend({
    repositories: createPostgresRepositories(getTestDatabase().database),
    settings: { clientRateLimitMultiplier: 100 },
  });
  // The backend processes check the sessions against the real clock.
  fixtureBackend.advanceTime(Date.now() - fixtureBackend.dependencies.getCurrentTime().getTime());
  writes = await createWorkload(fixtureBackend, ROUND_COUNT);
  await fixtureBackend.app.close();
});

afterAll(async () => {
  backend?.child.kill('SIGKILL');
  proxy?.close();
  await mailCatcher?.close();
});

/** Resolves to whether the write was acknowledged. Only a 503 or a lost connection may prevent that. */
async function sendWrite(url: string, { name, method, path, headers, body, repeatStatus }: Write) {
  const response = await fetch(url + path, {
    method,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
  }).catch(() => undefined);
  if (!response || response.status === 503) return false;
  expect([200, 201, 204, repeatStatus], name).toContain(response.status);
  return true;
}

/** Sends every write once, and returns those that were acknowledged. */
async function sendWrites(url: string, injectFault?: () => void): Promise<Write[]> {
  const pendingWrites = [...writes];
  const acknowledgedWrites: Write[] = [];
  async function runClient() {
    for (let write = pendingWrites.shift(); write; write = pendingWrites.shift()) {
      if (!(await sendWrite(url, write))) continue;
      if (acknowledgedWrites.push(write) % ACKNOWLEDGEMENTS_BEFORE_FAULT === 0) injectFault?.();
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return acknowledgedWrites;
}

async function expectAppliedOnce(expectedWrites: Write[]) {
  const { database } = getTestDatabase();
  for (const { name, effectQuery } of expectedWrites) {
    expect.soft((await effectQuery.execute(database)).rows, name).toHaveLength(1);
  }
  const themesWithWrongTotals = await sql`
    SELECT id FROM themes
    WHERE (rating_sum, rating_count) <> (SELECT coalesce(sum(stars), 0), count(*) FROM theme_ratings WHERE theme_id = id)
      OR downloads <> (SELECT count(*) FROM theme_downloads WHERE theme_id = id)`.execute(database);
  expect(themesWithWrongTotals.rows).toEqual([]);
}

test.each([
  {
    fault: 'a cut database connection',
    injectFault() {
      proxy.interrupt();
      proxy.restore();
    },
    recover() {},
  },
  {
    fault: 'SIGKILL',
    injectFault: () => backend.child.kill('SIGKILL'),
    recover: async () => (backend = await startBackend()),
  },
])(
  '$fault under load loses no acknowledged write and doubles no retried one',
  async ({ injectFault, recover }) => {
    const acknowledgedWrites = await sendWrites(backend.url, injectFault);
    await recover();

    expect(acknowledgedWrites.length).toBeLessThan(writes.length);
    await expectAppliedOnce(acknowledgedWrites);
    // Acknowledged writes are repeated too, as they are by a client that lost the response.
    expect(await sendWrites(backend.url)).toHaveLength(writes.length);
    await expectAppliedOnce(writes);
  },
);

test('two instances that receive the same writes concurrently apply each once', async () => {
  const secondBackend = await startBackend();
  onTestFinished(() => void secondBackend.child.kill('SIGKILL'));

  const acknowledgedWrites = await Promise.all([sendWrites(backend.url), sendWrites(secondBackend.url)]);

  expect(acknowledgedWrites.flat()).toHaveLength(2 * writes.length);
  await expectAppliedOnce(writes);
});
