import { useEffect } from 'react';
import { AppState } from 'react-native';

import { DEVICE_SCOPE } from '@/domain/scope';

import { useRuntime } from './runtime-context';
import { useActiveScope, useIsOnline } from './site-hooks';

/** Syncs the active site at launch, on a switch, on reconnection and on return to the app. */
export function useActiveSiteSync(): void {
  const { sites } = useRuntime();
  const scope = useActiveScope();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (scope === DEVICE_SCOPE || !isOnline) return;
    // The registry keeps the failure, and the Sites screen shows it.
    const syncSite = (): void => void sites.syncSite(scope).catch(() => undefined);
    syncSite();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncSite();
    });
    return () => subscription.remove();
  }, [sites, scope, isOnline]);
}
