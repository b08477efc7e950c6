import { Router } from 'express';

import type { ModelPrompt } from '../model/reply-step';
import { requireAdministrator, sendPluginError } from './accounts';
import { type ChatRequest, chatRequestSchema, sendFrame, streamChatReply } from './chat-frames';
import type { PluginState } from './plugin-state';
import { listPluginTools } from './plugin-tools';
import { getEnvironmentId } from './workspace-routes';

const MAX_MESSAGE_LENGTH = 32_000;

export function createChatRoute(state: PluginState): Router {
  return Router().post(
    '/mwai-ui/v1/chats/submit',
    requireAdministrator(state),
    async (request, response) => {
      const chat = chatRequestSchema.parse(request.body);
      if (chat.newMessage.trim() === '' && chat.newFileIds.length === 0) {
        return sendPluginError(response, 403, 'The query was rejected.');
      }

      response.type('text/event-stream');
      const error = findRequestError(state, chat);
      if (error) {
        sendFrame(response, { type: 'error', overLimit: false, ...error });
      } else {
        response.flushHeaders();
        await streamChatReply(state, chat, buildPrompt(state, chat), response);
      }
      response.end();
    },
  );
}

function findRequestError({ content, settings }: PluginState, chat: ChatRequest): object | null {
  if ([...chat.newMessage].length > MAX_MESSAGE_LENGTH) return { data: 'The query was rejected.' };
  if (settings.isOverUsageLimit) return { data: 'The monthly limit is used up.', overLimit: true };
  const hasModel = content.models.some(
    ({ id, provider }) => id === chat.model && getEnvironmentId(provider) === chat.envId,
  );
  return hasModel ? null : { data: `The model '${chat.model}' is not available.` };
}

function buildPrompt(state: PluginState, chat: ChatRequest): ModelPrompt {
  // Like the plugin, attach every earlier photo of this chatId and drop unknown ids silently.
  const uploadIds = [...(state.uploadIdsByChatId.get(chat.chatId) ?? []), ...chat.newFileIds];
  state.uploadIdsByChatId.set(chat.chatId, uploadIds);

  return {
    modelId: chat.model,
    messages: [
      ...chat.messages.map(({ role, content }) => ({ role, text: content })),
      { role: 'user', text: chat.newMessage },
    ],
    photoCount: uploadIds.filter((id) => state.content.media.has(id)).length,
    toolNames: listPluginTools(state)
      .filter(({ category }) => chat.wpTools.includes(category))
      .map(({ name }) => name),
    knowledgeBases: state.content.extensions
      .filter(({ id, type }) => type === 'knowledgeBase' && id === chat.embeddingsEnvId)
      .map(({ name }) => name),
    isImageRequest: chat.tools.includes('image_generation'),
  };
}
