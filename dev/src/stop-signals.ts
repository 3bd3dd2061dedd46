import { once } from 'es-toolkit';

const PARENT_CHECK_INTERVAL_MS = 250;
const INITIAL_PARENT_ID = process.ppid;

/** Calls `stop` once, however many signals arrive. */
export function onStopSignal(stop: () => Promise<void>): void {
  const stopOnce = once(() => void stop());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopOnce);

  // npm forwards a signal only to the script's shell, and Debian's exits without passing it on.
  if (!process.env.npm_lifecycle_event) return;
  setInterval(() => {
    if (process.ppid !== INITIAL_PARENT_ID) stopOnce();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}
