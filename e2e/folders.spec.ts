import { getButton } from './chat-actions';
import {
  createConversation,
  createFolder,
  getConversationRow,
  getFolderChips,
  selectFolder,
  submitName,
} from './conversation-list-actions';
import { connectSite, expect, test } from './fixtures';
import { switchSite } from './navigation-actions';

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await createFolder(page, 'Blog');
});

test('a folder without chats says so', async ({ page }) => {
  await createConversation(page, 'Opening hours');

  await selectFolder(page, 'Blog');

  await expect(page.getByText('This folder is empty')).toBeVisible();
});

test('a name that is too long is explained and stays in the field', async ({ page }) => {
  await getButton(page, 'New folder').click();

  await submitName(page, 'a'.repeat(61));

  await expect(page.getByText('Use 60 characters or fewer. This name has 61.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Folder name' })).toHaveValue('a'.repeat(61));
});

test('a folder can be renamed', async ({ page }) => {
  await getButton(page, 'Edit folders').click();

  await page.getByRole('button', { name: 'Rename Blog' }).click();
  await submitName(page, 'Journal');
  await getButton(page, 'Done').click();

  await expect(getFolderChips(page)).toHaveText(['All', 'Journal']);
});

test('the order of folders survives a relaunch', async ({ page }) => {
  await createFolder(page, 'Orders');
  await getButton(page, 'Edit folders').click();

  await getButton(page, 'Move Orders up').click();
  await expect(getButton(page, 'Move Orders up')).toBeDisabled();
  await page.reload();

  await expect(getFolderChips(page)).toHaveText(['All', 'Orders', 'Blog']);
});

test('deleting the selected folder shows its chats in All', async ({ page }) => {
  await selectFolder(page, 'Blog');
  await createConversation(page, 'Opening hours');

  await getButton(page, 'Edit folders').click();
  await getButton(page, 'Delete Blog').click();
  await getButton(page, 'Delete folder').click();

  await expect(getFolderChips(page)).toHaveText(['All']);
  await expect(getConversationRow(page, 'Opening hours')).toBeVisible();
});

test('the device does not show a site’s folders', async ({ page }) => {
  await switchSite(page, 'On this device');

  await expect(getFolderChips(page)).toHaveText(['All']);
});
