import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listReadyLocalModels } from '@/db/local-models';
import type { LocalModel } from '@/domain/local-model';

import { createQueryKey } from './query-client';
import { useRuntime } from './runtime-context';

export function useReadyLocalModels(): UseQueryResult<LocalModel[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: createQueryKey(['localModels'], 'readyLocalModels'),
    queryFn: () => listReadyLocalModels(database),
  });
}
