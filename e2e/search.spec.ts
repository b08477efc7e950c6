import type { Locator, Page } from '@playwright/test';

import {
  askQuestion,
  editLastQuestion,
  getButton,
  getMessageList,
  getReplies,
  startNewChat,
  waitForReply,
} from './chat-actions';
import {
  createConversation,
  createFolder,
  insertOlderConversations,
  scrollToButton,
  selectFolder,
} from './conversation-list-actions';
import { connectSite, expect, test } from './fixtures';
import { appendMessages, executeSql, seedDatabase } from './preview-database';

async function searchChats(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search all chats').click();
  await page.getByRole('textbox', { name: 'Search all chats' }).pressSequentially(query);
}

function getResult(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title });
}

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
});

test('acceptance 11: a search lists the chats of two folders', async ({ page }) => {
  await createConversation(page, 'Opening hours');
  for (const folderName of ['Orders', 'Suppliers']) {
    await createFolder(page, folderName);
    await selectFolder(page, folderName);
    await createConversation(page, `An invoice for ${folderName}`);
  }

  await searchChats(page, 'invoice');

  await expect(page.getByText('2 chats')).toBeVisible();
  await expect(getResult(page, 'An invoice for Orders')).toBeVisible();
  await expect(getResult(page, 'An invoice for Suppliers')).toBeVisible();
});

test('a snippet shows a reply without its Markdown', async ({ page, sites }) => {
  sites.socket.model.queueReply('## Tip\n\nAdd **cardamom** to [buns](https://shop.example).');
  await createConversation(page, 'Baking ideas');

  await searchChats(page, 'carda');

  await expect(getResult(page, 'Baking ideas')).toContainText('Tip Add cardamom to buns.');
});

test('a query without matches says so', async ({ page }) => {
  await searchChats(page, '"cardamom*');

  await expect(page.getByText('No results')).toBeVisible();
});

test('a result on a hidden branch opens that branch', async ({ page, sites }) => {
  await startNewChat(page);
  sites.socket.model.queueReply('Add cardamom');
  await askQuestion(page, 'Baking ideas');
  await editLastQuestion(page, 'Soup ideas');
  await waitForReply(page);
  await getButton(page, 'Back').click();

  await searchChats(page, 'cardamom');
  await page.getByRole('button', { name: 'Add cardamom' }).click();

  await expect(getReplies(page)).toContainText('Add cardamom');
});

test('a result 3,000 messages back opens with that message on screen', async ({ page }) => {
  await createConversation(page, 'Baking ideas');
  await appendMessages(page, 3100);
  await seedDatabase(page, () =>
    executeSql(page, "UPDATE messages SET text = 'Add cardamom' WHERE id = 'seed-100'"),
  );

  await searchChats(page, 'cardamom');
  await getResult(page, 'Baking ideas').click();

  await expect(getMessageList(page).getByText('Add cardamom')).toBeInViewport();
});

test('scrolling the results loads every matching chat', async ({ page }) => {
  await createConversation(page, 'Baking ideas');
  await insertOlderConversations(page, 40);

  await searchChats(page, 'older');
  await scrollToButton(page, 'Older chat 40');

  await expect(page.getByText('40 chats')).toBeAttached();
});
