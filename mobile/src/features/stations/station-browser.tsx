import { SPACING } from '@fuel-card/client/design-tokens';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../platform/use-is-keyboard-visible.ts';
import { Banner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useMapAvailability } from '../../wallet/map/use-map-availability.ts';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { StationListView } from '../../wallet/stations/station-list-view.tsx';
import type { Stations } from '../../wallet/stations/use-stations.ts';
import { useWeekMinute } from '../../wallet/stations/use-week-minute.ts';
import { FilterBar } from './filter-bar.tsx';
import { filterStations, NO_FILTERS } from './filter-stations.ts';
import { LocationBanner } from './location-banner.tsx';
import { StationsMap } from './stations-map.tsx';
import { useStrings } from './strings.ts';

function openStation(stationId: string): void {
  router.push(`/stations/${stationId}`);
}

interface StationBrowserProps {
  stations: Stations;
  timeZone: string;
}

export function StationBrowser({ stations, timeZone }: StationBrowserProps): ReactElement {
  const t = useStrings();
  const { query, location, entries } = stations;
  const weekMinute = useWeekMinute(timeZone);
  const map = useMapAvailability();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const matches = useMemo(
    () => filterStations(entries, filters, weekMinute),
    [entries, filters, weekMinute],
  );

  const isMapVisible = map.isAvailable && !isKeyboardVisible && matches.length > 0;
  const isListHidden = isMapVisible && isMapExpanded;
  const mapAction = map.isAvailable ? (
    <IconButton
      icon={isListHidden ? List : Maximize}
      label={t(isListHidden ? 'showList' : 'expandMap')}
      isDisabled={!isMapVisible}
      onPress={() => setIsMapExpanded(!isListHidden)}
    />
  ) : (
    <IconButton icon={MapIcon} label={t('reloadMap')} onPress={map.retry} />
  );
  const header = (
    <Column gap="sm" style={styles.listHeader}>
      <FilterBar filters={filters} onChange={setFilters} />
      <StaleDataBanner query={query} />
      {!map.isAvailable && !query.isError && (
        <Banner icon={MapIcon} message={t('mapUnavailable')} />
      )}
      {filters.searchText === '' && <LocationBanner location={location} />}
    </Column>
  );

  return (
    <Screen title={t('title')} actions={mapAction} isScrollable={false}>
      {isMapVisible && (
        <StationsMap
          // A map of another size has to fit its bounds again.
          key={String(isMapExpanded)}
          entries={matches}
          position={location.position}
          showsAll={filters.searchText !== ''}
          onStationPress={openStation}
          onError={map.reportFailure}
          style={styles.map}
        />
      )}
      <View style={[styles.list, isListHidden && styles.hidden]}>
        <StationListView
          entries={matches}
          weekMinute={weekMinute}
          header={header}
          onSelect={({ id }) => openStation(id)}
          onClearFilters={entries.length > 0 ? () => setFilters(NO_FILTERS) : undefined}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  list: { flex: 2 },
  listHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  hidden: { display: 'none' },
});
