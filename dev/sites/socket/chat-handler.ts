import { randomUUID } from 'node:crypto';

import type { Socket } from 'socket.io';
import { z } from 'zod';

import {
  EXTENSION_TOOLS,
  type FakeToolCall,
  findTool,
  runTool,
  SITE_TOOLS,
} from '../content/site-tools';
import type { ModelPrompt, ToolCallResult } from '../model/reply-step';
import type { SiteServer } from '../site-server';
import { toOutcome } from './tool-outcome';

type Site = SiteServer['site'];

const sendSchema = z.object({
  conversationId: z.string(),
  modelRef: z.object({ kind: z.literal('server'), id: z.string() }),
  messages: z
    .array(z.object({ role: z.string(), text: z.string(), attachmentUrls: z.array(z.string()) }))
    .min(1),
  toolsEnabled: z.boolean(),
  extensionIds: z.array(z.string()),
  isImageRequest: z.boolean(),
});

interface Decision {
  callId: string;
  decision: 'approve' | 'reject';
  jobId?: string;
}

export function handleChatSocket(site: Site, socket: Socket): void {
  const controller = new AbortController();
  socket.on('chat:stop', () => controller.abort());
  socket.on('disconnect', () => controller.abort());

  socket.on('chat:send', (payload: unknown) => {
    const request = sendSchema.safeParse(payload).data;
    if (!request) {
      socket.emit('chat:error', {
        code: 'invalid_request',
        message: 'The request was incomplete.',
      });
    } else if (!site.content.models.some(({ id }) => id === request.modelRef.id)) {
      const message = 'That model is no longer set up on this site. Pick another.';
      socket.emit('chat:error', { code: 'model_unavailable', message });
    } else {
      void sendReply(site, socket, toPrompt(site, request), controller.signal);
    }
  });
}

function toPrompt({ content }: Site, request: z.infer<typeof sendSchema>): ModelPrompt {
  const { messages, extensionIds } = request;
  const tools = [
    ...(request.toolsEnabled ? SITE_TOOLS : []),
    ...EXTENSION_TOOLS.filter(({ extensionId }) => extensionIds.includes(extensionId!)),
  ];
  return {
    modelId: request.modelRef.id,
    messages: messages.map(({ role, text }) => ({ role, text })),
    photoCount: messages.at(-1)!.attachmentUrls.length,
    toolNames: tools.map(({ name }) => name),
    knowledgeBases: content.extensions
      .filter(({ id, type }) => type === 'knowledgeBase' && extensionIds.includes(id))
      .map(({ name }) => name),
    isImageRequest: request.isImageRequest,
  };
}

async function sendReply(
  site: Site,
  socket: Socket,
  prompt: ModelPrompt,
  signal: AbortSignal,
): Promise<void> {
  const imageUrls: string[] = [];

  for await (const event of site.model.streamReply(prompt, signal)) {
    switch (event.type) {
      case 'text':
      case 'reasoning':
        socket.emit('chat:delta', { [event.type]: event.text });
        break;
      case 'image':
        imageUrls.push(event.url);
        break;
      case 'toolCall':
        event.reportResult(await runToolCall(site, socket, event, signal));
        break;
      case 'refusal':
        return void socket.emit('chat:error', { code: 'refused', message: event.message });
      case 'malformedEvent':
        return void socket.emit('chat:delta', { text: 42 });
      case 'dropConnection':
        return void socket.conn.close();
    }
  }
  if (!signal.aborted) socket.emit('chat:done', { imageUrls });
}

async function runToolCall(
  { content, faults }: Site,
  socket: Socket,
  { tool, args }: FakeToolCall,
  signal: AbortSignal,
): Promise<ToolCallResult> {
  const callId = randomUUID();
  // An unknown tool is sent without the flag.
  const mutating = findTool(tool)?.mutating;
  socket.emit('tool:request', { callId, tool, args, mutating });

  const decision = mutating === false ? undefined : await waitForDecision(socket, callId, signal);
  if (decision?.decision === 'reject') return 'rejected';

  const run = runTool(content, { tool, args }, decision?.jobId);
  if (decision && faults.dropsAfterToolRun) socket.conn.close();
  else socket.emit('tool:result', { callId, ...toOutcome(run) });
  return run.isError ? 'failed' : 'done';
}

/** A stop or a disconnect counts as a rejection. */
function waitForDecision(socket: Socket, callId: string, signal: AbortSignal): Promise<Decision> {
  return new Promise((resolve) => {
    function settleDecision(decision: Decision): void {
      if (decision.callId !== callId) return;
      socket.off('tool:decision', settleDecision);
      signal.removeEventListener('abort', rejectCall);
      resolve(decision);
    }
    function rejectCall(): void {
      settleDecision({ callId, decision: 'reject' });
    }
    socket.on('tool:decision', settleDecision);
    signal.addEventListener('abort', rejectCall);
  });
}
