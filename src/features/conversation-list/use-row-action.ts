import { useRouter } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { showMenu } from '@/components/sheet/menu-sheet';
import type { ConversationSummary } from '@/db/conversation-list';
import { useConversationActions } from '@/features/conversation-actions/use-conversation-actions';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import { playHaptic } from '@/platform/haptics';

import type { RowAction } from './row-actions';

type RowHandler = (conversation: ConversationSummary) => unknown;

/** `selectedConversationId` is the chat that is open beside the sidebar. */
export function useRowAction(
  selectedConversationId: string | undefined,
): (action: RowAction, conversation: ConversationSummary) => void {
  const router = useRouter();
  const { openChat } = useChatNavigation();
  const actions = useConversationActions();

  async function deleteConversation(conversation: ConversationSummary): Promise<void> {
    const isDeleted = await actions.deleteConversation(conversation);
    if (isDeleted && conversation.id === selectedConversationId) router.dismissTo('/');
  }

  function showRowMenu(conversation: ConversationSummary): void {
    playHaptic('impact');
    showMenu({
      title: conversation.title,
      items: [
        {
          title: 'Move to folder',
          icon: FolderInput,
          onSelect: () => actions.moveConversation(conversation),
        },
        { title: 'Rename', icon: Pencil, onSelect: () => actions.renameConversation(conversation) },
        {
          title: 'Export Markdown',
          icon: Share,
          onSelect: () => actions.exportConversation(conversation),
        },
        {
          title: 'Delete',
          icon: Trash2,
          color: 'danger',
          onSelect: () => deleteConversation(conversation),
        },
      ],
    });
  }

  const handlers: Record<RowAction, RowHandler> = {
    open: ({ id }) => id !== selectedConversationId && openChat(id),
    showMenu: showRowMenu,
    move: actions.moveConversation,
    rename: actions.renameConversation,
    delete: deleteConversation,
  };
  return (action, conversation) => void handlers[action](conversation);
}
