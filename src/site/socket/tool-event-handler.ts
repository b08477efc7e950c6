import { Mutex } from 'async-mutex';

import { FailureError } from '@/domain/failure';
import type { ToolOutcome, ToolRequest } from '@/domain/tool-call';

import { MALFORMED_RESPONSE_FAILURE } from '../http/site-failures';
import type { SiteReplyListener, ToolDecision } from '../site-client';
import { UNAPPROVED_RUN_FAILURE } from './socket-failures';

type CallState = 'running' | 'awaiting' | 'approved' | 'rejected' | 'finished';

const UNKNOWN_OUTCOME: ToolOutcome = {
  status: 'unknown',
  result: 'The reply ended before the site said whether this ran.',
  isPartial: false,
  undoRef: null,
};

export interface ToolEventHandler {
  /** Resolves when the call needs nothing more from the user. Ignores a repeated `callId`. */
  handleRequest(request: ToolRequest): Promise<void>;
  handleResult(callId: string, outcome: ToolOutcome): void;
  isAwaitingDecision(): boolean;
  /** Reports approved calls without a result as unknown. No decision is sent afterwards. */
  close(): void;
}

/** Tracks the calls of one reply, so that each gets at most one decision and one outcome. */
export function createToolEventHandler(
  listener: SiteReplyListener,
  sendDecision: (callId: string, decision: ToolDecision) => void,
): ToolEventHandler {
  const states = new Map<string, CallState>();
  const mutatingRequests = new Map<string, ToolRequest>();
  const approvalMutex = new Mutex();
  let isClosed = false;

  async function requestDecision(request: ToolRequest): Promise<void> {
    if (isClosed) return;
    const decision = await listener.requestApproval(request);
    if (isClosed) return;
    states.set(request.callId, decision.isApproved ? 'approved' : 'rejected');
    sendDecision(request.callId, decision);
  }

  function finishCall(callId: string, outcome: ToolOutcome): void {
    states.set(callId, 'finished');
    listener.onEvent({ type: 'toolResult', callId, outcome });
  }

  return {
    async handleRequest(request) {
      if (states.has(request.callId)) return;
      states.set(request.callId, request.mutating ? 'awaiting' : 'running');
      if (!request.mutating) return listener.onEvent({ type: 'toolStarted', request });
      mutatingRequests.set(request.callId, request);
      await approvalMutex.runExclusive(() => requestDecision(request));
    },

    handleResult(callId, outcome) {
      const state = states.get(callId);
      if (state === 'finished') return;
      if (state === 'running' || state === 'approved') return finishCall(callId, outcome);
      const request = mutatingRequests.get(callId);
      if (request && outcome.status === 'done') {
        // The change is on the site, so its row has to show it, with Undo.
        listener.onEvent({ type: 'toolStarted', request });
        finishCall(callId, outcome);
        throw new FailureError(UNAPPROVED_RUN_FAILURE);
      }
      if (state !== 'rejected') throw new FailureError(MALFORMED_RESPONSE_FAILURE);
    },

    isAwaitingDecision: () => [...states.values()].includes('awaiting'),

    close() {
      isClosed = true;
      for (const [callId, state] of states) {
        if (state === 'approved') finishCall(callId, UNKNOWN_OUTCOME);
      }
    },
  };
}
