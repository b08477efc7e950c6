import { FailureError, toFailure } from '@/domain/failure';
import { decodeJson } from '@/domain/json';
import type { ToolInvocation, ToolOutcome } from '@/domain/tool-call';

import type { SiteResponse } from '../http/site-request';
import { parseRouteResponse } from './call-route';
import { findToolOutcome, findUndoRef } from './change-journal';
import { buildMcpRequest, MCP_ROUTE, type ToolOutput, toolOutputSchema } from './mcp';
import { type RestApi, sendRouteRequest } from './rest-api';
import { confirmPendingCall, isAwaitingConfirmation } from './site-confirmation';

const TOOL_TIMEOUT_MS = 60_000;

/** A PHP fatal error, which can interrupt a tool after it has written. */
const CRASH_PATTERN = /^The tool ".+" crashed on this site/;

const STOPPED_REASON = 'The reply was stopped before this ran. Nothing was changed.';
const UNCONFIRMED_REASON =
  'The site wants its own confirmation, and Quoin couldn’t tell which of its waiting requests is this one. Nothing was changed. Review them in AI Engine → MCP.';
const UNKNOWN_REASON =
  'The site didn’t say whether this ran. Check in WordPress before asking for it again.';

export interface ApprovedCall extends ToolInvocation {
  jobId: string;
}

export interface CallResult {
  outcome: ToolOutcome;
  /** Set when the site cannot continue the reply. */
  error?: FailureError;
}

/**
 * Runs exactly `call`, at most once, and never rejects. `signal` prevents a request from starting
 * but does not cancel one, because the site would finish the write regardless.
 */
export async function runApprovedCall(
  api: RestApi,
  call: ApprovedCall,
  signal: AbortSignal,
): Promise<CallResult> {
  if (signal.aborted) return { outcome: createFailedOutcome(STOPPED_REASON) };
  const { isHeld, ...result } = await sendCall(api, call);
  if (!isHeld) return result;

  try {
    const isConfirmed = await confirmPendingCall(api, call, signal);
    if (!isConfirmed) return { outcome: createFailedOutcome(UNCONFIRMED_REASON) };
  } catch (error) {
    return signal.aborted ? { outcome: createFailedOutcome(STOPPED_REASON) } : createRefusal(error);
  }
  // The site answered that the first request changed nothing, so this is not a retry.
  return sendCall(api, call);
}

export function createFailedOutcome(reason: string): ToolOutcome {
  return { status: 'failed', result: reason, isPartial: false, undoRef: null };
}

export function createUnavailableOutcome(unavailableReason: string): ToolOutcome {
  return createFailedOutcome(`Not run. ${unavailableReason}`);
}

/** `isHeld`: the site ran nothing and waits for its own confirmation. */
async function sendCall(
  api: RestApi,
  { tool, args, jobId }: ApprovedCall,
): Promise<CallResult & { isHeld?: boolean }> {
  const request = buildMcpRequest('tools/call', { name: tool, arguments: args, _meta: { jobId } });
  let response: SiteResponse | undefined;
  let output: ToolOutput;
  try {
    response = await sendRouteRequest(api, { ...request, timeoutMs: TOOL_TIMEOUT_MS });
    output = await parseRouteResponse(api, MCP_ROUTE, response, toolOutputSchema);
  } catch (error) {
    // The journal comes first, because a firewall can also replace the response of a finished call.
    const outcome = await findToolOutcome(api, jobId).catch(() => null);
    if (outcome) return { outcome };
    if (response && response.status >= 400 && response.status < 500) return createRefusal(error);
    return { outcome: createUnknownOutcome(UNKNOWN_REASON), error: toFailureError(error) };
  }

  if (output.isError) {
    return CRASH_PATTERN.test(output.text)
      ? { outcome: createUnknownOutcome(`${output.text} ${UNKNOWN_REASON}`) }
      : { outcome: createFailedOutcome(output.text), isHeld: isAwaitingConfirmation(output) };
  }
  // The change is made, so a failed lookup may cost the Undo button but not the outcome.
  const undoRef = await findUndoRef(api, jobId).catch(() => null);
  const result = decodeJson(output.text);
  return { outcome: { status: 'done', result, isPartial: false, undoRef } };
}

function createUnknownOutcome(reason: string): ToolOutcome {
  return { ...createFailedOutcome(reason), status: 'unknown' };
}

function createRefusal(cause: unknown): CallResult {
  const error = toFailureError(cause);
  return { outcome: createFailedOutcome(`${error.failure.title}. Nothing was changed.`), error };
}

function toFailureError(cause: unknown): FailureError {
  return new FailureError(toFailure(cause), { cause });
}
