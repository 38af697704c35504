import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { createDatabase, type Database } from '../database/database';
import { applyMigrations } from '../database/migrations';

const SERVER_URL = process.env.TEST_DATABASE_URL ?? 'postgres://keyloom:keyloom@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  database: Database;
  deleteAllRows(): Promise<void>;
  drop(): Promise<void>;
}

/** Creates a database without tables on the server at `TEST_DATABASE_URL`. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const server = createDatabase(SERVER_URL);
  const name = `keyloom_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(SERVER_URL);
  try {
    await sql`CREATE DATABASE ${sql.id(name)}`.execute(server);
  } catch (cause) {
    await server.destroy();
    throw new Error(
      `Missing prerequisite: a PostgreSQL server at ${url.host} on which role "${url.username}" may create databases. Set TEST_DATABASE_URL to use another.`,
      { cause },
    );
  }
  url.pathname = name;
  const database = createDatabase(url.href);

  return {
    url: url.href,
    database,
    async deleteAllRows() {
      const tables = await database.introspection.getTables();
      const tableNames = tables.filter((table) => !table.isView).map((table) => sql.id(table.name));
      await sql`TRUNCATE ${sql.join(tableNames)} RESTART IDENTITY`.execute(database);
    },
    async drop() {
      await database.destroy();
      await sql`DROP DATABASE ${sql.id(name)} WITH (FORCE)`.execute(server);
      await server.destroy();
    },
  };
}

/** Creates a migrated database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyTestDatabase();
  await applyMigrations(testDatabase.database);
  return testDatabase;
}
