import type { Locator, Page } from '@playwright/test';

import {
  askQuestion,
  getButton,
  getModelButton,
  getQuestions,
  getReplies,
  selectPickerModel,
  startNewChat,
} from './chat-actions';
import { getConversationRow } from './conversation-list-actions';
import { connectSite, expect, launchApp, PROTOCOLS, test } from './fixtures';
import { downloadLocalModel, LOCAL_MODEL_NAME } from './local-model';
import { doubleTap, openTab } from './navigation-actions';
import { attachPhoto } from './photo-actions';

const DARK_TEXT_COLOR = 'rgb(245, 245, 245)';
const DARK_TEAL_COLOR = 'rgb(45, 212, 191)';

function getOption(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

async function selectDarkTeal(page: Page): Promise<void> {
  await getOption(page, 'Dark').click();
  await getOption(page, 'Teal').click();
}

async function expectDarkTeal(page: Page): Promise<void> {
  await expect(getOption(page, 'Dark')).toBeChecked();
  await expect(getOption(page, 'Teal')).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
  await expect(page.getByText('Clear cache')).toHaveCSS('color', DARK_TEAL_COLOR);
}

for (const protocol of PROTOCOLS) {
  test(`acceptance 12: the theme follows the site user to a second device (${protocol})`, async ({
    browser,
    page,
    sites,
  }) => {
    const site = sites[protocol];
    site.content.preferences = { theme: 'light', accent: 'a1' };
    await connectSite(page, site.code);
    await openTab(page, 'Settings');
    await selectDarkTeal(page);
    await expect.poll(() => site.content.preferences).toEqual({ theme: 'dark', accent: 'a3' });

    const secondDevice = await browser.newContext();
    const secondPage = await secondDevice.newPage();
    await connectSite(secondPage, site.code);
    await openTab(secondPage, 'Settings');

    await expectDarkTeal(secondPage);
    await secondDevice.close();
  });

  test(`a theme chosen offline reaches the site on reconnection (${protocol})`, async ({
    context,
    page,
    sites,
  }) => {
    const site = sites[protocol];
    site.content.preferences = { theme: 'light', accent: 'a2' };
    await connectSite(page, site.code);
    await openTab(page, 'Settings');
    await expect(getOption(page, 'Brass')).toBeChecked();
    await context.setOffline(true);
    await selectDarkTeal(page);
    await expect(page.getByText('gets it the next time Quoin connects')).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('Follows your account on Harbor Bakery.')).toBeVisible();
    await expectDarkTeal(page);
    expect(site.content.preferences).toEqual({ theme: 'dark', accent: 'a3' });
  });
}

test('without a site, the theme survives a relaunch', async ({ page }) => {
  await launchApp(page, { testCodes: [] }, '/settings');
  await selectDarkTeal(page);

  await page.reload();

  await expectDarkTeal(page);
});

test('the System theme follows the device', async ({ page }) => {
  await launchApp(page, { testCodes: [] }, '/settings');
  await expect(getOption(page, 'System')).toBeChecked();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a new chat starts with the default model', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /^Default model/ }).click();
  await selectPickerModel(page, 'Gemini Flash');

  await expect(page.getByRole('button', { name: /^Default model/ })).toContainText('Gemini Flash');
  await openTab(page, 'Chats');
  await startNewChat(page);
  await expect(getModelButton(page)).toContainText('Gemini Flash');
});

test('Clear cache keeps chats, photos and models, also offline', async ({
  context,
  page,
  sites,
}) => {
  await connectSite(page, sites.socket.code);
  await downloadLocalModel(page);
  await openTab(page, 'Chats');
  await startNewChat(page);
  await attachPhoto(page);
  await askQuestion(page, 'Describe the bay');
  await getButton(page, 'Chat options').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export Markdown').click();
  await download;
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(page.getByText('Cache 1 KB')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Clear cache').click();

  await expect(page.getByText('Cache 0 KB')).toBeVisible();
  await expect(page.getByText(/^Models [1-9]/)).toBeVisible();
  await openTab(page, 'Chats');
  await getConversationRow(page, 'Describe the bay').click();
  await expect(getReplies(page)).toContainText('I looked at your photo');
  await expect(getQuestions(page).locator('img')).toHaveJSProperty('naturalWidth', 768);
  await getModelButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('Gemini Flash');
  await expect(page.getByRole('dialog')).toContainText(LOCAL_MODEL_NAME);
});

test('the Sites row counts the sites and opens them', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await connectSite(page, sites.secondSite.code);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /^Sites\s*2$/ }).click();

  await expect(page).toHaveURL('/sites');
});

test('About shows the version and the licences', async ({ page }) => {
  await launchApp(page, { testCodes: [] }, '/settings');

  await getButton(page, 'About Quoin').click();

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Drizzle ORM/ })).toContainText('Apache-2.0');
});

test('a double tap opens About once', async ({ page }) => {
  await launchApp(page, { testCodes: [] }, '/settings');

  await doubleTap(getButton(page, 'About Quoin'));
  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/settings');
});
