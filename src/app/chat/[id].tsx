import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConversationScreen } from '@/features/conversation/ConversationScreen';

type ChatParams = { id: string; messageId?: string; folderId?: string; localModelId?: string };

export default function ChatRoute(): ReactNode {
  const { id, ...params } = useLocalSearchParams<ChatParams>();
  return <ConversationScreen {...params} conversationId={id} />;
}
