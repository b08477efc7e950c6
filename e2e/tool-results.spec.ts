import type { Page } from '@playwright/test';

import type { FakeSite } from '../dev/sites/fake-site';
import { askQuestion, getButton, getComposer, startNewChat, waitForReply } from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';
import {
  dismissSheet,
  DRAFT_ID,
  getSheet,
  getToolRow,
  requestChange,
  startToolChat,
} from './tool-actions';

async function publishDraft(page: Page, site: FakeSite): Promise<void> {
  await getButton(await requestChange(page, site), 'Approve').click();
  await waitForReply(page);
}

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('a read-only call runs without approval, and its row survives a relaunch', async ({
      page,
      sites,
    }) => {
      await startToolChat(page, sites[protocol]);
      await askQuestion(page, 'Check the SEO of the winter menu');

      await page.reload();
      await getToolRow(page, 'Read “Winter menu”. Done').click();

      await expect(getSheet(page).getByText('wp_get_post')).toBeVisible();
      await expect(getSheet(page)).toContainText('"post_title": "Winter menu"');
    });

    test('Undo asks first, then reverts the change', async ({ page, sites }) => {
      const { content } = sites[protocol];
      await publishDraft(page, sites[protocol]);

      await getButton(page, 'Undo this change').click();
      await expect(getSheet(page)).toContainText('Undo this change?');
      expect(content.findPost(DRAFT_ID)?.status).toBe('publish');
      await getButton(getSheet(page), 'Undo change').click();

      await expect(getToolRow(page, 'Published “Winter menu”. Undone')).toBeVisible();
      await expect(getButton(page, 'Undo this change')).toBeHidden();
      expect(content.findPost(DRAFT_ID)?.status).toBe('draft');
    });

    test('a refused Undo gives the site’s reason and keeps the change', async ({ page, sites }) => {
      const { content } = sites[protocol];
      await publishDraft(page, sites[protocol]);
      content.updatePost(DRAFT_ID, { title: 'Edited elsewhere' });

      await getButton(page, 'Undo this change').click();
      await getButton(getSheet(page), 'Undo change').click();

      await expect(page.getByRole('alert')).toContainText(/would erase (that )?newer work/);
      expect(content.findPost(DRAFT_ID)?.status).toBe('publish');
    });

    test('an outcome that a dropped connection left unknown can be looked up', async ({
      page,
      sites,
    }) => {
      const site = sites[protocol];
      const sheet = await requestChange(page, site);
      site.faults.dropsAfterToolRun = true;
      // The site goes away as the call runs, so that the client's own lookup fails too.
      const { updatePost } = site.content;
      site.content.updatePost = (postId, fields) => {
        site.faults.isUnreachable = true;
        return updatePost(postId, fields);
      };
      await getButton(sheet, 'Approve').click();
      await waitForReply(page);
      site.faults.isUnreachable = false;

      await getToolRow(page, 'Outcome unknown').click();
      await getButton(sheet, 'Check the site').click();

      await expect(sheet.getByRole('heading')).toHaveText('Published “Winter menu”');
      await dismissSheet(page);
      await expect(getToolRow(page, 'Approved')).toBeVisible();
      expect(site.content.changes).toHaveLength(1);
    });
  });
}

test('a post card opens the post', async ({ context, page, sites }) => {
  await publishDraft(page, sites.socket);
  const postPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Winter menu, Published' }).click();

  await expect((await postPage).getByRole('heading')).toHaveText('Winter menu');
});

test('traffic is a chart with a text alternative', async ({ page, sites }) => {
  await startToolChat(page, sites.socket);

  const reply = await askQuestion(page, 'Show this week’s traffic');

  await expect(
    reply.getByRole('img', { name: /^Views, bar chart\. [\d,]+ in total/ }),
  ).toBeVisible();
});

test('a row says when the site sent only part of a result', async ({ page, sites }) => {
  sites.aiEngine.settings.announcesToolCalls = false;
  await startToolChat(page, sites.aiEngine);

  await askQuestion(page, 'List my posts');

  await expect(getToolRow(page, 'Listed posts')).toContainText('only part of the result');
});

test('a suggested task turns site tools on and fills the composer', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);

  await getButton(page, 'Draft a post').click();

  await expect(getComposer(page)).toHaveValue('Draft a post about ');
  await expect(page.getByRole('switch', { name: 'Site tools' })).toBeChecked();
});
