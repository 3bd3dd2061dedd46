import type {
  LocationPermission,
  LocationService,
  Position,
} from '@fuel-card/mobile/platform/location.ts';
import { toast } from 'burnt';
import { readSetting } from './browser-settings.ts';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ message }) => reject(new Error(message)),
    );
  });
}

const browserLocation: LocationService = {
  getPosition,
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS[state];
  },
  async requestPermission() {
    await getPosition().catch(() => undefined);
  },
  openSettings() {
    toast({ title: 'A phone opens its settings. Here, allow location in the address bar.' });
    return Promise.resolve();
  },
};

/** The `position` setting, as in `6.37,2.42`, replaces the browser's own position. */
export function createLocationService(): LocationService {
  const [lat, lng] = readSetting('position')?.split(',').map(Number) ?? [];
  if (lat === undefined || lng === undefined) return browserLocation;
  return {
    ...browserLocation,
    getPermission: () => Promise.resolve('granted'),
    getPosition: () => Promise.resolve({ lat, lng }),
  };
}
