import { expect, type Locator, type Page } from '@playwright/test';

import { askQuestion, getButton, startNewChat } from './chat-actions';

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
