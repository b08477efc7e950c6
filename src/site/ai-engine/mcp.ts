import { z } from 'zod';

import type { ToolInvocation } from '@/domain/tool-call';

import { callRoute } from './call-route';
import type { RestApi, RouteRequest } from './rest-api';

export const MCP_ROUTE = 'mcp/v1/http';

export interface ToolOutput {
  text: string;
  isError: boolean;
}

/** A tool fails with `isError`, and the site's access level refuses with a JSON-RPC `error`. */
export const toolOutputSchema: z.ZodType<ToolOutput> = z.union([
  z
    .object({
      result: z.object({
        content: z.array(z.object({ text: z.string().optional() })),
        isError: z.boolean().default(false),
      }),
    })
    .transform(({ result }) => ({
      text: result.content.flatMap((part) => part.text ?? []).join('\n'),
      isError: result.isError,
    })),
  z
    .object({ error: z.object({ message: z.string() }) })
    .transform(({ error }) => ({ text: error.message, isError: true })),
]);

export function buildMcpRequest(method: string, params: object = {}): RouteRequest {
  return { route: MCP_ROUTE, body: { jsonrpc: '2.0', id: 1, method, params } };
}

/** Mutating tools go through `runApprovedCall` instead. */
export function callReadOnlyTool(
  api: RestApi,
  { tool, args }: ToolInvocation,
  signal?: AbortSignal,
): Promise<ToolOutput> {
  const request = buildMcpRequest('tools/call', { name: tool, arguments: args });
  return callRoute(api, { ...request, signal }, toolOutputSchema);
}
