export type SqlValue = string | number | Uint8Array | null;

export interface DatabaseConnection {
  /**
   * Runs one statement and returns its rows as arrays of column values. It is synchronous so that
   * a transaction cannot interleave with other work.
   */
  execute(sql: string, parameters: SqlValue[]): SqlValue[][];
  close(): Promise<void>;
}

/** Encrypted SQLite databases with FTS5. */
export interface Database {
  /** Opens or creates the database `name`. `hexKey` is its 256-bit key as 64 hexadecimal digits. */
  open(name: string, hexKey: string): Promise<DatabaseConnection>;
  /** Deletes the database `name`, if it exists. It must be closed. */
  delete(name: string): Promise<void>;
}
