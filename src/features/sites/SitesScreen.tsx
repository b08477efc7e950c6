import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { type MenuItem, showMenu } from '@/components/sheet/menu-sheet';
import { showFailure } from '@/components/ui/toast';
import { listSites } from '@/db/sites';
import { formatSiteAddress, type Site } from '@/domain/site';
import { useGoBack } from '@/features/navigation/use-go-back';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useIsOnline, useSites } from '@/runtime/site-hooks';

import { confirmSiteRemoval, promptSiteRename } from './site-actions';
import { getSiteStatus } from './site-status';
import { type SiteEntry, SitesView } from './SitesView';

export function SitesScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const goBack = useGoBack();
  const activeScope = useActiveScope();
  const isOnline = useIsOnline();
  const syncFailures = useStore(runtime.sites.syncFailures);
  const entries = useSites().data?.map((site) => ({
    site,
    status: getSiteStatus(site, isOnline, syncFailures[site.id]),
    isActive: site.id === activeScope,
  }));

  // Each site's status is the outcome of its latest sync.
  useEffect(() => {
    if (!isOnline) return;
    listSites(runtime.database)
      .then((sites) => Promise.allSettled(sites.map((site) => runtime.sites.syncSite(site.id))))
      .catch(showFailure);
  }, [runtime, isOnline]);

  const openScanner = (): void => router.push('/scan');

  function activateSite(site: Site): void {
    playHaptic('selection');
    runtime.sites.setActiveScope(site.id).catch(showFailure);
  }

  function showOptions({ site, status, isActive }: SiteEntry): void {
    const items: MenuItem[] = [
      { title: 'Rename', icon: Pencil, onSelect: () => promptSiteRename(runtime, site) },
      {
        title: 'Reconnect',
        subtitle: 'Scan a new code and keep your chats',
        icon: ScanLine,
        onSelect: openScanner,
      },
      {
        title: 'Remove',
        icon: Trash2,
        color: 'danger',
        onSelect: () => confirmSiteRemoval(runtime, site),
      },
    ];
    if (!isActive) {
      items.unshift({ title: 'Set as active', icon: Check, onSelect: () => activateSite(site) });
    }
    showMenu({
      title: site.label,
      subtitle: status.detail ?? formatSiteAddress(site.baseUrl),
      items,
    });
  }

  return (
    <SitesView
      entries={entries}
      onAdd={openScanner}
      onBack={goBack}
      onSelect={activateSite}
      onShowOptions={showOptions}
    />
  );
}
