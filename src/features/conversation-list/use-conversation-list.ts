import { useInfiniteQuery } from '@tanstack/react-query';

import {
  type ConversationCursor,
  type ConversationFilter,
  type ConversationSummary,
  readConversationPage,
} from '@/db/conversation-list';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

interface ConversationList {
  conversations: ConversationSummary[];
  status: 'pending' | 'error' | 'success';
  loadNextPage: () => void;
  reloadPages: () => void;
}

export function useConversationList(filter: ConversationFilter): ConversationList {
  const { database } = useRuntime();
  const { data, status, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: createQueryKey(['conversations'], 'conversationList', filter),
    queryFn: ({ pageParam }) => readConversationPage(database, filter, pageParam),
    initialPageParam: null as ConversationCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.conversations),
  });
  return {
    conversations: data ?? [],
    status,
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    reloadPages: () => void refetch(),
  };
}
