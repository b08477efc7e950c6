import { type BranchMessage, isUnfinished } from '@/domain/message';
import type { ToolCall } from '@/domain/tool-call';

import type { EndedReply } from './generation-manager';

function closeInFlightCall(call: ToolCall): ToolCall {
  if (call.status !== 'running' && call.status !== 'approved') return call;
  return { ...call, status: call.mutating ? 'unknown' : 'failed' };
}

/** Returns `message` itself, unless it is the stale row of the reply that `ended` describes. */
export function applyEndedReply(
  message: BranchMessage,
  ended: EndedReply | undefined,
): BranchMessage {
  if (ended?.messageId !== message.id || !isUnfinished(message)) return message;
  const { text, reasoning, notices, state, failure } = ended;
  // After a failed write the rows of calls stay stale too. Otherwise their outcomes are loading.
  const toolCalls =
    failure?.kind === 'storage' ? message.toolCalls.map(closeInFlightCall) : message.toolCalls;
  return { ...message, text, reasoning, notices, state, failure, toolCalls };
}
