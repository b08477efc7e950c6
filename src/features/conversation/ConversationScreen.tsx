import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/screen-header';
import { selectBranchOfMessage } from '@/db/branch';
import { useChatModels } from '@/features/model-picker/use-chat-models';
import { ChatLeadingButton } from '@/features/navigation/ChatLeadingButton';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope } from '@/runtime/site-hooks';

import { createRangeAround, LATEST_RANGE } from './branch-range';
import { ConversationContent } from './ConversationContent';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { ConversationView } from './ConversationView';
import type { NewChatParams } from './use-chat-settings';
import { useConversation } from './use-conversation';

interface ConversationScreenProps extends NewChatParams {
  /** An id without a row opens a new chat in the active scope. */
  conversationId: string;
  /** Opens the chat on this message's branch, scrolled to it. */
  messageId?: string;
}

export function ConversationScreen(props: ConversationScreenProps): ReactNode {
  const { conversationId, messageId } = props;
  const { database } = useRuntime();
  const activeScope = useActiveScope();

  const conversation = useConversation(conversationId);
  // It has no topic, so the branch is selected once and the user can then switch away from it.
  const messageRange = useQuery({
    queryKey: createQueryKey([], 'messageRange', messageId),
    queryFn: async () =>
      messageId === undefined
        ? LATEST_RANGE
        : createRangeAround(await selectBranchOfMessage(database, messageId)),
    gcTime: 0,
  });
  const scope = conversation.data?.scope ?? activeScope;
  const models = useChatModels(scope);

  if (conversation.data === undefined || !messageRange.data || !models) {
    return (
      <ConversationView header={<ScreenHeader leading={<ChatLeadingButton />} title={null} />}>
        <ConversationPlaceholder
          error={conversation.error ?? messageRange.error}
          onRetry={() => void Promise.all([conversation.refetch(), messageRange.refetch()])}
        />
      </ConversationView>
    );
  }

  return (
    <ConversationContent
      {...props}
      conversation={conversation.data}
      initialRange={messageRange.data}
      key={`${conversationId}:${scope}:${messageId}`}
      models={models}
      scope={scope}
    />
  );
}
