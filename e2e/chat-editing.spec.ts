import type { Page } from '@playwright/test';

import {
  askQuestion,
  editLastQuestion,
  getButton,
  getComposer,
  getQuestions,
  startEditingLastQuestion,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';
import { attachPhoto } from './photo-actions';
import { executeSql } from './preview-database';

const QUESTION = 'Name the winter menu';
const EDITED_QUESTION = 'Name the spring menu';

async function discardEdit(page: Page): Promise<void> {
  await getButton(page, 'Cancel editing').click();
  await getButton(page, 'Discard').click();
}

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);
  await askQuestion(page, QUESTION);
});

test('the draft returns after an edit', async ({ page }) => {
  await getComposer(page).fill('Half a thought');

  await editLastQuestion(page, EDITED_QUESTION);

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('an edit can add a photo', async ({ page, sites }) => {
  await startEditingLastQuestion(page);
  await attachPhoto(page);

  await getButton(page, 'Send').click();

  await expect(getButton(getQuestions(page), 'Photo')).toBeVisible();
  await waitForReply(page);
  expect(sites.socket.model.prompts.at(-1)?.photoCount).toBe(1);
});

test('discarding an edit deletes the photo that it added', async ({ page }) => {
  await startEditingLastQuestion(page);
  await attachPhoto(page);

  await discardEdit(page);

  await expect.poll(() => executeSql(page, 'SELECT id FROM attachments')).toEqual([]);
});

test('a discarded edit leaves nothing in the next one', async ({ page }) => {
  await startEditingLastQuestion(page);
  await getComposer(page).fill(EDITED_QUESTION);
  await discardEdit(page);
  await expect(getComposer(page)).toHaveValue('');

  await startEditingLastQuestion(page);

  await expect(getComposer(page)).toHaveValue(QUESTION);
});

test('an edit is kept when the user leaves at once', async ({ page }) => {
  await startEditingLastQuestion(page);
  await getComposer(page).fill(EDITED_QUESTION);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: QUESTION }).click();

  await expect(getComposer(page)).toHaveValue(EDITED_QUESTION);
});

test('an edit survives a relaunch', async ({ page }) => {
  await startEditingLastQuestion(page);
  await getComposer(page).fill(EDITED_QUESTION);
  await expect.poll(() => executeSql(page, 'SELECT text FROM drafts')).toEqual([[EDITED_QUESTION]]);

  await page.reload();

  await expect(page.getByText('Editing message')).toBeVisible();
  await expect(getComposer(page)).toHaveValue(EDITED_QUESTION);
});
