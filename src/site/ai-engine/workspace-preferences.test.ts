import { ACCENTS } from '@/domain/preferences';
import { connectClient, listBodies, startSiteForEachTest } from '@dev/sites/ai-engine/test-harness';

const fixture = startSiteForEachTest();

test('accents are saved under the plugin’s keys', async () => {
  const client = await connectClient(fixture.site);

  for (const accent of ACCENTS) await client.savePreferences({ theme: 'dark', accent });

  const savedKeys = listBodies(fixture.site, 'prefs').map(({ accent }) => accent);
  expect(savedKeys).toEqual(['blue', 'brass', 'teal', 'rose', 'violet']);
});

test('saving the system theme returns the theme that the site keeps', async () => {
  const client = await connectClient(fixture.site);
  await client.savePreferences({ theme: 'light', accent: 'a1' });

  const storedPreferences = await client.savePreferences({ theme: 'system', accent: 'a3' });

  expect(storedPreferences).toEqual({ theme: 'light', accent: 'a3' });
});
