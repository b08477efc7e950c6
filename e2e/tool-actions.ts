import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeSite } from '../dev/sites/fake-site';
import { getButton, getReplies, sendMessage, startNewChat } from './chat-actions';
import { connectSite } from './fixtures';

/** The seeded draft, "Winter menu". */
export const DRAFT_ID = 214;

export const PUBLISH_PROMPT = 'Publish the winter menu draft';

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

/** A call's row in the last reply. Its name is "title. status. note". */
export function getToolRow(page: Page, name: string | RegExp): Locator {
  return getReplies(page).last().getByRole('button', { name });
}

export async function startToolChat(page: Page, site: FakeSite): Promise<void> {
  await connectSite(page, site.code);
  await startNewChat(page);
  await page.getByRole('switch', { name: 'Site tools' }).click();
}

/** Resolves once the sheet has read the post and accepts a decision. */
export async function waitForApprovalSheet(page: Page): Promise<Locator> {
  await expect(getButton(getSheet(page), 'Approve')).toBeEnabled();
  return getSheet(page);
}

export async function requestChange(
  page: Page,
  site: FakeSite,
  prompt = PUBLISH_PROMPT,
): Promise<Locator> {
  await startToolChat(page, site);
  await sendMessage(page, prompt);
  return waitForApprovalSheet(page);
}

export async function dismissSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
}
