import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Database, DatabaseConnection, SqlValue } from '@/platform/database';

const MAX_CACHED_STATEMENT_COUNT = 500;

function openConnection(path: string): DatabaseConnection {
  const connection = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement<SqlValue[], SqlValue[]>>();
  return {
    execute(sql, parameters) {
      if (statements.size > MAX_CACHED_STATEMENT_COUNT) statements.clear();
      const statement = statements.get(sql) ?? connection.prepare<SqlValue[], SqlValue[]>(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

/** Unencrypted SQLite files in `directory`. */
export function createNodeDatabase(directory: string): Database {
  return {
    open: async (name) => openConnection(join(directory, name)),
    delete: (name) => rm(join(directory, name), { force: true }),
  };
}

/** Each `open` returns a new, empty database. */
export const memoryDatabase: Database = {
  open: async () => openConnection(':memory:'),
  delete: async () => undefined,
};
