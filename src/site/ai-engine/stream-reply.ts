import { FailureError } from '@/domain/failure';
import type { ToolInvocation, ToolOutcome, ToolRequest } from '@/domain/tool-call';

import type { SiteReplyListener, SiteReplyRequest, ToolDecision } from '../site-client';
import { MESSAGE_TOO_LONG_FAILURE, REFUSED_CALL_LIMIT_FAILURE } from './ai-engine-failures';
import { fetchBootstrap } from './bootstrap';
import { fetchToolPolicy } from './catalog';
import { convertHistory, formatCallOutcome, formatCallRequest, trimHistory } from './chat-history';
import { buildChatBody, listUploadIds } from './chat-request';
import { submitChat } from './chat-stream';
import { handleLiveFrame } from './frame-handler';
import { createReadCallReporter } from './read-call-reporter';
import { createReplyText } from './reply-text';
import type { RestApi } from './rest-api';
import { createUnavailableOutcome, runApprovedCall } from './run-approved-call';
import { EMPTY_TOOL_POLICY, type ToolPolicy } from './tool-policy';

/** In code points. */
const MAX_MESSAGE_LENGTH = 32_000;

/** Each refusal costs a provider request and may need no user input, so they cannot be unbounded. */
const MAX_CONSECUTIVE_REFUSAL_COUNT = 10;

export async function streamReply(
  api: RestApi,
  request: SiteReplyRequest,
  listener: SiteReplyListener,
): Promise<void> {
  try {
    await runTurn(api, request, listener);
  } catch (error) {
    if (!listener.signal.aborted) throw error;
  }
}

/** The first mutating call ends a chat request, so a turn is one request per call, plus one. */
async function runTurn(
  api: RestApi,
  request: SiteReplyRequest,
  listener: SiteReplyListener,
): Promise<void> {
  const { signal, onEvent } = listener;
  let newMessage = request.messages.at(-1)?.text ?? '';
  if ([...newMessage].length > MAX_MESSAGE_LENGTH) throw new FailureError(MESSAGE_TOO_LONG_FAILURE);

  // Read for every turn, because a plugin installed since the last sync can add unsafe tools.
  const policy = request.toolsEnabled
    ? await fetchToolPolicy(api, await fetchBootstrap(api, signal), signal)
    : EMPTY_TOOL_POLICY;

  const history = convertHistory(request.messages.slice(0, -1));
  if (trimHistory(history).length < history.length) {
    onEvent({ type: 'notice', notice: 'historyTrimmed' });
  }

  // The plugin attaches a chatId's photos to all its later requests, so such an id is used once.
  const remoteId =
    listUploadIds(request).length > 0 ? null : (request.remoteId ?? api.transport.createId());
  if (remoteId !== request.remoteId) onEvent({ type: 'remoteIdChanged', remoteId });

  const text = createReplyText(api.credentials.baseUrl, onEvent);
  for (let refusalCount = 0; refusalCount < MAX_CONSECUTIVE_REFUSAL_COUNT;) {
    const textOffset = text.getText().length;
    const readCalls = createReadCallReporter(api, policy.tools, listener);
    const body = buildChatBody(request, policy, {
      chatId: remoteId ?? api.transport.createId(),
      messages: trimHistory(history),
      newMessage,
    });
    const { reply, approval } = await submitChat(api, body, signal, (frame) =>
      handleLiveFrame(frame, { text, readCalls, onEvent }),
    ).finally(readCalls.waitForOutcomes);
    if (signal.aborted) return;
    if (!approval) return text.applyFinalText(reply ?? '');

    text.endRound();
    const outcome = await settleCall(api, approval, policy, listener);
    if (signal.aborted) return;

    history.push(
      { role: 'user', content: newMessage || '[Photo]' },
      {
        role: 'assistant',
        content: formatCallRequest(text.getText().slice(textOffset).trim(), approval),
      },
    );
    newMessage = formatCallOutcome(approval.tool, outcome);
    refusalCount = outcome?.status === 'done' ? 0 : refusalCount + 1;
  }
  throw new FailureError(REFUSED_CALL_LIMIT_FAILURE);
}

/** Asks for approval, runs the call and reports its outcome. Returns null after a rejection. */
async function settleCall(
  api: RestApi,
  invocation: ToolInvocation,
  policy: ToolPolicy,
  listener: SiteReplyListener,
): Promise<ToolOutcome | null> {
  const callId = api.transport.createId();
  const request: ToolRequest = { ...invocation, callId, mutating: true };

  const unavailableReason = policy.tools.find(
    ({ name }) => name === request.tool,
  )?.unavailableReason;
  if (unavailableReason) {
    const outcome = createUnavailableOutcome(unavailableReason);
    listener.onEvent({ type: 'toolStarted', request });
    listener.onEvent({ type: 'toolResult', callId, outcome });
    return outcome;
  }

  const decision = await waitForDecision(request, listener);
  if (!decision.isApproved) return null;

  const call = { ...invocation, jobId: decision.jobId };
  const { outcome, error } = await runApprovedCall(api, call, listener.signal);
  listener.onEvent({ type: 'toolResult', callId, outcome });
  if (error) throw error;
  return outcome;
}

/** Stopping the reply counts as a rejection. */
function waitForDecision(
  request: ToolRequest,
  { signal, requestApproval }: SiteReplyListener,
): Promise<ToolDecision> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve({ isApproved: false }), { once: true });
    requestApproval(request).then(resolve, reject);
  });
}
