import { dequal } from 'dequal';
import { z } from 'zod';

import { decodeJson } from '@/domain/json';
import type { ToolInvocation } from '@/domain/tool-call';

import { callRoute } from './call-route';
import type { ToolOutput } from './mcp';
import { encodeLikePhp, toolArgumentsSchema } from './php-json';
import type { RestApi } from './rest-api';

const APPROVALS_ROUTE = 'mwai/v1/mcp/approvals';
const TRUNCATION_SUFFIX = '...';

const pendingListSchema = z.object({
  pending: z.array(z.object({ key: z.string(), tool: z.string(), args: z.string() })),
});

/** The site holds deletes, and optionally other changes, for a confirmation of its own. */
export function isAwaitingConfirmation(output: ToolOutput): boolean {
  return output.isError && output.text.startsWith("Waiting for the site owner's approval");
}

/**
 * Confirms the pending entry for `invocation`. Returns false, confirming nothing, unless exactly
 * one entry matches: any other belongs to a call that this user has not seen.
 */
export async function confirmPendingCall(
  api: RestApi,
  invocation: ToolInvocation,
  signal: AbortSignal,
): Promise<boolean> {
  const { pending } = await callRoute(api, { route: APPROVALS_ROUTE, signal }, pendingListSchema);
  const [match, ...otherMatches] = pending.filter(
    (entry) => entry.tool === invocation.tool && hasSameArguments(entry.args, invocation),
  );
  if (!match || otherMatches.length > 0) return false;

  const body = { key: match.key, approve: true };
  await callRoute(api, { route: APPROVALS_ROUTE, body }, pendingListSchema);
  return true;
}

/** The site cuts `encodedArguments` to 600 characters. */
function hasSameArguments(encodedArguments: string, { args }: ToolInvocation): boolean {
  if (encodedArguments.endsWith(TRUNCATION_SUFFIX)) {
    return encodeLikePhp(args).startsWith(encodedArguments.slice(0, -TRUNCATION_SUFFIX.length));
  }
  return dequal(toolArgumentsSchema.safeParse(decodeJson(encodedArguments)).data, args);
}
