import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ReadErrorState } from '@/components/ui/read-error-state';

export interface ListPlaceholderProps {
  status: 'pending' | 'error' | 'success';
  isDeviceScope: boolean;
  isFolderSelected: boolean;
  isSidebar: boolean;
  onNewChat: () => void;
  onRetry: () => void;
}

/** What the list shows while it has no rows. */
export function ListPlaceholder(props: ListPlaceholderProps): ReactNode {
  if (props.status === 'pending') return <LoadingState label="Loading chats" />;
  if (props.status === 'error') {
    return <ReadErrorState onRetry={props.onRetry} title="Couldn’t load your chats" />;
  }

  const startButton = <Button icon={SquarePen} label="Start a chat" onPress={props.onNewChat} />;
  if (props.isFolderSelected) {
    return (
      <EmptyState
        description="Start a chat here, or swipe one in All and choose Move."
        icon={FolderOpen}
        title="This folder is empty"
      >
        {startButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      description={
        props.isDeviceScope
          ? 'Ask anything. What you write here never leaves this device.'
          : 'Ask anything, draft a post or find out how your site is doing.'
      }
      icon={MessageSquare}
      title="No conversations yet"
    >
      {/* The card beside the sidebar has the same button. */}
      {!props.isSidebar && startButton}
    </EmptyState>
  );
}
