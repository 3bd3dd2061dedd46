import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../platform/device.ts';

export function createConnectivitySubscriber(apiUrl: string): Device['subscribeToConnectivity'] {
  // By default NetInfo polls a Google address. The app probes its own server instead.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });
  // `isConnected` is null while it is unknown.
  return (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
