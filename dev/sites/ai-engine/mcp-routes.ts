import { createHash } from 'node:crypto';

import { Router } from 'express';
import { z } from 'zod';

import type { JsonObject } from '@/domain/json';

import { type FakeToolCall, findTool } from '../content/site-tools';
import { formatResult } from '../content/tool';
import { type Account, authenticate, requireAdministrator } from './accounts';
import type { PluginState } from './plugin-state';
import { encodeAsPhp, listPluginTools, runPluginTool } from './plugin-tools';

const rpcRequestSchema = z.object({
  id: z.number(),
  method: z.enum(['tools/list', 'tools/call']),
  params: z.object({
    name: z.string().default(''),
    arguments: z.record(z.string(), z.json()).default({}),
    _meta: z.object({ jobId: z.string().regex(/^[\w-]{1,64}$/) }).optional(),
  }),
});

export function createMcpRoutes(state: PluginState): Router {
  const router = Router();
  const guard = requireAdministrator(state);

  router.get('/mwai/v1/mcp/functions', guard, (_request, response) => {
    response.json({ success: true, functions: listPluginTools(state) });
  });

  router.post('/mcp/v1/http', guard, (request, response) => {
    const { id, method, params } = rpcRequestSchema.parse(request.body);
    const call = { tool: params.name, args: params.arguments };
    const changeCount = state.content.changes.length;
    const body =
      method === 'tools/list'
        ? { result: { tools: listPermittedTools(state) } }
        : callTool(state, authenticate(state, request)!, call, params._meta?.jobId);

    const hasWritten = state.content.changes.length > changeCount;
    if (hasWritten && state.faults.dropsAfterToolRun) response.destroy();
    else response.json({ jsonrpc: '2.0', id, ...body });
  });

  return router;
}

function listPermittedTools(state: PluginState): object[] {
  return listPluginTools(state)
    .filter(({ annotations }) => !state.settings.isReadOnly || annotations?.readOnlyHint)
    .map(({ name, description, annotations }) => ({ name, description, annotations }));
}

/** Like the plugin's endpoint, it is not idempotent: a repeated `jobId` runs again. */
function callTool(
  state: PluginState,
  account: Account,
  call: FakeToolCall,
  jobId?: string,
): object {
  const isMutating = findTool(call.tool)?.mutating;
  if (state.settings.isReadOnly && (isMutating || call.tool === 'wp_get_diagnostics')) {
    return { error: { code: -32600, message: `Access denied: '${call.tool}' needs more access.` } };
  }
  if (call.tool === 'wp_get_diagnostics') {
    return createToolResult(formatResult({ environment: { wordpress: account.cmsVersion } }));
  }
  if (call.tool === 'wp_get_post_snapshot') {
    // Every post of this site is served by the core routes, so only missing ones get here.
    return createToolResult(`The tool "${call.tool}" failed: Post not found`, true);
  }
  if (isMutating && state.settings.isDraftsOnly && !isDraftChange(state, call)) {
    return createToolResult('This site lets assistants work on drafts only.', true);
  }
  if (isDelete(call) && !takeConfirmation(state, account, call)) {
    return createToolResult("Waiting for the site owner's approval. Nothing has run.", true);
  }
  const { result, isError } = runPluginTool(state, call, jobId);
  return createToolResult(result, isError);
}

function createToolResult(text: string, isError = false): object {
  return { result: { content: [{ type: 'text', text }], ...(isError && { isError }) } };
}

function getRequestedStatus({ args }: FakeToolCall): unknown {
  const fields = typeof args.fields === 'string' ? JSON.parse(args.fields) : args.fields;
  return (fields as JsonObject | undefined)?.post_status ?? args.post_status;
}

function isDelete(call: FakeToolCall): boolean {
  return call.tool === 'wp_delete_post' || getRequestedStatus(call) === 'trash';
}

function isDraftChange({ content }: PluginState, call: FakeToolCall): boolean {
  const isTargetDraft =
    call.tool === 'wp_create_post' || content.findPost(Number(call.args.ID))?.status === 'draft';
  return isTargetDraft && getRequestedStatus(call) !== 'publish';
}

/** Uses up the approval for exactly this user's call, or files a request for one. */
function takeConfirmation(state: PluginState, { username }: Account, call: FakeToolCall): boolean {
  const key = createHash('sha256')
    .update(encodeAsPhp([username, call]))
    .digest('hex');
  const index = state.confirmations.findIndex((confirmation) => confirmation.key === key);
  if (index === -1) state.confirmations.push({ ...call, key, username, isApproved: false });
  if (!state.confirmations[index]?.isApproved) return false;
  state.confirmations.splice(index, 1);
  return true;
}
