import type { Page } from '@playwright/test';

/** Opens the gallery and returns the id of every story. */
export async function openGallery(page: Page, previewUrl: string): Promise<string[]> {
  await page.goto(`${previewUrl}/gallery`, { timeout: 180_000 });
  const rows = page.getByTestId('story-index').getByRole('button');
  await rows.first().waitFor();
  return rows.allTextContents();
}

export async function openStory(page: Page, storyId: string): Promise<void> {
  await page.keyboard.press('Escape');
  await page.getByTestId('story-index').getByText(storyId, { exact: true }).dispatchEvent('click');
  await page.getByTestId('story').waitFor();
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map((image) => image.decode()),
    ]),
  );
  // A list measures its rows on one frame and positions them on the next.
  await page.waitForTimeout(200);
}

/** Imitates the system's text size setting, which react-native-web ignores. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea');
    const metrics = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of metrics) {
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, factor);
}
