import { z } from 'zod';

import { FailureError } from '@/domain/failure';
import { decodeJson } from '@/domain/json';
import type { Post } from '@/domain/post';

import { parsePayload } from '../http/parse-response';
import { createSiteRefusal } from './ai-engine-failures';
import { parseRouteResponse } from './call-route';
import { callReadOnlyTool } from './mcp';
import { parseApiError, type RestApi, sendRouteRequest } from './rest-api';

const CORE_COLLECTIONS = ['posts', 'pages'];
const CORE_FIELDS = 'id,title,content,excerpt,slug,status,link,modified_gmt';

const rawTextSchema = z.object({ raw: z.string() }).transform(({ raw }) => raw);

const corePostSchema = z
  .object({
    id: z.number(),
    title: rawTextSchema,
    content: rawTextSchema,
    excerpt: rawTextSchema.default(''),
    slug: z.string(),
    status: z.string(),
    link: z.string(),
    modified_gmt: z.string(),
  })
  .transform(({ link, modified_gmt, ...post }): Post => ({
    ...post,
    url: link,
    modifiedAt: modified_gmt,
  }));

const snapshotSchema = z.object({
  post: z.object({
    post_title: z.string(),
    post_content: z.string(),
    post_excerpt: z.string(),
    post_name: z.string(),
    post_status: z.string(),
    permalink: z.string(),
    post_modified: z.string(),
  }),
});

export async function fetchPost(api: RestApi, postId: number): Promise<Post | null> {
  for (const collection of CORE_COLLECTIONS) {
    const route = `wp/v2/${collection}/${postId}`;
    const query = { context: 'edit', _fields: CORE_FIELDS };
    const response = await sendRouteRequest(api, { route, query });
    if (parseApiError(response)?.code !== 'rest_post_invalid_id') {
      return parseRouteResponse(api, route, response, corePostSchema);
    }
  }
  return fetchCustomPost(api, postId);
}

/** The tool reads any post type, but generates a missing excerpt, so the core routes come first. */
async function fetchCustomPost(api: RestApi, postId: number): Promise<Post | null> {
  const args = { ID: postId, include: [] };
  const output = await callReadOnlyTool(api, { tool: 'wp_get_post_snapshot', args });
  if (output.isError && output.text.endsWith('Post not found')) return null;
  if (output.isError) throw new FailureError(createSiteRefusal(output.text));

  const { post } = parsePayload(decodeJson(output.text), snapshotSchema);
  return {
    id: postId,
    title: post.post_title,
    content: post.post_content,
    excerpt: post.post_excerpt,
    slug: post.post_name,
    status: post.post_status,
    url: post.permalink,
    modifiedAt: post.post_modified,
  };
}
