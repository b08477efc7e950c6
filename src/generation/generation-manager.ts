import type { StoreApi } from 'zustand';

import type { ConversationSettings } from '@/domain/conversation';
import type { Scope } from '@/domain/scope';

/** A reply in progress. Its stored row lags behind by up to one second. */
export interface LiveReply {
  messageId: string;
  text: string;
  reasoning: string;
  /** Progress in the user's words, such as "Loading model" or "Uploading photo 1 of 2". */
  status: string | null;
  /** From 0 to 1 while photos upload. */
  uploadProgress: number | null;
}

/** Keyed by conversation id. */
export type LiveReplies = Record<string, LiveReply | undefined>;

export interface QuestionInput {
  text: string;
  attachmentIds: string[];
}

export interface SendInput extends QuestionInput {
  conversationId: string;
  scope: Scope;
  /** Stored with the conversation, which the first message creates. */
  settings: ConversationSettings;
  isImageRequest: boolean;
}

export type ModelChoice = Pick<ConversationSettings, 'modelRef' | 'modelName'>;

/**
 * Runs replies outside React, one per conversation. A method that starts a reply resolves once the
 * turn is stored, and rejects with a `FailureError` when nothing was stored. A later failure is
 * stored on the reply.
 */
export interface GenerationManager {
  /** Updated at most once per frame. */
  liveReplies: StoreApi<LiveReplies>;
  /** Stores the question, a pending reply and the removal of the draft in one transaction. */
  sendMessage(input: SendInput): Promise<void>;
  /** Adds a sibling of a question and answers it, by default with the conversation's model. */
  editMessage(messageId: string, input: QuestionInput, model?: ModelChoice): Promise<void>;
  /** Adds a sibling of a reply, by default with the conversation's model. Also serves Retry. */
  regenerateReply(messageId: string, model?: ModelChoice): Promise<void>;
  /** Resolves once the partial text is stored. */
  stopReply(conversationId: string): Promise<void>;
  /**
   * Marks the chat as on screen until the returned function is called. Only an open chat can wait
   * for an approval.
   */
  openConversation(conversationId: string): () => void;
  /** Does nothing unless the call is the first one awaiting a decision in its reply. */
  approveToolCall(toolCallId: string, subjectTitle: string | null): Promise<void>;
  rejectToolCall(toolCallId: string, subjectTitle: string | null): Promise<void>;
  /** Stops the reply, then deletes the conversation and the files that only it refers to. */
  deleteConversation(conversationId: string): Promise<void>;
  /** Does the same for every conversation, folder and draft of a scope. */
  deleteScope(scope: Scope): Promise<void>;
}
