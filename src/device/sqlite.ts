export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
