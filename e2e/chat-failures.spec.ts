import {
  askQuestion,
  getButton,
  getComposer,
  getModelButton,
  getReplies,
  pickModel,
  selectPickerModel,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';
import { downloadLocalModel, LOCAL_MODEL_NAME } from './local-model';
import { executeSql, seedDatabase } from './preview-database';

const QUESTION = 'Name the winter menu';

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test.beforeEach(async ({ page, sites }) => {
      await connectSite(page, sites[protocol].code);
      await startNewChat(page);
    });

    test('a message sent offline is not queued, and Retry sends it', async ({
      page,
      context,
      sites,
    }) => {
      const { model } = sites[protocol];
      model.queueReply('Back online.');
      await context.setOffline(true);
      await expect(getModelButton(page)).toContainText('· Offline');

      await expect(await askQuestion(page, QUESTION)).toContainText('You’re offline');
      await context.setOffline(false);
      await expect(getModelButton(page)).not.toContainText('Offline');
      await getButton(page, 'Retry').click();

      await expect(getReplies(page)).toContainText('Back online.');
      expect(model.prompts).toHaveLength(1);
    });

    test('a relaunch during a reply keeps its text and offers Retry', async ({ page, sites }) => {
      sites[protocol].model.queueHeldReply('First part');
      await sendMessage(page, QUESTION);
      await expect
        .poll(() => executeSql(page, "SELECT text FROM messages WHERE role = 'assistant'"))
        .toEqual([['First part']]);

      await page.reload();

      const reply = await waitForReply(page);
      await expect(reply).toContainText('First part');
      await expect(getButton(reply, 'Retry')).toBeVisible();
    });

    test('a dropped connection keeps the partial text, and Retry answers', async ({
      page,
      sites,
    }) => {
      const site = sites[protocol];
      site.model.queueHeldReply('First part');
      site.model.queueReply('A whole reply.');
      await sendMessage(page, QUESTION);
      await expect(getReplies(page)).toHaveText('First part');

      site.dropConnections();

      await expect(await waitForReply(page)).toContainText('First partConnection lost');
      await getButton(page, 'Retry').click();
      await expect(getReplies(page)).toContainText('A whole reply.');
    });

    test('a refusal shows the reason and Retry', async ({ page, sites }) => {
      sites[protocol].model.queueReply({ type: 'refusal', message: 'The provider declined.' });

      const reply = await askQuestion(page, QUESTION);

      await expect(reply.getByRole('alert')).toContainText('The provider declined.');
      await expect(getButton(reply, 'Retry')).toBeVisible();
    });

    test('a revoked credential leads to the scanner', async ({ page, sites }) => {
      sites[protocol].revokeCredentials();

      await askQuestion(page, QUESTION);

      await expect(getButton(page, 'Scan a new code to reconnect your site')).toBeVisible();
      await getButton(page, 'Scan again').click();
      await expect(page).toHaveURL('/scan');
    });
  });
}

test.describe('either protocol', () => {
  test.beforeEach(({ page, sites }) => connectSite(page, sites.socket.code));

  test('a message over 32,000 characters is explained and kept', async ({ page }) => {
    const text = 'a'.repeat(32_001);
    await startNewChat(page);

    await getComposer(page).fill(text);

    await expect(page.getByRole('alert')).toContainText('the limit is 32,000');
    await expect(getButton(page, 'Send')).toBeDisabled();
    await expect(getComposer(page)).toHaveValue(text);
  });

  test('the picker disables server models while offline', async ({ page, context }) => {
    await startNewChat(page);
    await context.setOffline(true);

    await getModelButton(page).click();

    await expect(page.getByRole('radio', { name: 'GPT-5, Offline' })).toBeDisabled();
  });

  test('the offline error offers a ready on-device model', async ({ page, context }) => {
    await downloadLocalModel(page);
    await page.goto('/');
    await startNewChat(page);
    await context.setOffline(true);
    await askQuestion(page, QUESTION);

    await getButton(page, `Use ${LOCAL_MODEL_NAME}`).click();

    await expect(getReplies(page)).toContainText(`2/2${LOCAL_MODEL_NAME}`);
    await expect(page.getByText('Stays on this device')).toBeVisible();
  });

  test('regenerating an on-device turn offers only on-device models', async ({ page }) => {
    await downloadLocalModel(page);
    await page.goto('/');
    await startNewChat(page);
    await pickModel(page, LOCAL_MODEL_NAME);
    await askQuestion(page, QUESTION);
    await pickModel(page, 'GPT-5');

    await getButton(page, 'Regenerate').click();

    await expect(page.getByRole('radio')).toHaveText([LOCAL_MODEL_NAME]);
  });

  test('a chat whose model is gone shows the banner until another is picked', async ({ page }) => {
    const banner = getButton(page, 'Model unavailable — pick another');
    await startNewChat(page);
    await askQuestion(page, QUESTION);
    await seedDatabase(page, () =>
      executeSql(page, `UPDATE conversations SET model_ref = '{"kind":"server","id":"gone"}'`),
    );

    await banner.click();
    await selectPickerModel(page, 'GPT-5');

    await expect(getModelButton(page)).toContainText('GPT-5');
    await expect(banner).toBeHidden();
  });
});
