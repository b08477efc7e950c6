import type { ServerModel } from '../model';
import { DEVICE_SCOPE, type Scope } from '../scope';
import type { SiteTool } from '../tool-call';

interface ToolContext {
  scope: Scope;
  /** Null when the chat uses an on-device model, or a model that the site no longer has. */
  model: ServerModel | null;
  tools: SiteTool[];
}

export function selectAvailableTools(tools: SiteTool[]): SiteTool[] {
  return tools.filter((tool) => tool.unavailableReason === null);
}

/** Returns null when the chat can use site tools, and otherwise the reason in the user's words. */
export function getToolsUnavailableReason({ scope, model, tools }: ToolContext): string | null {
  if (scope === DEVICE_SCOPE) return 'Chats on this device never connect to a site.';
  if (!model) return 'Only your site’s models can use its tools. Pick one of them.';
  const [firstTool] = tools;
  if (!firstTool) return 'This site offers no tools. Turn on MCP in AI Engine’s settings.';
  if (selectAvailableTools(tools).length === 0) {
    return `None of this site’s tools can run. ${firstTool.unavailableReason}`;
  }
  if (!model.supportsTools) return `${model.name} can’t use tools. Pick another model.`;
  return null;
}
