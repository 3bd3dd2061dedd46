import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `isReady` until it is true. Rejects once `signal` aborts. */
export async function waitUntil(
  isReady: () => boolean | Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    signal.throwIfAborted();
    if (await isReady()) return;
    await delay(POLL_INTERVAL_MS);
  }
}
