import { showSheet } from '@/components/sheet/sheet-queue';
import { listFolders } from '@/db/folders';
import type { Folder } from '@/domain/folder';
import type { Scope } from '@/domain/scope';
import type { Runtime } from '@/runtime/create-runtime';

import { promptNewFolder } from './folder-prompts';
import { type FolderChoice, FolderPickerView } from './FolderPickerView';

/** Resolves with null for "No folder", and with undefined when the sheet was dismissed. */
export async function pickFolder(
  runtime: Runtime,
  scope: Scope,
  selectedFolderId: string | null,
): Promise<Folder | null | undefined> {
  const folders = await listFolders(runtime.database, scope);
  const choice = await showSheet<FolderChoice>((close) => (
    <FolderPickerView folders={folders} onChoose={close} selectedFolderId={selectedFolderId} />
  ));
  if (choice === 'newFolder') return (await promptNewFolder(runtime, scope)) ?? undefined;
  return choice === 'noFolder' ? null : choice;
}
