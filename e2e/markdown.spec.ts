import {
  askQuestion,
  getButton,
  getReplies,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';

test.use({ viewport: { width: 360, height: 740 } });

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);
});

test('an unclosed marker is formatted while the reply streams', async ({ page, sites }) => {
  const release = sites.socket.model.queueHeldReply('Rye is **back on', ' Friday**.');

  await sendMessage(page, 'Any news?');

  const reply = getReplies(page).last();
  await expect(reply.getByText('back on', { exact: true })).toHaveCSS('font-family', /SemiBold/);
  await expect(reply).not.toContainText('*');
  release();
  await expect(await waitForReply(page)).toContainText('Rye is back on Friday.');
});

test('a table of eight columns scrolls sideways with aligned columns', async ({ page, sites }) => {
  const createRow = (cell: string): string => `|${` ${cell} |`.repeat(8)}\n`;
  sites.socket.model.queueReply(['Week', '---', 'A longer value'].map(createRow).join(''));

  const reply = await askQuestion(page, 'Show the figures');

  const lastCell = reply.getByRole('cell').last();
  await expect(lastCell).not.toBeInViewport();
  await reply.getByRole('cell').first().hover();
  await page.mouse.wheel(2000, 0);
  await expect(lastCell).toBeInViewport({ ratio: 0.9 });
  const { x, width } = (await lastCell.boundingBox())!;
  expect(await reply.getByRole('columnheader').last().boundingBox()).toMatchObject({ x, width });
});

test('only a table with hidden columns shows the scroll hint', async ({ page, sites }) => {
  const createTable = (columnCount: number): string =>
    `|${' Visitors |'.repeat(columnCount)}\n|${'---|'.repeat(columnCount)}\n\n`;
  sites.socket.model.queueReply(createTable(2) + createTable(8));

  const reply = await askQuestion(page, 'Show the figures');

  await expect(reply.getByRole('table')).toHaveCount(2);
  await expect(reply.getByTestId('table-scroll-hint')).toHaveCount(1);
});

test('Copy puts the code of a block on the clipboard', async ({ page, sites }) => {
  sites.socket.model.queueReply('Use this:\n\n```php\necho 1;\n\necho 2;\n```');
  const reply = await askQuestion(page, 'Show the code');

  await getButton(reply, 'Copy code').click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('echo 1;\n\necho 2;');
});

test('an image from another host makes no request until it is tapped', async ({ page, sites }) => {
  const imageUrl = 'https://images.example/a.png';
  let requestCount = 0;
  await page.route(imageUrl, (route) => {
    requestCount++;
    return route.fulfill({ status: 404 });
  });
  sites.socket.model.queueReply(`![Chart](${imageUrl})`);
  const reply = await askQuestion(page, 'Show the chart');
  expect(requestCount).toBe(0);

  await reply.getByText('Tap to load from images.example').click();

  await expect(reply.getByText('Couldn’t load. Tap to try again.')).toBeVisible();
  expect(requestCount).toBeGreaterThan(0);
});
