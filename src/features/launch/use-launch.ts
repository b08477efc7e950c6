import { useEffect, useState } from 'react';

import type { AppServices } from '@/runtime/app-services';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';

type Launch = { runtime: Runtime } | { errorMessage: string };

/**
 * Android mounts the app again in the same process when it recreates the activity, as after a change
 * of text size. A second runtime would share the first one's connection and end its running replies.
 */
const launches = new WeakMap<AppServices, Promise<Launch>>();

function launchApp(services: AppServices): Promise<Launch> {
  const launch =
    launches.get(services) ??
    createRuntime(services).then(
      (runtime) => ({ runtime }),
      (error: unknown) => {
        launches.delete(services);
        return { errorMessage: String(error) };
      },
    );
  launches.set(services, launch);
  return launch;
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
