import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDevice } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import type { Station } from '../../wallet/stations/station.ts';
import { useStations } from '../../wallet/stations/use-stations.ts';
import { openDirections } from './directions.ts';
import { StationDetails } from './station-details.tsx';
import { useStrings } from './strings.ts';

function DirectionsButton({ station }: { station: Station }): ReactElement {
  const t = useStrings();
  const { openUrl, showToast } = useDevice();

  function handlePress(): void {
    openDirections(station, openUrl).catch(() => showToast(t('noMapsApp'), 'error'));
  }

  return <Button label={t('directions')} icon={Navigation} onPress={handlePress} />;
}

export function StationScreen(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, location, entries } = useStations();
  const entry = entries.find(({ station }) => station.id === id);
  return (
    <Screen
      title={t('stationTitle')}
      onRefresh={query.refetch}
      footer={entry && <DirectionsButton station={entry.station} />}
    >
      <StaleDataBanner query={query} />
      <QueryState query={query}>
        {({ timeZone }) =>
          entry ? (
            <StationDetails entry={entry} position={location.position} timeZone={timeZone} />
          ) : (
            <MessageState
              icon={MapPinOff}
              title={t('notFound')}
              message={t('notFoundAdvice')}
              action={{ label: t('showAll'), onPress: () => router.dismissTo('/stations') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
