import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useRef } from 'react';

import type { ConnectionCode } from '@/domain/connection-code';
import { type Failure, toFailure } from '@/domain/failure';
import { playHaptic } from '@/platform/haptics';
import { useRuntime } from '@/runtime/runtime-context';

interface SiteConnectionState {
  isConnecting: boolean;
  failure: Failure | null;
  /** `readCode` may throw a `FailureError`, which becomes `failure`. */
  connect: (readCode: () => ConnectionCode) => void;
  clearFailure: () => void;
}

export function useSiteConnection(): SiteConnectionState {
  const { sites } = useRuntime();
  const router = useRouter();
  // The camera reports a code on several frames before React renders, and a code works only once.
  const isInFlight = useRef(false);
  const connection = useMutation({
    mutationFn: async (readCode: () => ConnectionCode) => sites.connectSite(readCode()),
    onError: () => {
      isInFlight.current = false;
      playHaptic('warning');
    },
  });

  function openChats(): void {
    playHaptic('success');
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  return {
    isConnecting: connection.isPending || connection.isSuccess,
    failure: connection.error && toFailure(connection.error),
    connect(readCode) {
      if (isInFlight.current) return;
      isInFlight.current = true;
      connection.mutate(readCode, { onSuccess: openChats });
    },
    clearFailure() {
      if (connection.isError) connection.reset();
    },
  };
}
