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
import { createConversation, createFolder, selectFolder } from './conversation-list-actions';
import { connectSite, expect, test } from './fixtures';

const APPEND_MESSAGES_SQL = `
  WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 3100)
  INSERT INTO messages
    (id, conversation_id, parent_id, role, text, model_ref, model_name, state, created_at)
  SELECT 'message-' || n, id, iif(n = 1, current_leaf_id, 'message-' || (n - 1)),
    iif(n % 2, 'user', 'assistant'), iif(n = 100, 'Add cardamom', 'Message ' || n),
    model_ref, model_name, 'done', updated_at
  FROM conversations, numbers ORDER BY n;
  UPDATE conversations SET current_leaf_id = 'message-3100';`;

/** Closes the app, runs `sql` on its database, and launches it again. */
async function editStoredDatabase(page: Page, sql: string): Promise<void> {
  await page.goto('/sqlite-worker.js');
  const reply = await page.evaluate((statement) => {
    const { port1, port2 } = new MessageChannel();
    const worker = new Worker('/sqlite-worker.js', { type: 'module' });
    worker.postMessage({ sql: statement, params: [] }, [port2]);
    return new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
  }, sql);
  expect(reply).toEqual({ rows: [] });
  await page.goto('/');
}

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
  await editStoredDatabase(page, APPEND_MESSAGES_SQL);

  await searchChats(page, 'cardamom');
  await getResult(page, 'Baking ideas').click();

  await expect(getMessageList(page).getByText('Add cardamom')).toBeInViewport();
});
