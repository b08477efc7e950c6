import { readPathEnd } from '@/db/branch';
import type { Turn } from '@/db/turns';
import { FailureError } from '@/domain/failure';
import type { BranchMessage } from '@/domain/message';
import { buildPrompt, MAX_PROMPT_MESSAGE_COUNT } from '@/domain/prompt';
import type { SiteReplyListener } from '@/site/site-client';

import type { GenerationServices } from './generation-services';
import type { ReplyBuffer } from './reply-buffer';
import { describeUnsupportedTask } from './reply-failures';

/** What the steps of one reply share. */
export interface ReplyContext {
  services: GenerationServices;
  turn: Turn;
  buffer: ReplyBuffer;
  /** Its `signal` aborts when the reply is stopped or fails. */
  listener: SiteReplyListener;
}

/** The only source of messages for a request. Adds a notice for what it leaves out. */
export async function readPromptMessages(
  { services, turn, buffer }: ReplyContext,
  supportsVision: boolean,
): Promise<BranchMessage[]> {
  const { scope, modelRef, modelName } = turn.conversation;
  const recent = await readPathEnd(services.database, turn.questionId, MAX_PROMPT_MESSAGE_COUNT);
  const prompt = buildPrompt(
    { scope, path: recent.messages, hasEarlierMessages: recent.hasOlder },
    { modelRef, supportsVision },
  );
  const isQuestionOmitted = prompt.messages.at(-1)?.id !== turn.questionId;
  if (isQuestionOmitted) throw new FailureError(describeUnsupportedTask(modelName, 'read photos'));
  buffer.addNotices(prompt.notices);
  return prompt.messages;
}
