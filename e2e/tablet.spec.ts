import type { Page } from '@playwright/test';

import {
  askQuestion,
  getButton,
  getComposer,
  getQuestions,
  getReplies,
  sendMessage,
  startNewChat,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
const SPLIT_VIEW = { width: 507, height: 820 };

test.use({ viewport: LANDSCAPE });

test.beforeEach(({ page, sites }) => connectSite(page, sites.socket.code));

function getChatRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}(?!\\. Model)`) });
}

test('the sidebar switches between chats', async ({ page }) => {
  await startNewChat(page);
  await askQuestion(page, 'Bread prices');
  await startNewChat(page);
  await expect(getQuestions(page)).toHaveCount(0);
  await askQuestion(page, 'Opening hours');

  await getChatRow(page, 'Bread prices').click();

  await expect(getQuestions(page)).toHaveText([/Bread prices/]);
  await expect(getChatRow(page, 'Opening hours')).toBeVisible();
});

test('resizing keeps the chat, its draft and its stream', async ({ page, sites }) => {
  const release = sites.socket.model.queueHeldReply('First part', ' and the rest.');
  await startNewChat(page);
  await sendMessage(page, 'Bread prices');
  await getComposer(page).fill('An unsent follow-up');

  await page.setViewportSize(PORTRAIT);
  await page.setViewportSize(SPLIT_VIEW);
  await expect(getButton(page, 'Back')).toBeVisible();
  release();

  await expect(getReplies(page)).toContainText('First part and the rest.');
  await expect(getComposer(page)).toHaveValue('An unsent follow-up');
});

test('the sidebar can be hidden', async ({ page }) => {
  await startNewChat(page);

  await getButton(page, 'Hide sidebar').click();

  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getButton(page, 'Show sidebar')).toBeVisible();
});

test('a tab opens in the card beside the sidebar', async ({ page }) => {
  await startNewChat(page);

  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(getButton(page, 'Harbor Bakery, switch site')).toBeVisible();
});
