import type { Page } from '@playwright/test';

import { askQuestion, getButton, sendMessage, startNewChat } from './chat-actions';
import {
  createConversation,
  createFolder,
  getConversationRow,
  insertOlderConversations,
  scrollToButton,
  selectFolder,
  submitName,
} from './conversation-list-actions';
import { connectSite, expect, test } from './fixtures';

async function swipeRow(page: Page, title: string): Promise<void> {
  const row = getConversationRow(page, title);
  await row.hover({ position: { x: 300, y: 30 } });
  const { y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
}

async function longPressRow(page: Page, title: string): Promise<void> {
  await getConversationRow(page, title).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
});

test('a chat moves to the top when it is continued', async ({ page }) => {
  await createConversation(page, 'Chat one');
  await createConversation(page, 'Chat two');

  await getConversationRow(page, 'Chat one').click();
  await askQuestion(page, 'And then?');
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^Chat (one|two), / })).toHaveText([
    /^Chat one/,
    /^Chat two/,
  ]);
});

test('scrolling reaches the oldest chat, several pages down', async ({ page }) => {
  await createConversation(page, 'Opening hours');
  await insertOlderConversations(page, 100);

  await scrollToButton(page, 'Older chat 100');

  await expect(getConversationRow(page, 'Older chat 100')).toBeInViewport();
});

test('a chat is marked while its reply is running', async ({ page, sites }) => {
  const releaseReply = sites.socket.model.queueHeldReply('First part', ' and the rest.');
  await startNewChat(page);
  await sendMessage(page, 'Opening hours');
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'Opening hours')).toContainText('Replying');

  releaseReply();

  await expect(getConversationRow(page, 'Opening hours')).not.toContainText('Replying');
});

test('a swipe renames a chat', async ({ page }) => {
  await createConversation(page, 'Opening hours');

  await swipeRow(page, 'Opening hours');
  await getButton(page, 'Rename').click();
  await submitName(page, 'Holiday hours');

  await expect(getConversationRow(page, 'Holiday hours')).toBeVisible();
});

test('a swipe moves a chat to a folder', async ({ page }) => {
  await createFolder(page, 'Blog');
  await createConversation(page, 'Opening hours');

  await swipeRow(page, 'Opening hours');
  await getButton(page, 'Move').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Blog' }).click();
  await selectFolder(page, 'Blog');

  await expect(getConversationRow(page, 'Opening hours')).toContainText('Blog');
});

test('a swipe deletes a chat for good, after a confirmation', async ({ page }) => {
  await createConversation(page, 'Opening hours');

  await swipeRow(page, 'Opening hours');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete chat').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.reload();

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
  await createConversation(page, 'Chat one');
  await createConversation(page, 'Chat two');

  await swipeRow(page, 'Chat one');
  await swipeRow(page, 'Chat two');

  await expect(getButton(page, 'Rename')).toHaveCount(1);
  expect((await getConversationRow(page, 'Chat one').boundingBox())?.x).toBe(0);
});

test('a long press moves a chat to a new folder', async ({ page }) => {
  await createConversation(page, 'Opening hours');

  await longPressRow(page, 'Opening hours');
  await getButton(page, 'Move to folder').click();
  await getButton(page.getByRole('dialog'), 'New folder').click();
  await submitName(page, 'Shop');

  await expect(getConversationRow(page, 'Opening hours')).toContainText('Shop');
});

test('offline, the list shows a notice and its chats', async ({ page, context }) => {
  await createConversation(page, 'Opening hours');

  await context.setOffline(true);

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getConversationRow(page, 'Opening hours')).toBeVisible();
});

test('a revoked credential shows a notice that leads to Scan', async ({ page, sites }) => {
  sites.socket.revokeCredentials();
  await page.reload();

  await page.getByRole('button', { name: 'Scan a new code to reconnect' }).click();

  await expect(page).toHaveURL('/scan');
});

test('deleting the open chat from the tablet sidebar closes it', async ({ page }) => {
  await createConversation(page, 'Opening hours');
  await page.setViewportSize({ width: 1180, height: 820 });
  await getConversationRow(page, 'Opening hours').click();
  await expect(getConversationRow(page, 'Opening hours')).toHaveAttribute('aria-current', 'true');

  await longPressRow(page, 'Opening hours');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete chat').click();

  await expect(page).toHaveURL('/');
});
