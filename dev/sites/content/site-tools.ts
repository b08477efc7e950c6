import type { JsonObject } from '@/domain/json';

import { READ_TOOLS } from './read-tools';
import type { SiteChange, SiteContent } from './site-content';
import { type FakeTool, formatResult } from './tool';
import { WRITE_TOOLS } from './write-tools';

export const SITE_TOOLS: FakeTool[] = [...READ_TOOLS, ...WRITE_TOOLS];

export const EXTENSION_TOOLS: FakeTool[] = [
  {
    name: 'orders_create_order',
    description: 'Creates a pickup order.',
    mutating: true,
    isDestructive: false,
    extensionId: 'orders',
    run: (_content, args) => ({ result: formatResult({ order: 1042, ...args }) }),
  },
  {
    name: 'schedule_newsletter',
    description: 'Schedules an email to the mailing list.',
    mutating: true,
    isDestructive: false,
    extensionId: 'newsletter',
    run: (_content, args) => ({ result: formatResult({ recipients: 318, ...args }) }),
  },
];

export interface FakeToolCall {
  tool: string;
  args: JsonObject;
}

export interface ToolRun {
  isError: boolean;
  result: string;
  /** Null for a read or a failed call. */
  change: SiteChange | null;
}

export function findTool(name: string): FakeTool | undefined {
  return [...SITE_TOOLS, ...EXTENSION_TOOLS].find((tool) => tool.name === name);
}

/** Runs a call without any approval, and records a mutating one in `content.changes`. */
export function runTool(
  content: SiteContent,
  call: FakeToolCall,
  jobId: string | null = null,
): ToolRun {
  try {
    const tool = findTool(call.tool);
    if (!tool) throw new Error('Unknown tool.');
    const effect = tool.run(content, call.args);
    if (!tool.mutating) return { isError: false, result: effect.result, change: null };

    const defaults = { postId: null, title: '', revert: null, isUndone: false };
    const change = {
      id: content.changes.length + 1,
      jobId,
      tool: tool.name,
      ...defaults,
      ...effect,
    };
    content.changes.push(change);
    return { isError: false, result: effect.result, change };
  } catch (error) {
    const result = `The tool "${call.tool}" failed: ${(error as Error).message}`;
    return { isError: true, result, change: null };
  }
}

/** Returns the reason when the change stays in place, and null when it was reverted. */
export function undoChange(content: SiteContent, changeId: number): string | null {
  const change = content.changes.find(({ id }) => id === changeId);
  if (!change?.revert) return `Change #${changeId} can’t be undone.`;
  if (change.isUndone) return `Change #${changeId} was already undone.`;
  const refusal = change.revert();
  change.isUndone = refusal === null;
  return refusal;
}
