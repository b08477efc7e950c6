/** `npm run dev`: starts the fake sites and the browser preview. */
import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { runExpo } from './preview-server';
import { startFakeSites } from './sites/start-fake-sites';

const PREVIEW_PORT = Number(process.env.PORT ?? 8081);
const TEST_CODES_PORT = PREVIEW_PORT + 9;
/** The sites keep their ports, so that the preview's stored connections survive a restart. */
const FIRST_SITE_PORT = PREVIEW_PORT + 10;

async function startPreview(): Promise<void> {
  const sites = await startFakeSites({ basePort: FIRST_SITE_PORT });
  express()
    .use(cors())
    .get('/', (_request, response) => void response.json(sites.testCodes))
    .listen(TEST_CODES_PORT, '127.0.0.1');

  console.log(`\nPreview  http://localhost:${PREVIEW_PORT}`);
  console.log(`Gallery  http://localhost:${PREVIEW_PORT}/gallery`);
  console.log('\nTest codes, which the scanner offers with one tap:');
  for (const { label, payload } of sites.testCodes) console.log(`  ${label}\n    ${payload}`);
  console.log('\nPrompts to try are listed in dev/sites/README.md.\n');

  const expo = runExpo(['start', '--web', '--port', String(PREVIEW_PORT)], {
    EXPO_PUBLIC_TEST_CODES_URL: `http://127.0.0.1:${TEST_CODES_PORT}`,
  });
  process.on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  process.exit(expo.exitCode ?? 0);
}

void startPreview();
