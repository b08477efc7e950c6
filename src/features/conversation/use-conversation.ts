import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findConversation, updateConversationSettings } from '@/db/conversations';
import type { Conversation, ConversationSettings } from '@/domain/conversation';
import type { Runtime } from '@/runtime/create-runtime';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

function createConversationKey(conversationId: string): QueryKey {
  return createQueryKey(['conversations'], 'conversation', conversationId);
}

/** The data is null until the first message is stored. */
export function useConversation(conversationId: string): UseQueryResult<Conversation | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: createConversationKey(conversationId),
    queryFn: () => findConversation(database, conversationId),
    gcTime: 0,
  });
}

/**
 * Applies `changes` to the query before the write ends. A send passes the settings on screen, so
 * stale ones would pick the previous model and overwrite `changes`.
 */
export async function updateSettingsOptimistically(
  { database, queryClient }: Runtime,
  conversationId: string,
  changes: Partial<ConversationSettings>,
): Promise<void> {
  const queryKey = createConversationKey(conversationId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Conversation | null>(queryKey, (row) => row && { ...row, ...changes });
  try {
    await updateConversationSettings(database, conversationId, changes);
  } catch (error) {
    await queryClient.invalidateQueries({ queryKey });
    throw error;
  }
}
