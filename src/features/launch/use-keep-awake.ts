import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import type { LiveReplies } from '@/generation/generation-manager';

/** Lets an unattended phone lock while a reply waits for an approval. */
export const IDLE_TIMEOUT_MS = 120_000;

/** Postpones auto-lock while a reply makes progress, because locking suspends the app. */
export function useKeepAwake(liveReplies: Pick<StoreApi<LiveReplies>, 'subscribe'>): void {
  useEffect(() => {
    let isAwake = false;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function setAwake(shouldStayAwake: boolean): void {
      clearTimeout(idleTimer);
      if (shouldStayAwake) idleTimer = setTimeout(() => setAwake(false), IDLE_TIMEOUT_MS);
      if (shouldStayAwake === isAwake) return;
      isAwake = shouldStayAwake;
      // Both reject while Android has no activity, and then there is no screen to keep on.
      (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => undefined);
    }

    const unsubscribe = liveReplies.subscribe((replies) =>
      setAwake(Object.keys(replies).length > 0),
    );
    return () => {
      unsubscribe();
      setAwake(false);
    };
  }, [liveReplies]);
}
