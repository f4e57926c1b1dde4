export type SqlValue = string | number | null;

/** The subset of an expo-sqlite connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the database file, creating it when absent. */
  openConnection(): Promise<SqlConnection>;
  /** Deletes the database file and its journal files, if present. The connection must be closed. */
  deleteDatabase(): Promise<void>;
}
