import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { AccountTables } from '../account/account-tables';
import type { ExpressionTables } from '../expressions/expression-module';
import type { RateLimitTables } from '../rate-limits/postgres-rate-limit-repository';
import type { SupportTables } from '../support/postgres-support-repository';
import type { ThemeTables } from '../themes/theme-module';

/** Table and column names are camelCase here and snake_case in SQL. */
export type Tables = AccountTables & RateLimitTables & SupportTables & ThemeTables & ExpressionTables;
export type Database = Kysely<Tables>;

// Waiting for a connection and using it must together end within the app's request timeout of 10 seconds.
const CONNECTION_TIMEOUT_MS = 4_000;
export const REQUEST_OPERATION_TIMEOUT_MS = 4_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface DatabaseOptions {
  /** Limits each query and each whole transaction. There is no limit by default. */
  operationTimeoutMs?: number;
  onConnectionError?: (error: Error) => void;
}

/**
 * Closes a connection that stays checked out for `timeoutMs`, which fails its query. The driver's own
 * `query_timeout` would return the stalled connection to the pool.
 */
function closeStalledConnections(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const { operationTimeoutMs, onConnectionError } = options;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // The server may not notice a closed connection, so it ends abandoned work and frees its locks by itself.
    statement_timeout: operationTimeoutMs,
    idle_in_transaction_session_timeout: operationTimeoutMs,
  });
  if (operationTimeoutMs) closeStalledConnections(pool, operationTimeoutMs);
  // A lost connection emits `error` on its client, and also on the pool if it was idle. Either event ends
  // the process unless it has a listener. The pool discards the client and reconnects on demand.
  pool.on('connect', (client) => client.on('error', (error) => onConnectionError?.(error)));
  pool.on('error', () => undefined);

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
