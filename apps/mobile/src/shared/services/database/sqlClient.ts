import { sql as rawSql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { BaseSQLiteDatabase, SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseConnection, SqlValue } from '@/platform/database';

/** A synchronous Drizzle client. Use `returning` to learn which rows a write changed. */
export type SqlClient = BaseSQLiteDatabase<'sync', unknown>;

type DriverClient = Parameters<typeof drizzle>[0];

/**
 * Drizzle's Expo driver never finalises the statements that it prepares, which leaks native memory
 * on every query. It gets the three methods that it calls, on top of `connection.execute`.
 */
export function createSqlClient(connection: DatabaseConnection): SqlClient {
  const driverClient = {
    prepareSync(sql: string) {
      function execute(parameters: SqlValue[]): { getAllSync(): SqlValue[][] } {
        const rows = connection.execute(sql, parameters);
        return { getAllSync: () => rows };
      }
      return { executeSync: execute, executeForRawResultSync: execute };
    },
  };
  return drizzle(driverClient as unknown as DriverClient, { casing: 'snake_case' });
}

/** Builds a frequent query once for each client: building its SQL costs more than running it. */
export function defineQuery<Query>(
  build: (sql: SqlClient) => { prepare(): Query },
): (sql: SqlClient) => Query {
  const queries = new WeakMap<SqlClient, Query>();
  return (sql) => {
    const query = queries.get(sql) ?? build(sql).prepare();
    queries.set(sql, query);
    return query;
  };
}

/** The `values` or `set` of a `defineQuery` statement: a placeholder named after each column. */
export function createPlaceholders<Name extends string>(
  columns: Record<Name, SQLiteColumn>,
): Record<Name, SQL> {
  const entries = Object.entries<SQLiteColumn>(columns).map(([name, column]) => [
    name,
    rawSql`${rawSql.param(rawSql.placeholder(name), column)}`,
  ]);
  return Object.fromEntries(entries);
}
