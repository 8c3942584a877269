import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle client, so that a transaction cannot interleave with other work. */
export type SqlClient = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseConnection {
  client: SqlClient;
  close(): Promise<void>;
}

/** Encrypted SQLite databases with FTS5. */
export interface Database {
  /** Opens or creates the database `name`. `hexKey` is its 256-bit key as 64 hexadecimal digits. */
  open(name: string, hexKey: string): Promise<DatabaseConnection>;
  /** Deletes the database `name`, which must exist and be closed. */
  delete(name: string): Promise<void>;
}
