import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { type MenuItem, showMenu } from '@/components/sheet/menu-sheet';
import { showFailure } from '@/components/ui/toast';
import { formatSiteAddress, type Site } from '@/domain/site';
import { useGoBack } from '@/features/navigation/use-go-back';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import { confirmSiteRemoval, promptSiteRename, removeSiteAndReport } from './site-actions';
import { type SiteEntry, SitesView } from './SitesView';
import { useSiteEntries } from './use-site-entries';

export function SitesScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const goBack = useGoBack();
  const entries = useSiteEntries();
  const removal = useMutation({ mutationFn: (site: Site) => removeSiteAndReport(runtime, site) });

  const openScanner = (): void => router.navigate('/scan');

  function activateSite(site: Site): void {
    playHaptic('selection');
    runtime.sites.setActiveScope(site.id).catch(showFailure);
  }

  async function confirmAndRemoveSite(site: Site): Promise<void> {
    if (await confirmSiteRemoval(runtime, site)) await removal.mutateAsync(site);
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
        onSelect: () => confirmAndRemoveSite(site),
      },
    ];
    if (!isActive) {
      items.unshift({ title: 'Set as active', icon: Check, onSelect: () => activateSite(site) });
    }
    if (status.failureDetail) {
      const syncSite = (): Promise<void> => runtime.sites.syncSite(site.id);
      items.unshift({ title: 'Try again', icon: RefreshCw, onSelect: syncSite });
    }
    showMenu({
      title: site.label,
      subtitle: status.failureDetail ?? formatSiteAddress(site.baseUrl),
      items,
    });
  }

  return (
    <SitesView
      entries={entries}
      onAdd={openScanner}
      onBack={goBack}
      onSelect={(entry) => (entry.isActive ? showOptions(entry) : activateSite(entry.site))}
      onShowOptions={showOptions}
      removingSiteId={removal.isPending ? removal.variables.id : undefined}
    />
  );
}
