/** `npm run screenshots -- [id pattern] [--width 390] [--scheme dark] [--text-scale 2]` */
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../chromium';
import { servePreview } from '../preview-server';
import { openGallery, openStory, scaleText } from './gallery-page';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string' },
    scheme: { type: 'string' },
    'text-scale': { type: 'string' },
  },
});

async function takeScreenshots(): Promise<void> {
  const viewports = VIEWPORTS.filter(({ width }) => width === Number(options.width ?? width));
  const schemes = COLOR_SCHEMES.filter((scheme) => scheme === (options.scheme ?? scheme));
  const textScale = options['text-scale'];
  const preview = await servePreview();
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2, reducedMotion: 'reduce' });
  page.on('pageerror', (error) => console.error(error));
  const storyIds = (await openGallery(page, preview.url)).filter((id) =>
    id.match(positionals[0] ?? ''),
  );

  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      const directory = `screenshots/${viewport.width}-${colorScheme}${textScale ? '-large-text' : ''}`;
      for (const storyId of storyIds) {
        await openStory(page, storyId);
        if (textScale) await scaleText(page, Number(textScale));
        await page.screenshot({ path: `${directory}/${storyId}.png` });
      }
      console.log(`${directory}: ${storyIds.length} screenshots`);
    }
  }
  await browser.close();
  preview.close();
}

void takeScreenshots();
