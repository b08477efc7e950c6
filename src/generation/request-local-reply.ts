import { listReadyLocalModels } from '@/db/local-models';
import { FailureError } from '@/domain/failure';

import { readPromptMessages, type ReplyContext } from './reply-context';
import { describeMissingModel } from './reply-failures';

export async function requestLocalReply(context: ReplyContext): Promise<void> {
  const { database, files, localReplySource } = context.services;
  const { id: conversationId, modelRef, modelName } = context.turn.conversation;

  const model = (await listReadyLocalModels(database)).find(({ id }) => id === modelRef.id);
  if (!model) throw new FailureError(describeMissingModel(modelName, true));

  const promptMessages = await readPromptMessages(context, model.projectorFileName !== null);
  const messages = promptMessages.map(({ id, role, text, attachments }) => ({
    id,
    role,
    text,
    photoUris: attachments.map(({ localPath }) => files.resolveUri(localPath)),
  }));
  const { signal, onEvent } = context.listener;
  if (signal.aborted) return;
  await localReplySource.generate({ conversationId, model, messages }, { signal, onEvent });
}
