import { expect, type Locator, type Page } from '@playwright/test';

import { askQuestion, getButton, startNewChat } from './chat-actions';
import { executeSql, seedDatabase } from './preview-database';

/** A row's name is its title, model, folder and time, separated by commas. */
export function getConversationRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getFolderChips(page: Page): Locator {
  return page.getByRole('radiogroup', { name: 'Folders' }).getByRole('radio');
}

export async function selectFolder(page: Page, name: string): Promise<void> {
  await getFolderChips(page).filter({ hasText: name }).click();
}

/** Fills and submits the name sheet that is open or about to open. */
export async function submitName(page: Page, name: string): Promise<void> {
  const field = page.getByRole('textbox', { name: /^(Folder|Chat) name$/ });
  await field.fill(name);
  await field.press('Enter');
}

export async function createFolder(page: Page, name: string): Promise<void> {
  await getButton(page, 'New folder').click();
  await submitName(page, name);
  await expect(getFolderChips(page).last()).toHaveText(name);
}

/** Starts a chat in the selected folder, and returns to the list. `question` becomes its title. */
export async function createConversation(page: Page, question: string): Promise<void> {
  await startNewChat(page);
  await askQuestion(page, question);
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, question)).toBeVisible();
}

/** Copies the only conversation as `Older chat 1` to `Older chat <count>`, then relaunches. */
export async function insertOlderConversations(page: Page, count: number): Promise<void> {
  const statement = `
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
    INSERT INTO conversations
      (id, scope, title, model_ref, model_name, extension_ids, created_at, updated_at)
    SELECT 'older-' || n, scope, 'Older chat ' || n, model_ref, model_name, extension_ids,
      created_at, updated_at - n * 86400000
    FROM numbers, conversations ORDER BY n DESC`;
  await seedDatabase(page, () => executeSql(page, statement, [count]));
}

/** Scrolls the list in the middle of the screen until the button `name` is in the viewport. */
export async function scrollToButton(page: Page, name: string): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('button', { name })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [250] });
}
