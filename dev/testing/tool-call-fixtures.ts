import type { JsonObject } from '@/domain/json';
import type { Post } from '@/domain/post';
import type { SiteTool, ToolCall } from '@/domain/tool-call';

export const DRAFT_POST: Post = {
  id: 214,
  title: 'Winter menu',
  content: '<p>Our winter menu starts on Monday with soup and rye bread.</p>',
  excerpt: '',
  slug: 'winter-menu',
  status: 'draft',
  url: 'https://harborbakery.example/?p=214',
  modifiedAt: '2027-01-04T09:00:00',
};

let nextCallNumber = 1;

/** A finished read-only call, unless `overrides` says otherwise. */
export function createReadCall(
  tool: string,
  args: JsonObject,
  overrides: Partial<ToolCall> = {},
): ToolCall {
  return {
    id: `call-${nextCallNumber++}`,
    messageId: 'reply',
    tool,
    args,
    mutating: false,
    status: 'done',
    result: null,
    isPartial: false,
    rejectionReason: null,
    jobId: null,
    isRepeat: false,
    subjectTitle: null,
    undoRef: null,
    isUndone: false,
    ...overrides,
  };
}

/** A mutating call that awaits a decision, unless `overrides` says otherwise. */
export function createMutatingCall(
  tool: string,
  args: JsonObject,
  overrides: Partial<ToolCall> = {},
): ToolCall {
  const { status = 'awaiting' } = overrides;
  const jobId = status === 'awaiting' || status === 'rejected' ? null : 'job';
  return createReadCall(tool, args, { mutating: true, status, jobId, ...overrides });
}

export function createSiteTool(name: string, overrides: Partial<SiteTool> = {}): SiteTool {
  return {
    name,
    description: '',
    mutating: false,
    isDestructive: false,
    unavailableReason: null,
    ...overrides,
  };
}
