import { expect, type Page, test as base } from '@playwright/test';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../dev/preview-settings';
import { type FakeSites, startFakeSites } from '../dev/sites/start-fake-sites';

export { expect };

export const PROTOCOLS = ['socket', 'aiEngine'] as const;

/** Messages that Chromium and the browser builds of our libraries log. */
const FOREIGN_MESSAGE_PATTERNS = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /^Access to fetch at/,
  /DialogContent/,
  /^props\.pointerEvents is deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^Blocked aria-hidden on an element/,
  /^Blocked call to navigator\.vibrate/,
];

export const test = base.extend<{ sites: FakeSites; consoleProblems: string[] }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  sites: async ({}, provide) => {
    const sites = await startFakeSites();
    await provide(sites);
    await sites.close();
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error())));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        const isForeign = FOREIGN_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
        if (isProblem && !isForeign) problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** Loads `path` with the given scanner settings. Stored data stays, as after a relaunch. */
export async function launchApp(page: Page, settings: PreviewSettings, path = '/'): Promise<void> {
  await page.addInitScript(([key, json]) => localStorage.setItem(key, json), [
    PREVIEW_SETTINGS_KEY,
    JSON.stringify(settings),
  ] as const);
  await page.goto(path);
}

export async function scanCode(page: Page, payload: string): Promise<void> {
  await launchApp(page, { testCodes: [{ label: 'Test code', payload }] }, '/scan');
  await page.getByRole('button', { name: 'Test code' }).click();
}

/** Connects a site and waits for its conversation list. */
export async function connectSite(page: Page, payload: string): Promise<void> {
  await scanCode(page, payload);
  await expect(page.getByRole('button', { name: /switch site$/ })).toBeVisible();
  await expect(page).toHaveURL('/');
}
