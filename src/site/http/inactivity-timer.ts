export interface InactivityTimer {
  /** Starts the countdown from `timeoutMs` again. */
  restart(): void;
  stop(): void;
}

/** Returns a stopped timer. */
export function createInactivityTimer(timeoutMs: number, onTimeout: () => void): InactivityTimer {
  let handle: ReturnType<typeof setTimeout> | undefined;
  return {
    restart() {
      clearTimeout(handle);
      handle = setTimeout(onTimeout, timeoutMs);
    },
    stop: () => clearTimeout(handle),
  };
}

export interface RequestDeadline extends InactivityTimer {
  /** Aborts on a timeout, with the caller's signal, and on `dispose`. */
  signal: AbortSignal;
  hasTimedOut(): boolean;
  dispose(): void;
}

/** Returns a running timer that aborts one request. */
export function startRequestDeadline(timeoutMs: number, signal?: AbortSignal): RequestDeadline {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let hasTimedOut = false;
  const timer = createInactivityTimer(timeoutMs, () => {
    hasTimedOut = true;
    abortRequest();
  });

  timer.restart();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  return {
    ...timer,
    signal: controller.signal,
    hasTimedOut: () => hasTimedOut,
    dispose() {
      timer.stop();
      signal?.removeEventListener('abort', abortRequest);
      abortRequest();
    },
  };
}
