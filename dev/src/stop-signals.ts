import { once } from 'es-toolkit';

/** Calls `stop` once. Ctrl-C arrives twice under npm: from the terminal, and forwarded by npm. */
export function onStopSignal(stop: () => Promise<void>): void {
  const stopOnce = once(stop);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopOnce());
}
