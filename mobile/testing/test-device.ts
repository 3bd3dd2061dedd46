import { jest } from '@jest/globals';
import type { Device } from '../src/platform/device.ts';

export const API_URL = 'http://api.test';

export function createMemoryStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

function createSubscriber() {
  return jest.fn(() => () => undefined);
}

export function createTestDevice() {
  return {
    settings: {
      apiUrl: API_URL,
      stadia: { apiKey: 'test-key', apiUrl: API_URL, tilesUrl: API_URL },
    },
    name: 'Test phone',
    secrets: createMemoryStore(),
    storage: createMemoryStore(),
    push: {
      requestToken: jest.fn(async () => undefined),
      unregister: jest.fn(async () => undefined),
      subscribeToArrivals: createSubscriber(),
      subscribeToTaps: createSubscriber(),
    },
    location: {
      getPermission: jest.fn(async () => 'denied' as const),
      requestPermission: jest.fn(async () => undefined),
      getPosition: jest.fn(async () => ({ lat: 6.37, lng: 2.42 })),
      openSettings: jest.fn(async () => undefined),
    },
    MapView: jest.fn(() => null),
    subscribeToConnectivity: createSubscriber(),
    subscribeToUncaughtErrors: createSubscriber(),
    preventScreenCapture: createSubscriber(),
    prepareCharts: jest.fn(() => Promise.reject(new Error('Skia is not available under jest'))),
    showToast: jest.fn(),
    shareText: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    deleteSharedFiles: jest.fn(),
    openUrl: jest.fn(async () => undefined),
  } satisfies Device;
}
