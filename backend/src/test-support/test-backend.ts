import type { Session } from '@keyloom/contracts/account';
import { createInMemoryRepositories } from '@keyloom/dev-server/in-memory-repositories';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { startSession } from '../account/sessions';
import { createApp } from '../app';
import { createPostgresRepositories } from '../database/postgres-repositories';
import type { AppDependencies, AppSettings } from '../dependencies';
import { addMilliseconds } from '../durations';
import type { LogOptions } from '../http/logging';
import type { App } from '../http/route-context';
import type { MailMessage } from '../mail/mailer';
import { createTestDatabase, type TestDatabase } from './test-database';

export const MODERATOR_EMAIL = 'moderator@example.com';
export const STORAGE_KINDS = ['PostgreSQL', 'memory'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface TestSession extends Session {
  headers: { authorization: string };
}

export interface TestBackend {
  app: App;
  dependencies: AppDependencies;
  sentMail: MailMessage[];
  /** The clock stands still unless this moves it. */
  advanceTime(durationMs: number): void;
  /** Starts a session without the code exchange. `MODERATOR_EMAIL` gets a moderator. */
  signIn(email: string): Promise<TestSession>;
}

interface TestBackendOptions extends Partial<Pick<AppDependencies, 'repositories' | 'mailer'>> {
  settings?: Partial<AppSettings>;
  logOptions?: LogOptions;
}

export function createTestBackend(options: TestBackendOptions = {}): TestBackend {
  const sentMail: MailMessage[] = [];
  let currentTime = new Date('2026-01-01T12:00:00Z');
  const dependencies: AppDependencies = {
    repositories: options.repositories ?? createInMemoryRepositories(),
    mailer: options.mailer ?? { sendMail: async (message) => void sentMail.push(message) },
    getCurrentTime: () => currentTime,
    settings: {
      publicUrl: 'https://api.example.com',
      moderatorEmails: [MODERATOR_EMAIL],
      trustedProxies: [],
      clientRateLimitMultiplier: 1,
      ...options.settings,
    },
  };

  return {
    app: createApp(dependencies, options.logOptions),
    dependencies,
    sentMail,
    advanceTime(durationMs) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
    async signIn(email) {
      const session = await startSession(dependencies, email);
      return { ...session, headers: { authorization: `Bearer ${session.token}` } };
    },
  };
}

/** Gives the enclosing suite one migrated database, which is emptied before each test. */
export function setUpTestDatabase(): () => TestDatabase {
  let testDatabase: TestDatabase | undefined;
  beforeAll(async () => {
    testDatabase = await createTestDatabase();
  });
  beforeEach(() => testDatabase?.deleteAllRows());
  afterAll(() => testDatabase?.drop());
  return () => testDatabase!;
}

/** Gives each test of the enclosing suite a new app on empty storage. Use with `describe.each(STORAGE_KINDS)`. */
export function setUpTestBackend(storageKind: StorageKind): () => TestBackend {
  const getTestDatabase = storageKind === 'PostgreSQL' ? setUpTestDatabase() : undefined;
  let backend: TestBackend;
  beforeEach(() => {
    backend = createTestBackend({
      repositories: getTestDatabase && createPostgresRepositories(getTestDatabase().database),
    });
  });
  afterEach(() => backend.app.close());
  return () => backend;
}
