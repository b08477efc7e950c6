import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlDriver } from './expo-sql-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'a']] })),
    finalizeAsync: jest.fn(),
  };
  const connection = { execAsync: jest.fn(), prepareAsync: async () => statement };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as never);
  return { connection, statement };
}

test('the database opens in WAL mode', async () => {
  const { connection } = mockConnection();

  await openExpoSqlDriver();

  expect(connection.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('executeQuery binds its params and returns raw rows', async () => {
  const { statement } = mockConnection();
  const driver = await openExpoSqlDriver();

  expect(await driver.executeQuery('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1, 'a']);
});

test('a failed statement is finalized', async () => {
  const { statement } = mockConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));
  const driver = await openExpoSqlDriver();

  await expect(driver.executeQuery('insert', [])).rejects.toThrow('SQLITE_FULL');

  expect(statement.finalizeAsync).toHaveBeenCalled();
});
