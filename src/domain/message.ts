import type { Attachment } from './attachment';
import type { Failure } from './failure';
import type { ModelRef } from './model';
import type { ToolCall } from './tool-call';

export const MAX_MESSAGE_LENGTH = 32_000;

export type MessageRole = 'user' | 'assistant';

export type MessageState = 'pending' | 'streaming' | 'done' | 'stopped' | 'error';

/** Something that was left out of a reply's prompt, which the chat tells the user. */
export type ReplyNotice =
  'localTurnsOmitted' | 'historyTrimmed' | 'photosOmitted' | 'extensionsDropped';

export interface Message {
  id: string;
  conversationId: string;
  parentId: string | null;
  role: MessageRole;
  text: string;
  reasoning: string;
  modelRef: ModelRef;
  modelName: string;
  state: MessageState;
  /** Set when `state` is `error`. */
  failure: Failure | null;
  notices: ReplyNotice[];
  /** Never cleared once set. Such a message and its photos never reach the network. */
  isLocalOnly: boolean;
  /** Set on a question that was sent in image mode, and on its replies. */
  isImageRequest: boolean;
  createdAt: Date;
}

/** A message on the visible branch, with everything that the chat shows for it. */
export interface BranchMessage extends Message {
  /** Photos on a question; generated images on a reply. */
  attachments: Attachment[];
  toolCalls: ToolCall[];
  /** Zero-based, in creation order. */
  siblingIndex: number;
  siblingCount: number;
}

export const UNFINISHED_STATES: MessageState[] = ['pending', 'streaming'];

export function isUnfinished(message: Pick<Message, 'state'>): boolean {
  return UNFINISHED_STATES.includes(message.state);
}
