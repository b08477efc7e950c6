import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isUnfinished, type Message } from '@/domain/message';
import { playHaptic } from '@/platform/haptics';

function describeOutcome(reply: Message): string {
  if (reply.failure) return `${reply.failure.title}. ${reply.failure.detail}`;
  return reply.state === 'stopped' ? 'Reply stopped' : 'Reply finished';
}

/** Announces the end of a reply that the user watched being written. */
export function useReplyAnnouncement(lastMessage: Message | undefined): void {
  const isFocused = useIsFocused();
  const unfinishedReplyId = useRef<string | null>(null);

  useEffect(() => {
    if (!lastMessage) return;
    const hasJustEnded = lastMessage.id === unfinishedReplyId.current && !isUnfinished(lastMessage);
    unfinishedReplyId.current = isUnfinished(lastMessage) ? lastMessage.id : null;
    if (!hasJustEnded || !isFocused) return;
    AccessibilityInfo.announceForAccessibility(describeOutcome(lastMessage));
    if (lastMessage.state === 'error') playHaptic('warning');
  }, [lastMessage, isFocused]);
}
