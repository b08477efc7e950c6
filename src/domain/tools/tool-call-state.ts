import type { RejectionReason, ToolCall } from '../tool-call';
import { readText } from './json-values';
import type { ToolAction } from './tool-action';
import { formatInlineText } from './visible-text';

export type ToolCallPhase =
  'awaiting' | 'inProgress' | 'done' | 'unapproved' | 'undone' | 'rejected' | 'failed' | 'unknown';

/** A stored call as its row and its details sheet word it. */
export interface ToolCallState {
  phase: ToolCallPhase;
  /** In the past tense only when the call is known to have run. */
  title: string;
  statusLabel: string;
  /** Why the call is in this state, or what is missing from its result. */
  note: string | null;
}

const REJECTION_NOTES: Record<RejectionReason, string | null> = {
  user: null,
  leftChat: 'You left the chat before deciding.',
  chatClosed: 'It was requested while this chat was closed.',
  stopped: 'The reply was stopped before you decided.',
  disconnected: 'The connection dropped before you decided.',
  relaunched: 'The app closed before you decided.',
};

function describeDoneCall(call: ToolCall, title: string): ToolCallState {
  const note = call.isPartial ? 'The site sent only part of the result.' : null;
  if (call.isUndone) return { phase: 'undone', title, statusLabel: 'Undone', note };
  if (call.mutating && call.jobId === null) {
    const note = 'The site ran this without your approval.';
    return { phase: 'unapproved', title, statusLabel: 'Not approved', note };
  }
  return { phase: 'done', title, statusLabel: call.mutating ? 'Approved' : 'Done', note };
}

export function describeCallState(call: ToolCall, action: ToolAction): ToolCallState {
  const title = action.imperative;
  switch (call.status) {
    case 'awaiting':
      return { phase: 'awaiting', title, statusLabel: 'Waiting', note: 'Needs your approval.' };
    case 'running':
    case 'approved':
      return { phase: 'inProgress', title: action.progressive, statusLabel: 'Running', note: null };
    case 'done':
      return describeDoneCall(call, action.past);
    case 'rejected': {
      const note = REJECTION_NOTES[call.rejectionReason ?? 'user'];
      return { phase: 'rejected', title, statusLabel: 'Rejected', note };
    }
    case 'failed': {
      const note = formatInlineText(readText(call.result)) || null;
      return { phase: 'failed', title, statusLabel: 'Failed', note };
    }
    case 'unknown': {
      const note = call.mutating
        ? 'You approved it, but the site didn’t say whether it ran.'
        : 'The reply ended before the site answered.';
      return { phase: 'unknown', title, statusLabel: 'Outcome unknown', note };
    }
  }
}
