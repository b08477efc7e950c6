import type { SiteReplyRequest } from '../site-client';
import { findKnowledgeBaseId, parseModelId } from './bootstrap';
import type { ChatMessage } from './chat-history';
import type { ToolPolicy } from './tool-policy';

/** The part of a chat request that changes when a turn resumes after a tool call. */
export interface ChatPrompt {
  chatId: string;
  messages: ChatMessage[];
  newMessage: string;
}

/** The plugin attaches photos only to the newest message, so it gets those of the whole branch. */
export function listUploadIds({ messages }: SiteReplyRequest): string[] {
  return [...new Set(messages.flatMap((message) => message.uploads.map((upload) => upload.id)))];
}

/**
 * The body never has `wpToolsAllowed`: that approves a tool by name, and the model then chooses
 * new arguments for it.
 */
export function buildChatBody(
  request: SiteReplyRequest,
  policy: ToolPolicy,
  prompt: ChatPrompt,
): object {
  return {
    botId: 'mwai_workspace',
    ...parseModelId(request.modelId),
    ...prompt,
    stream: true,
    // Without both, the site can resume the provider's stored thread and ignore edited history.
    historyStrategy: 'internal',
    previousResponseId: 'none',
    newFileIds: listUploadIds(request),
    tools: request.isImageRequest ? ['image_generation'] : [],
    wpTools: policy.categoryNames,
    wpToolsDenied: policy.deniedToolNames,
    embeddingsEnvId: findKnowledgeBaseId(request.extensionIds),
  };
}
