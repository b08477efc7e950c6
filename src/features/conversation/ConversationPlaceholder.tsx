import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';

interface ConversationPlaceholderProps {
  /** Null while the chat is loading. */
  error: Error | null;
  onRetry: () => void;
}

export function ConversationPlaceholder(props: ConversationPlaceholderProps): ReactNode {
  if (!props.error) return <LoadingState label="Loading chat" />;
  return (
    <EmptyState
      description="Its messages couldn’t be read from this device. Nothing was deleted."
      icon={CircleAlert}
      title="Couldn’t open this chat"
    >
      <Button label="Try again" onPress={props.onRetry} />
    </EmptyState>
  );
}
