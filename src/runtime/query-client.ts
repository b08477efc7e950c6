import { QueryClient } from '@tanstack/react-query';

import type { Database, Topic } from '@/db/database';

type QueryKey = readonly [topics: Topic[], name: string, ...params: unknown[]];

/** The key of a query that reloads after every write to one of `topics`. */
export function createQueryKey(topics: Topic[], name: string, ...params: unknown[]): QueryKey {
  return [topics, name, ...params];
}

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite is the source of truth: it is readable offline and changes only through `write`.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });

  database.subscribe((changedTopics) => {
    const filters = {
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
        (queryKey as QueryKey)[0].some((topic) => changedTopics.includes(topic)),
    };
    // Invalidation alone keeps a first load that is in flight, and its result can predate the write.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });

  return queryClient;
}
