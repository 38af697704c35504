import type { Database, SqlJsStatic } from 'sql.js';

import type { DatabaseLocation, SqlConnection, SqlDatabase, SqlValue } from '@/services/sql-database';

import type { SimulatedDisk } from './simulated-disk';

export function getDatabasePath(location: DatabaseLocation): string {
  return `no-backup/${location}.db`;
}

/** Stands in for SQLite's write lock on one file. */
class WriteLock {
  private tail = Promise.resolve();

  /** Resolves to the release function. */
  async acquire(): Promise<() => void> {
    const previous = this.tail;
    let release = (): void => undefined;
    this.tail = new Promise((resolve) => (release = resolve));
    await previous;
    return release;
  }
}

/**
 * Real SQLite on a file of the simulated disk. Like a connection in another process, it shares nothing but that
 * file: it loads the file again when it has changed, and writes it on COMMIT.
 */
class SqlJsConnection implements SqlConnection {
  private database: Database | null = null;
  private loadedBytes: Uint8Array | undefined;
  private pragmas = '';
  private releaseLock: (() => void) | null = null;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly disk: SimulatedDisk,
    private readonly path: string,
    private readonly lock: WriteLock,
  ) {}

  async execute(sql: string): Promise<void> {
    if (sql.startsWith('BEGIN')) this.releaseLock = await this.lock.acquire();
    this.getDatabase().exec(sql);
    if (sql.startsWith('PRAGMA') && !this.releaseLock) this.pragmas = sql;
    if (sql === 'COMMIT') await this.writeFile();
    if (sql === 'COMMIT' || sql === 'ROLLBACK') this.endTransaction();
  }

  async run(sql: string, parameters: readonly SqlValue[]): Promise<void> {
    this.getDatabase().run(sql, [...parameters]);
  }

  async getAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
    const [result] = this.getDatabase().exec(sql, [...parameters]);
    return (result?.values ?? []).map(
      (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
    );
  }

  async close(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.endTransaction();
  }

  private getDatabase(): Database {
    const bytes = this.disk.read(this.path);
    if (this.database && bytes === this.loadedBytes) return this.database;
    this.database?.close();
    // sql.js writes into the array that it is given.
    this.database = new this.sqlJs.Database(bytes?.slice());
    this.loadedBytes = bytes;
    this.database.exec(this.pragmas);
    return this.database;
  }

  private async writeFile(): Promise<void> {
    const database = this.getDatabase();
    this.loadedBytes = database.export();
    // export() reopens the database, which resets its pragmas.
    database.exec(this.pragmas);
    await this.disk.write(this.path, this.loadedBytes);
  }

  private endTransaction(): void {
    this.releaseLock?.();
    this.releaseLock = null;
  }
}

export function createSqlJsDatabase(sqlJs: SqlJsStatic, disk: SimulatedDisk): SqlDatabase {
  const locks = { shared: new WriteLock(), private: new WriteLock() };
  const getQuarantinePrefix = (location: DatabaseLocation): string =>
    `${getDatabasePath(location)}.unreadable-`;
  return {
    open: async (location) => new SqlJsConnection(sqlJs, disk, getDatabasePath(location), locks[location]),
    exists: async (location) => disk.read(getDatabasePath(location)) !== undefined,
    async quarantine(location) {
      await disk.write(
        getQuarantinePrefix(location) + Date.now(),
        disk.read(getDatabasePath(location)) ?? '',
      );
      await disk.remove(getDatabasePath(location));
    },
    async removeQuarantined(location) {
      await Promise.all(disk.listPaths(getQuarantinePrefix(location)).map((path) => disk.remove(path)));
    },
  };
}
