import type { Page } from '@playwright/test';

import { getButton } from './chat-actions';
import { expect, launchApp, PROTOCOLS, scanCode, test } from './fixtures';

async function expectNoSavedSite(page: Page) {
  await page.goto('/sites');
  await expect(page.getByText('No sites yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('secure-store');
}

for (const protocol of PROTOCOLS) {
  test.describe(protocol, () => {
    test('acceptance 1: a valid code connects the site', async ({ page, sites }) => {
      await launchApp(page, { testCodes: [{ label: 'Site', payload: sites[protocol].code }] });

      await getButton(page, 'Connect a site').click();
      await getButton(page, 'Site').click();

      await expect(getButton(page, 'Harbor Bakery, switch site')).toBeVisible();
      await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
    });

    test('acceptance 2: a non-administrator is rejected', async ({ page, sites }) => {
      await scanCode(page, sites[protocol].failingCodes.nonAdministrator);

      await expect(page.getByRole('alert')).toContainText('Account is not an administrator');
      await expectNoSavedSite(page);
    });

    test('acceptance 3: WordPress 5.9 is rejected', async ({ page, sites }) => {
      await scanCode(page, sites[protocol].failingCodes.oldWordPress);

      await expect(page.getByRole('alert')).toContainText('Plugin missing or older than required');
      await expect(page.getByRole('alert')).toContainText(/5\.9.*6\.0/);
      await expectNoSavedSite(page);
    });

    test('an unreachable site connects on a second scan', async ({ page, sites }) => {
      sites[protocol].faults.isUnreachable = true;
      await scanCode(page, sites[protocol].code);
      await expect(page.getByRole('alert')).toContainText('Site unreachable');
      sites[protocol].faults.isUnreachable = false;

      await getButton(page, 'Scan again').click();
      await getButton(page, 'Test code').click();

      await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
    });
  });
}

test('a pasted code connects when the camera is denied', async ({ page, sites }) => {
  await launchApp(page, { permission: 'denied' }, '/scan');
  await page.evaluate((code) => navigator.clipboard.writeText(`${code}\n`), sites.socket.code);

  await getButton(page, 'Paste').click();
  await expect(page.getByLabel('Site address')).toHaveValue(sites.socket.url);
  await getButton(page, 'Connect').click();

  await expect(getButton(page, 'Harbor Bakery, switch site')).toBeVisible();
});

test('a plain HTTP address is refused and the form keeps its text', async ({ page }) => {
  await launchApp(page, { permission: 'denied' }, '/scan');
  await page.getByLabel('Site address').fill('http://site.example');
  await page.getByLabel('Connection code').fill('secret');

  await getButton(page, 'Connect').click();

  await expect(page.getByRole('alert')).toContainText('only over HTTPS');
  await expect(page.getByLabel('Connection code')).toHaveValue('secret');
});
