import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './chat-actions';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function selectMenuItem(page: Page, title: string): Promise<void> {
  return page.getByRole('dialog').getByText(title, { exact: true }).click();
}

export function openSiteSwitcher(page: Page): Promise<void> {
  return page.getByRole('button', { name: /switch site$/ }).click();
}

/** `label` is a site's name or "On this device". */
export async function switchSite(page: Page, label: string): Promise<void> {
  await openSiteSwitcher(page);
  await selectMenuItem(page, label);
  await expect(getButton(page, `${label}, switch site`)).toBeVisible();
}

/** Delivers both taps before the next screen or sheet can cover `control`. */
export function doubleTap(control: Locator): Promise<void> {
  return control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}
