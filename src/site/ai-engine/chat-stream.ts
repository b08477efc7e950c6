import { createParser } from 'eventsource-parser';
import { z } from 'zod';

import { FailureError } from '@/domain/failure';
import { decodeJson } from '@/domain/json';

import { parsePayload } from '../http/parse-response';
import { CONNECTION_LOST_FAILURE } from '../http/site-failures';
import { streamRequest } from '../http/site-request';
import { createChatFailure } from './ai-engine-failures';
import { parseRouteResponse } from './call-route';
import { toolArgumentsSchema } from './php-json';
import { buildSiteRequest, type RestApi } from './rest-api';

const CHAT_ROUTE = 'mwai-ui/v1/chats/submit';

/** The plugin sends a keepalive every 15 s, but a buffering proxy holds back the whole reply. */
const CHAT_TIMEOUT_MS = 180_000;

const FRAME_PREFIX = 'data: ';

const liveFrameSchema = z.object({
  type: z.literal('live'),
  subtype: z.string().default('content'),
  data: z.string(),
  metadata: z.unknown().optional(),
});

const frameSchema = z.discriminatedUnion('type', [
  liveFrameSchema,
  z.object({ type: z.literal('end'), data: z.string() }),
  z.object({ type: z.literal('error'), data: z.string(), overLimit: z.boolean().default(false) }),
]);

const chatResultSchema = z.object({
  reply: z.string().nullable(),
  approval: z.object({ tool: z.string(), args: toolArgumentsSchema }).optional(),
});

export type LiveFrame = z.infer<typeof liveFrameSchema>;
export type ChatResult = z.infer<typeof chatResultSchema>;
type Frame = z.infer<typeof frameSchema>;

/** PHP fails to encode a tool result that it has cut inside a character, and sends no data. */
const EMPTY_FRAME: LiveFrame = { type: 'live', subtype: 'tool_result', data: '' };

/** Sends one chat request and resolves with the content of its `end` frame. */
export async function submitChat(
  api: RestApi,
  body: object,
  signal: AbortSignal,
  onLiveFrame: (frame: LiveFrame) => void,
): Promise<ChatResult> {
  let hasFrames = false;
  let result: ChatResult | undefined;
  const feedText = createFrameParser((frame) => {
    hasFrames = true;
    if (result || signal.aborted) return;
    if (frame.type === 'error') {
      throw new FailureError(createChatFailure(frame.data, frame.overLimit));
    }
    if (frame.type === 'end') result = parsePayload(decodeJson(frame.data), chatResultSchema);
    else onLiveFrame(frame);
  });

  // Content-Type is unreliable, so a body counts as a stream once it has produced a frame.
  let unframedBody = '';
  const request = { route: CHAT_ROUTE, body, signal, timeoutMs: CHAT_TIMEOUT_MS };
  const { status } = await streamRequest(api.transport, buildSiteRequest(api, request), (text) => {
    if (!hasFrames) unframedBody += text;
    feedText(text);
    return result ? 'stop' : undefined;
  });
  // Output filters that trim whitespace remove the blank line after the last frame.
  feedText('\n\n');

  if (result) return result;
  if (hasFrames || unframedBody.startsWith(': keepalive')) {
    throw new FailureError(CONNECTION_LOST_FAILURE);
  }
  return parseRouteResponse(api, CHAT_ROUTE, { status, body: unframedBody }, chatResultSchema);
}

/** Skips unreadable frames; the `end` frame restores any text that they held. */
function createFrameParser(onFrame: (frame: Frame) => void): (text: string) => void {
  function emitFrame(data: string): void {
    const frame = data === '' ? EMPTY_FRAME : frameSchema.safeParse(decodeJson(data)).data;
    if (frame) onFrame(frame);
  }

  const parser = createParser({
    onEvent: (event) => emitFrame(event.data),
    // A PHP notice without a line break shares its line with the next frame.
    onError({ line = '' }) {
      const frameIndex = line.indexOf(`${FRAME_PREFIX}{"type"`);
      if (frameIndex !== -1) emitFrame(line.slice(frameIndex + FRAME_PREFIX.length));
    },
  });
  return (text) => parser.feed(text);
}
