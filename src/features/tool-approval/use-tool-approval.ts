import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { findAwaitingToolCall } from '@/db/tool-calls';
import type { Scope } from '@/domain/scope';
import { dismissApproval, useDismissedApproval } from '@/features/tool-calls/dismissed-approval';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { showApprovalSheet } from './ApprovalSheet';

/**
 * Marks the chat as open while it has the focus, and shows a sheet for each call that awaits a
 * decision, one at a time. Losing the focus rejects those calls.
 */
export function useToolApproval(conversationId: string, scope: Scope): void {
  const { database, generation } = useRuntime();
  const isFocused = useIsFocused();
  const dismissedCallId = useDismissedApproval((state) => state.callId);
  const { data: awaitingCall } = useQuery({
    queryKey: createQueryKey(['messages'], 'awaitingToolCall', conversationId),
    queryFn: () => findAwaitingToolCall(database, conversationId),
    // Leaving rejects the call, so a cached one would flash a sheet when the chat opens again.
    gcTime: 0,
  });
  const visibleCall = isFocused && awaitingCall?.id !== dismissedCallId ? awaitingCall : null;

  useEffect(() => {
    if (isFocused) return generation.openConversation(conversationId);
  }, [conversationId, generation, isFocused]);

  useEffect(() => {
    if (!visibleCall) return;
    const controller = new AbortController();
    void showApprovalSheet(visibleCall, scope, controller.signal).then(() => {
      if (!controller.signal.aborted) dismissApproval(visibleCall.id);
    });
    return () => controller.abort();
  }, [scope, visibleCall]);
}
