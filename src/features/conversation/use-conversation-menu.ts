import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wrench from 'lucide-react-native/icons/wrench';

import { type MenuItem, showMenu } from '@/components/sheet/menu-sheet';
import type { Conversation } from '@/domain/conversation';
import { useConversationActions } from '@/features/conversation-actions/use-conversation-actions';

import type { ChatSettings } from './use-chat-settings';

/** Returns the function that shows the header's menu. A new chat has only the Tools item. */
export function useConversationMenu(
  conversation: Conversation | null,
  chat: ChatSettings,
  onDeleted: () => void,
): () => void {
  const actions = useConversationActions();

  const toolsItem: MenuItem = {
    title: 'Tools',
    icon: Wrench,
    subtitle: chat.toolsUnavailableReason ?? 'Let the assistant work on your site',
    value: chat.areToolsOn ? 'On' : 'Off',
    isDisabled: chat.toolsUnavailableReason !== null,
    onSelect: chat.toggleTools,
  };

  return () => {
    if (!conversation) return showMenu({ title: 'New chat', items: [toolsItem] });
    showMenu({
      title: conversation.title,
      items: [
        {
          title: 'Export Markdown',
          icon: Share,
          onSelect: () => actions.exportConversation(conversation),
        },
        {
          title: 'Move to folder',
          icon: FolderInput,
          onSelect: () => actions.moveConversation(conversation),
        },
        { title: 'Rename', icon: Pencil, onSelect: () => actions.renameConversation(conversation) },
        toolsItem,
        {
          title: 'Delete',
          icon: Trash2,
          color: 'danger',
          onSelect: async () => (await actions.deleteConversation(conversation)) && onDeleted(),
        },
      ],
    });
  };
}
