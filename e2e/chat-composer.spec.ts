import {
  askQuestion,
  getButton,
  getComposer,
  getModelButton,
  getReplies,
  pickModel,
  selectPickerModel,
  startNewChat,
} from './chat-actions';
import { connectSite, expect, test } from './fixtures';
import { executeSql } from './preview-database';

const QUESTION = 'Name the winter menu';
const DRAFT = 'Half a thought';

test.beforeEach(async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);
  await startNewChat(page);
});

test('an untouched new chat stores nothing', async ({ page }) => {
  await getButton(page, 'Back').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(await executeSql(page, 'SELECT key FROM drafts')).toEqual([]);
});

test('a draft is kept when the user leaves at once', async ({ page }) => {
  await askQuestion(page, QUESTION);
  await getComposer(page).fill(DRAFT);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: QUESTION }).click();

  await expect(getComposer(page)).toHaveValue(DRAFT);
});

test('the draft of a new chat survives a relaunch', async ({ page }) => {
  await getComposer(page).fill(DRAFT);
  await expect.poll(() => executeSql(page, 'SELECT text FROM drafts')).toEqual([[DRAFT]]);

  await page.goto('/');
  await startNewChat(page);

  await expect(getComposer(page)).toHaveValue(DRAFT);
});

test('a sent message leaves no draft', async ({ page }) => {
  await askQuestion(page, QUESTION);

  await getButton(page, 'Back').click();
  await startNewChat(page);

  await expect(getComposer(page)).toHaveValue('');
  expect(await executeSql(page, 'SELECT text FROM drafts')).toEqual([]);
});

test('the field stops growing at six lines', async ({ page }) => {
  const measureHeight = async (lineCount: number): Promise<number> => {
    await getComposer(page).fill(Array(lineCount).fill('Line').join('\n'));
    return (await getComposer(page).boundingBox())!.height;
  };

  const sixLineHeight = await measureHeight(6);

  expect(await measureHeight(5)).toBeLessThan(sixLineHeight);
  expect(await measureHeight(20)).toBe(sixLineHeight);
});

test('Image mode offers only the models that make images', async ({ page }) => {
  await page.getByRole('switch', { name: 'Image' }).click();

  await expect(page.getByRole('radio')).toHaveText(['Gemini Flash', 'GPT-5']);
  await selectPickerModel(page, 'GPT-5');
  await expect(page.getByRole('switch', { name: 'Image' })).toBeChecked();
});

test('the Site tools chip says why a model cannot use tools', async ({ page }) => {
  await pickModel(page, 'o1 mini');

  await page.getByRole('switch', { name: 'Site tools' }).click();

  await expect(page.getByRole('dialog')).toContainText('o1 mini can’t use tools');
});

test('a reply can be regenerated with another model', async ({ page, sites }) => {
  await askQuestion(page, QUESTION);

  await page.getByRole('button', { name: 'Try another model' }).click();
  await selectPickerModel(page, 'GPT-5');

  await expect(getReplies(page)).toContainText('2/2GPT-5');
  expect(sites.socket.model.prompts.at(-1)?.modelId).toBe('gpt-5');
});

test('Copy puts a reply’s Markdown on the clipboard', async ({ page, sites }) => {
  sites.socket.model.queueReply('A **bold** reply.');
  const reply = await askQuestion(page, QUESTION);

  await getButton(reply, 'Copy').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('A **bold** reply.');
});

test('“Get more models” opens the model library', async ({ page }) => {
  await getModelButton(page).click();

  await getButton(page, 'Get more models').click();

  await expect(page).toHaveURL('/models');
});

test('“Get more models” also works in Settings', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Default model/ }).click();

  await getButton(page, 'Get more models').click();

  await expect(page).toHaveURL('/models');
});
