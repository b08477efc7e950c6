import { Stack, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { SheetHost } from '@/components/sheet/sheet-host';
import { pauseSheets } from '@/components/sheet/sheet-queue';
import { ToastHost } from '@/components/ui/toast';
import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';
import { ConversationListScreen } from '@/features/conversation-list/ConversationListScreen';
import { useImageViewerState } from '@/features/photos/image-viewer-state';
import { ImageViewerHost } from '@/features/photos/ImageViewerHost';
import { useActiveSiteSync } from '@/runtime/use-active-site-sync';

import { useSidebarState } from './sidebar-state';
import { SplitView } from './SplitView';
import { TabBar } from './TabBar';

const FULL_SCREEN_PATHS = ['/welcome', '/scan'];
const CHAT_PATH_PATTERN = /^\/chat\/(.+)$/;

export function RootLayout(): ReactNode {
  useActiveSiteSync();
  const pathname = usePathname();
  const isTabletLayout = useIsTabletLayout();
  const isSidebarCollapsed = useSidebarState((state) => state.isCollapsed);
  const isImageViewerOpen = useImageViewerState((state) => state.uri !== null);

  useEffect(() => (isImageViewerOpen ? pauseSheets() : undefined), [isImageViewerOpen]);

  const conversationId = CHAT_PATH_PATTERN.exec(pathname)?.[1];
  const hasInsetCard = isTabletLayout && !FULL_SCREEN_PATHS.includes(pathname);
  // Only a chat has the button that brings a collapsed sidebar back.
  const isSidebarHidden = isSidebarCollapsed && conversationId !== undefined;
  const sidebar = hasInsetCard && (
    <>
      <ConversationListScreen isSidebar selectedConversationId={conversationId} />
      <TabBar isSidebar pathname={pathname} />
    </>
  );

  return (
    <>
      <SplitView hasInsetCard={hasInsetCard} isSidebarHidden={isSidebarHidden} sidebar={sidebar}>
        <Stack
          screenOptions={{ headerShown: false, animation: isTabletLayout ? 'none' : 'default' }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="welcome" options={{ animation: 'none' }} />
          <Stack.Screen name="scan" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </SplitView>
      <ImageViewerHost />
      <SheetHost />
      <ToastHost />
    </>
  );
}
