import { LogManager } from '@maplibre/maplibre-react-native';
import type { Unsubscribe } from '../platform/device.ts';

const LOAD_FAILURE_MESSAGE = /Failed to load (?:tile|source)/;

const listeners = new Set<() => void>();

// MapLibre Native has an event for a failed style, but reports a failed tile only in its log.
LogManager.onLog(({ level, message }) => {
  const isLoadFailure = level === 'error' && LOAD_FAILURE_MESSAGE.test(message);
  if (isLoadFailure) listeners.forEach((listener) => listener());
  return isLoadFailure;
});

export function subscribeToTileErrors(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
