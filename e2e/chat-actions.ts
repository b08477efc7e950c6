import { expect, type Locator, type Page } from '@playwright/test';

/** Screens lower in the stack stay in the document, hidden. */
function getVisibleByTestId(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getMessageList(page: Page): Locator {
  return getVisibleByTestId(page, 'message-list');
}

/** The user's messages, oldest first, each with its photos and actions. */
export function getQuestions(page: Page): Locator {
  return getVisibleByTestId(page, 'question');
}

/** The assistant's messages, oldest first, each with its tool calls and actions. */
export function getReplies(page: Page): Locator {
  return getVisibleByTestId(page, 'reply');
}

export function getButton(container: Page | Locator, name: string): Locator {
  return container.getByRole('button', { name, exact: true });
}

/** The header's button, whose text holds the title and the model. */
export function getModelButton(page: Page): Locator {
  return page.getByRole('button', { name: /\. Model: / });
}

/** Opens a new chat from the conversation list. */
export async function startNewChat(page: Page): Promise<void> {
  await getButton(page, 'New chat').first().click();
  await expect(getComposer(page)).toBeVisible();
}

/** Resolves once the question is in the list. Its reply can still be running. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getComposer(page)).toHaveValue('');
  await expect(getQuestions(page).last()).toContainText(text);
}

/** Waits until the last reply is done, stopped or failed, and returns it. */
export async function waitForReply(page: Page): Promise<Locator> {
  const reply = getReplies(page).last();
  await expect(reply).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
  await expect(getButton(page, 'Stop')).toBeHidden();
  return reply;
}

export async function askQuestion(page: Page, text: string): Promise<Locator> {
  await sendMessage(page, text);
  return waitForReply(page);
}

/** Picks a model in the picker that is already open. */
export async function selectPickerModel(page: Page, modelName: string): Promise<void> {
  const option = page
    .getByRole('radio')
    .filter({ has: page.getByText(modelName, { exact: true }) });
  await option.click();
  await expect(option).toBeHidden();
}

export async function pickModel(page: Page, modelName: string): Promise<void> {
  await getModelButton(page).click();
  await selectPickerModel(page, modelName);
  await expect(getModelButton(page)).toContainText(modelName);
}

export async function startEditingLastQuestion(page: Page): Promise<void> {
  await getButton(getQuestions(page).last(), 'Edit').click();
  await expect(page.getByText('Editing message')).toBeVisible();
}

/** Edits the last question, and resolves once the new version is in the list. */
export async function editLastQuestion(page: Page, text: string): Promise<void> {
  await startEditingLastQuestion(page);
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Editing message')).toBeHidden();
  await expect(getQuestions(page).last()).toContainText(text);
}
