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

const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase(databaseUrl: string, onConnectionError?: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection emits `error` on its client, and also on the pool if it was idle. Either event ends
  // the process unless it has a listener. The pool discards the client and reconnects on demand.
  pool.on('connect', (client) => client.on('error', (error) => onConnectionError?.(error)));
  pool.on('error', () => undefined);

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
