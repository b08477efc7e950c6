import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showFailure } from '@/components/ui/toast';
import { listFolders } from '@/db/folders';
import type { Scope } from '@/domain/scope';
import { playHaptic } from '@/platform/haptics';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { editFolders } from './edit-folders';
import { promptNewFolder } from './folder-prompts';
import type { FolderChipsProps } from './FolderChips';

export function useFolderChips(scope: Scope): FolderChipsProps {
  const runtime = useRuntime();
  const [chosenFolderId, setChosenFolderId] = useState<string | null>(null);
  const { data: folders = [] } = useQuery({
    queryKey: createQueryKey(['folders'], 'folders', scope),
    queryFn: () => listFolders(runtime.database, scope),
  });

  return {
    folders,
    // A deleted folder, or one of another scope, selects All.
    selectedFolderId: folders.some(({ id }) => id === chosenFolderId) ? chosenFolderId : null,
    onSelect(folderId) {
      playHaptic('selection');
      setChosenFolderId(folderId);
    },
    onCreate: () => void promptNewFolder(runtime, scope),
    onEdit: () => void editFolders(runtime, scope).catch(showFailure),
  };
}
