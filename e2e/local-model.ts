import { expect, type Page } from '@playwright/test';

/** The smallest model of the catalog. It reads photos. */
export const LOCAL_MODEL_NAME = 'LFM2.5 VL 450M';

/** Opens the Models tab and waits until `name` is ready. The page stays on that tab. */
export async function downloadLocalModel(page: Page, name = LOCAL_MODEL_NAME): Promise<void> {
  await page.goto('/models');
  await page.getByRole('button', { name: `Download ${name}` }).click();
  await expect(page.getByRole('button', { name: `Options for ${name}` })).toBeVisible({
    timeout: 60_000,
  });
}
