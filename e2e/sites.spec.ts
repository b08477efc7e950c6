import type { Page } from '@playwright/test';

import { askQuestion, getButton, getReplies, sendMessage, startNewChat } from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';

function getChatRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

async function addChat(page: Page, question: string) {
  await startNewChat(page);
  await askQuestion(page, question);
  await getButton(page, 'Back').click();
}

async function switchSite(page: Page, label: string) {
  await page.getByRole('button', { name: /switch site$/ }).click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
  await expect(getButton(page, `${label}, switch site`)).toBeVisible();
}

async function chooseSiteOption(page: Page, option: string) {
  await getButton(page, 'Options for Harbor Bakery').click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

test('each site lists only its own chats', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await addChat(page, 'Bread prices');

  await connectSite(page, sites.secondSite.code);

  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
  await switchSite(page, 'Harbor Bakery');
  await expect(getChatRow(page, 'Bread prices')).toBeVisible();
});

test('a reply stays with its site when the user switches sites', async ({ page, sites }) => {
  await connectSite(page, sites.secondSite.code);
  await connectSite(page, sites.socket.code);
  const release = sites.socket.model.queueHeldReply('First part', ' and the rest.');
  await startNewChat(page);
  await sendMessage(page, 'Bread prices');
  await getButton(page, 'Back').click();

  await switchSite(page, 'Trail Journal');
  release();

  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
  await switchSite(page, 'Harbor Bakery');
  await getChatRow(page, 'Bread prices').click();
  await expect(getReplies(page)).toContainText('First part and the rest.');
});

test('a site can be renamed', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await page.goto('/sites');

  await chooseSiteOption(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  The   shop ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Options for The shop')).toBeVisible();
});

for (const protocol of PROTOCOLS) {
  test(`a revoked ${protocol} site reconnects with its chats`, async ({ page, sites }) => {
    await connectSite(page, sites[protocol].code);
    await addChat(page, 'Bread prices');
    sites[protocol].revokeCredentials();
    await page.goto('/sites');
    await expect(page.getByRole('radio')).toContainText('Scan a new code to reconnect');

    await connectSite(page, sites[protocol].code);

    await expect(getChatRow(page, 'Bread prices')).toBeVisible();
    await page.goto('/sites');
    await expect(page.getByRole('radio')).toContainText('Connected');
  });
}

test('removing a site says how many chats go with it', async ({ page, sites }) => {
  await connectSite(page, sites.aiEngine.code);
  await addChat(page, 'Bread prices');
  await page.goto('/sites');

  await chooseSiteOption(page, 'Remove');
  await expect(page.getByRole('dialog')).toContainText('Its 1 chat,');
  await getButton(page, 'Remove site').click();

  await expect(page.getByText('Site removed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Use on this device')).toBeVisible();
});

test('removing a site offline says where to revoke it', async ({ context, page, sites }) => {
  await connectSite(page, sites.aiEngine.code);
  await page.goto('/sites');
  await expect(page.getByRole('radio')).toContainText('Connected');
  await context.setOffline(true);

  await chooseSiteOption(page, 'Remove');
  await getButton(page, 'Remove site').click();

  await expect(page.getByRole('dialog')).toContainText('Application Passwords');
  await expect(page.getByText('No sites yet')).toBeVisible();
});
