import { parseConfiguration } from './configuration';
import { isDatabaseUnavailableError } from './database/connection-errors';
import type { App } from './http/route-context';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Stops accepting connections and lets requests in progress finish. */
async function shutDown(app: App, signal: NodeJS.Signals): Promise<void> {
  app.log.info({ signal }, 'shutting down');
  setTimeout(() => {
    app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

function describeStartupError(error: Error & { code?: string }): string {
  return isDatabaseUnavailableError(error)
    ? `The PostgreSQL server in DATABASE_URL is unreachable: ${error.message || error.code}`
    : error.message;
}

try {
  const app = await startServer(parseConfiguration(process.env));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => shutDown(app, signal));
} catch (error) {
  console.error(`The backend did not start. ${describeStartupError(error as Error)}`);
  process.exit(1);
}
