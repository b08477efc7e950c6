import type { Page } from '@playwright/test';

import { callTool } from '../dev/sites/model/reply-step';
import { getButton, getReplies, sendMessage } from './chat-actions';
import { expect, PROTOCOLS, test } from './fixtures';
import {
  dismissSheet,
  DRAFT_ID,
  getSheet,
  getToolRow,
  PUBLISH_PROMPT,
  requestChange,
  startToolChat,
} from './tool-actions';

async function leaveAndReopenChat(page: Page, whileAway = async () => {}): Promise<void> {
  await getButton(page, 'Back').click();
  const conversationRow = page.getByRole('button', {
    name: `${PUBLISH_PROMPT}, `,
  });
  await expect(conversationRow).toBeVisible();
  await whileAway();
  await conversationRow.click();
}

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('leaving the chat rejects the call', async ({ page, sites }) => {
      await requestChange(page, sites[protocol]);
      await dismissSheet(page);

      await leaveAndReopenChat(page);

      await expect(getToolRow(page, 'Rejected. You left the chat')).toBeVisible();
      await expect(getSheet(page)).toBeHidden();
      expect(sites[protocol].content.changes).toEqual([]);
    });

    test('a request that arrives while its chat is closed is rejected', async ({ page, sites }) => {
      const site = sites[protocol];
      let release!: () => void;
      const until = new Promise<void>((resolve) => (release = resolve));
      site.model.queueReply(
        'One moment.',
        { type: 'pause', until },
        callTool('wp_delete_post', { ID: DRAFT_ID }),
      );
      await startToolChat(page, site);
      await sendMessage(page, PUBLISH_PROMPT);
      await expect(getReplies(page).last()).toContainText('One moment.');

      await leaveAndReopenChat(page, async () => {
        release();
        await expect(page.getByRole('button', { name: /replying/i })).toBeHidden();
      });

      await expect(
        getToolRow(page, 'Rejected. It was requested while this chat was closed'),
      ).toBeVisible();
      expect(site.content.changes).toEqual([]);
    });

    test('Stop rejects the call', async ({ page, sites }) => {
      await requestChange(page, sites[protocol]);
      await dismissSheet(page);

      await getButton(page, 'Stop').click();

      await expect(getToolRow(page, 'Rejected. The reply was stopped')).toBeVisible();
      expect(sites[protocol].content.changes).toEqual([]);
    });

    test('going offline rejects the call', async ({ context, page, sites }) => {
      await requestChange(page, sites[protocol]);

      await context.setOffline(true);

      await expect(getToolRow(page, 'Rejected. The connection dropped')).toBeVisible();
      expect(sites[protocol].content.changes).toEqual([]);
    });

    test('a relaunch rejects the call', async ({ page, sites }) => {
      await requestChange(page, sites[protocol]);

      await page.reload();

      await expect(
        getToolRow(page, /Rejected\. The (app closed|connection dropped)/),
      ).toBeVisible();
      await expect(getSheet(page)).toBeHidden();
      expect(sites[protocol].content.changes).toEqual([]);
    });
  });
}

test('a dropped connection closes the sheet and rejects the call', async ({ page, sites }) => {
  await requestChange(page, sites.socket);

  sites.socket.dropConnections();

  await expect(getToolRow(page, 'Rejected. The connection dropped')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
  expect(sites.socket.content.changes).toEqual([]);
});
