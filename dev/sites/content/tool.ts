import { z } from 'zod';

import type { JsonObject } from '@/domain/json';
import type { Post } from '@/domain/post';

import type { SiteChange, SiteContent } from './site-content';

export type ToolEffect = Pick<SiteChange, 'result'> &
  Partial<Pick<SiteChange, 'postId' | 'title' | 'revert'>>;

export interface FakeTool {
  name: string;
  description: string;
  mutating: boolean;
  isDestructive: boolean;
  /** Set when the tool is offered only with that extension. */
  extensionId?: string;
  /** Throws to fail the call. */
  run(content: SiteContent, args: JsonObject): ToolEffect;
}

export const postIdSchema = z.object({ ID: z.coerce.number() });

export function getPost(content: SiteContent, postId: number): Post {
  const post = content.findPost(postId);
  if (!post) throw new Error('Invalid post ID.');
  return post;
}

/** Tools return text, as MCP tools do. */
export function formatResult(value: unknown): string {
  return JSON.stringify(value, null, 4);
}
