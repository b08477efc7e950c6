import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ReadErrorStateProps {
  title: string;
  onRetry: () => void;
}

/** Replaces a screen's content when its query on the local database fails. */
export function ReadErrorState({ title, onRetry }: ReadErrorStateProps): ReactNode {
  return (
    <EmptyState
      description="Quoin couldn’t read this device’s storage. Nothing was deleted. Try again, or close and reopen the app."
      icon={CircleAlert}
      title={title}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
