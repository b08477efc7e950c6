import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import {
  ConversationListView,
  type ConversationListViewProps,
} from '@/features/conversation-list/ConversationListView';
import { SwipeActions } from '@/features/conversation-list/SwipeActions';
import type { FolderChipsProps } from '@/features/folders/FolderChips';
import { FolderEditorView } from '@/features/folders/FolderEditorView';
import { FolderPickerView } from '@/features/folders/FolderPickerView';
import { SiteSwitcher } from '@/features/sites/SiteSwitcher';
import { sizes, spacing } from '@/theme/tokens';

import {
  CONVERSATIONS,
  FOLDERS,
  LONG_CONVERSATIONS,
  LONG_FOLDERS,
  TODAY,
} from '../conversation-list-fixtures';
import { HARBOR_BAKERY } from '../site-fixtures';
import { doNothing, type Stories, type Story } from '../story';

/** The gallery's database has no site for `SiteSwitcher` to show. */
function SiteName() {
  return (
    <View style={{ alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm }}>
      <Avatar isProminent name={HARBOR_BAKERY.label} size={28} />
      <Text numberOfLines={1} variant="header">
        {HARBOR_BAKERY.label}
      </Text>
      <Icon color="textSecondary" icon={ChevronsUpDown} size={16} />
    </View>
  );
}

function createListStory(
  props: Partial<ConversationListViewProps>,
  chips: Partial<FolderChipsProps> = {},
): Story {
  const render = () => (
    <View style={{ flex: 1, maxWidth: props.isSidebar ? sizes.sidebarWidth : undefined }}>
      <ConversationListView
        connectionProblem={null}
        conversations={CONVERSATIONS}
        folderChips={{
          folders: FOLDERS,
          selectedFolderId: null,
          onSelect: doNothing,
          onCreate: doNothing,
          onEdit: doNothing,
          ...chips,
        }}
        isDeviceScope={false}
        isSidebar={false}
        onEndReached={doNothing}
        onNewChat={doNothing}
        onRetry={doNothing}
        onRowAction={doNothing}
        onScan={doNothing}
        onSearch={doNothing}
        replyingConversationIds={[]}
        siteSwitcher={props.isDeviceScope ? <SiteSwitcher /> : <SiteName />}
        status="success"
        today={TODAY}
        {...props}
      />
    </View>
  );
  return { frame: 'screen', render };
}

function createEditorStory(folders: typeof FOLDERS): Story {
  const render = () => (
    <FolderEditorView
      folders={folders}
      onCreate={doNothing}
      onDelete={doNothing}
      onDone={doNothing}
      onRename={doNothing}
      onReorder={doNothing}
    />
  );
  return { frame: 'sheet', render };
}

export const stories: Stories = {
  chats: createListStory({}),
  replying: createListStory({ replyingConversationIds: [CONVERSATIONS[0]!.id] }),
  sidebar: createListStory({ isSidebar: true, selectedConversationId: CONVERSATIONS[0]!.id }),
  'long-text': createListStory({ conversations: LONG_CONVERSATIONS }, { folders: LONG_FOLDERS }),
  offline: createListStory({ connectionProblem: 'offline' }),
  'needs-rescan': createListStory({ connectionProblem: 'needsRescan' }),
  empty: createListStory({ conversations: [] }, { folders: [] }),
  'empty-device': createListStory({ conversations: [], isDeviceScope: true }, { folders: [] }),
  'empty-folder': createListStory({ conversations: [] }, { selectedFolderId: 'seo' }),
  loading: createListStory({ conversations: [], status: 'pending' }),
  error: createListStory({ conversations: [], status: 'error' }),
  'swipe-actions': {
    frame: 'content',
    render: () => (
      <View style={{ flexDirection: 'row-reverse', minHeight: 62 }}>
        <SwipeActions isRevealed onAction={doNothing} />
      </View>
    ),
  },
  'folder-editor': createEditorStory(FOLDERS),
  'folder-editor-long-names': createEditorStory(LONG_FOLDERS),
  'folder-picker': {
    frame: 'sheet',
    render: () => (
      <FolderPickerView folders={FOLDERS} onChoose={doNothing} selectedFolderId="orders" />
    ),
  },
};
