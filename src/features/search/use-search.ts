import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { searchConversations, type SearchCursor, type SearchResult } from '@/db/search';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useSite } from '@/runtime/site-hooks';
import { useToday } from '@/runtime/use-today';

import type { SearchViewProps } from './SearchView';

/** Each keystroke adds a cache entry, so unused ones are dropped quickly. */
const CACHE_DURATION_MS = 10_000;

/** While `isVisible` is false, a database write does not repeat the search. */
export function useSearch({
  isVisible,
}: {
  isVisible: boolean;
}): Omit<SearchViewProps, 'onCancel'> {
  const { database } = useRuntime();
  const { openChat } = useChatNavigation();
  const scope = useActiveScope();
  const site = useSite(scope);
  const today = useToday();
  const [fieldText, setFieldText] = useState('');
  const query = fieldText.trim();

  const search = useInfiniteQuery({
    queryKey: createQueryKey(['conversations', 'messages', 'folders'], 'search', scope, query),
    queryFn: async ({ pageParam }) => ({
      query,
      ...(await searchConversations(database, { scope, query }, pageParam)),
    }),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: CACHE_DURATION_MS,
    enabled: isVisible,
  });
  const pages = search.data?.pages ?? [];

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  function openResult({ conversationId, message }: SearchResult): void {
    Keyboard.dismiss();
    openChat(conversationId, message ? { messageId: message.id } : {});
  }

  return {
    query: fieldText,
    answeredQuery: pages[0]?.query ?? '',
    results: pages.flatMap((page) => page.results),
    hasMoreResults: Boolean(pages.at(-1)?.nextCursor),
    isSearching: query !== '' && search.isFetching,
    hasReadError: search.isError,
    siteLabel: site?.label ?? null,
    today,
    onQueryChange: setFieldText,
    onEndReached: loadNextPage,
    onOpen: openResult,
    onRetry: () => void search.refetch(),
  };
}
