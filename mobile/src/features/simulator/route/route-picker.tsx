import { SPACING } from '@fuel-card/client/design-tokens';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { List } from '../../../ui/list-row.tsx';
import { Screen, ScrollBody } from '../../../ui/screen.tsx';
import { Overlay } from '../../../ui/sheet.tsx';
import { MessageState } from '../../../ui/states.tsx';
import { Text } from '../../../ui/text.tsx';
import { calculateBounds } from '../../../wallet/map/bounds.ts';
import { useMapAvailability } from '../../../wallet/map/use-map-availability.ts';
import type { Stations } from '../../../wallet/stations/use-stations.ts';
import { EndpointRow, type Endpoint } from './endpoint-row.tsx';
import { PlaceSearch } from './place-search.tsx';
import { RouteMap } from './route-map.tsx';
import { useRouteStrings } from './route-strings.ts';
import { RouteSummary } from './route-summary.tsx';
import { usePlaceName, useRoadRoute, type Place } from './use-stadia.ts';

interface RoutePickerProps {
  stations: Stations;
  onSelect: (distanceKm: string, routeName: string) => void;
  onTypeDistance: () => void;
  onClose: () => void;
}

export function RoutePicker({
  stations,
  onSelect,
  onTypeDistance,
  onClose,
}: RoutePickerProps): ReactElement {
  const t = useRouteStrings();
  const map = useMapAvailability();
  const [{ origin, destination }, setPlaces] = useState<Partial<Record<Endpoint, Place>>>({});
  const [searchedEndpoint, setSearchedEndpoint] = useState<Endpoint>();
  const route = useRoadRoute(origin, destination);
  const originName = usePlaceName(origin);
  const destinationName = usePlaceName(destination);
  const networkBounds = useMemo(
    () => calculateBounds(stations.entries.map(({ station }) => station)),
    [stations.entries],
  );

  function closeSearch(): void {
    setSearchedEndpoint(undefined);
  }

  function setPlace(endpoint: Endpoint, place?: Place): void {
    setPlaces((places) => ({ ...places, [endpoint]: place }));
    closeSearch();
  }

  if (searchedEndpoint) {
    return (
      <Overlay title={t('title')} onClose={closeSearch}>
        <PlaceSearch
          title={t(searchedEndpoint)}
          focus={stations.entries[0]?.station}
          holderPosition={stations.location.position}
          onSelect={(place) => setPlace(searchedEndpoint, place)}
          onBack={closeSearch}
        />
      </Overlay>
    );
  }

  const nextEndpoint = origin ? 'destination' : 'origin';

  function renderFooter(): ReactElement {
    if (originName && destinationName) {
      return (
        <RouteSummary
          route={route}
          onAccept={(distanceKm) => onSelect(distanceKm, `${originName} – ${destinationName}`)}
          onTypeDistance={onTypeDistance}
        />
      );
    }
    if (!map.isAvailable)
      return <Button variant="secondary" label={t('typeDistance')} onPress={onTypeDistance} />;
    return (
      <Text color="textMuted" align="center">
        {t(`tap_${nextEndpoint}`)}
      </Text>
    );
  }

  return (
    <Overlay title={t('title')} onClose={onClose}>
      <Screen title={t('title')} onBack={onClose} isScrollable={false} footer={renderFooter()}>
        <List style={styles.endpoints}>
          <EndpointRow
            endpoint="origin"
            placeName={originName}
            onSearch={setSearchedEndpoint}
            onClear={setPlace}
          />
          <EndpointRow
            endpoint="destination"
            placeName={destinationName}
            onSearch={setSearchedEndpoint}
            onClear={setPlace}
          />
        </List>
        {map.isAvailable ? (
          <RouteMap
            origin={origin}
            destination={destination}
            line={route.data?.line}
            defaultBounds={networkBounds}
            onPress={(position) => setPlace(nextEndpoint, position)}
            onError={map.reportFailure}
          />
        ) : (
          <ScrollBody>
            <MessageState
              icon={MapIcon}
              title={t('mapUnavailable')}
              message={t('mapUnavailableAdvice')}
            />
          </ScrollBody>
        )}
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  endpoints: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
