import { router } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { copyText } from '@/components/copy-text';
import { showFailure, showToast } from '@/components/ui/toast';
import { branchConversation } from '@/db/conversations';
import type { EditDraft } from '@/db/edit-drafts';
import type { ModelChoice } from '@/domain/conversation';
import type { BranchMessage } from '@/domain/message';
import { type ChatModel, toModelChoice } from '@/features/model-picker/chat-model';
import { pickModel } from '@/features/model-picker/pick-model';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import type { QuestionInput } from '@/generation/generation-manager';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import type { MessageAction, MessageActionHandler } from './messages/message-action';
import { listRequiredCapabilities } from './model-requirements';
import type { ChatSettings } from './use-chat-settings';

interface MessageActionsInput {
  chat: ChatSettings;
  offlineModel: ChatModel | undefined;
  startEdit: (question: BranchMessage) => Promise<void>;
  showSibling: (message: BranchMessage, direction: -1 | 1) => Promise<void>;
  onReplyStarted: () => void;
}

interface MessageActions {
  /** Keeps its identity, so that finished messages do not re-render. */
  handleAction: MessageActionHandler;
  /** Resolves with false when the user dismisses the model picker. */
  submitEdit: (editDraft: EditDraft, input: QuestionInput) => Promise<boolean>;
}

export function useMessageActions(input: MessageActionsInput): MessageActions {
  const { chat, offlineModel, startEdit, showSibling, onReplyStarted } = input;
  const { database, generation, services } = useRuntime();
  const { openChat } = useChatNavigation();

  const regenerateReply = async (reply: BranchMessage, model?: ModelChoice): Promise<void> => {
    if (!model) return;
    playHaptic('impact');
    await generation.regenerateReply(reply.id, toModelChoice(model));
    onReplyStarted();
  };

  const submitEdit: MessageActions['submitEdit'] = async (editDraft, questionInput) => {
    const hasPhotos = questionInput.attachmentIds.length > 0;
    const model = await chat.requireModel(listRequiredCapabilities({ ...editDraft, hasPhotos }));
    if (!model) return false;
    playHaptic('impact');
    await generation.editMessage(editDraft.questionId, questionInput, model);
    Keyboard.dismiss();
    onReplyStarted();
    return true;
  };

  const handlers: Record<MessageAction, (message: BranchMessage) => void | Promise<void>> = {
    copy: (message) => copyText(message.text),
    edit: startEdit,
    rescanSite: () => router.push('/scan'),
    showPreviousSibling: (message) => showSibling(message, -1),
    showNextSibling: (message) => showSibling(message, 1),
    answerOnDevice: (reply) => regenerateReply(reply, offlineModel),

    async regenerate(reply) {
      await regenerateReply(reply, await chat.requireModel(listRequiredCapabilities(reply)));
    },

    async regenerateWithAnotherModel(reply) {
      const model = await pickModel({
        scope: chat.scope,
        title: 'Regenerate with',
        subtitle: reply.isLocalOnly ? 'This message stays on this device.' : undefined,
        selectedModelRef: reply.modelRef,
        requiredCapabilities: listRequiredCapabilities(reply),
      });
      await regenerateReply(reply, model);
    },

    async branch(message) {
      playHaptic('impact');
      openChat(await branchConversation(database, message.id, services.createId));
      showToast('Branched into a new chat');
    },
  };

  const latestHandlers = useRef(handlers);
  const isRunning = useRef(false);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });

  const handleAction = useCallback<MessageActionHandler>((action, message) => {
    // A double tap must not branch or regenerate twice.
    if (isRunning.current) return;
    isRunning.current = true;
    Promise.resolve(latestHandlers.current[action](message))
      .catch(showFailure)
      .finally(() => {
        isRunning.current = false;
      });
  }, []);

  return { handleAction, submitEdit };
}
