import type { Page } from '@playwright/test';

import {
  askQuestion,
  editLastQuestion,
  getButton,
  getComposer,
  getQuestions,
  getReplies,
  pickModel,
  selectPickerModel,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';
import { downloadLocalModel, LOCAL_MODEL_NAME } from './local-model';
import { attachPhoto, chooseFiles, createRotatedJpeg, PHOTO_FILE } from './photo-actions';

async function openSiteChat(page: Page, code: string) {
  await connectSite(page, code);
  await startNewChat(page);
}

function getQuestionPhoto(page: Page) {
  return getButton(getQuestions(page).last(), 'Photo').locator('img');
}

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('acceptance 6: an edit keeps the photo', async ({ page, sites }) => {
      await openSiteChat(page, sites[protocol].code);
      await attachPhoto(page);
      await askQuestion(page, 'What is this?');
      const photoUri = await getQuestionPhoto(page).getAttribute('src');

      await editLastQuestion(page, 'Where is this?');

      await expect(getQuestionPhoto(page)).toHaveAttribute('src', photoUri!);
      await expect(getQuestions(page).last()).toContainText('2/2');
    });

    test('acceptance 7: a device chat uploads no photo', async ({ page, sites }) => {
      await connectSite(page, sites[protocol].code);
      await downloadLocalModel(page);
      await page.getByRole('tab', { name: 'Chats' }).click();
      await page.getByRole('button', { name: /switch site$/ }).click();
      await page.getByRole('radio', { name: /^On this device/ }).click();
      await expect(getButton(page, 'On this device, switch site')).toBeVisible();
      await startNewChat(page);
      await attachPhoto(page);
      sites[protocol].requestLog.length = 0;

      await askQuestion(page, 'What is this?');
      await getButton(page, 'Regenerate').click();

      await expect(getReplies(page).last()).toContainText('2/2');
      await waitForReply(page);
      expect(sites[protocol].requestLog).toEqual([]);
    });

    test('a failed upload keeps the photo for Retry', async ({ page, sites }) => {
      await openSiteChat(page, sites[protocol].code);
      await attachPhoto(page);
      sites[protocol].faults.failsUploads = true;
      await askQuestion(page, 'What is this?');
      sites[protocol].faults.failsUploads = false;
      sites[protocol].model.queueReply('A bay at dusk.');

      await getButton(page, 'Retry').click();

      await expect(getReplies(page).last()).toContainText('A bay at dusk.');
      expect(sites[protocol].content.media.size).toBe(1);
    });
  });
}

test('an Offline model in a site chat uploads no photo', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await downloadLocalModel(page);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await startNewChat(page);
  await pickModel(page, LOCAL_MODEL_NAME);
  await attachPhoto(page);

  await askQuestion(page, 'What is this?');

  expect(sites.socket.requestLog.filter((request) => request.isUpload)).toEqual([]);
});

test('a photo is stored upright, within 2,048 px', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);

  await attachPhoto(page, await createRotatedJpeg(page, { width: 4000, height: 3000 }, ''));

  const thumbnail = getButton(page, 'Attached photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1536);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 2048);
});

test('an uploaded photo has no metadata', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page, await createRotatedJpeg(page, { width: 400, height: 300 }, '51.5N'));

  await askQuestion(page, 'What is this?');

  const [upload] = sites.socket.content.media.values();
  expect(upload!.bytes.toString('latin1')).not.toMatch(/Exif|51\.5N/);
});

test('draft photos survive a relaunch', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page);

  await page.reload();

  const thumbnail = getButton(page, 'Attached photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 768);
});

test('a draft photo can be removed', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page);

  await getButton(page, 'Remove photo 1').click();

  await expect(getButton(page, 'Attached photo 1')).toBeHidden();
});

test('a fifth photo gets a message', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);

  await chooseFiles(page, Array(5).fill(PHOTO_FILE));

  await expect(page.getByText('Up to 4 photos per message')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Attached photo/ })).toHaveCount(4);
});

test('an unreadable file gets a message', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);

  await chooseFiles(page, [{ ...PHOTO_FILE, buffer: Buffer.from('not an image') }]);

  await expect(page.getByText('Couldn’t read a photo')).toBeVisible();
});

test('a model without vision is replaced before a photo is sent', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page);
  await pickModel(page, 'o1 mini');

  await getButton(page, 'Send').click();
  await expect(page.getByText('o1 mini can’t read photos.')).toBeVisible();
  await selectPickerModel(page, 'GPT-5');

  await expect(await waitForReply(page)).toContainText('GPT-5');
  expect(sites.socket.model.prompts).toMatchObject([{ photoCount: 1 }]);
});

test('a photo removed just before Send is not sent', async ({ page, sites }) => {
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page);
  await getComposer(page).fill('What is this?');

  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Send').click();

  await waitForReply(page);
  expect(sites.socket.model.prompts).toMatchObject([{ photoCount: 0 }]);
});

test('long text does not clip the thumbnails on a small phone', async ({ page, sites }) => {
  await page.setViewportSize({ width: 360, height: 568 });
  await openSiteChat(page, sites.socket.code);
  await attachPhoto(page);

  await getComposer(page).fill('Line\n'.repeat(9));

  await expect(getButton(page, 'Attached photo 1')).toBeInViewport({ ratio: 1 });
});
