import { createApp } from './app';
import type { Configuration } from './configuration';
import { createDatabase, REQUEST_OPERATION_TIMEOUT_MS } from './database/database';
import { applyMigrations } from './database/migrations';
import { createPostgresRepositories } from './database/postgres-repositories';
import type { AppDependencies } from './dependencies';
import { scheduleCleanup } from './expired-records';
import { schedulePrerendering } from './expressions/expression-module';
import type { App } from './http/route-context';
import { createSmtpMailer } from './mail/smtp-mailer';
import { seedThemes } from './themes/theme-module';

/** Uses connections without an operation timeout, because a migration can take minutes. Returns the migrations applied. */
async function prepareDatabase(databaseUrl: string, dependencies: AppDependencies): Promise<string[]> {
  const database = createDatabase(databaseUrl);
  try {
    const appliedMigrations = await applyMigrations(database);
    await seedThemes({ ...dependencies, repositories: createPostgresRepositories(database) });
    return appliedMigrations;
  } finally {
    await database.destroy();
  }
}

/** Migrates and seeds the database, then listens. Closing the app releases the connection pool. */
export async function startServer(configuration: Configuration): Promise<App> {
  const database = createDatabase(configuration.databaseUrl, {
    operationTimeoutMs: REQUEST_OPERATION_TIMEOUT_MS,
    onConnectionError: (error) => app.log.warn({ err: error }, 'database connection lost'),
  });
  const dependencies: AppDependencies = {
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(configuration.smtpUrl, configuration.mailFrom),
    settings: configuration.settings,
    getCurrentTime: () => new Date(),
  };
  const app = createApp(dependencies, { level: configuration.logLevel });
  app.addHook('onClose', () => database.destroy());
  scheduleCleanup(app, dependencies);
  schedulePrerendering(app, dependencies.repositories.expressions);

  const appliedMigrations = await prepareDatabase(configuration.databaseUrl, dependencies);
  app.log.info({ appliedMigrations }, 'database schema is current');
  await app.listen({ host: configuration.host, port: configuration.port });
  return app;
}
