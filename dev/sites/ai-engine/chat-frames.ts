import { isUtf8 } from 'node:buffer';

import type { Response } from 'express';
import { z } from 'zod';

import type { FakeToolCall } from '../content/site-tools';
import type { ModelPrompt, ToolCallResult } from '../model/reply-step';
import type { PluginState } from './plugin-state';
import { encodeAsPhp, isRunUnasked, listPluginTools, runPluginTool } from './plugin-tools';

const MAX_PREVIEW_BYTE_COUNT = 100;

const nameListSchema = z.array(z.string()).default([]);

export const chatRequestSchema = z.object({
  botId: z.literal('mwai_workspace'),
  chatId: z.string(),
  envId: z.string(),
  model: z.string(),
  newMessage: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
  newFileIds: nameListSchema,
  tools: nameListSchema,
  wpTools: nameListSchema,
  wpToolsAllowed: nameListSchema,
  wpToolsDenied: nameListSchema,
  embeddingsEnvId: z.string().optional(),
});

export type ChatRequest = z.infer<typeof chatRequestSchema>;

export function sendFrame(response: Response, frame: object): void {
  response.write(`data: ${encodeAsPhp(frame)}\n\n`);
}

function sendLiveFrame(response: Response, subtype: string, data: string, metadata?: object): void {
  sendFrame(response, { type: 'live', data, subtype, metadata });
}

function sendEndFrame(response: Response, result: object): void {
  sendFrame(response, {
    type: 'end',
    data: encodeAsPhp({ success: true, images: null, ...result }),
  });
}

/** Writes the model's reply as frames, up to its end or its first call that needs approval. */
export async function streamChatReply(
  state: PluginState,
  chat: ChatRequest,
  prompt: ModelPrompt,
  response: Response,
): Promise<void> {
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  sendLiveFrame(
    response,
    'status',
    prompt.isImageRequest ? 'Generating image...' : 'Starting stream...',
  );

  // The `end` frame repeats only the text after the last tool call.
  let roundText = '';
  let imageMarkup = '';
  for await (const event of state.model.streamReply(prompt, controller.signal)) {
    switch (event.type) {
      case 'text':
        roundText += event.text;
        sendFrame(response, { type: 'live', data: event.text });
        break;
      case 'reasoning':
        sendLiveFrame(response, 'thinking', event.text);
        break;
      case 'image':
        imageMarkup += `\n\n![Generated Image](${event.url})`;
        break;
      case 'toolCall': {
        const result = handleToolCall(
          state,
          chat,
          { tool: event.tool, args: event.args },
          response,
        );
        if (result === 'paused') return;
        event.reportResult(result);
        roundText = '';
        break;
      }
      case 'refusal':
        return sendFrame(response, { type: 'error', data: event.message, overLimit: false });
      case 'malformedEvent':
        return sendFrame(response, { type: 'end', data: '{"success":' });
      case 'dropConnection':
        // The callback runs once the earlier frames have left the process.
        await new Promise((resolve) => response.write(': keepalive\n\n', resolve));
        response.destroy();
        return;
    }
  }
  sendEndFrame(response, { reply: (roundText + imageMarkup).trim() });
}

/** `wpToolsAllowed` approves a tool by name: it then runs with whatever arguments the model gives. */
function handleToolCall(
  state: PluginState,
  chat: ChatRequest,
  call: FakeToolCall,
  response: Response,
): ToolCallResult | 'paused' {
  if (state.settings.announcesToolCalls) {
    const metadata = { tool_name: call.tool, arguments: call.args };
    sendLiveFrame(response, 'tool_call', `Calling ${call.tool}...`, metadata);
  }

  const tool = listPluginTools(state).find(
    ({ name, category }) => name === call.tool && chat.wpTools.includes(category),
  );
  if (!tool || chat.wpToolsDenied.includes(call.tool)) {
    const text = tool ? `The user DENIED running '${call.tool}'.` : '[NO VALUE RETURNED]';
    sendToolResult(response, call, text);
    return 'failed';
  }

  if (!isRunUnasked(tool) && !chat.wpToolsAllowed.includes(call.tool)) {
    sendLiveFrame(response, 'approval_request', `${call.tool} needs approval.`, call);
    sendEndFrame(response, { reply: '', approval: call });
    return 'paused';
  }

  const { isError, result } = runPluginTool(state, call);
  sendToolResult(response, call, isError ? `Error: ${result}` : result);
  return isError ? 'failed' : 'done';
}

function sendToolResult(response: Response, { tool }: FakeToolCall, text: string): void {
  const preview = Buffer.from(text).subarray(0, MAX_PREVIEW_BYTE_COUNT);
  const result = preview.length < Buffer.byteLength(text) ? `${preview}...` : text;
  if (isUtf8(preview)) {
    sendLiveFrame(response, 'tool_result', `Got result from ${tool}.`, { tool_name: tool, result });
  } else {
    // PHP's `json_encode` returns false for invalid UTF-8.
    response.write('data: \n\n');
  }
  sendLiveFrame(response, 'status', 'Request sent...');
}
