import { type BranchMessage, isUnfinished } from '@/domain/message';

import type { EndedReply } from './generation-manager';

/** Returns `message` itself, unless it is the stale row of the reply that `ended` describes. */
export function applyEndedReply(
  message: BranchMessage,
  ended: EndedReply | undefined,
): BranchMessage {
  if (ended?.messageId !== message.id || !isUnfinished(message)) return message;
  const { text, reasoning, notices, state, failure } = ended;
  return { ...message, text, reasoning, notices, state, failure };
}
