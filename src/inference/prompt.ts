import { FailureError } from '@/domain/failure';

import { QUESTION_TOO_LONG } from './inference-failures';
import { type ChatMessage, type LlamaContext, toNativePath } from './llama-context';
import type { LocalPromptMessage } from './local-reply';

export const MAX_PHOTO_TOKEN_COUNT = 512;

/** The role markers that a chat template puts around a message or a photo. */
const TEMPLATE_TOKEN_COUNT = 12;

/** The shares of the context that a prompt may take. The rest is left for the reply. */
const MAX_PROMPT_SHARE = 0.75;
const MAX_QUESTION_SHARE = 0.9;

/** Trimming frees extra room, so that the next turns keep the same prefix and reuse the cache. */
const TRIMMED_PROMPT_SHARE = 0.55;

/** No tokenizer averages this many characters per token on text, so longer input cannot fit. */
const MAX_CHARACTERS_PER_TOKEN = 16;

/** llama.cpp takes every occurrence of this text for the position of a photo. */
const MEDIA_MARKER = '<__media__>';
const ESCAPED_MEDIA_MARKER = '< __media__ >';

/** A reply that was stopped before its first token has no content. */
export function hasContent({ text, photoUris }: LocalPromptMessage): boolean {
  return text.trim() !== '' || photoUris.length > 0;
}

/** Gemma's template needs roles that alternate, starting with the user, so runs are merged. */
export function alternateRoles(messages: LocalPromptMessage[]): LocalPromptMessage[] {
  const result: LocalPromptMessage[] = [];
  for (const message of messages) {
    const previous = result.at(-1);
    if (previous?.role === message.role) {
      result[result.length - 1] = {
        ...previous,
        text: [previous.text, message.text].filter(Boolean).join('\n\n'),
        photoUris: [...previous.photoUris, ...message.photoUris],
      };
    } else if (previous || message.role === 'user') {
      result.push(message);
    }
  }
  return result;
}

async function countTokens(
  context: LlamaContext,
  { text, photoUris }: LocalPromptMessage,
  contextLength: number,
): Promise<number> {
  if (text.length > contextLength * MAX_CHARACTERS_PER_TOKEN) return Infinity;
  const { tokens } = await context.tokenize(text);
  const photoTokenCount = photoUris.length * (MAX_PHOTO_TOKEN_COUNT + TEMPLATE_TOKEN_COUNT);
  return tokens.length + photoTokenCount + TEMPLATE_TOKEN_COUNT;
}

/**
 * The newest messages that fit the context, starting with a question. It counts backwards, so the
 * work does not grow with the history. Rejects when the last message does not fit by itself.
 */
export async function trimToContext(
  context: LlamaContext,
  messages: LocalPromptMessage[],
  contextLength: number,
): Promise<LocalPromptMessage[]> {
  const lastIndex = messages.length - 1;
  let trimmedStartIndex = lastIndex;
  let tokenCount = 0;

  for (const [distance, message] of [...messages].reverse().entries()) {
    tokenCount += await countTokens(context, message, contextLength);
    const share = tokenCount / contextLength;
    if (distance === 0 && share > MAX_QUESTION_SHARE) throw new FailureError(QUESTION_TOO_LONG);
    if (share > MAX_PROMPT_SHARE) return messages.slice(trimmedStartIndex);
    // The turn before the question is kept whenever it fits, since questions often refer to it.
    const isPreviousTurn = trimmedStartIndex === lastIndex;
    if (message.role === 'user' && (isPreviousTurn || share <= TRIMMED_PROMPT_SHARE)) {
      trimmedStartIndex = lastIndex - distance;
    }
  }
  return messages;
}

export function toChatMessage({ role, text, photoUris }: LocalPromptMessage): ChatMessage {
  const content = text.replaceAll(MEDIA_MARKER, ESCAPED_MEDIA_MARKER);
  if (photoUris.length === 0) return { role, content };
  const photoParts = photoUris.map(
    (uri) => ({ type: 'image_url', image_url: { url: toNativePath(uri) } }) as const,
  );
  return { role, content: [...photoParts, { type: 'text', text: content }] };
}
