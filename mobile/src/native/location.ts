import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationPermission, LocationService, Position } from '../platform/location.ts';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 20_000;

async function getPermission(): Promise<LocationPermission> {
  const { granted, canAskAgain, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** expo-location has no timeout, and indoors a fix may never arrive. */
function requestCurrentLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Android's dialog would interrupt any screen that reads the position, Pay included.
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function getPosition(): Promise<Position> {
  const recentLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const { coords } = recentLocation ?? (await requestCurrentLocation());
  return { lat: coords.latitude, lng: coords.longitude };
}

export const nativeLocation: LocationService = {
  getPermission,
  getPosition,
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
};
