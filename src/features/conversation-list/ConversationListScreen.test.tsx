import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/db/database';
import { DEVICE_SCOPE } from '@/domain/scope';
import type { AppServices } from '@/runtime/app-services';
import { LOCAL_MODEL, seedTurn } from '@dev/testing/generation/seed-data';
import { readFileAtUri } from '@dev/testing/node-file-storage';
import { renderApp } from '@dev/testing/render-app';
import { createTestServices } from '@dev/testing/test-services';

const ROW_NAME = /^Opening hours, Local Vision, /;

async function renderList(services: AppServices = createTestServices()): Promise<void> {
  const database = await openDatabase(await services.openSqlDriver());
  await seedTurn(database, 'Opening hours', { scope: DEVICE_SCOPE, ...LOCAL_MODEL });
  await renderApp('/', services);
  await screen.findByRole('button', { name: ROW_NAME });
}

function performRowAction(actionName: string): void {
  const row = screen.getByRole('button', { name: ROW_NAME });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a row offers its swipe actions to a screen reader', async () => {
  await renderList();

  expect(screen.getByRole('button', { name: ROW_NAME })).toHaveProp('accessibilityActions', [
    { name: 'move', label: 'Move' },
    { name: 'rename', label: 'Rename' },
    { name: 'delete', label: 'Delete' },
  ]);
});

test('the Rename action changes the title in the list', async () => {
  await renderList();

  performRowAction('rename');
  fireEvent.changeText(await screen.findByLabelText('Chat name'), 'Holiday hours');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Holiday hours, / })).toBeOnTheScreen();
});

test('cancelling the Delete action keeps the chat', async () => {
  await renderList();

  performRowAction('delete');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete this chat?')).toBeNull());
  expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
});

test('Export Markdown passes the file to the share sheet', async () => {
  const services = createTestServices();
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await renderList(services);

  fireEvent(screen.getByRole('button', { name: ROW_NAME }), 'longPress');
  await pressButton('Export Markdown');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.any(String), 'text/markdown'));
  const bytes = await readFileAtUri(shareFile.mock.lastCall![0]);
  expect(Buffer.from(bytes).toString()).toMatch(/^# Opening hours\n/);
});

test('an export that cannot be written says why', async () => {
  const services = createTestServices();
  jest.spyOn(services.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));
  await renderList(services);

  fireEvent(screen.getByRole('button', { name: ROW_NAME }), 'longPress');
  await pressButton('Export Markdown');

  expect(await screen.findByText('Couldn’t export this chat')).toBeOnTheScreen();
});
