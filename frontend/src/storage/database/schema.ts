import type { SqlConnection } from '@/services/sql-database';

/** `PRAGMA user_version` is the number of migrations applied. Append to this list; never edit an entry. */
const MIGRATIONS = [
  `CREATE TABLE learned_word (
     id INTEGER PRIMARY KEY,
     language TEXT NOT NULL,
     word TEXT NOT NULL,
     lower_word TEXT NOT NULL,
     search_key TEXT NOT NULL,
     source TEXT NOT NULL,
     count INTEGER NOT NULL,
     last_used INTEGER NOT NULL,
     is_accepted INTEGER NOT NULL,
     UNIQUE (lower_word, language, word, source)
   );
   CREATE TABLE bigram (
     language TEXT NOT NULL,
     prev TEXT NOT NULL,
     next TEXT NOT NULL,
     source TEXT NOT NULL,
     count INTEGER NOT NULL,
     PRIMARY KEY (language, prev, next, source)
   ) WITHOUT ROWID;
   CREATE TABLE touch_offset (
     language TEXT NOT NULL,
     letter TEXT NOT NULL,
     sample_count INTEGER NOT NULL,
     sum_x REAL NOT NULL,
     sum_y REAL NOT NULL,
     PRIMARY KEY (language, letter)
   ) WITHOUT ROWID;
   CREATE TABLE expression (
     id INTEGER PRIMARY KEY,
     list TEXT NOT NULL,
     type TEXT NOT NULL,
     value TEXT NOT NULL,
     used_at INTEGER NOT NULL,
     UNIQUE (list, type, value)
   );
   CREATE TABLE emoji_tone (base TEXT PRIMARY KEY, variant TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE clip (text TEXT PRIMARY KEY, copied_at INTEGER NOT NULL, is_pinned INTEGER NOT NULL);
   CREATE TABLE preference (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE counter (name TEXT PRIMARY KEY, value INTEGER NOT NULL) WITHOUT ROWID;`,
  `CREATE TABLE blocked_word (language TEXT NOT NULL, word TEXT NOT NULL, PRIMARY KEY (language, word)) WITHOUT ROWID;`,
];

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAll<{ user_version: number }>('PRAGMA user_version', []);
  return row.user_version;
}

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Must run inside a write transaction, because the other process can be migrating too. */
export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > SCHEMA_VERSION) {
    throw new RangeError(
      `Keyboard database has version ${version}; this release reads up to ${SCHEMA_VERSION}`,
    );
  }
  for (const migration of MIGRATIONS.slice(version)) await connection.execute(migration);
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
