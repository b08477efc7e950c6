import type { Locator, Page } from '@playwright/test';

import { expect, launchApp, test } from './fixtures';
import { downloadLocalModel, LOCAL_MODEL_NAME } from './local-model';

const GREETING_END = /What can I help you with\?/;
const DOWNLOAD_TIMEOUT = { timeout: 60_000 };

const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

/** Every connection that the page opens. `blob:` and `data:` URLs are the preview's local files. */
function recordRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('websocket', (socket) => urls.push(socket.url()));
  page.context().on('request', (request) => {
    if (request.url().startsWith('http')) urls.push(request.url());
  });
  return urls;
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

async function setAddress(page: Page, address: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await getButton(page, 'Save').click();
}

async function readPercentage(page: Page): Promise<number> {
  return Number(
    await page.getByRole('progressbar', { name: /download$/ }).getAttribute('aria-valuenow'),
  );
}

test('acceptance 4: with no site and the network off, a reply streams with zero requests', async ({
  page,
  context,
}) => {
  await downloadLocalModel(page);
  await page.goto('/');
  await expect(getButton(page, 'New chat').first()).toBeVisible();
  await context.setOffline(true);
  const requests = recordRequests(page);

  await getButton(page, 'New chat').first().click();
  await sendMessage(page, 'hello');

  await page.waitForFunction(() => {
    const { innerText } = document.body;
    return innerText.includes('Hello! I’m') && !innerText.includes('help you with?');
  });
  await expect(page.getByText(GREETING_END)).toBeVisible();
  expect(requests).toEqual([]);
});

test('from launch to a first reply, a device with no site requests nothing but the app itself', async ({
  page,
  baseURL,
}) => {
  const requests = recordRequests(page);
  await page.goto('/');

  await getButton(page, 'Use on this device').click();
  await getButton(page, /^Get Qwen3\.5 0\.8B/).click();
  await getButton(page, 'Start a chat').click(DOWNLOAD_TIMEOUT);
  await sendMessage(page, 'hello');

  await expect(page.getByText(GREETING_END)).toBeVisible();
  expect(requests.filter((url) => new URL(url).host !== new URL(baseURL!).host)).toEqual([]);
});

test('a remote image in a device reply is a placeholder and makes no request', async ({ page }) => {
  await downloadLocalModel(page);
  await getButton(page, 'Start a chat').click();
  const requests = recordRequests(page);

  await sendMessage(page, 'Show me a chart');

  await expect(page.getByText(/images\.example/)).toBeVisible();
  expect(requests).toEqual([]);
});

test('a paused download resumes from the same point after a relaunch', async ({ page }) => {
  await page.goto('/models');
  await getButton(page, 'Download Qwen3.5 2B').click();
  await expect(page.getByText(/^About .* left$/)).toBeVisible();
  await getButton(page, 'Pause Qwen3.5 2B').click();
  await expect(page.getByText('Paused')).toBeVisible();
  const pausedPercentage = await readPercentage(page);

  await page.reload();
  expect(await readPercentage(page)).toBe(pausedPercentage);
  await getButton(page, 'Resume Qwen3.5 2B').click();

  await expect(page.getByText(/^(Downloading…|About .* left)$/)).toBeVisible();
  expect(await readPercentage(page)).toBeGreaterThanOrEqual(pausedPercentage);
});

test('a download that ends with the process offers Resume', async ({ page }) => {
  await page.goto('/models');
  await getButton(page, 'Download Qwen3.5 2B').click();
  await expect(getButton(page, 'Pause Qwen3.5 2B')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Resume Qwen3.5 2B')).toBeEnabled();
});

test('cancelling asks first and returns the model to the available ones', async ({ page }) => {
  await page.goto('/models');
  await getButton(page, 'Download Qwen3.5 2B').click();

  await getButton(page, 'Cancel Qwen3.5 2B').click();
  await getButton(page, 'Cancel download').click();

  await expect(getButton(page, 'Download Qwen3.5 2B')).toBeVisible();
});

test('Settings counts a downloaded model in the storage use', async ({ page }) => {
  await downloadLocalModel(page);

  await page.goto('/settings');

  await expect(page.getByText(/Models\s332\sMB/)).toBeVisible();
});

test('deleting asks first and names what is lost', async ({ page }) => {
  await downloadLocalModel(page);

  await getButton(page, `Options for ${LOCAL_MODEL_NAME}`).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/This frees 332 MB/)).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, `Download ${LOCAL_MODEL_NAME}`)).toBeVisible();
});

test('a login page fails with its cause, and Retry succeeds at a new address', async ({ page }) => {
  await page.goto('/models');
  await getButton(page, /^Download address/).click();
  await setAddress(page, 'example.com/login');
  await getButton(page, `Download ${LOCAL_MODEL_NAME}`).click();
  await expect(page.getByText('Not a model file')).toBeVisible();

  await getButton(page, 'Change address').click();
  await setAddress(page, 'example.com/models');
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Start a chat')).toBeVisible(DOWNLOAD_TIMEOUT);
});

test('an HTTP address is refused beside the field', async ({ page }) => {
  await page.goto('/models');
  await getButton(page, /^Download address/).click();

  await setAddress(page, 'http://example.com/models');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('only over HTTPS');
});

test('with no address, an imported file leads to a first reply', async ({ page }) => {
  await launchApp(page, { testCodes: [] }, '/models?modelAddress=none');

  await getButton(page, 'Import a file').click();
  await expect(page.getByRole('heading', { name: 'Qwen3 1.7B is ready' })).toBeVisible();
  await getButton(page, 'Start a chat').click();
  await sendMessage(page, 'hello');

  await expect(page.getByText(GREETING_END)).toBeVisible();
});
