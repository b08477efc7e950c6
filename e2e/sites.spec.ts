import type { Page } from '@playwright/test';

import { getButton, getReplies, sendMessage, startNewChat } from './chat-actions';
import { createConversation, getConversationRow } from './conversation-list-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';
import { selectMenuItem, switchSite } from './navigation-actions';

async function chooseSiteOption(page: Page, option: string): Promise<void> {
  await getButton(page, 'Options for Harbor Bakery').click();
  await selectMenuItem(page, option);
}

test('each site lists only its own chats', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await createConversation(page, 'Bread prices');

  await connectSite(page, sites.secondSite.code);

  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
  await switchSite(page, 'Harbor Bakery');
  await expect(getConversationRow(page, 'Bread prices')).toBeVisible();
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
  await getConversationRow(page, 'Bread prices').click();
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

test('a name of invisible characters is refused', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await page.goto('/sites');

  await chooseSiteOption(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('\u200B');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText('Enter a name.');
});

test('a site is not shown as connected before it answers', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await page.route(`${sites.socket.url}/**`, () => undefined);

  await page.goto('/sites');

  await expect(page.getByRole('radio')).toContainText('Checking…');
});

test('an unreachable site can be checked again', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  sites.socket.faults.isUnreachable = true;
  await page.goto('/sites');
  await expect(page.getByRole('radio')).toContainText('Site unreachable');
  sites.socket.faults.isUnreachable = false;

  await chooseSiteOption(page, 'Try again');

  await expect(page.getByRole('radio')).toContainText('Connected');
});

test('tapping the active site shows its options', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await page.goto('/sites');

  await page.getByRole('radio').click();

  await expect(page.getByRole('dialog')).toContainText('Reconnect');
});

for (const protocol of PROTOCOLS) {
  test(`a revoked ${protocol} site reconnects with its chats`, async ({ page, sites }) => {
    await connectSite(page, sites[protocol].code);
    await createConversation(page, 'Bread prices');
    sites[protocol].revokeCredentials();
    await page.goto('/sites');
    await expect(page.getByRole('radio')).toContainText('Scan a new code to reconnect');

    await connectSite(page, sites[protocol].code);

    await expect(getConversationRow(page, 'Bread prices')).toBeVisible();
    await page.goto('/sites');
    await expect(page.getByRole('radio')).toContainText('Connected');
  });
}

test('removing a site says how many chats go with it', async ({ page, sites }) => {
  await connectSite(page, sites.aiEngine.code);
  await createConversation(page, 'Bread prices');
  await page.goto('/sites');

  await chooseSiteOption(page, 'Remove');
  await expect(page.getByRole('dialog')).toContainText('This deletes 1 chat,');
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
