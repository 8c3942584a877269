import initialiseSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmAsset from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';

import type { Database, SqlValue } from '@/platform/database';

const OWNER_STORAGE_KEY = 'sqlite-owner';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

function loadSqlite(): Promise<Sqlite3Static> {
  sqlitePromise ??= initialiseSqlite({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  return sqlitePromise;
}

/**
 * Unencrypted SQLite on `localStorage`, the only browser storage that commits synchronously, so a
 * reload behaves like a crash on a phone. It holds one database of a few megabytes: opening
 * another name replaces it.
 */
export const database: Database = {
  async open(name) {
    const sqlite = await loadSqlite();
    if (localStorage.getItem(OWNER_STORAGE_KEY) !== name)
      sqlite.capi.sqlite3_js_kvvfs_clear('local');
    localStorage.setItem(OWNER_STORAGE_KEY, name);
    const connection = new sqlite.oo1.JsStorageDb('local');
    return {
      execute: (sql, parameters) =>
        connection.exec(sql, { bind: parameters, returnValue: 'resultRows' }) as SqlValue[][],
      close: async () => connection.close(),
    };
  },
  async delete(name) {
    if (localStorage.getItem(OWNER_STORAGE_KEY) !== name) return;
    (await loadSqlite()).capi.sqlite3_js_kvvfs_clear('local');
  },
};
