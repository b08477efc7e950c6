import { useRouter } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type MenuItem, showMenu } from '@/components/sheet/menu-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';
import { DEVICE_SCOPE, type Scope } from '@/domain/scope';
import { formatSiteAddress } from '@/domain/site';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useSites } from '@/runtime/site-hooks';
import { sizes, spacing } from '@/theme/tokens';

const DEVICE_LABEL = 'On this device';

export function SiteSwitcher(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const isTabletLayout = useIsTabletLayout();
  const activeScope = useActiveScope();
  const sites = useSites().data ?? [];
  const isDevice = activeScope === DEVICE_SCOPE;
  const label = isDevice ? DEVICE_LABEL : sites.find((site) => site.id === activeScope)?.label;

  /** The chat beside the sidebar belongs to the active scope, so it closes before that can change. */
  function closeTabletChat(): void {
    if (isTabletLayout && router.canDismiss()) router.dismissAll();
  }

  function openSites(): void {
    closeTabletChat();
    router.navigate('/sites');
  }

  async function selectScope(scope: Scope): Promise<void> {
    if (scope === activeScope) return;
    playHaptic('selection');
    closeTabletChat();
    await runtime.sites.setActiveScope(scope);
  }

  function createScopeItem(scope: Scope): Pick<MenuItem, 'id' | 'isSelected' | 'onSelect'> {
    return { id: scope, isSelected: scope === activeScope, onSelect: () => selectScope(scope) };
  }

  function showScopeMenu(): void {
    const items: MenuItem[] = [
      ...sites.map((site) => ({
        ...createScopeItem(site.id),
        title: site.label,
        subtitle: site.needsRescan ? 'Needs a new code' : formatSiteAddress(site.baseUrl),
        leading: <Avatar isProminent={site.id === activeScope} name={site.label} />,
      })),
      {
        ...createScopeItem(DEVICE_SCOPE),
        title: DEVICE_LABEL,
        subtitle: 'Chats that never leave it',
        leading: <Avatar icon={Smartphone} isProminent={isDevice} />,
      },
      {
        title: 'Connect a site',
        leading: <Avatar icon={Plus} />,
        onSelect: () => router.navigate('/scan'),
      },
    ];
    if (sites.length > 0) {
      items.push({
        title: 'Manage sites',
        leading: <Avatar icon={Settings2} />,
        onSelect: openSites,
      });
    }
    showMenu({ title: 'Switch site', items });
  }

  return (
    <Touchable
      aria-label={`${label ?? ''}, switch site`}
      onPress={showScopeMenu}
      style={styles.button}
    >
      <Avatar icon={isDevice ? Smartphone : undefined} isProminent name={label} size={28} />
      <Text numberOfLines={1} style={styles.label} variant="header">
        {label}
      </Text>
      <Icon color="textSecondary" icon={ChevronsUpDown} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
