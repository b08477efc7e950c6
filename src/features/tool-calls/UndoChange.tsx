import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { confirmAction } from '@/components/sheet/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { markToolCallUndone } from '@/db/tool-calls';
import { toFailure } from '@/domain/failure';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';
import { readPostOperation } from '@/domain/tools/post-operation';
import { describeAction } from '@/domain/tools/tool-action';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

import { UndoChangeView } from './UndoChangeView';

interface UndoChangeProps {
  call: ToolCall;
  undoRef: string;
  scope: Scope;
  /** With several changes in one reply, each button names its own. */
  isOnlyChange: boolean;
}

function describeUndoEffect(call: ToolCall): string {
  const type = readPostOperation(call)?.type;
  if (type === 'create') return 'Undoing it moves the new post to the trash.';
  if (type === 'trash') return 'Undoing it takes the post back out of the trash.';
  return 'Undoing it puts back what was on your site before.';
}

export function UndoChange({ call, undoRef, scope, isOnlyChange }: UndoChangeProps): ReactNode {
  const { database, sites } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = describeAction(call, { title: call.subjectTitle });
  const undo = useMutation({
    async mutationFn() {
      await sites.callSite(scope, (client) => client.undoChange(undoRef));
      await markToolCallUndone(database, call.id);
    },
    onSuccess() {
      playHaptic('success');
      showToast('Change undone');
    },
    onError: () => playHaptic('warning'),
  });

  async function confirmUndo(): Promise<void> {
    if (isConfirming) return;
    setIsConfirming(true);
    const isConfirmed = await confirmAction({
      title: 'Undo this change?',
      description: `${action.past}. ${describeUndoEffect(call)}`,
      confirmLabel: 'Undo change',
      isDestructive: true,
    });
    setIsConfirming(false);
    if (isConfirmed) undo.mutate();
  }

  return (
    <UndoChangeView
      failure={undo.error && toFailure(undo.error)}
      isUndoing={undo.isPending}
      label={isOnlyChange ? 'Undo this change' : `Undo: ${action.imperative}`}
      onPress={() => void confirmUndo()}
    />
  );
}
