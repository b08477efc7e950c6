import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { AppServices } from '@/runtime/app-services';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';
import { renderApp, renderWithRuntime } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

import { AppProviders } from './AppProviders';

function renderProviders(openSqlDriver: AppServices['openSqlDriver']) {
  render(
    <AppProviders services={createTestServices({ openSqlDriver })}>
      <Text>Launched</Text>
    </AppProviders>,
  );
}

test('a first launch opens Welcome', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Use on this device' })).toBeOnTheScreen();
});

test('an unknown route leads back to the app', async () => {
  await renderApp('/no/such/route');

  fireEvent.press(await screen.findByRole('button', { name: 'Go to chats' }));

  expect(await screen.findByRole('button', { name: 'Connect a site' })).toBeOnTheScreen();
});

test('a recreated activity keeps the runtime of its process', async () => {
  const services = createTestServices();
  const firstRuntime = await renderWithRuntime(null, services);
  screen.unmount();

  const secondRuntime = await renderWithRuntime(null, services);

  expect(secondRuntime === firstRuntime).toBe(true);
});

test('a database from a later release is reported and left intact', async () => {
  const driver = createNodeSqlDriver();
  await driver.executeQuery('create table notes as select 1', []);
  await driver.executeQuery('PRAGMA user_version = 999', []);

  renderProviders(async () => driver);

  await screen.findByText('Couldn’t open your chats');
  expect(await driver.executeQuery('select name from sqlite_schema', [])).toEqual([['notes']]);
});

test('Try again launches once the database opens', async () => {
  const openSqlDriver = jest.fn(async () => createNodeSqlDriver());
  openSqlDriver.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  renderProviders(openSqlDriver);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Launched')).toBeOnTheScreen();
});
