import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '../database';

export const database: Database = {
  async open(name, hexKey) {
    // FTS5 finalises its own statements on close, so expo-sqlite must not finalise them first.
    const connection = await openDatabaseAsync(name, {
      finalizeUnusedStatementsBeforeClosing: false,
    });
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    // Plain SQLite ignores the key, and would store every message unencrypted.
    if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) {
      await connection.closeAsync();
      throw new Error('expo-sqlite was built without its useSQLCipher option');
    }
    return {
      execute(sql, parameters) {
        const statement = connection.prepareSync(sql);
        try {
          return statement
            .executeForRawResultSync<Record<string, SqlValue>>(parameters)
            .getAllSync();
        } finally {
          statement.finalizeSync();
        }
      },
      close: () => connection.closeAsync(),
    };
  },
  async delete(name) {
    // `deleteDatabaseAsync` rejects when the file does not exist, and opening creates it.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
