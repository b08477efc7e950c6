import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { showSheet } from '@/components/sheet/sheet-queue';
import { showFailure } from '@/components/ui/toast';
import { type CountedFolder, listCountedFolders, reorderFolder } from '@/db/folders';
import type { Scope } from '@/domain/scope';
import { playHaptic } from '@/platform/haptics';
import type { Runtime } from '@/runtime/create-runtime';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { confirmFolderDeletion, promptFolderRename, promptNewFolder } from './folder-prompts';
import { FolderEditorView } from './FolderEditorView';

/** A step that needs a sheet of its own. */
type FolderEdit = () => Promise<unknown>;

interface FolderEditorProps {
  scope: Scope;
  /** Loaded before the sheet opens, so that it opens at its final height. */
  initialFolders: CountedFolder[];
  onClose: (edit: FolderEdit | undefined) => void;
}

function FolderEditor({ scope, initialFolders, onClose }: FolderEditorProps): ReactNode {
  const runtime = useRuntime();
  const { data: folders = initialFolders } = useQuery({
    queryKey: createQueryKey(['folders'], 'countedFolders', scope),
    queryFn: () => listCountedFolders(runtime.database, scope),
    gcTime: 0,
  });
  return (
    <FolderEditorView
      folders={folders}
      onCreate={() => onClose(() => promptNewFolder(runtime, scope))}
      onDelete={(folder) => onClose(() => confirmFolderDeletion(runtime, folder))}
      onDone={() => onClose(undefined)}
      onRename={(folder) => onClose(() => promptFolderRename(runtime, folder))}
      onReorder={(folder, offset) => {
        playHaptic('selection');
        reorderFolder(runtime.database, folder, offset).catch(showFailure);
      }}
    />
  );
}

/** Shows the folder editor, and returns to it after each edit while a folder remains. */
export async function editFolders(runtime: Runtime, scope: Scope): Promise<void> {
  const folders = await listCountedFolders(runtime.database, scope);
  if (folders.length === 0) return;

  const applyEdit = await showSheet<FolderEdit | undefined>((close) => (
    <FolderEditor initialFolders={folders} onClose={close} scope={scope} />
  ));
  if (!applyEdit) return;
  await applyEdit();
  await editFolders(runtime, scope);
}
