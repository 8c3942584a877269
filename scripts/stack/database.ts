import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function parseDatabaseUrl(databaseUrl: string): { name: string; maintenanceUrl: string } {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return { name, maintenanceUrl: url.href };
}

export async function createDatabaseIfMissing(databaseUrl: string, optionsSql = ''): Promise<void> {
  const { name, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
  const sql = 'SELECT FROM pg_database WHERE datname = $1';
  if ((await queryDatabase(maintenanceUrl, sql, [name])).length === 0) {
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)} ${optionsSql}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { name, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
  await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} (FORCE)`);
}
