import {
  askQuestion,
  editLastQuestion,
  getButton,
  getComposer,
  getModelButton,
  getQuestions,
  getReplies,
  pickModel,
  sendMessage,
  startNewChat,
  waitForReply,
} from './chat-actions';
import { connectSite, expect, PROTOCOLS, test } from './fixtures';

const QUESTION = 'Name the winter menu';

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test.beforeEach(async ({ page, sites }) => {
      await connectSite(page, sites[protocol].code);
      await startNewChat(page);
    });

    test('acceptance 5: a reopened chat keeps the model that it was switched to', async ({
      page,
    }) => {
      await askQuestion(page, QUESTION);
      await pickModel(page, 'Gemini Flash');
      await getButton(page, 'Back').click();
      await page.getByRole('button', { name: QUESTION }).click();

      await getModelButton(page).click();

      await expect(page.getByRole('radio', { name: /^Gemini Flash/ })).toBeChecked();
    });

    test('a reply shows its text while it streams', async ({ page, sites }) => {
      const releaseReply = sites[protocol].model.queueHeldReply('First part', ' and the rest.');

      await sendMessage(page, QUESTION);

      await expect(getReplies(page)).toHaveText('First part');
      releaseReply();
      await expect(await waitForReply(page)).toContainText('First part and the rest.');
    });

    test('Stop keeps the partial text and ignores later deltas', async ({ page, sites }) => {
      const releaseReply = sites[protocol].model.queueHeldReply('First part', ' and the rest.');
      await sendMessage(page, QUESTION);
      await expect(getReplies(page)).toHaveText('First part');

      await getButton(page, 'Stop').click();
      await waitForReply(page);
      releaseReply();
      await page.reload();

      await expect(getReplies(page)).toContainText('First part');
      await expect(getReplies(page)).toContainText('Stopped');
      await expect(getReplies(page)).not.toContainText('the rest');
    });

    test('an edit makes a sibling, and the switcher returns to the original', async ({
      page,
      sites,
    }) => {
      sites[protocol].model.queueReply('Winter reply.');
      sites[protocol].model.queueReply('Spring reply.');
      await askQuestion(page, QUESTION);

      await editLastQuestion(page, 'Name the spring menu');

      await expect(await waitForReply(page)).toContainText('Spring reply.');
      await expect(getQuestions(page)).toContainText('2/2');
      await getButton(page, 'Previous version').click();
      await expect(getQuestions(page)).toContainText(`${QUESTION}1/2`);
      await expect(getReplies(page)).toContainText('Winter reply.');
    });

    test('Regenerate makes a sibling reply', async ({ page, sites }) => {
      sites[protocol].model.queueReply('First attempt.');
      sites[protocol].model.queueReply('Second attempt.');
      await askQuestion(page, QUESTION);

      await getButton(page, 'Regenerate').click();

      await expect(getReplies(page)).toContainText('Second attempt.2/2');
      await getButton(page, 'Previous version').click();
      await expect(getReplies(page)).toContainText('First attempt.1/2');
    });

    test('Branch copies the path up to a message into a new chat', async ({ page, sites }) => {
      sites[protocol].model.queueReply('First reply.');
      await askQuestion(page, QUESTION);
      await askQuestion(page, 'And a second question');

      await getReplies(page).first().getByText('First reply.').click({ delay: 800 });
      await getButton(getReplies(page).first(), 'Branch').click();

      await expect(getQuestions(page)).toHaveCount(1);
      await askQuestion(page, 'Another direction');
      expect(sites[protocol].model.prompts.at(-1)?.messages.map(({ text }) => text)).toEqual([
        QUESTION,
        'First reply.',
        'Another direction',
      ]);
      await getButton(page, 'Back').click();
      await expect(getQuestions(page).last()).toContainText('And a second question');
    });

    test('a reply continues after the user leaves the chat', async ({ page, sites }) => {
      const releaseReply = sites[protocol].model.queueHeldReply('First part', ' and the rest.');
      await sendMessage(page, QUESTION);
      await expect(getReplies(page)).toHaveText('First part');

      await getButton(page, 'Back').click();
      await expect(getComposer(page)).toBeHidden();
      releaseReply();
      await page.getByRole('button', { name: QUESTION }).click();

      await expect(await waitForReply(page)).toContainText('First part and the rest.');
    });
  });
}

test.describe('either protocol', () => {
  test.beforeEach(async ({ page, sites }) => {
    await connectSite(page, sites.socket.code);
    await startNewChat(page);
    await askQuestion(page, QUESTION);
  });

  test('a chat that was branched at a question offers to answer it', async ({ page, sites }) => {
    sites.socket.model.queueReply('A new direction.');
    await getButton(getQuestions(page), 'Branch').click();

    await getButton(page, 'Get a reply').click();

    await expect(getReplies(page)).toContainText('A new direction.');
  });

  test('Delete in the header menu returns to the list', async ({ page }) => {
    await getButton(page, 'Chat options').click();
    await getButton(page, 'Delete').click();

    await page
      .getByRole('dialog')
      .filter({ hasText: 'Cancel' })
      .getByRole('button', { name: /^Delete/ })
      .click();

    await expect(page.getByText('No conversations yet')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  test('rotating to a tablet’s width keeps the draft and the stream', async ({ page, sites }) => {
    const releaseReply = sites.socket.model.queueHeldReply('First part', ' and the rest.');
    await sendMessage(page, 'A second question');
    await getComposer(page).fill('Half a thought');

    await page.setViewportSize({ width: 1180, height: 820 });
    releaseReply();

    await expect(await waitForReply(page)).toContainText('First part and the rest.');
    await expect(getComposer(page)).toHaveValue('Half a thought');
  });
});
