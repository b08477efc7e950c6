import type { StoreApi } from 'zustand';

import type { ConversationSettings, ModelChoice } from '@/domain/conversation';
import type { Message } from '@/domain/message';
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

/** How a reply ended. It stands in for the stored row while that is `pending` or `streaming`. */
export interface EndedReply extends Pick<Message, 'text' | 'reasoning' | 'notices' | 'failure'> {
  messageId: string;
  state: 'done' | 'stopped' | 'error';
}

/** The latest of each conversation, keyed by conversation id. */
export type EndedReplies = Record<string, EndedReply | undefined>;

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

/**
 * Runs replies outside React, one per conversation. A method that starts a reply resolves once the
 * turn is stored, and rejects with a `FailureError` when nothing was stored. A later failure is
 * stored on the reply. While a reply runs, a repeat of the call that started it has no effect, and
 * any other start in that conversation rejects.
 */
export interface GenerationManager {
  /** Updated at most once per frame. */
  liveReplies: StoreApi<LiveReplies>;
  /** Set before the live entry is removed, and also when the reply could not be saved. */
  endedReplies: StoreApi<EndedReplies>;
  /** Stores the question, a pending reply and the removal of the draft in one transaction. */
  sendMessage(input: SendInput): Promise<void>;
  /** Adds a sibling of a question and answers it. `model` becomes the conversation's model. */
  editMessage(messageId: string, input: QuestionInput, model?: ModelChoice): Promise<void>;
  /**
   * Adds a sibling of a reply, or a reply to a question, and also serves Retry. `model` becomes the
   * conversation's model. Does nothing for a message that has left the visible branch.
   */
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
