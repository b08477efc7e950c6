import type { BranchMessage, ReplyNotice } from './message';
import type { ModelRef } from './model';
import { selectReadableMessages } from './privacy';
import type { Scope } from './scope';

/** These limits keep the cost of a send independent of the conversation's length. */
export const MAX_PROMPT_MESSAGE_COUNT = 100;
const MAX_PROMPT_TEXT_LENGTH = 200_000;
const MAX_PROMPT_PHOTO_COUNT = 8;

const GENERATED_IMAGE_TEXT = '[Generated image]';

export interface PromptSource {
  scope: Scope;
  /** Oldest first; the last one is the question. */
  path: BranchMessage[];
  /** The branch continues before `path`. */
  hasEarlierMessages: boolean;
}

export interface PromptModel {
  modelRef: ModelRef;
  supportsVision: boolean;
}

export interface Prompt {
  /** Oldest first; the last one is the question. Only questions have attachments. */
  messages: BranchMessage[];
  notices: ReplyNotice[];
}

function hasContent(message: BranchMessage): boolean {
  const { text, attachments, toolCalls } = message;
  return text.trim() !== '' || attachments.length > 0 || toolCalls.length > 0;
}

/** Providers accept images only from the user, so a reply mentions its images in text. */
function replaceGeneratedImages(message: BranchMessage): BranchMessage {
  if (message.role === 'user' || message.attachments.length === 0) return message;
  return { ...message, text: message.text || GENERATED_IMAGE_TEXT, attachments: [] };
}

/** The newest messages that fit `MAX_PROMPT_TEXT_LENGTH`, starting with a question. */
function limitText(messages: BranchMessage[]): BranchMessage[] {
  let remainingLength = messages.reduce((sum, message) => sum + message.text.length, 0);
  for (const [index, message] of messages.entries()) {
    if (message.role === 'user' && remainingLength <= MAX_PROMPT_TEXT_LENGTH) {
      return messages.slice(index);
    }
    remainingLength -= message.text.length;
  }
  return [];
}

function countPhotos(messages: BranchMessage[]): number {
  return messages.reduce((sum, message) => sum + message.attachments.length, 0);
}

/** Keeps the newest `maxCount` photos. */
function limitPhotos(messages: BranchMessage[], maxCount: number): BranchMessage[] {
  let excessCount = countPhotos(messages) - maxCount;
  return messages.map((message) => {
    const attachments = message.attachments.slice(Math.max(excessCount, 0));
    excessCount -= message.attachments.length;
    return { ...message, attachments };
  });
}

/** Selects what a model reads for one reply, and names what was left out. */
export function buildPrompt(source: PromptSource, model: PromptModel): Prompt {
  const readableMessages = selectReadableMessages(source.scope, source.path, model.modelRef);
  const recentMessages = limitText(readableMessages.map(replaceGeneratedImages));
  const messages = limitPhotos(recentMessages, model.supportsVision ? MAX_PROMPT_PHOTO_COUNT : 0);

  const hasOmittedPhotos = countPhotos(messages) < countPhotos(recentMessages);
  const isTrimmed =
    source.hasEarlierMessages ||
    recentMessages.length < readableMessages.length ||
    (hasOmittedPhotos && model.supportsVision);

  const notices: ReplyNotice[] = [];
  if (readableMessages.length < source.path.length) notices.push('localTurnsOmitted');
  if (isTrimmed) notices.push('historyTrimmed');
  if (hasOmittedPhotos && !model.supportsVision) notices.push('photosOmitted');
  return { messages: messages.filter(hasContent), notices };
}
