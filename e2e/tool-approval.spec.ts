import { callTool } from '../dev/sites/model/reply-step';
import { getButton, waitForReply } from './chat-actions';
import { expect, PROTOCOLS, test } from './fixtures';
import {
  dismissSheet,
  DRAFT_ID,
  getSheet,
  getToolRow,
  requestChange,
  waitForApprovalSheet,
} from './tool-actions';

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('acceptance 8: the sheet shows the tool and its arguments, and nothing is published before Approve', async ({
      page,
      sites,
    }) => {
      const { content } = sites[protocol];
      const sheet = await requestChange(page, sites[protocol]);

      await expect(sheet.getByRole('heading', { name: 'Publish “Winter menu”?' })).toBeVisible();
      await expect(sheet.getByText('Visible to the public')).toBeVisible();
      await expect(sheet.getByText('wp_update_post')).toBeVisible();
      await expect(sheet).toContainText('{"ID": 214,"fields": {"post_status": "publish"}}');
      expect(content.findPost(DRAFT_ID)?.status).toBe('draft');

      await getButton(sheet, 'Approve').click();

      await expect(getToolRow(page, 'Published “Winter menu”. Approved')).toBeVisible();
      expect(content.findPost(DRAFT_ID)?.status).toBe('publish');
    });

    test('acceptance 9: Reject leaves the post unpublished, and the assistant acknowledges it', async ({
      page,
      sites,
    }) => {
      const sheet = await requestChange(page, sites[protocol]);

      await getButton(sheet, 'Reject').click();

      await expect(await waitForReply(page)).toContainText('You rejected that change');
      await expect(getToolRow(page, 'Publish “Winter menu”. Rejected')).toBeVisible();
      expect(sites[protocol].content.findPost(DRAFT_ID)?.status).toBe('draft');
    });

    test('a dismissed sheet leaves the call waiting, and its row reopens it', async ({
      page,
      sites,
    }) => {
      await requestChange(page, sites[protocol]);
      await dismissSheet(page);
      expect(sites[protocol].content.changes).toEqual([]);

      await getToolRow(page, 'Review').click();
      await getButton(getSheet(page), 'Approve').click();

      await expect(getToolRow(page, 'Approved')).toBeVisible();
      expect(sites[protocol].content.findPost(DRAFT_ID)?.status).toBe('publish');
    });

    test('a double tap on Approve runs the call once', async ({ page, sites }) => {
      const sheet = await requestChange(page, sites[protocol], 'Draft a post about rye');

      await getButton(sheet, 'Approve').dblclick();

      await expect(await waitForReply(page)).toContainText('I saved “Rye”');
      expect(sites[protocol].content.changes).toHaveLength(1);
    });

    test('several calls are decided one at a time', async ({ page, sites }) => {
      const sheet = await requestChange(page, sites[protocol], 'Draft two posts about rye');

      await getButton(sheet, 'Reject').click();
      await expect(sheet.getByRole('heading')).toContainText('Rye, part 2');
      await getButton(sheet, 'Approve').click();

      await waitForReply(page);
      expect(sites[protocol].content.changes.map((change) => change.title)).toEqual([
        'Rye, part 2',
      ]);
    });

    test('Approve shows the new comparison first when the post has changed', async ({
      page,
      sites,
    }) => {
      const { content } = sites[protocol];
      const sheet = await requestChange(page, sites[protocol], 'Check the SEO, then publish');
      content.updatePost(DRAFT_ID, { title: 'Not ready yet' });

      await getButton(sheet, 'Approve').click();

      await expect(sheet.getByText('The post changed while this was open')).toBeVisible();
      await expect(
        sheet.getByRole('group', { name: 'Title: from Not ready yet to' }),
      ).toBeVisible();
      expect(content.changes).toEqual([]);

      await getButton(sheet, 'Approve').click();

      await expect.poll(() => content.findPost(DRAFT_ID)?.status).toBe('publish');
    });

    test('a regenerated reply asks again, and says that the change already ran', async ({
      page,
      sites,
    }) => {
      const sheet = await requestChange(page, sites[protocol], 'Draft a post about rye');
      await getButton(sheet, 'Approve').click();

      await getButton(await waitForReply(page), 'Regenerate').click();

      await expect(await waitForApprovalSheet(page)).toContainText('This change already ran');
      expect(sites[protocol].content.changes).toHaveLength(1);
    });
  });
}

test('taps that continue after one Approve do not approve the next call', async ({
  page,
  sites,
}) => {
  const sheet = await requestChange(page, sites.socket, 'Draft two posts about rye');
  // Taps from inside the page, on the first frame of the second sheet, whatever the machine's load.
  const tapOnNextSheet = page.evaluate(async () => {
    const getDialog = () => document.querySelector('[role=dialog]');
    while (!getDialog()?.textContent.includes('part 2')) await new Promise(requestAnimationFrame);
    getDialog()!.querySelector<HTMLElement>('[aria-label=Approve]')!.click();
  });

  await getButton(sheet, 'Approve').click();
  await tapOnNextSheet;

  await expect(await waitForApprovalSheet(page)).toContainText('Rye, part 2');
  expect(sites.socket.content.changes.map((change) => change.title)).toEqual(['Rye, part 1']);
});

test('200 KB of arguments scroll to their end with the buttons in reach', async ({
  page,
  sites,
}) => {
  const content = `${'<p>Rye bread is baked every morning before six.</p>\n'.repeat(4000)}THE END`;
  sites.socket.model.queueReply(
    callTool('wp_update_post', { ID: DRAFT_ID, post_content: content }),
  );
  const sheet = await requestChange(page, sites.socket, 'Make it longer');
  const body = sheet.getByTestId('tool-sheet-body');

  await expect(async () => {
    await body.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(body.getByText('THE END"').last()).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await expect(getButton(sheet, 'Approve')).toBeInViewport({ ratio: 1 });
  await getButton(sheet, 'Approve').click();
  await expect
    .poll(() => sites.socket.content.findPost(DRAFT_ID)?.content.length)
    .toBe(content.length);
});
