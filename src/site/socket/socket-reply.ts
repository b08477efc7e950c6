import { io, type Socket } from 'socket.io-client';

import { FailureError } from '@/domain/failure';
import type { SiteTool } from '@/domain/tool-call';

import { createInactivityTimer } from '../http/inactivity-timer';
import { parsePayload } from '../http/parse-response';
import {
  CONNECTION_LOST_FAILURE,
  createUnreachableError,
  INACTIVITY_FAILURE,
  RESPONSE_TOO_LARGE_FAILURE,
} from '../http/site-failures';
import { MAX_RESPONSE_BYTE_COUNT } from '../http/site-request';
import type {
  SiteCredentials,
  SiteReplyListener,
  SiteReplyRequest,
  ToolDecision,
} from '../site-client';
import { MAX_HISTORY_VALUE_LENGTH, truncateToolValue } from '../truncate-tool-value';
import { createChatError } from './socket-failures';
import * as schemas from './socket-schemas';
import { createToolEventHandler } from './tool-event-handler';

interface SocketReplyOptions {
  timeoutMs: number;
  /** A tool that is listed as mutating needs approval, whatever its `tool:request` says. */
  tools: SiteTool[];
}

/**
 * Streams one reply over a socket of its own, which never reconnects. socket.io-client flushes
 * buffered emits only on a reconnect, so nothing can be sent late or twice.
 */
export function streamSocketReply(
  credentials: SiteCredentials,
  request: SiteReplyRequest,
  listener: SiteReplyListener,
  { timeoutMs, tools }: SocketReplyOptions,
): Promise<void> {
  const { conversationId } = request;
  const { onEvent, signal } = listener;

  return new Promise((resolve, reject) => {
    const socket = openSocket(credentials);
    const timer = createInactivityTimer(timeoutMs, () =>
      stopReply(new FailureError(INACTIVITY_FAILURE)),
    );
    const toolEvents = createToolEventHandler(listener, (callId, decision) => {
      socket.emit('tool:decision', { conversationId, callId, ...toDecisionPayload(decision) });
    });
    let receivedLength = 0;
    let hasEnded = false;

    function endReply(error?: unknown): void {
      if (hasEnded) return;
      hasEnded = true;
      timer.stop();
      signal.removeEventListener('abort', handleAbort);
      socket.offAny().disconnect();
      toolEvents.close();
      if (error === undefined) resolve();
      else reject(error);
    }

    function stopReply(error?: unknown): void {
      if (socket.connected) socket.emit('chat:stop', { conversationId });
      endReply(error);
    }

    function handleAbort(): void {
      stopReply();
    }

    /** The site owes nothing while the user decides, so the timer does not run then. */
    function updateTimer(): void {
      if (hasEnded || toolEvents.isAwaitingDecision()) timer.stop();
      else timer.restart();
    }

    function handleEvent(name: string, payload: unknown): void {
      receivedLength += JSON.stringify(payload ?? null).length;
      if (receivedLength > MAX_RESPONSE_BYTE_COUNT)
        throw new FailureError(RESPONSE_TOO_LARGE_FAILURE);

      if (name === 'chat:delta') {
        const { status, reasoning, text } = parsePayload(payload, schemas.deltaSchema);
        if (status) onEvent({ type: 'status', text: status });
        if (reasoning) onEvent({ type: 'reasoningDelta', text: reasoning });
        if (text) onEvent({ type: 'textDelta', text });
      } else if (name === 'tool:request') {
        const toolRequest = parsePayload(payload, schemas.toolRequestSchema);
        toolRequest.mutating ||= tools.some(
          (tool) => tool.name === toolRequest.tool && tool.mutating,
        );
        toolEvents.handleRequest(toolRequest).then(updateTimer, stopReply);
      } else if (name === 'tool:result') {
        const { callId, ...outcome } = parsePayload(payload, schemas.toolResultSchema);
        toolEvents.handleResult(callId, outcome);
      } else if (name === 'chat:done') {
        const { imageUrls = [], remoteId } = parsePayload(payload, schemas.doneSchema);
        for (const url of imageUrls) onEvent({ type: 'image', url });
        if (remoteId) onEvent({ type: 'remoteIdChanged', remoteId });
        endReply();
      } else if (name === 'chat:error') {
        endReply(createChatError(parsePayload(payload, schemas.errorBodySchema)));
      }
    }

    socket.onAny((name: string, payload: unknown) => {
      try {
        handleEvent(name, payload);
        updateTimer();
      } catch (error) {
        stopReply(error);
      }
    });
    socket.on('connect', () => socket.emit('chat:send', toSendPayload(request)));
    socket.on('connect_error', (error: Error & { data?: unknown }) => {
      const refusal = schemas.errorBodySchema.safeParse(error.data).data;
      endReply(
        refusal ? createChatError(refusal) : createUnreachableError(credentials.baseUrl, error),
      );
    });
    socket.on('disconnect', () => endReply(new FailureError(CONNECTION_LOST_FAILURE)));
    signal.addEventListener('abort', handleAbort);
    timer.restart();
  });
}

function openSocket({ baseUrl, token }: SiteCredentials): Socket {
  const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
}

function toSendPayload({ modelId, messages, ...request }: SiteReplyRequest): object {
  return {
    ...request,
    modelRef: { kind: 'server', id: modelId },
    messages: messages.map(({ role, text, uploads, toolCalls }) => ({
      role,
      text,
      attachmentUrls: uploads.map((upload) => upload.url),
      toolCalls: toolCalls.map((call) => ({
        ...call,
        args: truncateToolValue(call.args, MAX_HISTORY_VALUE_LENGTH),
        result: truncateToolValue(call.result, MAX_HISTORY_VALUE_LENGTH),
      })),
    })),
  };
}

function toDecisionPayload(decision: ToolDecision): object {
  return decision.isApproved
    ? { decision: 'approve', jobId: decision.jobId }
    : { decision: 'reject', result: 'user rejected' };
}
