import { createApiClient, type ApiClient } from '@fuel-card/client/api-client';
import type { HolderApi } from '@fuel-card/server/contract';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Device, Unsubscribe } from './device.ts';

const PROBE_TIMEOUT_MS = 6000;
const PROBE_INTERVAL_MS = 3000;

export type Api = ApiClient<HolderApi>;

export interface Connection {
  createApi: (token?: string, onSessionEnded?: () => void) => Api;
  /** Keeps `onlineManager` equal to whether the server answers. */
  startMonitoring: () => Unsubscribe;
}

export function createConnection(device: Device): Connection {
  const baseUrl = device.settings.apiUrl;
  let isMonitoring = false;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  const probeApi = createApiClient<HolderApi>({
    baseUrl,
    getToken: () => undefined,
    timeoutMs: PROBE_TIMEOUT_MS,
    onReachability: setOnline,
  });

  function setOnline(isOnline: boolean): void {
    if (!isMonitoring) return;
    onlineManager.setOnline(isOnline);
    clearTimeout(probeTimer);
    if (!isOnline) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

  function probeServer(): void {
    if (isProbing) return;
    isProbing = true;
    const finishProbe = (): void => {
      isProbing = false;
    };
    probeApi.request('GET /network').then(finishProbe, finishProbe);
  }

  return {
    createApi: (token, onSessionEnded) =>
      createApiClient({
        baseUrl,
        getToken: () => token,
        onSessionEnded,
        // One failed request does not make the app offline: a probe has to fail too.
        onReachability: (isReachable) => (isReachable ? setOnline(true) : probeServer()),
      }),
    startMonitoring() {
      isMonitoring = true;
      probeServer();
      const unsubscribe = device.subscribeToConnectivity((isConnected) =>
        isConnected ? probeServer() : setOnline(false),
      );
      return () => {
        isMonitoring = false;
        clearTimeout(probeTimer);
        unsubscribe();
      };
    },
  };
}

function subscribeToOnlineState(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

/** False with no network, and also when the network is up but the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
