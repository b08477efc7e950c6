import type { ReactNode } from 'react';

import { SearchView } from './SearchView';
import { useSearch } from './use-search';

interface SidebarSearchProps {
  selectedConversationId: string | undefined;
  onCancel: () => void;
}

/** Replaces the tablet's conversation list, so that the results stay beside the open chat. */
export function SidebarSearch(props: SidebarSearchProps): ReactNode {
  const search = useSearch({ isVisible: true });
  return <SearchView {...search} {...props} isSidebar />;
}
