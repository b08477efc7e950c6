import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readCatalog, type StoredCatalog } from '@/db/site-catalog';
import { listSites } from '@/db/sites';
import type { Scope } from '@/domain/scope';
import type { Site } from '@/domain/site';

import { createQueryKey } from './query-client';
import { useRuntime } from './runtime-context';

export function useActiveScope(): Scope {
  return useStore(useRuntime().sites.activeScope, (state) => state.scope);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().services.network, (state) => state.isOnline);
}

export function useSites(): UseQueryResult<Site[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: createQueryKey(['sites'], 'sites'),
    queryFn: () => listSites(database),
  });
}

/** Null for the device scope, and until the sites have loaded. */
export function useSite(scope: Scope): Site | null {
  return useSites().data?.find((site) => site.id === scope) ?? null;
}

export function useCatalog(scope: Scope): UseQueryResult<StoredCatalog> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: createQueryKey(['siteCatalog'], 'catalog', scope),
    queryFn: () => readCatalog(database, scope),
  });
}
