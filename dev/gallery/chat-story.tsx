import type { ComponentProps, ReactNode } from 'react';
import { createStore } from 'zustand';

import { BackButton } from '@/components/ui/screen-header';
import type { BranchMessage } from '@/domain/message';
import { ComposerView } from '@/features/conversation/composer/ComposerView';
import { ModeChips } from '@/features/conversation/composer/ModeChips';
import { ConversationHeader } from '@/features/conversation/ConversationHeader';
import { ConversationView } from '@/features/conversation/ConversationView';
import { MessageList } from '@/features/conversation/messages/MessageList';
import type { LiveReplies, LiveReply } from '@/generation/generation-manager';

import { CONVERSATION_ID, LOCAL_MODEL, SERVER_MODEL } from './chat-fixtures';
import { HARBOR_BAKERY } from './site-fixtures';
import { doNothing, type Story } from './story';

interface ChatStoryOptions {
  header?: Partial<ComponentProps<typeof ConversationHeader>>;
  banner?: ReactNode;
  messages?: BranchMessage[];
  list?: Partial<ComponentProps<typeof MessageList>>;
  /** The progress of the last message. */
  liveReply?: Partial<LiveReply>;
  /** Replaces the message list. */
  body?: ReactNode;
  composerProps?: Partial<ComponentProps<typeof ComposerView>>;
  /** Replaces the composer. */
  composer?: ReactNode;
}

export function createChatStory(options: ChatStoryOptions): Story {
  const { messages = [], liveReply } = options;
  const liveReplies = createStore<LiveReplies>(() => ({
    [CONVERSATION_ID]: liveReply && {
      messageId: messages.at(-1)!.id,
      text: '',
      reasoning: '',
      status: null,
      uploadProgress: null,
      ...liveReply,
    },
  }));

  const header = (
    <ConversationHeader
      isOffline={false}
      leading={<BackButton onPress={doNothing} />}
      modelName={SERVER_MODEL.modelName}
      onChooseModel={doNothing}
      onShowMenu={doNothing}
      title="Catering page rewrite"
      {...options.header}
    />
  );
  const list = (
    <MessageList
      environment={{
        scope: HARBOR_BAKERY.id,
        siteUrl: HARBOR_BAKERY.baseUrl,
        liveReplies,
        offlineModelName: LOCAL_MODEL.modelName,
        onAction: doNothing,
      }}
      hasNewer={false}
      messages={messages}
      onJumpToLatest={doNothing}
      onNearEnd={doNothing}
      onNearStart={doNothing}
      {...options.list}
    />
  );
  const composer = (
    <ComposerView
      chips={
        <ModeChips
          areToolsOn={false}
          isImageMode={messages.at(-1)?.isImageRequest ?? false}
          onToggleImageMode={doNothing}
          onToggleTools={doNothing}
        />
      }
      onAddPhotos={doNothing}
      onChangeText={doNothing}
      onSend={doNothing}
      onStop={liveReply && doNothing}
      photoCount={0}
      placeholder="Ask anything"
      text=""
      {...options.composerProps}
    />
  );

  return {
    frame: 'screen',
    render: () => (
      <ConversationView
        banner={options.banner}
        composer={options.composer ?? composer}
        header={header}
      >
        {options.body ?? list}
      </ConversationView>
    ),
  };
}
