import { z } from 'zod';

import { decodeJson, type JsonObject } from '@/domain/json';
import type { ReplyListener } from '@/domain/reply';
import type { SiteTool, ToolInvocation, ToolOutcome } from '@/domain/tool-call';

import { callReadOnlyTool } from './mcp';
import { toolArgumentsSchema } from './php-json';
import type { RestApi } from './rest-api';
import { createFailedOutcome, createUnavailableOutcome } from './run-approved-call';

/** A `tool_result` frame holds the first 100 bytes of a longer result, then this suffix. */
const PREVIEW_SUFFIX = '...';
const MAX_PREVIEW_BYTE_COUNT = 100;
const ERROR_PREFIX = 'Error: ';

const toolCallSchema = z.object({
  tool_name: z.string(),
  // The Gemini engine sends a JSON string, and every engine omits empty arguments.
  arguments: z
    .preprocess(
      (value) => (typeof value === 'string' ? decodeJson(value) : value),
      toolArgumentsSchema,
    )
    .default({}),
});

const toolResultSchema = z.object({ tool_name: z.string(), result: z.string() });

/** Reports the calls that the site runs by itself during one chat request. */
export interface ReadCallReporter {
  /** Only remembers the arguments: the site discards announced calls that follow a write. */
  handleToolCall(metadata: unknown): void;
  handleToolResult(metadata: unknown): void;
  /** Resolves once every started call has its `toolResult`. */
  waitForOutcomes(): Promise<unknown>;
}

export function createReadCallReporter(
  api: RestApi,
  tools: SiteTool[],
  { signal, onEvent }: ReplyListener,
): ReadCallReporter {
  const announcedCalls: ToolInvocation[] = [];
  const pendingOutcomes: Promise<void>[] = [];

  /** Not every engine gives call ids, but results arrive in the order of the calls. */
  function takeArguments(tool: string): JsonObject | undefined {
    const index = announcedCalls.findIndex((call) => call.tool === tool);
    return index === -1 ? undefined : announcedCalls.splice(index, 1)[0]?.args;
  }

  async function getOutcome(
    name: string,
    preview: string,
    args?: JsonObject,
  ): Promise<ToolOutcome> {
    const tool = tools.find((candidate) => candidate.name === name);
    if (tool?.unavailableReason) return createUnavailableOutcome(tool.unavailableReason);
    if (preview.startsWith(ERROR_PREFIX)) {
      return createFailedOutcome(preview.slice(ERROR_PREFIX.length));
    }
    const isTruncated =
      preview === PREVIEW_SUFFIX ||
      new TextEncoder().encode(preview).length > MAX_PREVIEW_BYTE_COUNT;
    const canReadAgain = isTruncated && args !== undefined && tool?.mutating === false;
    const fullText = canReadAgain ? await readFullText({ tool: name, args }, preview) : null;
    return {
      status: 'done',
      result: decodeJson(fullText ?? preview),
      isPartial: isTruncated && fullText === null,
      undoRef: null,
    };
  }

  /** Post cards and charts need the whole result. Returns null unless it continues `preview`. */
  async function readFullText(call: ToolInvocation, preview: string): Promise<string | null> {
    const output = await callReadOnlyTool(api, call, signal).catch(() => null);
    if (!output || output.isError) return null;
    const expectedPrefix = normalizeText(preview.slice(0, -PREVIEW_SUFFIX.length));
    return normalizeText(output.text).startsWith(expectedPrefix) ? output.text : null;
  }

  return {
    handleToolCall(metadata) {
      const call = toolCallSchema.safeParse(metadata).data;
      if (call) announcedCalls.push({ tool: call.tool_name, args: call.arguments });
    },
    handleToolResult(metadata) {
      // A frame that lost its content belongs to the oldest call without a result.
      const frame = toolResultSchema.safeParse(metadata).data;
      const tool = frame?.tool_name ?? announcedCalls[0]?.tool;
      if (tool === undefined) return;
      const callId = api.transport.createId();
      const args = takeArguments(tool);
      onEvent({
        type: 'toolStarted',
        request: { callId, tool, args: args ?? {}, mutating: false },
      });
      pendingOutcomes.push(
        getOutcome(tool, frame?.result ?? PREVIEW_SUFFIX, args).then((outcome) =>
          onEvent({ type: 'toolResult', callId, outcome }),
        ),
      );
    },
    waitForOutcomes: () => Promise.all(pendingOutcomes),
  };
}

/** The chat route and the MCP route encode the same array with different spacing and escapes. */
function normalizeText(text: string): string {
  return text.replace(/\s|\\/g, '');
}
