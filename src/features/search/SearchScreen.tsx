import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { searchConversations, type SearchCursor, type SearchResult } from '@/db/search';
import { toFailure } from '@/domain/failure';
import { useToday } from '@/features/conversation-list/use-today';
import { useChatNavigation } from '@/features/navigation/use-chat-navigation';
import { useGoBack } from '@/features/navigation/use-go-back';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useSite } from '@/runtime/site-hooks';

import { SearchView } from './SearchView';

/** Each keystroke adds a cache entry, so unused ones are dropped quickly. */
const CACHE_DURATION_MS = 10_000;

export function SearchScreen(): ReactNode {
  const { database } = useRuntime();
  const { openChat } = useChatNavigation();
  const goBack = useGoBack();
  const scope = useActiveScope();
  const site = useSite(scope);
  const today = useToday();
  const isFocused = useIsFocused();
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
    // Below an open chat, each checkpoint of a reply would repeat the search.
    enabled: isFocused,
  });
  const pages = search.data?.pages ?? [];

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  function openResult({ conversationId, message }: SearchResult): void {
    Keyboard.dismiss();
    openChat(conversationId, message ? { messageId: message.id } : {});
  }

  return (
    <SearchView
      answeredQuery={pages[0]?.query ?? ''}
      failure={search.error && toFailure(search.error)}
      hasMoreResults={Boolean(pages.at(-1)?.nextCursor)}
      isSearching={query !== '' && search.isFetching}
      onCancel={goBack}
      onEndReached={loadNextPage}
      onOpen={openResult}
      onQueryChange={setFieldText}
      onRetry={() => void search.refetch()}
      query={fieldText}
      results={pages.flatMap((page) => page.results)}
      siteLabel={site?.label ?? null}
      today={today}
    />
  );
}
