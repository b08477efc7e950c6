import {
  askQuestion,
  getButton,
  getComposer,
  getQuestions,
  getReplies,
  sendMessage,
  startNewChat,
} from './chat-actions';
import { getConversationRow } from './conversation-list-actions';
import { connectSite, expect, test } from './fixtures';
import { openSiteSwitcher, openTab, selectMenuItem } from './navigation-actions';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
const SPLIT_VIEW = { width: 507, height: 820 };

test.use({ viewport: LANDSCAPE });

test.beforeEach(({ page, sites }) => connectSite(page, sites.socket.code));

test('the sidebar switches between chats', async ({ page }) => {
  await startNewChat(page);
  await askQuestion(page, 'Bread prices');
  await startNewChat(page);
  await expect(getQuestions(page)).toHaveCount(0);
  await askQuestion(page, 'Opening hours');

  await getConversationRow(page, 'Bread prices').click();

  await expect(getQuestions(page)).toHaveText([/Bread prices/]);
  await expect(getConversationRow(page, 'Opening hours')).toBeVisible();
});

test('resizing keeps the chat, its draft and its stream', async ({ page, sites }) => {
  const release = sites.socket.model.queueHeldReply('First part', ' and the rest.');
  await startNewChat(page);
  await sendMessage(page, 'Bread prices');
  await getComposer(page).fill('An unsent follow-up');

  await page.setViewportSize(PORTRAIT);
  await page.setViewportSize(SPLIT_VIEW);
  await expect(getButton(page, 'Back')).toBeVisible();
  release();

  await expect(getReplies(page)).toContainText('First part and the rest.');
  await expect(getComposer(page)).toHaveValue('An unsent follow-up');
});

test('the sidebar can be hidden', async ({ page }) => {
  await startNewChat(page);

  await getButton(page, 'Hide sidebar').click();

  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getButton(page, 'Show sidebar')).toBeVisible();
});

test('a tab opens in the card beside the sidebar', async ({ page }) => {
  await startNewChat(page);

  await openTab(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(getButton(page, 'Harbor Bakery, switch site')).toBeVisible();
});

test('an empty list and the card offer one Start a chat button together', async ({ page }) => {
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await expect(getButton(page, 'Start a chat')).toHaveCount(1);
});

test('search results stay in the sidebar while one of them is open', async ({ page }) => {
  await startNewChat(page);
  await askQuestion(page, 'Bread prices');
  await startNewChat(page);
  await askQuestion(page, 'Bread recipes');
  await getButton(page, 'Search all chats').click();
  await page.getByRole('textbox', { name: 'Search all chats' }).fill('bread');

  await page.getByRole('button', { name: /^Bread prices(?!,)/ }).click();

  await expect(getQuestions(page)).toHaveText([/Bread prices/]);
  await expect(page.getByText('2 chats')).toBeVisible();
});

test('cancelling a search returns to the list', async ({ page }) => {
  await getButton(page, 'Search all chats').click();

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('activating another site in Sites closes the previous site’s chat', async ({
  page,
  sites,
}) => {
  await connectSite(page, sites.secondSite.code);
  await startNewChat(page);
  await askQuestion(page, 'Trail maps');
  await openSiteSwitcher(page);
  await selectMenuItem(page, 'Manage sites');

  await page.getByRole('radio', { name: /^Harbor Bakery/ }).click();
  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/');
});
