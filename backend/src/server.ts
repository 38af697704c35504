import { createApp } from './app';
import type { Configuration } from './configuration';
import { createDatabase } from './database/database';
import { applyMigrations } from './database/migrations';
import { createPostgresRepositories } from './database/postgres-repositories';
import type { AppDependencies } from './dependencies';
import { scheduleCleanup } from './expired-records';
import type { App } from './http/route-context';
import { createSmtpMailer } from './mail/smtp-mailer';
import { seedThemes } from './themes/theme-module';

/** Migrates and seeds the database, then listens. Closing the app releases the connection pool. */
export async function startServer(configuration: Configuration): Promise<App> {
  const database = createDatabase(configuration.databaseUrl, (error) =>
    app.log.warn({ err: error }, 'database connection lost'),
  );
  const dependencies: AppDependencies = {
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(configuration.smtpUrl, configuration.mailFrom),
    settings: configuration.settings,
    getCurrentTime: () => new Date(),
  };
  const app = createApp(dependencies, { level: configuration.logLevel });
  app.addHook('onClose', () => database.destroy());
  scheduleCleanup(app, dependencies);

  app.log.info({ appliedMigrations: await applyMigrations(database) }, 'database schema is current');
  await seedThemes(dependencies);
  await app.listen({ host: configuration.host, port: configuration.port });
  return app;
}
