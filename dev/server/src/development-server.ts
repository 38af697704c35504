import { createApp } from '@keyloom/backend/app';
import { createDatabase } from '@keyloom/backend/database/database';
import { applyMigrations } from '@keyloom/backend/database/migrations';
import { createPostgresRepositories } from '@keyloom/backend/database/postgres-repositories';
import type { AppDependencies } from '@keyloom/backend/dependencies';
import type { App } from '@keyloom/backend/http/route-context';
import { createSmtpMailer } from '@keyloom/backend/mail/smtp-mailer';
import { seedThemes } from '@keyloom/backend/themes/theme-module';

import { DEVELOPMENT_MODERATOR_EMAIL, registerAccountControls } from './account/account-controls';
import { registerFaultSwitch } from './fault-switch';
import { createInMemoryRepositories } from './in-memory-repositories';
import { startMailCatcher } from './mail/mail-catcher';
import { getPorts } from './ports';
import { addSampleThemes, registerThemeControls } from './themes/theme-development';

// Parallel end-to-end tests all connect from one address.
const CLIENT_RATE_LIMIT_MULTIPLIER = 1_000;

export interface DevelopmentServerOptions {
  portBase: number;
  /** The address that the API binds and puts in its links. The mail catcher always binds loopback. */
  host?: string;
  /** Selects PostgreSQL with the production content, instead of in-memory repositories with sample data. */
  databaseUrl?: string;
}

export interface DevelopmentServer {
  apiUrl: string;
  inboxUrl: string;
  close(): Promise<void>;
}

/** Starts the mail catcher, and the production routes together with the development routes under `/dev`. */
export async function startDevelopmentServer(options: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const { portBase, host = '127.0.0.1', databaseUrl } = options;
  const ports = getPorts(portBase);
  const apiUrl = `http://${host}:${ports.api}`;
  const mailCatcher = await startMailCatcher({ smtpPort: ports.smtp, inboxPort: ports.inbox });
  const database = databaseUrl ? createDatabase(databaseUrl) : undefined;
  const moderatorEmails = [DEVELOPMENT_MODERATOR_EMAIL];
  const dependencies: AppDependencies = {
    repositories: database ? createPostgresRepositories(database) : createInMemoryRepositories(),
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Keyloom <no-reply@example.com>'),
    getCurrentTime: () => new Date(),
    settings: {
      publicUrl: apiUrl,
      moderatorEmails,
      trustedProxies: [],
      clientRateLimitMultiplier: CLIENT_RATE_LIMIT_MULTIPLIER,
    },
  };

  if (database) {
    await applyMigrations(database);
    await seedThemes(dependencies);
  } else {
    await addSampleThemes(dependencies);
  }

  const app = createApp(dependencies, { level: 'warn' });
  registerFaultSwitch(app);
  app.register(
    async (scope: App) => {
      registerAccountControls(scope, dependencies, moderatorEmails);
      registerThemeControls(scope, dependencies);
    },
    { prefix: '/dev' },
  );
  await app.listen({ host, port: ports.api });

  return {
    apiUrl,
    inboxUrl: mailCatcher.inboxUrl,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await mailCatcher.close();
      await database?.destroy();
    },
  };
}
