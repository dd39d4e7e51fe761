export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement. Rejects with StorageFullError or DamagedDatabaseError when SQLite gives that cause. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the database, creating it when absent. */
  open(databaseName: string): Promise<SqliteConnection>;
  /** The FileStore path of the database file. */
  getDatabasePath(databaseName: string): string;
}
