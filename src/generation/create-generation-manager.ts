import { Mutex } from 'async-mutex';

import { deleteConversationRows, deleteScopeRows, requireMessage } from '@/db/conversations';
import { storeEditedTurn, storeNewTurn, storeRegeneratedTurn, type Turn } from '@/db/turns';
import { FailureError } from '@/domain/failure';
import { findQuestionFailure } from '@/domain/question';

import { deleteUnreferencedAttachments } from './attachment-cleanup';
import type { GenerationManager, QuestionInput } from './generation-manager';
import type { GenerationServices } from './generation-services';
import { recoverFromLastLaunch } from './launch-recovery';
import { createLiveReplyPublisher } from './live-replies';
import { createReplyEndWriter } from './reply-end-writer';
import { REPLY_IN_PROGRESS } from './reply-failures';
import { RunningReply } from './running-reply';

interface TurnCommand {
  /** Equal for two taps on the same button. */
  key: string;
  findConversationId: () => Promise<string>;
  storeTurn: () => Promise<Turn | null>;
}

function assertValidQuestion({ text, attachmentIds }: QuestionInput): void {
  const failure = findQuestionFailure(text, attachmentIds.length);
  if (failure) throw new FailureError(failure);
}

export async function createGenerationManager(
  services: GenerationServices,
): Promise<GenerationManager> {
  const { database, files, network, createId } = services;
  const publisher = createLiveReplyPublisher();
  const endWriter = createReplyEndWriter(database);
  /** Orders starts, stops and deletions, so that a stop never overtakes the send before it. */
  const commandMutex = new Mutex();
  const runningReplies = new Map<string, RunningReply>();
  /** Keyed by `TurnCommand.key`, from the first tap until its reply ends. */
  const activeCommands = new Map<string, Promise<void>>();
  const openChats = new Set<{ conversationId: string }>();

  function isChatOpen(conversationId: string): boolean {
    return [...openChats].some((chat) => chat.conversationId === conversationId);
  }

  function runReply(turn: Turn, commandKey: string): void {
    const conversationId = turn.conversation.id;
    const reply = new RunningReply(services, turn, {
      publisher,
      endWriter,
      isChatOpen: () => isChatOpen(conversationId),
      onEnd() {
        runningReplies.delete(conversationId);
        activeCommands.delete(commandKey);
        publisher.remove(conversationId);
      },
    });
    runningReplies.set(conversationId, reply);
    reply.startReply();
  }

  async function executeCommand({
    key,
    findConversationId,
    storeTurn,
  }: TurnCommand): Promise<void> {
    let turn: Turn | null = null;
    try {
      if (runningReplies.has(await findConversationId())) throw new FailureError(REPLY_IN_PROGRESS);
      await endWriter.flush();
      turn = await storeTurn();
    } finally {
      if (turn) runReply(turn, key);
      else activeCommands.delete(key);
    }
  }

  function startTurn(command: TurnCommand): Promise<void> {
    const execution =
      activeCommands.get(command.key) ?? commandMutex.runExclusive(() => executeCommand(command));
    activeCommands.set(command.key, execution);
    return execution;
  }

  async function findConversationIdOf(messageId: string): Promise<string> {
    const { conversation } = await database.read((session) => requireMessage(session, messageId));
    return conversation.id;
  }

  /** Each reply ignores a call that is not its own. */
  async function decideToolCall(decide: (reply: RunningReply) => Promise<void>): Promise<void> {
    await Promise.all([...runningReplies.values()].map(decide));
    // A call still shows as awaiting when the end of its reply could not be stored.
    await endWriter.flush();
  }

  function stopAndDelete(
    isAffected: (turn: Turn) => boolean,
    deleteRows: () => Promise<void>,
  ): Promise<void> {
    return commandMutex.runExclusive(async () => {
      const replies = [...runningReplies.values()].filter(({ turn }) => isAffected(turn));
      await Promise.all(replies.map((reply) => reply.stopReply()));
      await deleteRows();
      await deleteUnreferencedAttachments(database, files);
    });
  }

  await recoverFromLastLaunch(services, endWriter);

  // AI Engine holds no connection while a call waits, so its client cannot notice this drop.
  network.subscribe(({ isOnline }) => {
    if (isOnline) return;
    runningReplies.forEach((reply) => reply.toolCalls.rejectAwaitingCalls('disconnected'));
  });

  return {
    liveReplies: publisher.store,
    endedReplies: endWriter.store,

    async sendMessage(input) {
      assertValidQuestion(input);
      await startTurn({
        key: JSON.stringify(['send', input]),
        findConversationId: async () => input.conversationId,
        storeTurn: () => storeNewTurn(database, input, createId),
      });
    },

    async editMessage(messageId, input, model) {
      assertValidQuestion(input);
      await startTurn({
        key: JSON.stringify(['edit', messageId, input, model]),
        findConversationId: () => findConversationIdOf(messageId),
        storeTurn: () => storeEditedTurn(database, { ...input, messageId, model }, createId),
      });
    },

    regenerateReply: (messageId, model) =>
      startTurn({
        key: JSON.stringify(['regenerate', messageId, model]),
        findConversationId: () => findConversationIdOf(messageId),
        storeTurn: () => storeRegeneratedTurn(database, { messageId, model }, createId),
      }),

    stopReply: (conversationId) =>
      runningReplies.get(conversationId)?.stopReply() ??
      commandMutex.runExclusive(() => runningReplies.get(conversationId)?.stopReply()),

    openConversation(conversationId) {
      const chat = { conversationId };
      openChats.add(chat);
      return () => {
        openChats.delete(chat);
        if (isChatOpen(conversationId)) return;
        runningReplies.get(conversationId)?.toolCalls.rejectAwaitingCalls('leftChat');
      };
    },

    approveToolCall: (toolCallId, subjectTitle) =>
      decideToolCall((reply) => reply.toolCalls.approveCall(toolCallId, subjectTitle)),

    rejectToolCall: (toolCallId, subjectTitle) =>
      decideToolCall((reply) => reply.toolCalls.rejectCall(toolCallId, subjectTitle)),

    deleteConversation: (conversationId) =>
      stopAndDelete(
        (turn) => turn.conversation.id === conversationId,
        () => deleteConversationRows(database, conversationId),
      ),

    deleteScope: (scope) =>
      stopAndDelete(
        (turn) => turn.conversation.scope === scope,
        () => deleteScopeRows(database, scope),
      ),
  };
}
