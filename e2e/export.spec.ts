import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  askQuestion,
  editLastQuestion,
  getButton,
  getReplies,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';

async function exportOpenChat(page: Page): Promise<{ fileName: string; markdown: string }> {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Chat options').click();
  await getButton(page, 'Export Markdown').click();
  const download = await downloadEvent;
  const markdown = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), markdown };
}

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);
});

test('acceptance 10: the export of three turns has the title and six role blocks', async ({
  page,
}) => {
  for (const question of ['Plan the menu', 'Add a soup', 'Add a cake']) {
    await askQuestion(page, question);
  }

  const { fileName, markdown } = await exportOpenChat(page);

  const turn = ['**User**', expect.stringMatching(/^\*\*Assistant \(.+\)\*\*$/)];
  expect(fileName).toBe('Plan the menu.md');
  expect(markdown.split('\n')[0]).toBe('# Plan the menu');
  expect(markdown.match(/^\*\*(User|Assistant).*$/gm)).toEqual([...turn, ...turn, ...turn]);
});

test('the export holds only the current branch', async ({ page, sites }) => {
  await askQuestion(page, 'Plan the menu');
  await askQuestion(page, 'Add a soup');
  sites.socket.model.queueReply('Lemon drizzle.');
  await editLastQuestion(page, 'Add a cake');
  await waitForReply(page);

  const { markdown } = await exportOpenChat(page);

  expect(markdown).toContain('Add a cake');
  expect(markdown).not.toContain('Add a soup');
});

test('the export closes the code fence of a stopped reply', async ({ page, sites }) => {
  sites.socket.model.queueHeldReply('```js\nconst price', ' = 4;\n```');
  await sendMessage(page, 'Write the code');
  await expect(getReplies(page)).toContainText('const price');
  await getButton(page, 'Stop').click();
  await waitForReply(page);
  await askQuestion(page, 'Never mind');

  const { markdown } = await exportOpenChat(page);

  expect(markdown).toContain('```js\nconst price\n```\n\n**User**\n\nNever mind');
});
