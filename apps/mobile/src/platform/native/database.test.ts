import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { database } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function mockNativeDatabase() {
  const statement = {
    executeForRawResultSync: jest.fn(() => ({ getAllSync: () => [[1]] })),
    finalizeSync: jest.fn(),
  };
  const nativeDatabase = {
    execAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: '4.7.0' }),
    closeAsync: jest.fn(),
    prepareSync: () => statement,
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase as never);
  return { nativeDatabase, statement };
}

it('sets the raw SQLCipher key as its first statement', async () => {
  const { nativeDatabase } = mockNativeDatabase();

  await database.open('account.db', '00ff');

  expect(nativeDatabase.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'00ff'"`]]);
});

it('refuses a build without SQLCipher', async () => {
  mockNativeDatabase().nativeDatabase.getFirstAsync.mockResolvedValue(null);

  await expect(database.open('account.db', '00ff')).rejects.toThrow('useSQLCipher');
});

it('binds parameters and returns rows', async () => {
  const { statement } = mockNativeDatabase();
  const connection = await database.open('account.db', '00ff');

  expect(connection.execute('SELECT ?', [1])).toEqual([[1]]);
  expect(statement.executeForRawResultSync).toHaveBeenCalledWith([1]);
});

it('finalises a statement that fails', async () => {
  const { statement } = mockNativeDatabase();
  statement.executeForRawResultSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  const connection = await database.open('account.db', '00ff');

  expect(() => connection.execute('COMMIT', [])).toThrow('disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

it('closes a database before deleting it', async () => {
  const { nativeDatabase } = mockNativeDatabase();
  jest
    .mocked(deleteDatabaseAsync)
    .mockImplementation(async () => expect(nativeDatabase.closeAsync).toHaveBeenCalled());

  await database.delete('account.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('account.db');
});
