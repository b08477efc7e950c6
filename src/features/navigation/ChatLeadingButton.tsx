import PanelLeft from 'lucide-react-native/icons/panel-left';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { BackButton } from '@/components/ui/screen-header';
import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';

import { toggleSidebar, useSidebarState } from './sidebar-state';
import { useGoBack } from './use-go-back';

/** Back on a phone, and the sidebar toggle on a tablet. */
export function ChatLeadingButton(): ReactNode {
  const isTabletLayout = useIsTabletLayout();
  const isCollapsed = useSidebarState((state) => state.isCollapsed);
  const goBack = useGoBack();

  if (!isTabletLayout) return <BackButton onPress={goBack} />;
  return (
    <IconButton
      icon={PanelLeft}
      label={isCollapsed ? 'Show sidebar' : 'Hide sidebar'}
      onPress={toggleSidebar}
    />
  );
}
