import type {
  Device,
  KeyValueStore,
  PushData,
  Unsubscribe,
} from '@fuel-card/mobile/platform/device.ts';
import { toast } from 'burnt';
import { prepareCharts } from './browser-charts.ts';
import { createLocationService } from './browser-location.ts';
import { BrowserMapView } from './browser-map-view.tsx';
import { readSettings } from './browser-settings.ts';
import { subscribeToConsole } from './console-bridge.ts';

function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem(key, value) {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
    getAllKeys() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      return Promise.resolve(keys.map((key) => key.slice(prefix.length)));
    },
  };
}

/** Reports changes only: `navigator.onLine` is false on a machine that has only loopback. */
function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  addEventListener('online', () => listener(true), { signal: controller.signal });
  addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

function subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe {
  const controller = new AbortController();
  addEventListener('error', (event) => listener(event.error), { signal: controller.signal });
  return () => controller.abort();
}

export const browserDevice: Device = {
  settings: readSettings(),
  name: 'Browser',
  secrets: createLocalStore('secrets.'),
  storage: createLocalStore('storage.'),
  push: {
    requestToken: () => Promise.resolve(`ExponentPushToken[browser-${crypto.randomUUID()}]`),
    unregister: () => Promise.resolve(),
    subscribeToArrivals: (listener) => subscribeToConsole('push-arrived', listener),
    subscribeToTaps: (listener) =>
      subscribeToConsole('open-push', (data) => listener(data as PushData)),
  },
  location: createLocationService(),
  MapView: BrowserMapView,
  subscribeToConnectivity,
  subscribeToUncaughtErrors,
  preventScreenCapture: () => () => undefined,
  prepareCharts,
  showToast(text, kind = 'done') {
    toast({ title: text, preset: kind });
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    toast({ title: 'Copied to the clipboard. A phone opens its share sheet.' });
  },
  shareFile({ fileName, contentType, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${contentType};base64,${base64}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  deleteSharedFiles: () => undefined,
  openUrl(url) {
    open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
