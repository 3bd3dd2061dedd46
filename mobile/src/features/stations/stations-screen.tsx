import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useStations } from '../../wallet/stations/use-stations.ts';
import { StationBrowser } from './station-browser.tsx';
import { useStrings } from './strings.ts';

export function StationsScreen(): ReactElement {
  const t = useStrings();
  const stations = useStations();
  const { permission, requestLocation } = stations.location;

  // This is the screen on which the reason for the system's prompt is evident.
  useEffect(() => {
    if (permission === 'undetermined') requestLocation();
  }, [permission, requestLocation]);

  const list = stations.query.data;
  if (list) return <StationBrowser stations={stations} timeZone={list.timeZone} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={stations.query}>{() => null}</QueryState>
    </Screen>
  );
}
