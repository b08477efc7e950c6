import type { Site } from '@/domain/site';

import type { Runtime } from './create-runtime';

/** Deletes everything that belongs to a site. The site goes last, so a failure can be retried. */
export async function removeSite(runtime: Runtime, site: Site): Promise<{ isRevoked: boolean }> {
  await runtime.generation.deleteScope(site.id);
  await runtime.preferences.forgetScope(site.id);
  return runtime.sites.disconnectSite(site);
}
