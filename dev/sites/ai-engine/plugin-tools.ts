import { type FakeToolCall, runTool, SITE_TOOLS, type ToolRun } from '../content/site-tools';
import type { PluginState } from './plugin-state';

export const UNANNOTATED_TOOL_NAME = 'seo_check_links';

const CORE_CATEGORY = 'AI Engine (Core)';

export interface PluginTool {
  name: string;
  description: string;
  category: string;
  annotations?: { readOnlyHint: boolean; destructiveHint: boolean };
}

export function listPluginTools({ settings }: PluginState): PluginTool[] {
  if (!settings.hasMcpModule) return [];
  const tools = SITE_TOOLS.map<PluginTool>(({ name, description, mutating, isDestructive }) => ({
    name,
    description,
    category: name.startsWith('wp_') ? CORE_CATEGORY : 'Site Stats',
    annotations: { readOnlyHint: !mutating, destructiveHint: isDestructive },
  }));
  const unannotatedTool = {
    name: UNANNOTATED_TOOL_NAME,
    description: 'Finds broken links and stores the report.',
    category: 'Site Stats',
  };
  return settings.hasUnannotatedTool ? [...tools, unannotatedTool] : tools;
}

/** Without annotations, the plugin trusts a name that contains a reading verb. */
export function isRunUnasked({ name, annotations }: PluginTool): boolean {
  return annotations ? annotations.readOnlyHint : /(^|_)(get|list|check)(_|$)/.test(name);
}

export function runPluginTool(state: PluginState, call: FakeToolCall, jobId?: string): ToolRun {
  if (call.tool !== UNANNOTATED_TOOL_NAME) return runTool(state.content, call, jobId);
  state.content.settings.link_report = 'No broken links';
  return { isError: false, result: 'Report stored.', change: null };
}

/** PHP decodes objects into arrays, so an empty object at any depth comes back as `[]`. */
export function encodeAsPhp(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'object' && member !== null && Object.keys(member).length === 0 ? [] : member,
  );
}
