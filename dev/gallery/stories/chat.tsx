import type { Failure } from '@/domain/failure';
import type { BranchMessage } from '@/domain/message';
import { EditComposer } from '@/features/conversation/composer/EditComposer';
import { ConversationBanner } from '@/features/conversation/ConversationBanner';
import { ConversationPlaceholder } from '@/features/conversation/ConversationPlaceholder';
import { NewChatView } from '@/features/conversation/NewChatView';
import type { ChatModel } from '@/features/model-picker/chat-model';
import { EMPTY_REPLY } from '@/generation/reply-failures';
import { CONNECTION_LOST_FAILURE, CREDENTIAL_REJECTED_FAILURE } from '@/site/http/site-failures';

import { CAPTIONS_REPLY, createBranch, LOCAL_MODEL, SERVER_MODEL } from '../chat-fixtures';
import { createChatStory } from '../chat-story';
import { doNothing, type Stories, type Story } from '../story';

const QUESTION = 'Make the opening shorter.';
const PARTIAL_REPLY =
  'We bake for weddings, launches and long lunches. Tell us the date and the number of';
const REPLY = `${PARTIAL_REPLY} guests, and we’ll do the rest.`;
const TURN = createBranch(QUESTION, REPLY);
const PENDING_TURN = createBranch(QUESTION, { state: 'pending' });
const LOCAL_FIELDS = { isLocalOnly: true, modelName: LOCAL_MODEL.modelName };

const OFFLINE_FAILURE: Failure = {
  kind: 'offline',
  title: 'You’re offline',
  detail: 'This message wasn’t sent. Try again when you’re connected.',
};

function createNewChatStory(siteLabel: string | null, model: ChatModel | undefined): Story {
  return createChatStory({
    header: { title: 'New chat', modelName: model?.modelName },
    body: <NewChatView model={model} onGetModels={doNothing} siteLabel={siteLabel} />,
    composerProps: siteLabel === null ? { chips: null } : {},
  });
}

function createFailedTurn(failure: Failure, text = ''): BranchMessage[] {
  return createBranch(QUESTION, { state: 'error', failure, text });
}

export const stories: Stories = {
  'new-chat': createNewChatStory('Harbor Bakery', SERVER_MODEL),
  'new-device-chat': createNewChatStory(null, LOCAL_MODEL),
  'no-model': createNewChatStory(null, undefined),
  loading: createChatStory({ body: <ConversationPlaceholder error={null} onRetry={doNothing} /> }),
  'load-error': createChatStory({
    body: <ConversationPlaceholder error={new Error('disk I/O error')} onRetry={doNothing} />,
  }),
  reply: createChatStory({
    header: { title: 'Sourdough photo captions' },
    messages: createBranch(
      {
        text: 'Write two captions for this, and the HTML for the first.',
        siblingIndex: 1,
        siblingCount: 2,
      },
      { text: CAPTIONS_REPLY, reasoning: 'Short captions work best under a photo.' },
    ),
  }),
  waiting: createChatStory({ messages: PENDING_TURN, liveReply: {} }),
  thinking: createChatStory({ messages: PENDING_TURN, liveReply: { reasoning: 'The opening' } }),
  streaming: createChatStory({ messages: PENDING_TURN, liveReply: { text: PARTIAL_REPLY } }),
  uploading: createChatStory({
    messages: PENDING_TURN,
    liveReply: { status: 'Uploading photo 1 of 2', uploadProgress: 0.4 },
  }),
  'loading-model': createChatStory({
    header: { modelName: LOCAL_MODEL.modelName },
    messages: createBranch({ text: QUESTION, ...LOCAL_FIELDS }, { state: 'pending' }),
    liveReply: { status: 'Loading model' },
  }),
  'generating-image': createChatStory({
    messages: createBranch(
      { text: 'A harbour at dawn, in watercolour', isImageRequest: true },
      { state: 'pending', isImageRequest: true },
    ),
    liveReply: {},
    composerProps: { placeholder: 'Describe an image' },
  }),
  offline: createChatStory({
    header: { isOffline: true },
    messages: createBranch(
      QUESTION,
      { text: PARTIAL_REPLY, state: 'stopped' },
      'Keep going, and mention delivery.',
      { state: 'error', failure: OFFLINE_FAILURE },
    ),
  }),
  'connection-lost': createChatStory({
    messages: createFailedTurn(CONNECTION_LOST_FAILURE, PARTIAL_REPLY),
  }),
  'model-failure': createChatStory({ messages: createFailedTurn(EMPTY_REPLY) }),
  'needs-rescan': createChatStory({
    banner: <ConversationBanner kind="needsRescan" onPress={doNothing} />,
    messages: createFailedTurn(CREDENTIAL_REJECTED_FAILURE),
  }),
  'model-unavailable': createChatStory({
    banner: <ConversationBanner kind="modelUnavailable" onPress={doNothing} />,
    messages: TURN,
  }),
  notices: createChatStory({
    messages: createBranch(
      { text: 'What should I pay the new baker?', ...LOCAL_FIELDS },
      { text: 'Start from the local rate for night work.', ...LOCAL_FIELDS },
      QUESTION,
      {
        text: REPLY,
        notices: ['localTurnsOmitted', 'extensionsDropped'],
        siblingIndex: 1,
        siblingCount: 3,
      },
    ),
  }),
  'search-result': createChatStory({
    messages: createBranch(QUESTION, REPLY, 'Now mention delivery.', 'We deliver across town.'),
    list: { highlightedMessageId: '1', hasNewer: true },
  }),
  'branched-at-question': createChatStory({ messages: createBranch(QUESTION) }),
  editing: createChatStory({
    messages: TURN,
    composer: (
      <EditComposer
        editDraft={{
          questionId: '0',
          text: QUESTION,
          originalText: QUESTION,
          isImageRequest: false,
          isLocalOnly: false,
        }}
        onCancel={doNothing}
        onSubmit={async () => false}
      />
    ),
  }),
  'too-long': createChatStory({
    messages: TURN,
    composerProps: { text: `${REPLY} `.repeat(290) },
  }),
  'long-and-right-to-left-text': createChatStory({
    header: {
      title: 'Everything about the wholesale catering page and its delivery areas',
      modelName: 'Nous Research: Hermes 4 405B Instruct (extended context preview)',
    },
    messages: createBranch(
      'https://harborbakery.example/wholesale/catering-and-delivery-areas?utm_source=newsletter',
      'That page lists four delivery areas.',
      'اكتب جملة ترحيب قصيرة لصفحة المخبز الرئيسية، من فضلك.',
      {
        text: 'أهلاً بكم في مخبز الميناء، حيث نخبز كل صباح قبل شروق الشمس.',
        modelName: 'Nous Research: Hermes 4 405B Instruct (extended context preview)',
        siblingIndex: 11,
        siblingCount: 12,
      },
    ),
  }),
};
