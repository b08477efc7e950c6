import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { confirmAction } from '@/components/sheet/confirm-sheet';
import type { BranchMessage } from '@/domain/message';

export interface MessageEdit {
  /** Null while no question is being edited. */
  message: BranchMessage | null;
  setHasChanges: (hasChanges: boolean) => void;
  start: (message: BranchMessage) => Promise<void>;
  /** Resolves with false when the user chooses to keep editing. */
  cancel: () => Promise<boolean>;
  finish: () => void;
}

/** Tracks the question being edited, and asks before anything discards its changed text. */
export function useMessageEdit(): MessageEdit {
  const navigation = useNavigation();
  const [message, setMessage] = useState<BranchMessage | null>(null);
  const [hasChanges, setHasChanges] = useState(false);

  const confirmDiscard = async (): Promise<boolean> =>
    !hasChanges ||
    confirmAction({
      title: 'Discard your edit?',
      description: 'Your changes to this message will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  const finish = (): void => {
    setMessage(null);
    setHasChanges(false);
  };

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      // On a tablet, the chat that was opened from the sidebar is already on top and must stay.
      if (navigation.isFocused()) navigation.dispatch(data.action);
      else finish();
    });
  });

  return {
    message,
    setHasChanges,
    finish,
    async start(nextMessage) {
      if (nextMessage.id === message?.id || !(await confirmDiscard())) return;
      setMessage(nextMessage);
      setHasChanges(false);
    },
    async cancel() {
      const isConfirmed = await confirmDiscard();
      if (isConfirmed) finish();
      return isConfirmed;
    },
  };
}
