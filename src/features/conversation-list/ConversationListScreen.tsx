import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DEVICE_SCOPE } from '@/domain/scope';
import type { Site } from '@/domain/site';
import { useFolderChips } from '@/features/folders/use-folder-chips';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import { SidebarSearch } from '@/features/search/SidebarSearch';
import { SiteSwitcher } from '@/features/sites/SiteSwitcher';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useIsOnline, useSite } from '@/runtime/site-hooks';
import { useToday } from '@/runtime/use-today';

import type { ConnectionProblem } from './ConnectionNotice';
import { ConversationListView } from './ConversationListView';
import { useConversationList } from './use-conversation-list';
import { useRowAction } from './use-row-action';

interface ConversationListScreenProps {
  isSidebar?: boolean;
  selectedConversationId?: string;
}

/** Offline comes first, because a scan needs a connection. */
function getConnectionProblem(site: Site | null, isOnline: boolean): ConnectionProblem | null {
  if (!site) return null;
  if (!isOnline) return 'offline';
  return site.needsRescan ? 'needsRescan' : null;
}

export function ConversationListScreen(props: ConversationListScreenProps): ReactNode {
  const { isSidebar = false, selectedConversationId } = props;
  const router = useRouter();
  const { generation } = useRuntime();
  const { openNewChat } = useChatNavigation();
  const scope = useActiveScope();
  const site = useSite(scope);
  const isOnline = useIsOnline();
  const today = useToday();
  const folderChips = useFolderChips(scope);
  const folderId = folderChips.selectedFolderId;
  const list = useConversationList({ scope, folderId });
  const runRowAction = useRowAction(selectedConversationId);
  const replyingConversationIds = useStore(
    generation.liveReplies,
    useShallow((replies) => Object.keys(replies).filter((id) => replies[id])),
  );
  const [isSidebarSearchOpen, setIsSidebarSearchOpen] = useState(false);

  function openSearch(): void {
    if (isSidebar) setIsSidebarSearchOpen(true);
    else router.navigate('/search');
  }

  if (isSidebarSearchOpen) {
    return (
      <SidebarSearch
        onCancel={() => setIsSidebarSearchOpen(false)}
        selectedConversationId={selectedConversationId}
      />
    );
  }
  return (
    <ConversationListView
      connectionProblem={getConnectionProblem(site, isOnline)}
      conversations={list.conversations}
      folderChips={folderChips}
      isDeviceScope={scope === DEVICE_SCOPE}
      isSidebar={isSidebar}
      onEndReached={list.loadNextPage}
      onNewChat={() => openNewChat(folderId === null ? {} : { folderId })}
      onRetry={list.reloadPages}
      onRowAction={runRowAction}
      onScan={() => router.navigate('/scan')}
      onSearch={openSearch}
      replyingConversationIds={replyingConversationIds}
      selectedConversationId={selectedConversationId}
      siteSwitcher={<SiteSwitcher />}
      status={list.status}
      today={today}
    />
  );
}
