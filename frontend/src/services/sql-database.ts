export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** `private` is the iOS extension's own container, used while the shared one is read-only. */
export type DatabaseLocation = 'shared' | 'private';

/** SQLite files in directories that backups exclude. */
export interface SqlDatabase {
  /** Opens a new connection, and creates the file when it does not exist. */
  open(location: DatabaseLocation): Promise<SqlConnection>;
  exists(location: DatabaseLocation): Promise<boolean>;
  /** Renames a closed, unreadable file within its directory, so that `open` creates a new one. */
  quarantine(location: DatabaseLocation): Promise<void>;
  /** Deletes the files that `quarantine` renamed. */
  removeQuarantined(location: DatabaseLocation): Promise<void>;
}
