import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { EndedReply } from '@/generation/generation-manager';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

function describeOutcome(reply: EndedReply): string {
  if (reply.failure) return `${reply.failure.title}. ${reply.failure.detail}`;
  return reply.state === 'stopped' ? 'Reply stopped' : 'Reply finished';
}

/** Announces each reply that ends while its chat is on screen. */
export function useReplyAnnouncement(conversationId: string): void {
  const { endedReplies } = useRuntime().generation;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    return endedReplies.subscribe((replies, previousReplies) => {
      const reply = replies[conversationId];
      if (!reply || reply.messageId === previousReplies[conversationId]?.messageId) return;
      AccessibilityInfo.announceForAccessibility(describeOutcome(reply));
      if (reply.failure) playHaptic('warning');
    });
  }, [endedReplies, conversationId, isFocused]);
}
