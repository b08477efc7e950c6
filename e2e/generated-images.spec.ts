import type { Page } from '@playwright/test';

import {
  askQuestion,
  getButton,
  getReplies,
  selectPickerModel,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';

const IMAGE_WIDTH = 768;

/** The default model cannot create images, so the chip offers those that can. */
async function openImageChat(page: Page, code: string) {
  await connectSite(page, code);
  await startNewChat(page);
  await page.getByRole('switch', { name: 'Image' }).click();
  await selectPickerModel(page, 'GPT-5');
  await expect(page.getByRole('switch', { name: 'Image' })).toBeChecked();
}

async function generateImage(page: Page, code: string) {
  await openImageChat(page, code);
  await askQuestion(page, 'The bay at dusk');
}

function getGeneratedImage(page: Page) {
  return getButton(page, 'Generated image').locator('img');
}

for (const protocol of PROTOCOLS) {
  test(`a generated image outlives the copy on the ${protocol} site`, async ({ page, sites }) => {
    await generateImage(page, sites[protocol].code);

    sites[protocol].faults.isUnreachable = true;
    await page.reload();

    await expect(getGeneratedImage(page)).toHaveJSProperty('naturalWidth', IMAGE_WIDTH);
  });

  test(`Stop ends an image request to the ${protocol} site`, async ({ page, sites }) => {
    const { model } = sites[protocol];
    await openImageChat(page, sites[protocol].code);
    model.queueReply({ type: 'pause' }, { type: 'image' });
    await sendMessage(page, 'The bay at dusk');
    await expect(page.getByRole('progressbar', { name: 'Creating image' })).toBeVisible();
    await expect.poll(() => model.prompts).toHaveLength(1);

    await getButton(page, 'Stop').click();

    const reply = await waitForReply(page);
    await expect(reply).toContainText('Stopped');
    await expect(reply.getByRole('progressbar')).toBeHidden();
    await expect(getGeneratedImage(page)).toBeHidden();
  });
}

test('regenerating an image makes a second one', async ({ page, sites }) => {
  await generateImage(page, sites.socket.code);
  const firstUri = await getGeneratedImage(page).getAttribute('src');

  await getButton(page, 'Regenerate').click();

  await expect(getReplies(page).last()).toContainText('2/2');
  await expect(getGeneratedImage(page)).not.toHaveAttribute('src', firstUri!);
});

test('an image opens full screen and can be shared', async ({ page, sites }) => {
  await generateImage(page, sites.socket.code);

  await getButton(page, 'Generated image').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  await expect(page.getByRole('img', { name: 'Full-screen image' })).toBeVisible();
  expect((await download).suggestedFilename()).toMatch(/\.(png|jpe?g)$/);
});
