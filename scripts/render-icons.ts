/** Renders the icons and splash images in assets/ from assets/logo.svg. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../dev/chromium';
import { createColors } from '../src/theme/colors';

const IMAGE_SIZE = 1024;
const light = createColors('light', 'a1');
const dark = createColors('dark', 'a1');

interface LogoImage {
  name: string;
  color: string;
  /** Transparent when omitted. */
  background?: string;
  /** The logo's width as a fraction of `IMAGE_SIZE`. */
  scale: number;
}

/** Android masks an adaptive icon and a splash image to a circle, which these scales fit. */
const IMAGES: LogoImage[] = [
  { name: 'icon', color: light.textPrimary, background: light.backgroundPrimary, scale: 0.66 },
  { name: 'icon-dark', color: dark.textPrimary, background: dark.backgroundPrimary, scale: 0.66 },
  { name: 'adaptive-icon', color: light.textPrimary, scale: 0.44 },
  { name: 'splash', color: light.textPrimary, scale: 1 },
  { name: 'splash-dark', color: dark.textPrimary, scale: 1 },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, color, background = 'transparent', scale } of IMAGES) {
    await page.setContent(`
      <style>
        body { background: ${background}; display: grid; height: 100vh; margin: 0; }
        svg { color: ${color}; margin: auto; width: ${scale * IMAGE_SIZE}px; }
      </style>
      ${logo}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
