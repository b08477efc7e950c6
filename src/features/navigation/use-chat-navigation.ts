import { useNavigation, useRouter } from 'expo-router';

import { useIsTabletLayout } from '@/components/ui/use-is-tablet-layout';
import { useRuntime } from '@/runtime/runtime-context';

interface NewChatOptions {
  folderId?: string;
  localModelId?: string;
}

interface ChatNavigation {
  openChat: (conversationId: string, options?: { messageId?: string }) => void;
  /** A new chat is one whose id has no row yet. */
  openNewChat: (options?: NewChatOptions) => void;
}

export function useChatNavigation(): ChatNavigation {
  const router = useRouter();
  const navigation = useNavigation();
  const { services } = useRuntime();
  const isTabletLayout = useIsTabletLayout();

  function openRoute(params: NewChatOptions & { id: string; messageId?: string }): void {
    // The second tap of a double tap arrives when the first has already covered this screen.
    if (!navigation.isFocused()) return;
    // Beside the sidebar a chat replaces what the card showed, instead of piling on it.
    if (isTabletLayout && router.canDismiss()) router.dismissAll();
    router.push({ pathname: '/chat/[id]', params: { ...params } });
  }

  return {
    openChat: (conversationId, options) => openRoute({ ...options, id: conversationId }),
    openNewChat: (options) => openRoute({ ...options, id: services.createId() }),
  };
}
