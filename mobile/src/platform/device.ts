import type { FileResponse } from '@fuel-card/server/http/endpoint';
import type { ComponentType } from 'react';
import type { LocationService } from './location.ts';
import type { MapViewProps, StadiaSettings } from './map.ts';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface AppSettings {
  apiUrl: string;
  /** Without a key, no analytics client is created. */
  postHogKey?: string;
  postHogHost?: string;
  stadia: StadiaSettings;
}

/** The `data` of a push message: `noticeId`, and optionally `transactionId` and `link`. */
export type PushData = Record<string, unknown>;

export interface PushService {
  /** Asks for permission if it is undecided. Resolves with undefined if it is denied. */
  requestToken: (channelName: string) => Promise<string | undefined>;
  /** Stops deliveries to this device, and clears those on display. */
  unregister: () => Promise<void>;
  subscribeToArrivals: (listener: () => void) => Unsubscribe;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (data: PushData) => void) => Unsubscribe;
}

/** Everything that needs a real phone. An entry point passes it to `createApp`. */
export interface Device {
  settings: AppSettings;
  /** The model, as shown in the list of signed-in devices. */
  name: string | undefined;
  /** The keychain. A holder's data belongs in `Holder.secrets`, which sign-out wipes. */
  secrets: KeyValueStore;
  /** Unencrypted. A holder's data belongs in `Holder.storage`, which sign-out wipes. */
  storage: KeyValueStore;
  push: PushService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToUncaughtErrors: (listener: (error: unknown) => void) => Unsubscribe;
  /** Blocks screenshots and recordings until the returned function is called. */
  preventScreenCapture: () => () => void;
  /** Must resolve before a module that imports Skia is loaded. */
  prepareCharts: () => Promise<void>;
  showToast: (text: string, kind?: 'done' | 'error') => void;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: FileResponse) => Promise<void>;
  /** Removes the copies that `shareFile` left on the phone. */
  deleteSharedFiles: () => void;
  /** Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}
