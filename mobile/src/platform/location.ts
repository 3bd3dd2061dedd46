export interface Position {
  lat: number;
  lng: number;
}

/** `denied` may be asked again. `blocked` changes only in the system's settings. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  /** Resolves once the holder has answered the system's prompt. */
  requestPermission: () => Promise<void>;
  /** Rejects when location is switched off, or on a timeout. */
  getPosition: () => Promise<Position>;
  /** Opens the app's page in the system's settings. */
  openSettings: () => Promise<void>;
}
