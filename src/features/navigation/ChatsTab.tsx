import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';
import { isDatabaseEmpty } from '@/db/first-use';
import { ConversationListScreen } from '@/features/conversation-list/ConversationListScreen';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { NoChatView } from './NoChatView';
import { useChatNavigation } from './use-chat-navigation';

export function ChatsTab(): ReactNode {
  const { database } = useRuntime();
  const { openNewChat } = useChatNavigation();
  const isTabletLayout = useIsTabletLayout();
  const firstUse = useQuery({
    queryKey: createQueryKey(['sites', 'localModels', 'conversations'], 'isDatabaseEmpty'),
    queryFn: () => isDatabaseEmpty(database),
  });

  if (firstUse.isPending || (firstUse.data && firstUse.isFetching)) return <Screen>{null}</Screen>;
  if (firstUse.data) return <Redirect href="/welcome" />;
  return isTabletLayout ? (
    <NoChatView onNewChat={() => openNewChat()} />
  ) : (
    <ConversationListScreen />
  );
}
