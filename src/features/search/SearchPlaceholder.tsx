import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import type { Failure } from '@/domain/failure';

export interface SearchPlaceholderProps {
  /** The query that was answered last, which lags behind the field while a search runs. */
  answeredQuery: string;
  /** Null in the device scope. */
  siteLabel: string | null;
  isSearching: boolean;
  failure: Failure | null;
  onRetry: () => void;
}

/** What the search screen shows while it has no results. */
export function SearchPlaceholder(props: SearchPlaceholderProps): ReactNode {
  const { answeredQuery, siteLabel, failure } = props;
  const location = siteLabel === null ? 'on this device' : `on ${siteLabel} and this device`;

  if (failure) {
    return (
      <EmptyState description={failure.detail} icon={CircleAlert} title="Couldn’t search">
        <Button label="Try again" onPress={props.onRetry} variant="secondary" />
      </EmptyState>
    );
  }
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
