import { useQuery } from '@tanstack/react-query';

import { confirmAction } from '@/components/sheet/confirm-sheet';
import {
  createEditDraft,
  deleteEditDraft,
  type EditDraft,
  findEditDraft,
  hasEditChanges,
} from '@/db/edit-drafts';
import type { BranchMessage } from '@/domain/message';
import { deleteUnreferencedAttachments } from '@/generation/attachment-cleanup';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

interface MessageEdit {
  /** Null while no question is being edited. */
  editDraft: EditDraft | null;
  startEdit: (question: BranchMessage) => Promise<void>;
  /** Resolves with false when the user chooses to keep editing. */
  cancelEdit: () => Promise<boolean>;
}

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your edit?',
    description: 'Your changes to this message will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** A conversation has at most one edit in progress, which is stored until it is sent or cancelled. */
export function useMessageEdit(conversationId: string): MessageEdit {
  const { database, services } = useRuntime();
  const { data: editDraft = null } = useQuery({
    queryKey: createQueryKey(['drafts', 'messages'], 'editDraft', conversationId),
    queryFn: () => findEditDraft(database, conversationId),
    // The composer takes its text from the first result, and a cached one misses the last save.
    gcTime: 0,
  });

  const cancelEdit = async (): Promise<boolean> => {
    // The query's data can be one save behind.
    const storedDraft = await findEditDraft(database, conversationId);
    if (!storedDraft) return true;
    if ((await hasEditChanges(database, storedDraft)) && !(await confirmDiscard())) return false;
    await deleteEditDraft(database, storedDraft.questionId);
    await deleteUnreferencedAttachments(database, services.files);
    return true;
  };

  const startEdit = async (question: BranchMessage): Promise<void> => {
    if (question.id === editDraft?.questionId) return;
    if (await cancelEdit()) await createEditDraft(database, question);
  };

  return { editDraft, startEdit, cancelEdit };
}
