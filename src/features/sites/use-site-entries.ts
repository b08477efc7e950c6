import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useIsOnline, useSites } from '@/runtime/site-hooks';

import { getSiteStatus } from './site-status';
import type { SiteEntry } from './SitesView';

/** Syncs every site on mount and on reconnection, because a status is the latest sync's outcome. */
export function useSiteEntries(): SiteEntry[] | undefined {
  const registry = useRuntime().sites;
  const sites = useSites().data;
  const activeScope = useActiveScope();
  const isOnline = useIsOnline();
  const syncFailures = useStore(registry.syncFailures);
  const syncs = useQueries({
    queries: (sites ?? []).map((site) => ({
      queryKey: createQueryKey([], 'siteSync', site.id),
      queryFn: () => registry.syncSite(site.id).then(() => null),
      enabled: isOnline,
      staleTime: 0,
    })),
  });

  return sites?.map((site, index) => ({
    site,
    status: getSiteStatus(site, {
      isOnline,
      isSyncing: syncs[index]?.isFetching,
      syncFailure: syncFailures[site.id],
    }),
    isActive: site.id === activeScope,
  }));
}
