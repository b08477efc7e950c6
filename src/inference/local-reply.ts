import type { LocalModel } from '@/domain/local-model';
import type { MessageRole } from '@/domain/message';
import type { ReplyListener } from '@/domain/reply';

export interface LocalPromptMessage {
  id: string;
  role: MessageRole;
  text: string;
  photoUris: string[];
}

export interface LocalReplyRequest {
  conversationId: string;
  model: LocalModel;
  /** Oldest first; the last one is the question. The runner trims them to its context. */
  messages: LocalPromptMessage[];
}

/** The part of `LocalModelRunner` that produces replies. */
export interface LocalReplySource {
  generate(request: LocalReplyRequest, listener: ReplyListener): Promise<void>;
}
