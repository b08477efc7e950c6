import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { toFailure } from '@/domain/failure';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useCatalog, useIsOnline, useSite } from '@/runtime/site-hooks';

import { ExtensionsView } from './ExtensionsView';

export function ExtensionsScreen(): ReactNode {
  const { sites } = useRuntime();
  const router = useRouter();
  const scope = useActiveScope();
  const site = useSite(scope);
  const catalog = useCatalog(scope);
  const isOnline = useIsOnline();
  const syncFailure = useStore(sites.syncFailures, (failures) => failures[scope]);
  // The registry records a failed refresh in `syncFailures`.
  const refresh = useMutation({ mutationFn: sites.syncSite });

  return (
    <ExtensionsView
      catalog={catalog.data}
      failure={catalog.isError ? toFailure(catalog.error) : syncFailure}
      isOnline={isOnline}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.mutate(scope)}
      onRescan={() => router.navigate('/scan')}
      siteLabel={site?.label ?? 'your site'}
    />
  );
}
