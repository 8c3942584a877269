import type { CryptoProvider } from '@/platform/crypto';
import type { Database, DatabaseConnection } from '@/platform/database';
import type { SecureStore } from '@/platform/secureStore';

import { encodeHex } from '../crypto/encoding';
import migrations from './migrations/statements.generated.json';
import { createSqlClient, type SqlClient } from './sqlClient';

export type { SqlClient };

const KEY_STORAGE_KEY = 'databaseKey';
const KEY_BYTES = 32;
// `secure_delete` overwrites expired messages and used keys instead of leaving them in free pages.
const PRAGMAS = ['journal_mode = WAL', 'foreign_keys = ON', 'secure_delete = ON'];

export interface AccountDatabase {
  client: SqlClient;
  stop(): Promise<void>;
  wipe(): Promise<void>;
}

interface DatabaseContext {
  platform: { crypto: CryptoProvider; database: Database };
  secureStore: SecureStore;
  storageId: string;
}

async function getOrCreateKey(context: DatabaseContext, name: string): Promise<string> {
  const { platform, secureStore } = context;
  const storedKey = await secureStore.get(KEY_STORAGE_KEY);
  if (storedKey) return storedKey;
  // An OS backup can restore the file onto a phone that does not have its key.
  await platform.database.delete(name);
  const key = encodeHex(platform.crypto.getRandomBytes(KEY_BYTES));
  await secureStore.set(KEY_STORAGE_KEY, key);
  return key;
}

function applyMigrations(connection: DatabaseConnection, client: SqlClient): void {
  const appliedCount = Number(connection.execute('PRAGMA user_version', [])[0]?.[0]);
  if (appliedCount >= migrations.length) return;
  client.transaction(() => {
    for (const statement of migrations.slice(appliedCount).flat())
      connection.execute(statement, []);
    connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
  });
}

export async function openAccountDatabase(context: DatabaseContext): Promise<AccountDatabase> {
  const { database } = context.platform;
  const name = `${context.storageId}.db`;
  const connection = await database.open(name, await getOrCreateKey(context, name));
  for (const pragma of PRAGMAS) connection.execute(`PRAGMA ${pragma}`, []);
  const client = createSqlClient(connection);
  applyMigrations(connection, client);
  return { client, stop: () => connection.close(), wipe: () => database.delete(name) };
}
