import { z } from 'zod';

import { isFailureKind } from '@/domain/failure';
import type { SiteTool } from '@/domain/tool-call';

import type { SiteCatalog } from '../site-client';
import { type Bootstrap, fetchBootstrap, listExtensions, listModels } from './bootstrap';
import { callRoute } from './call-route';
import { buildMcpRequest } from './mcp';
import type { RestApi } from './rest-api';
import { createToolPolicy, EMPTY_TOOL_POLICY, type ToolPolicy } from './tool-policy';

/** Other plugins write these, so one malformed definition counts as an unannotated tool. */
const toolDefinitionsSchema = z.array(
  z
    .object({
      name: z.string(),
      description: z.string().optional(),
      annotations: z
        .object({ readOnlyHint: z.boolean().optional(), destructiveHint: z.boolean().optional() })
        .optional(),
    })
    .catch({ name: '' }),
);

const registeredToolsSchema = z.object({ functions: toolDefinitionsSchema });
const listedToolsSchema = z.object({ result: z.object({ tools: toolDefinitionsSchema }) });

export async function fetchCatalog(api: RestApi): Promise<SiteCatalog> {
  const bootstrap = await fetchBootstrap(api);
  return {
    pluginVersion: bootstrap.plugin_version,
    models: listModels(bootstrap),
    tools: await fetchCatalogTools(api, bootstrap),
    extensions: listExtensions(bootstrap),
  };
}

export async function fetchToolPolicy(
  api: RestApi,
  { wp_tools: { enabled, categories } }: Bootstrap,
  signal?: AbortSignal,
): Promise<ToolPolicy> {
  if (!enabled) return EMPTY_TOOL_POLICY;
  const [registered, listed] = await Promise.all([
    callRoute(api, { route: 'mwai/v1/mcp/functions', signal }, registeredToolsSchema),
    callRoute(api, { ...buildMcpRequest('tools/list'), signal }, listedToolsSchema),
  ]);
  return createToolPolicy({
    categories,
    registeredTools: registered.functions,
    listedTools: listed.result.tools,
  });
}

/** Some firewalls block only the MCP route. That makes the tools unavailable, not the models. */
async function fetchCatalogTools(api: RestApi, bootstrap: Bootstrap): Promise<SiteTool[]> {
  try {
    return (await fetchToolPolicy(api, bootstrap)).tools;
  } catch (error) {
    if (!isFailureKind(error, 'refused')) throw error;
    const unavailableReason = 'A firewall or security plugin blocks the site’s MCP address.';
    return bootstrap.wp_tools.categories
      .flatMap((category) => category.tools)
      .map((name) => ({
        name,
        description: '',
        mutating: true,
        isDestructive: true,
        unavailableReason,
      }));
  }
}
