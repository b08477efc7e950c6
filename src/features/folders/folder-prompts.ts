import { confirmAction } from '@/components/sheet/confirm-sheet';
import { promptText } from '@/components/sheet/prompt-sheet';
import { type CountedFolder, createFolder, deleteFolder, renameFolder } from '@/db/folders';
import { formatChatCount } from '@/domain/chat-count';
import type { Folder } from '@/domain/folder';
import type { Scope } from '@/domain/scope';
import type { Runtime } from '@/runtime/create-runtime';

/** Resolves with the new folder, or null when the sheet was dismissed. */
export async function promptNewFolder(runtime: Runtime, scope: Scope): Promise<Folder | null> {
  let folder: Folder | null = null;
  await promptText({
    title: 'New folder',
    label: 'Folder name',
    submitLabel: 'Create',
    async onSubmit(name) {
      const id = runtime.services.createId();
      folder = await createFolder(runtime.database, { id, scope, name });
    },
  });
  return folder;
}

export async function promptFolderRename({ database }: Runtime, folder: Folder): Promise<void> {
  await promptText({
    title: 'Rename folder',
    label: 'Folder name',
    initialValue: folder.name,
    submitLabel: 'Save',
    onSubmit: (name) => renameFolder(database, folder, name),
  });
}

export async function confirmFolderDeletion(
  { database }: Runtime,
  folder: CountedFolder,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${folder.name}”?`,
    description:
      folder.conversationCount === 0
        ? 'This folder is empty, so no chats are affected.'
        : `Only the folder is deleted. You’ll find its ${formatChatCount(folder.conversationCount)} in All.`,
    confirmLabel: 'Delete folder',
    isDestructive: true,
  });
  if (isConfirmed) await deleteFolder(database, folder.id);
}
