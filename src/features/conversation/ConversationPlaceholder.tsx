import type { ReactNode } from 'react';

import { LoadingState } from '@/components/ui/loading-state';
import { ReadErrorState } from '@/components/ui/read-error-state';

interface ConversationPlaceholderProps {
  /** Null while the chat is loading. */
  error: Error | null;
  onRetry: () => void;
}

export function ConversationPlaceholder(props: ConversationPlaceholderProps): ReactNode {
  if (!props.error) return <LoadingState label="Loading chat" />;
  return <ReadErrorState onRetry={props.onRetry} title="Couldn’t open this chat" />;
}
