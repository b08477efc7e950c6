import type { SiteTool } from '@/domain/tool-call';

/** The plugin silently ignores the entries of `wpTools` and `wpToolsDenied` beyond these counts. */
const MAX_CATEGORY_COUNT = 20;
const MAX_DENIED_TOOL_COUNT = 50;

/** Marked read-only, but they request a URL of the model's choice, which can carry site data out. */
const OUTBOUND_REQUEST_TOOLS = ['mwai_vision'];

const UNAVAILABLE_REASONS = {
  unannotated: 'It might change the site without your approval.',
  accessLevel: 'The site’s access level doesn’t allow it. Change that in AI Engine → MCP.',
  outboundRequest: 'It opens web addresses that the model picks, without your approval.',
  categoryOmitted: 'The site has more tools than AI Engine can offer safely in one chat.',
};

export interface ToolDefinition {
  name: string;
  description?: string;
  annotations?: { readOnlyHint?: boolean; destructiveHint?: boolean };
}

export interface ToolSources {
  categories: { name: string; tools: string[] }[];
  /** From `mwai/v1/mcp/functions`. The chat route decides from these whether to pause a call. */
  registeredTools: ToolDefinition[];
  /** From `tools/list`, which applies the access level and marks more tools as destructive. */
  listedTools: ToolDefinition[];
}

export interface ToolPolicy {
  tools: SiteTool[];
  /** The value of `wpTools`. */
  categoryNames: string[];
  /** The value of `wpToolsDenied`: unavailable tools that the chat route might run unasked. */
  deniedToolNames: string[];
}

export const EMPTY_TOOL_POLICY: ToolPolicy = { tools: [], categoryNames: [], deniedToolNames: [] };

export function createToolPolicy(sources: ToolSources): ToolPolicy {
  const registeredTools = new Map(sources.registeredTools.map((tool) => [tool.name, tool]));
  const listedTools = new Map(sources.listedTools.map((tool) => [tool.name, tool]));
  const policy: ToolPolicy = { tools: [], categoryNames: [], deniedToolNames: [] };

  for (const category of sources.categories) {
    const tools = category.tools.map((name) =>
      classifyTool(name, registeredTools.get(name), listedTools.get(name)),
    );
    const deniedToolNames = tools
      .filter((tool) => tool.unavailableReason && !isPausedByChat(registeredTools.get(tool.name)))
      .map((tool) => tool.name);
    const isOffered =
      tools.some((tool) => tool.unavailableReason === null) &&
      policy.categoryNames.length < MAX_CATEGORY_COUNT &&
      policy.deniedToolNames.length + deniedToolNames.length <= MAX_DENIED_TOOL_COUNT;

    if (isOffered) {
      policy.categoryNames.push(category.name);
      policy.deniedToolNames.push(...deniedToolNames);
    }
    policy.tools.push(...(isOffered ? tools : tools.map(markCategoryOmitted)));
  }
  return policy;
}

function isPausedByChat(registered: ToolDefinition | undefined): boolean {
  return registered?.annotations !== undefined && registered.annotations.readOnlyHint !== true;
}

function classifyTool(
  name: string,
  registered?: ToolDefinition,
  listed?: ToolDefinition,
): SiteTool {
  const definition = listed ?? registered;
  const mutating = definition?.annotations?.readOnlyHint !== true;

  let unavailableReason: string | null = null;
  if (mutating && !isPausedByChat(registered)) unavailableReason = UNAVAILABLE_REASONS.unannotated;
  else if (!listed) unavailableReason = UNAVAILABLE_REASONS.accessLevel;
  else if (OUTBOUND_REQUEST_TOOLS.includes(name)) {
    unavailableReason = UNAVAILABLE_REASONS.outboundRequest;
  }

  return {
    name,
    description: definition?.description ?? '',
    mutating,
    // MCP defines a missing `destructiveHint` as true.
    isDestructive: mutating && definition?.annotations?.destructiveHint !== false,
    unavailableReason,
  };
}

function markCategoryOmitted(tool: SiteTool): SiteTool {
  const unavailableReason = tool.unavailableReason ?? UNAVAILABLE_REASONS.categoryOmitted;
  return { ...tool, unavailableReason };
}
