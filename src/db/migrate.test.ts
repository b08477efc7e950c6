import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { applyMigrations } from './migrate';

const FIRST = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];
const SECOND = ['ALTER TABLE notes ADD COLUMN author'];

test('applyMigrations applies only the migrations above the stored version', async () => {
  const driver = createNodeSqlDriver();
  await applyMigrations(driver, [FIRST]);

  await applyMigrations(driver, [FIRST, SECOND]);

  expect(await driver.executeQuery('SELECT * FROM notes', [])).toEqual([['kept', null]]);
  expect(await driver.executeQuery('PRAGMA user_version', [])).toEqual([[2]]);
});

test('a failing migration leaves the old schema, data and version intact', async () => {
  const driver = createNodeSqlDriver();
  await applyMigrations(driver, [FIRST]);
  const failingMigration = ['DELETE FROM notes', 'ALTER TABLE missing ADD COLUMN x'];

  await expect(applyMigrations(driver, [FIRST, SECOND, failingMigration])).rejects.toMatchObject({
    message: 'no such table: missing',
  });

  expect(await driver.executeQuery('SELECT * FROM notes', [])).toEqual([['kept']]);
  expect(await driver.executeQuery('PRAGMA user_version', [])).toEqual([[1]]);
});

test('applyMigrations refuses a database from a newer version of the app', async () => {
  const driver = createNodeSqlDriver();
  await applyMigrations(driver, [FIRST, SECOND]);

  await expect(applyMigrations(driver, [FIRST])).rejects.toThrow('user_version 2 exceeds');
});
