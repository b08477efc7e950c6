/** `npm run dev`: starts the fake sites and the browser preview. */
import { once } from 'node:events';

import { runExpo } from './preview-server';
import type { PreviewSettings } from './preview-settings';
import { startFakeSites } from './sites/start-fake-sites';

const PREVIEW_PORT = Number(process.env.PORT ?? 8081);
/** The sites keep their ports, so that the preview's stored connections survive a restart. */
const SITE_PORT_OFFSET = 10;

async function startPreview(): Promise<void> {
  const sites = await startFakeSites({ basePort: PREVIEW_PORT + SITE_PORT_OFFSET });
  const settings: PreviewSettings = { testCodes: sites.testCodes };

  console.log(`\nPreview  http://localhost:${PREVIEW_PORT}`);
  console.log(`Gallery  http://localhost:${PREVIEW_PORT}/gallery`);
  console.log('\nTest codes, which the scanner offers with one tap:');
  for (const { label, payload } of sites.testCodes) console.log(`  ${label}\n    ${payload}`);
  console.log('\nPrompts to try are listed in dev/sites/README.md.\n');

  const expo = runExpo(['start', '--web', '--port', String(PREVIEW_PORT)], {
    EXPO_PUBLIC_PREVIEW_SETTINGS: JSON.stringify(settings),
  });
  process.on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  await sites.close();
  process.exitCode = expo.exitCode ?? 0;
}

void startPreview();
