import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { countConversations } from '@/db/conversation-list';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useIsOnline } from '@/runtime/site-hooks';

import { ModelLibraryView } from './ModelLibraryView';
import { useModelActions } from './use-model-actions';

/** Free storage changes outside the app, and no event reports it. */
const STORAGE_POLL_INTERVAL_MS = 3000;

export function ModelLibraryScreen(): ReactNode {
  const { database, modelLibrary } = useRuntime();
  const scope = useActiveScope();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const libraryState = useStore(modelLibrary.state);
  const actions = useModelActions();

  const { data, isError, refetch } = useQuery({
    queryKey: createQueryKey(['localModels', 'conversations'], 'modelLibrary', scope),
    queryFn: async () => ({
      models: await modelLibrary.listModels(),
      freeMb: await modelLibrary.getFreeMb(),
      hasConversations: (await countConversations(database, scope)) > 0,
    }),
    subscribed: isFocused,
    refetchInterval: STORAGE_POLL_INTERVAL_MS,
  });

  const content = data && {
    ...libraryState,
    models: data.models,
    hasConversations: data.hasConversations,
    device: { isOnline, freeMb: data.freeMb, reportedRamMb: modelLibrary.reportedRamMb },
  };

  return (
    <ModelLibraryView
      actions={actions}
      content={content ?? null}
      hasReadError={isError}
      onReload={() => void refetch()}
    />
  );
}
