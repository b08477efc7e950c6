import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useStore } from 'zustand';

import { showFailure } from '@/components/ui/toast';
import type { BranchRange } from '@/db/branch';
import type { Conversation } from '@/domain/conversation';
import type { BranchMessage } from '@/domain/message';
import type { Scope } from '@/domain/scope';
import { type ChatModel, isOnDevice } from '@/features/model-picker/chat-model';
import { openModelLibrary } from '@/features/model-picker/open-model-library';
import { ChatLeadingButton } from '@/features/navigation/ChatLeadingButton';
import { useGoBack } from '@/features/navigation/use-go-back';
import { useToolApproval } from '@/features/tool-approval/use-tool-approval';
import { ToolSuggestions } from '@/features/tool-calls/ToolSuggestions';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';
import { useIsOnline, useSite } from '@/runtime/site-hooks';

import { DraftComposer, type DraftComposerHandle } from './composer/DraftComposer';
import { EditComposer } from './composer/EditComposer';
import { ConversationBanner } from './ConversationBanner';
import { ConversationHeader } from './ConversationHeader';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { ConversationView } from './ConversationView';
import { MessageList, type MessageListHandle } from './messages/MessageList';
import { NewChatView } from './NewChatView';
import { type NewChatParams, useChatSettings } from './use-chat-settings';
import { useConversationMenu } from './use-conversation-menu';
import { useMessageActions } from './use-message-actions';
import { useMessageEdit } from './use-message-edit';
import { useReplyAnnouncement } from './use-reply-announcement';
import { useVisibleBranch } from './use-visible-branch';

interface ConversationContentProps extends NewChatParams {
  conversationId: string;
  /** Null until the first message is stored. */
  conversation: Conversation | null;
  scope: Scope;
  models: ChatModel[];
  initialRange: BranchRange;
  messageId?: string;
}

/** Connects the parts of a chat whose row and models have loaded. */
export function ConversationContent(props: ConversationContentProps): ReactNode {
  const { conversationId, conversation, scope, models } = props;
  const { generation } = useRuntime();
  const { liveReplies } = generation;
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<DraftComposerHandle>(null);
  const site = useSite(scope);
  const isOnline = useIsOnline();
  const isReplying = useStore(liveReplies, (replies) => replies[conversationId] !== undefined);
  const chat = useChatSettings(props);
  const branch = useVisibleBranch(conversationId, props.initialRange);
  const { editDraft, startEdit, cancelEdit } = useMessageEdit(conversationId);
  const showMenu = useConversationMenu(conversation, chat, useGoBack());
  useToolApproval(conversationId, scope);
  useReplyAnnouncement(conversationId);

  const usesServerModel = chat.model?.modelRef.kind === 'server';
  const offlineModel = models.find(isOnDevice);
  const chooseModel = (): void => void chat.chooseModel().catch(showFailure);

  const showLatest = (): void => {
    branch.showLatest();
    listRef.current?.followEnd();
  };

  const showSibling = async (message: BranchMessage, direction: -1 | 1): Promise<void> => {
    playHaptic('selection');
    const followingCount = await branch.showSibling(message, direction);
    if (followingCount > 0) listRef.current?.stopFollowing();
  };

  const stopReply = (): void => {
    playHaptic('impact');
    generation.stopReply(conversationId).catch(showFailure);
  };

  const selectSuggestion = (prompt: string): void => {
    chat.update({ toolsEnabled: true });
    composerRef.current?.insertPrompt(prompt);
  };

  const { handleAction, submitEdit } = useMessageActions({
    chat,
    offlineModel,
    startEdit,
    showSibling,
    onReplyStarted: showLatest,
  });

  const renderBanner = (): ReactNode => {
    if (conversation && !chat.model) {
      return <ConversationBanner kind="modelUnavailable" onPress={chooseModel} />;
    }
    if (!site?.needsRescan || !usesServerModel) return null;
    return <ConversationBanner kind="needsRescan" onPress={() => router.push('/scan')} />;
  };

  const renderBody = (): ReactNode => {
    if (!conversation) {
      return (
        <NewChatView
          model={chat.model}
          onGetModels={openModelLibrary}
          siteLabel={site?.label ?? null}
          suggestions={
            chat.toolsUnavailableReason === null && (
              <ToolSuggestions onSelect={selectSuggestion} scope={scope} />
            )
          }
        />
      );
    }
    if (!branch.messages || branch.error) {
      return <ConversationPlaceholder error={branch.error} onRetry={branch.reload} />;
    }
    return (
      <MessageList
        environment={{
          scope,
          siteUrl: site?.baseUrl ?? null,
          liveReplies,
          offlineModelName: offlineModel?.modelName ?? null,
          onAction: handleAction,
        }}
        hasNewer={branch.hasNewer}
        highlightedMessageId={props.messageId}
        messages={branch.messages}
        onJumpToLatest={showLatest}
        onNearEnd={branch.loadNewer}
        onNearStart={branch.loadOlder}
        ref={listRef}
      />
    );
  };

  const composer = editDraft ? (
    <EditComposer
      editDraft={editDraft}
      key={editDraft.questionId}
      onCancel={() => void cancelEdit().catch(showFailure)}
      onStop={isReplying ? stopReply : undefined}
      onSubmit={(input) => submitEdit(editDraft, input)}
    />
  ) : (
    <DraftComposer
      chat={chat}
      conversationId={conversationId}
      draftKey={conversation ? conversationId : scope}
      onSent={showLatest}
      onStop={isReplying ? stopReply : undefined}
      ref={composerRef}
    />
  );

  const header = (
    <ConversationHeader
      isOffline={usesServerModel && !isOnline}
      leading={<ChatLeadingButton />}
      modelName={chat.modelName}
      onChooseModel={chooseModel}
      onShowMenu={showMenu}
      title={conversation?.title ?? 'New chat'}
    />
  );

  return (
    <ConversationView banner={renderBanner()} composer={composer} header={header}>
      {renderBody()}
    </ConversationView>
  );
}
