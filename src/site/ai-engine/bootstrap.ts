import { z } from 'zod';

import type { Extension } from '@/domain/extension';
import type { ServerModel } from '@/domain/model';

import { callRoute } from './call-route';
import type { RestApi } from './rest-api';

const KNOWLEDGE_BASE_PREFIX = 'knowledgeBase:';

const NO_APPROVAL_REASON =
  'AI Engine would run it without asking you first, so Quoin doesn’t offer it in chats.';

const namedItemSchema = z.object({ id: z.string(), name: z.string() });

const bootstrapSchema = z.object({
  plugin_version: z.string(),
  envs: z.array(
    namedItemSchema.extend({
      models: z.array(
        z.object({
          model: z.string(),
          name: z.string(),
          tags: z.array(z.string()),
          image: z.boolean(),
        }),
      ),
    }),
  ),
  features: z.object({ image: z.boolean(), knowledge: z.boolean() }),
  embeddings_envs: z.array(namedItemSchema),
  mcp_envs: z.array(namedItemSchema),
  functions: z.array(namedItemSchema.extend({ type: z.string(), desc: z.string().catch('') })),
  wp_tools: z.object({
    enabled: z.boolean(),
    categories: z.array(z.object({ name: z.string(), tools: z.array(z.string()) })),
  }),
});

export type Bootstrap = z.infer<typeof bootstrapSchema>;

/** Succeeds only for an administrator. */
export function fetchBootstrap(api: RestApi, signal?: AbortSignal): Promise<Bootstrap> {
  return callRoute(api, { route: 'mwai/v1/workspace/bootstrap', signal }, bootstrapSchema);
}

export function listModels({ envs, features }: Bootstrap): ServerModel[] {
  return envs.flatMap((environment) =>
    environment.models.map((model) => ({
      id: `${encodeURIComponent(environment.id)}/${model.model}`,
      provider: environment.name,
      name: model.name,
      supportsImages: model.image && features.image,
      supportsVision: model.tags.includes('vision'),
      supportsTools: model.tags.includes('functions'),
    })),
  );
}

/** The inverse of the id in `listModels`. A model name can contain slashes. */
export function parseModelId(modelId: string): { envId: string; model: string } {
  const [encodedEnvironmentId = '', ...nameParts] = modelId.split('/');
  return { envId: decodeURIComponent(encodedEnvironmentId), model: nameParts.join('/') };
}

export function listExtensions(bootstrap: Bootstrap): Extension[] {
  const toolNames = bootstrap.wp_tools.categories.flatMap((category) => category.tools);

  const knowledgeBases = bootstrap.embeddings_envs.map<Extension>(({ id, name }) => ({
    id: KNOWLEDGE_BASE_PREFIX + id,
    type: 'knowledgeBase',
    name,
    description: 'Adds matching passages from this knowledge base to your questions.',
    unavailableReason: bootstrap.features.knowledge
      ? null
      : 'Needs AI Engine Pro, with Knowledge turned on in its Workspace settings.',
    exclusiveGroup: 'knowledgeBase',
  }));
  const toolServers = bootstrap.mcp_envs.map<Extension>(({ id, name }) => ({
    id: `mcpServer:${id}`,
    type: 'mcpServer',
    name,
    description: 'An outside tool server that the site connects to.',
    unavailableReason: NO_APPROVAL_REASON,
    exclusiveGroup: null,
  }));
  const functions = bootstrap.functions.map<Extension>(({ id, type, name, desc }) => ({
    id: `function:${type}:${id}`,
    type: 'function',
    name,
    description: desc,
    unavailableReason: toolNames.includes(name)
      ? 'The site also offers this as a site tool. Turn on Site tools in a chat to use it.'
      : NO_APPROVAL_REASON,
    exclusiveGroup: null,
  }));
  return [...knowledgeBases, ...toolServers, ...functions];
}

/** Tool servers and functions bypass approval, so a knowledge base is the only extension sent. */
export function findKnowledgeBaseId(extensionIds: string[]): string | undefined {
  return extensionIds
    .find((id) => id.startsWith(KNOWLEDGE_BASE_PREFIX))
    ?.slice(KNOWLEDGE_BASE_PREFIX.length);
}
