import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ReadErrorState } from '@/components/ui/read-error-state';

export interface SearchPlaceholderProps {
  /** The query that was answered last, which lags behind the field while a search runs. */
  answeredQuery: string;
  /** Null in the device scope. */
  siteLabel: string | null;
  isSearching: boolean;
  hasReadError: boolean;
  onRetry: () => void;
}

/** What the search screen shows while it has no results. */
export function SearchPlaceholder(props: SearchPlaceholderProps): ReactNode {
  const { answeredQuery, siteLabel } = props;
  const location = siteLabel === null ? 'on this device' : `on ${siteLabel} and this device`;

  if (props.hasReadError) return <ReadErrorState onRetry={props.onRetry} title="Couldn’t search" />;
  if (answeredQuery !== '') {
    return (
      <EmptyState
        description={`Nothing in your chats ${location} matches. Check the spelling, or try fewer words.`}
        icon={SearchX}
        title="No results"
      />
    );
  }
  if (props.isSearching) return <LoadingState label="Searching" />;
  return (
    <EmptyState
      description={`Find any title or message in your chats ${location}, even offline.`}
      icon={Search}
      title="Search your chats"
    />
  );
}
