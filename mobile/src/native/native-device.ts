import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import type { Device, Unsubscribe } from '../platform/device.ts';
import { createConnectivitySubscriber } from './connectivity.ts';
import { keychainStore } from './keychain.ts';
import { LazyMapView } from './lazy-map-view.tsx';
import { nativeLocation } from './location.ts';
import { createPushService } from './push.ts';
import { readSettings } from './settings.ts';
import { deleteSharedFiles, shareFile, shareText } from './sharing.ts';
import { showToast } from './toast.ts';

function subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    defaultHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

function preventScreenCapture(): () => void {
  // Capture resumes only when every key has been released.
  const key = randomUUID();
  void preventScreenCaptureAsync(key);
  return () => void allowScreenCaptureAsync(key);
}

export function createNativeDevice(): Device {
  const settings = readSettings();
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync();
  return {
    settings,
    name: modelName ?? undefined,
    secrets: keychainStore,
    storage: AsyncStorage,
    push: createPushService(),
    location: nativeLocation,
    MapView: LazyMapView,
    subscribeToConnectivity: createConnectivitySubscriber(settings.apiUrl),
    subscribeToUncaughtErrors,
    preventScreenCapture,
    // Skia is linked into the native app.
    prepareCharts: () => Promise.resolve(),
    showToast,
    shareText,
    shareFile,
    deleteSharedFiles,
    openUrl: (url) => Linking.openURL(url),
  };
}
