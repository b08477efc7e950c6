import type { Locator, Page } from '@playwright/test';

import { askQuestion, getButton, sendMessage, startNewChat, waitForReply } from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';
import { openTab } from './navigation-actions';

function getChip(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

async function openExtensions(page: Page, code: string): Promise<void> {
  await connectSite(page, code);
  await openTab(page, 'Extensions');
  await expect(page.getByRole('heading', { name: 'Extensions', exact: true })).toBeVisible();
}

async function openChat(page: Page, code: string): Promise<void> {
  await connectSite(page, code);
  await startNewChat(page);
}

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('the tab lists the site’s extensions and tools', async ({ page, sites }) => {
      await openExtensions(page, sites[protocol].code);

      for (const name of ['Recipes', 'Order desk', 'Newsletter', 'wp_update_post']) {
        await expect(page.getByText(name, { exact: true })).toBeVisible();
      }
    });

    test('Refresh shows an extension that was added on the site', async ({ page, sites }) => {
      const { code, content } = sites[protocol];
      await openExtensions(page, code);
      content.extensions.push({ id: 'faq', type: 'knowledgeBase', name: 'FAQ', description: '' });

      await getButton(page, 'Refresh').click();

      await expect(page.getByText('FAQ')).toBeVisible();
    });

    test('a knowledge base is sent only once its chip is on', async ({ page, sites }) => {
      const { code, model } = sites[protocol];
      await openChat(page, code);
      await askQuestion(page, 'Is there rye today?');

      await getChip(page, 'Recipes').click();
      await expect(getChip(page, 'Recipes')).toBeChecked();
      await askQuestion(page, 'What is in it?');

      expect(model.prompts.map((prompt) => prompt.knowledgeBases)).toEqual([[], ['Recipes']]);
    });

    test('an extension that the site removed is dropped, and the chat says so', async ({
      page,
      sites,
    }) => {
      const { code, content, model } = sites[protocol];
      await openChat(page, code);
      await getChip(page, 'Recipes').click();
      await askQuestion(page, 'Is there rye today?');
      content.extensions = content.extensions.filter(({ id }) => id !== 'recipes');
      await page.reload();
      await expect(getChip(page, 'Staff handbook')).toBeVisible();
      await expect(getChip(page, 'Recipes')).toBeHidden();

      const reply = await askQuestion(page, 'What is in it?');

      await expect(reply).toContainText('An extension was left out');
      expect(model.prompts.at(-1)?.knowledgeBases).toEqual([]);
    });
  });
}

test('a chip belongs to its conversation', async ({ page, sites }) => {
  await openChat(page, sites.socket.code);
  await getChip(page, 'Recipes').click();
  await askQuestion(page, 'Is there rye today?');

  await page.reload();
  await expect(getChip(page, 'Recipes')).toBeChecked();
  await getButton(page, 'Back').click();
  await startNewChat(page);

  await expect(getChip(page, 'Recipes')).not.toBeChecked();
});

test('a call to a tool server waits for approval', async ({ page, sites }) => {
  await openChat(page, sites.socket.code);
  await getChip(page, 'Order desk').click();
  await sendMessage(page, 'Order two loaves');
  await expect(page.getByRole('dialog')).toContainText('orders_create_order');
  expect(sites.socket.content.changes).toEqual([]);

  await getButton(page, 'Approve').click();

  await expect(await waitForReply(page)).toContainText('Order 1042 is in');
  expect(sites.socket.content.changes).toHaveLength(1);
});

test('AI Engine takes one knowledge base at a time', async ({ page, sites }) => {
  await openChat(page, sites.aiEngine.code);
  await getChip(page, 'Recipes').click();

  await getChip(page, 'Staff handbook').click();

  await expect(getChip(page, 'Staff handbook')).toBeChecked();
  await expect(getChip(page, 'Recipes')).not.toBeChecked();
});

test('on AI Engine, tool servers and functions are unavailable and have no chip', async ({
  page,
  sites,
}) => {
  await openExtensions(page, sites.aiEngine.code);
  await expect(page.getByText('Unavailable', { exact: true })).toHaveCount(2);

  await openTab(page, 'Chats');
  await startNewChat(page);

  await expect(getChip(page, 'Recipes')).toBeVisible();
  await expect(getChip(page, 'Order desk')).toBeHidden();
  await expect(getChip(page, 'Newsletter')).toBeHidden();
});

test('a site without extensions says where to add them', async ({ page, sites }) => {
  await openExtensions(page, sites.secondSite.code);

  await expect(page.getByRole('heading', { name: 'No extensions yet' })).toBeVisible();
  await expect(page.getByText('They need its Pro edition.')).toBeVisible();
});

test('the saved list shows offline', async ({ context, page, sites }) => {
  await openExtensions(page, sites.socket.code);

  await context.setOffline(true);

  await expect(page.getByText('You’re offline').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByText('Recipes')).toBeVisible();
});

test('after a relaunch with the site down, the saved list shows with Try again', async ({
  page,
  sites,
}) => {
  await openExtensions(page, sites.socket.code);
  sites.socket.faults.isUnreachable = true;
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Site unreachable');
  await expect(page.getByText('Recipes')).toBeVisible();
  sites.socket.faults.isUnreachable = false;

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('alert')).toBeHidden();
});

test('a revoked credential offers a new scan', async ({ page, sites }) => {
  await openExtensions(page, sites.socket.code);
  sites.socket.revokeCredentials();
  await getButton(page, 'Refresh').click();

  await getButton(page, 'Scan a new code').click();

  await expect(page).toHaveURL('/scan');
});
