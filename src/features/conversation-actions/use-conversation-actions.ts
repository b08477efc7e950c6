import { confirmAction } from '@/components/sheet/confirm-sheet';
import { promptText } from '@/components/sheet/prompt-sheet';
import { showFailure, showToast } from '@/components/ui/toast';
import { updateConversationFolder, updateConversationTitle } from '@/db/conversation-list';
import type { Conversation } from '@/domain/conversation';
import { shareConversation } from '@/features/export/share-conversation';
import { pickFolder } from '@/features/folders/pick-folder';
import type { Runtime } from '@/runtime/create-runtime';
import { useRuntime } from '@/runtime/runtime-context';

type ActionTarget = Pick<Conversation, 'id' | 'scope' | 'title' | 'folderId'>;

/** Each action shows its own sheets and failures, and never rejects. */
interface ConversationActions {
  exportConversation: (conversation: ActionTarget) => Promise<void>;
  moveConversation: (conversation: ActionTarget) => Promise<void>;
  renameConversation: (conversation: ActionTarget) => Promise<void>;
  /** Resolves with true when the conversation was deleted. */
  deleteConversation: (conversation: ActionTarget) => Promise<boolean>;
}

async function promptMove(runtime: Runtime, conversation: ActionTarget): Promise<void> {
  const folder = await pickFolder(runtime, conversation.scope, conversation.folderId);
  const folderId = folder?.id ?? null;
  if (folder === undefined || folderId === conversation.folderId) return;

  await updateConversationFolder(runtime.database, conversation.id, folderId);
  showToast(folder ? `Moved to “${folder.name}”` : 'Removed from its folder');
}

async function promptRename({ database }: Runtime, conversation: ActionTarget): Promise<void> {
  await promptText({
    title: 'Rename chat',
    label: 'Chat name',
    initialValue: conversation.title,
    submitLabel: 'Save',
    onSubmit: (title) => updateConversationTitle(database, conversation.id, title),
  });
}

async function confirmDeletion(runtime: Runtime, conversation: ActionTarget): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Delete this chat?',
    description: `“${conversation.title}” will be deleted from this device, with all its messages and photos. This can’t be undone.`,
    confirmLabel: 'Delete chat',
    isDestructive: true,
  });
  if (isConfirmed) await runtime.generation.deleteConversation(conversation.id);
  return isConfirmed;
}

export function useConversationActions(): ConversationActions {
  const runtime = useRuntime();
  return {
    exportConversation: (conversation) =>
      shareConversation(runtime, conversation).catch(showFailure),
    moveConversation: (conversation) => promptMove(runtime, conversation).catch(showFailure),
    renameConversation: (conversation) => promptRename(runtime, conversation),
    deleteConversation: (conversation) =>
      confirmDeletion(runtime, conversation).catch((error: unknown) => {
        showFailure(error);
        return false;
      }),
  };
}
