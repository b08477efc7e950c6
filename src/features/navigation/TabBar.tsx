import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { DEVICE_SCOPE } from '@/domain/scope';
import { playHaptic } from '@/platform/haptics';
import { useActiveScope } from '@/runtime/site-hooks';

import { TabBarView, type TabPath } from './TabBarView';

/** The tab under which each screen other than a chat or search appears. */
const TAB_PATHS: Record<string, TabPath | undefined> = {
  '/models': '/models',
  '/extensions': '/extensions',
  '/settings': '/settings',
  '/sites': '/settings',
  '/about': '/settings',
};

interface TabBarProps {
  pathname: string;
  isSidebar?: boolean;
}

export function TabBar({ pathname, isSidebar = false }: TabBarProps): ReactNode {
  const router = useRouter();
  const scope = useActiveScope();
  const activePath = TAB_PATHS[pathname] ?? '/';

  function openTab(path: TabPath): void {
    playHaptic('selection');
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }

  return (
    <TabBarView
      activePath={activePath}
      hasExtensions={scope !== DEVICE_SCOPE}
      isGrouped={isSidebar || activePath !== '/'}
      onSelect={openTab}
    />
  );
}
