import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

export async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!isSatisfied()) {
    if (Date.now() > deadline)
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await delay(5);
  }
}
