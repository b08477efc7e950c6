import { useEffect, useState } from 'react';

import type { AppServices } from '@/runtime/app-services';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';

type Launch = { runtime: Runtime } | { errorMessage: string };

function launchApp(services: AppServices): Promise<Launch> {
  return createRuntime(services).then(
    (runtime) => ({ runtime }),
    (error: unknown) => ({ errorMessage: String(error) }),
  );
}

/** `launch` is null until the first attempt has ended. */
export function useLaunch(services: AppServices): {
  launch: Launch | null;
  retryLaunch: () => void;
} {
  const [attempt, setAttempt] = useState(() => launchApp(services));
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => void attempt.then(setLaunch), [attempt]);

  function retryLaunch(): void {
    setLaunch(null);
    setAttempt(launchApp(services));
  }

  return { launch, retryLaunch };
}
