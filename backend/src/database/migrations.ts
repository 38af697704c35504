import { readdir, readFile } from 'node:fs/promises';

import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './database';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = { up: async (database) => void (await sql.raw(statements).execute(database)) };
  }
  return migrations;
}

/**
 * Applies the pending files of `backend/migrations` in name order and returns their names.
 * Kysely runs them in one transaction under an advisory lock, so instances may start together.
 */
export async function applyMigrations(database: Database): Promise<string[]> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: readMigrations },
    // Each feature numbers its files in its own range, so a new file may sort before an applied one.
    allowUnorderedMigrations: true,
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
