import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showFailure } from '@/components/ui/toast';
import { useRuntime } from '@/runtime/runtime-context';

import { createDraftStore, type DraftOptions, type DraftState } from './draft-store';

/** The composer's text. It is saved during typing, on unmount and in the background. */
export function useDraft(draftKey: string, options?: DraftOptions): DraftState {
  const { database } = useRuntime();
  const [store] = useState(() => createDraftStore(database, showFailure, options));

  useEffect(() => {
    store.getState().open(draftKey).catch(showFailure);
  }, [store, draftKey]);

  useEffect(() => {
    const { flush } = store.getState();
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [store]);

  return useStore(store);
}
