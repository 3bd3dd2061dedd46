import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from './device.ts';
import type { Session } from './session.ts';

const LOCK_AFTER_MS = 60_000;

/** The wall clock can be set back and the monotonic one stops in deep sleep, so both are read. */
function startStopwatch(): () => number {
  const wallStartMs = Date.now();
  const monotonicStartMs = performance.now();
  return () => Math.max(Math.abs(Date.now() - wallStartMs), performance.now() - monotonicStartMs);
}

/** On return to the foreground, refetches stale queries, and locks after a minute away. */
export function watchForeground(session: Pick<Session, 'lock'>): Unsubscribe {
  let getBackgroundMs: (() => number) | undefined;
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    if (appState === 'background') getBackgroundMs ??= startStopwatch();
    if (appState !== 'active' || !getBackgroundMs) return;
    if (getBackgroundMs() >= LOCK_AFTER_MS) session.lock();
    getBackgroundMs = undefined;
  });
  return () => subscription.remove();
}
