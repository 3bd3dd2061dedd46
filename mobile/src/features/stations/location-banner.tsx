import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';
import type { LocationState } from '../../wallet/stations/use-location.ts';
import { useStrings } from './strings.ts';

const ACTION_KEYS = {
  granted: 'retry',
  undetermined: 'allowLocation',
  denied: 'allowLocation',
  blocked: 'openSettings',
} as const;

/** Says why the list is by city, and offers the one step that can change that. */
export function LocationBanner({ location }: { location: LocationState }): ReactElement | null {
  const t = useStrings();
  const { permission, position, requestLocation } = location;
  if (!permission || position) return null;
  return (
    <Banner
      icon={LocateOff}
      title={t('sortedByCity')}
      message={t(permission === 'granted' ? 'positionUnavailable' : 'permissionNeeded')}
      action={{ label: t(ACTION_KEYS[permission]), onPress: requestLocation }}
    />
  );
}
