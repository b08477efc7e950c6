import { randomUUID } from 'node:crypto';

import type { Database } from '@/db/database';
import { saveReplyEnd } from '@/db/messages';
import { insertToolCall, type NewToolCall } from '@/db/tool-call-decisions';
import { storeEditedTurn, storeNewTurn, storeRegeneratedTurn, type Turn } from '@/db/turns';
import type { ConversationSettings, ModelChoice } from '@/domain/conversation';
import type { BranchMessage } from '@/domain/message';
import type { SendInput } from '@/generation/generation-manager';

export const SITE_ID = 'site';
export const CHAT_ID = 'chat';

export const SERVER_MODEL: ModelChoice = {
  modelRef: { kind: 'server', id: 'capable' },
  modelName: 'Capable',
};

export const LOCAL_MODEL: ModelChoice = {
  modelRef: { kind: 'local', id: 'vision' },
  modelName: 'Local Vision',
};

export type SendOptions = Partial<Omit<SendInput, 'settings' | 'text'> & ConversationSettings>;

/** By default a question to `SERVER_MODEL` in the conversation `CHAT_ID`. */
export function createSendInput(text: string, options: SendOptions = {}): SendInput {
  const {
    conversationId = CHAT_ID,
    scope = SITE_ID,
    attachmentIds = [],
    isImageRequest = false,
    ...settings
  } = options;
  const defaults = { ...SERVER_MODEL, folderId: null, toolsEnabled: false, extensionIds: [] };
  return {
    conversationId,
    scope,
    text,
    attachmentIds,
    isImageRequest,
    settings: { ...defaults, ...settings },
  };
}

async function finishTurn(database: Database, turn: Turn, text: string): Promise<Turn> {
  const content = { text, reasoning: '', notices: [] };
  await saveReplyEnd(
    database,
    turn.replyId,
    { ...content, state: 'done', failure: null },
    'stopped',
  );
  return turn;
}

/** Stores a question and its finished reply, whose text is `Re: ` and the question. */
export async function seedTurn(
  database: Database,
  text: string,
  options?: SendOptions,
): Promise<Turn> {
  const turn = await storeNewTurn(database, createSendInput(text, options), randomUUID);
  return finishTurn(database, turn, `Re: ${text}`);
}

export async function seedTurns(database: Database, turnCount: number): Promise<Turn[]> {
  const turns: Turn[] = [];
  for (let index = 0; index < turnCount; index++) turns.push(await seedTurn(database, `Q${index}`));
  return turns;
}

export async function seedEdit(database: Database, messageId: string, text: string): Promise<Turn> {
  const turn = await storeEditedTurn(database, { messageId, text, attachmentIds: [] }, randomUUID);
  return finishTurn(database, turn, `Re: ${text}`);
}

export async function seedRegeneration(
  database: Database,
  messageId: string,
  text: string,
): Promise<Turn> {
  const turn = await storeRegeneratedTurn(database, { messageId }, randomUUID);
  return finishTurn(database, turn!, text);
}

/** By default a finished call that published post 1. Returns its id. */
export async function seedToolCall(
  database: Database,
  { conversation, replyId }: Turn,
  fields: Partial<NewToolCall> = {},
): Promise<string> {
  const id = randomUUID();
  await insertToolCall(database, {
    id,
    messageId: replyId,
    originId: conversation.originId ?? conversation.id,
    tool: 'wp_update_post',
    args: { ID: 1, status: 'publish' },
    mutating: true,
    status: 'done',
    rejectionReason: null,
    ...fields,
  });
  return id;
}

export function listTexts(messages: Pick<BranchMessage, 'text'>[]): string[] {
  return messages.map(({ text }) => text);
}
