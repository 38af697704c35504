import type { DatabaseLocation, SqlConnection, SqlDatabase } from '@/services/sql-database';

import { TaskQueue } from '../task-queue';
import { readCounter, writeCounter } from './counters';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from './schema';

// secure_delete zeroes deleted words in the file. The default rollback journal, unlike WAL, keeps no old pages.
const CONNECTION_PRAGMAS = 'PRAGMA busy_timeout = 3000; PRAGMA secure_delete = ON;';
// The messages of SQLITE_NOTADB and SQLITE_CORRUPT.
const CORRUPTION_PATTERN = /not a database|disk image is malformed/;

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

type KeyboardDatabaseOptions = {
  location?: DatabaseLocation;
  /** Given by the app only. With it, every write raises the revision and then calls this function. */
  onRevisionRaised?: () => void;
  /** Called after a corrupt file was set aside and replaced by an empty database. */
  onQuarantined?: () => void;
};

async function runTransaction<Result>(connection: SqlConnection, task: Task<Result>): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; `error` is the one to report.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** One process's access to a keyboard database. It opens on demand and runs its tasks in order. */
export class KeyboardDatabase {
  private readonly queue = new TaskQueue();
  private readonly location: DatabaseLocation;
  private connection: SqlConnection | null = null;

  constructor(
    private readonly sqlDatabase: SqlDatabase,
    private readonly options: KeyboardDatabaseOptions = {},
  ) {
    this.location = options.location ?? 'shared';
  }

  read<Result>(task: Task<Result>): Promise<Result> {
    return this.queue.run(() => this.runWithRecovery(task));
  }

  /** Runs `task` in a transaction. */
  async write<Result>(task: Task<Result>): Promise<Result> {
    const { onRevisionRaised } = this.options;
    const result = await this.read((connection) =>
      runTransaction(connection, async () => {
        if (onRevisionRaised) {
          await writeCounter(connection, 'revision', (await readCounter(connection, 'revision')) + 1);
        }
        return task(connection);
      }),
    );
    onRevisionRaised?.();
    return result;
  }

  /** Differs from its last value whenever the app has written since. */
  readRevision(): Promise<number> {
    return this.read((connection) => readCounter(connection, 'revision'));
  }

  /** Closes the file after the pending tasks. The next task opens it again. */
  close(): Promise<void> {
    return this.queue.run(() => this.closeConnection());
  }

  removeQuarantinedFiles(): Promise<void> {
    return this.sqlDatabase.removeQuarantined(this.location);
  }

  private async runWithRecovery<Result>(task: Task<Result>): Promise<Result> {
    try {
      return await task(await this.getConnection());
    } catch (error) {
      await this.closeConnection();
      if (!CORRUPTION_PATTERN.test(String(error))) throw error;
      await this.sqlDatabase.quarantine(this.location);
      this.options.onQuarantined?.();
      return task(await this.getConnection());
    }
  }

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection) return this.connection;
    const connection = await this.sqlDatabase.open(this.location);
    this.connection = connection;
    await connection.execute(CONNECTION_PRAGMAS);
    if ((await readSchemaVersion(connection)) !== SCHEMA_VERSION)
      await runTransaction(connection, migrateSchema);
    return connection;
  }

  private async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.close();
  }
}
