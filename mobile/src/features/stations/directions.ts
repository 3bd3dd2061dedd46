import { Platform } from 'react-native';
import type { Device } from '../../platform/device.ts';
import type { Station } from '../../wallet/stations/station.ts';

/** In a `geo:` URL, parentheses delimit the label, and `encodeURIComponent` leaves them. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Hands off to the phone's maps app or, without one, to the browser. Rejects if both fail. */
export function openDirections(
  { name, lat, lng }: Pick<Station, 'name' | 'lat' | 'lng'>,
  openUrl: Device['openUrl'],
): Promise<void> {
  const coordinates = `${lat},${lng}`;
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving`;
  const appUrl =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`
      : `geo:0,0?q=${coordinates}(${encodeLabel(name)})`;
  return openUrl(appUrl).catch(() => openUrl(webUrl));
}
