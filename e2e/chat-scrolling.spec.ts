import type { Locator, Page } from '@playwright/test';

import {
  askQuestion,
  getButton,
  getMessageList,
  getQuestions,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';
import { appendMessages } from './preview-database';

const FIRST_QUESTION = 'Name the winter menu';

function createParagraphs(label: string, count: number): string {
  return Array.from({ length: count }, (_, index) => `${label}-${index + 1}.\n\n`).join('');
}

function getText(page: Page, text: string): Locator {
  return getMessageList(page).getByText(text, { exact: true });
}

async function scrollList(page: Page, distance: number): Promise<void> {
  await getMessageList(page).hover();
  await page.mouse.wheel(0, distance);
}

async function scrollUntilVisible(page: Page, text: string, distance: number): Promise<void> {
  await expect(async () => {
    await scrollList(page, distance);
    await expect(getText(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function openLongChat(page: Page, messageCount: number, messageId?: string): Promise<void> {
  await askQuestion(page, FIRST_QUESTION);
  await appendMessages(page, messageCount);
  if (messageId) await page.goto(`${page.url()}?messageId=${messageId}`);
}

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);
});

test('the list follows a streaming reply', async ({ page, sites }) => {
  sites.socket.model.queueReply(createParagraphs('Step', 60));

  await askQuestion(page, FIRST_QUESTION);

  await expect(getButton(page, 'Regenerate')).toBeInViewport();
  await expect(getButton(page, 'Jump to latest')).toBeHidden();
});

test('the list holds still once the user scrolls up, until Jump to latest', async ({
  page,
  sites,
}) => {
  const releaseReply = sites.socket.model.queueHeldReply(
    createParagraphs('Early', 40),
    createParagraphs('Late', 40),
  );
  await sendMessage(page, FIRST_QUESTION);
  await expect(getText(page, 'Early-40.')).toBeInViewport();
  await scrollUntilVisible(page, FIRST_QUESTION, -2000);

  releaseReply();
  await waitForReply(page);

  await expect(getText(page, FIRST_QUESTION)).toBeInViewport();
  await getButton(page, 'Jump to latest').click();
  await expect(getText(page, 'Late-40.')).toBeInViewport();
});

test('a long chat opens at its end with one page', async ({ page }) => {
  await openLongChat(page, 400);

  await expect(getQuestions(page)).toHaveCount(25);
  await expect(getText(page, 'Message 400.')).toBeInViewport();
});

test('an older page loads without moving the visible messages', async ({ page }) => {
  await openLongChat(page, 400);
  await scrollUntilVisible(page, 'Message 384.', -150);
  await expect(getQuestions(page)).toHaveCount(25);

  await getText(page, 'Message 360.').evaluate((element) => element.scrollIntoView());

  await expect(getQuestions(page)).toHaveCount(50);
  await expect(getText(page, 'Message 360.')).toBeInViewport();
});

test('scrolling reaches both ends with at most 150 messages mounted', async ({ page }) => {
  await openLongChat(page, 300);

  await scrollUntilVisible(page, FIRST_QUESTION, -1200);

  expect(await getQuestions(page).count()).toBeLessThanOrEqual(75);
  await scrollUntilVisible(page, 'Message 300.', 1200);
});

test('messageId opens the chat at a message 3,000 back', async ({ page }) => {
  await openLongChat(page, 3100, 'seed-100');

  await expect(getText(page, 'Message 100.')).toBeInViewport();
  await expect(page.getByTestId('message-highlight')).toBeInViewport();
  await getButton(page, 'Jump to latest').click();
  await expect(getText(page, 'Message 3100.')).toBeInViewport();
});

test('the list follows the reply to a tall message in a full page', async ({ page, sites }) => {
  await openLongChat(page, 100);
  sites.socket.model.queueReply(createParagraphs('Step', 40));

  const reply = await askQuestion(page, 'One\nTwo\nThree\nFour\nFive\nSix');

  await expect(getButton(reply, 'Regenerate')).toBeInViewport();
});

test('sending from far back shows the new turn', async ({ page }) => {
  await openLongChat(page, 400, 'seed-100');

  const reply = await askQuestion(page, 'A new question');

  await expect(getButton(reply, 'Regenerate')).toBeInViewport();
});
