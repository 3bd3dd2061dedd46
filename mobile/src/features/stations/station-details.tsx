import { RADII } from '@fuel-card/client/design-tokens';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../platform/i18n.ts';
import type { Position } from '../../platform/location.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useMapAvailability } from '../../wallet/map/use-map-availability.ts';
import { formatDistance } from '../../wallet/stations/format-distance.ts';
import { OpeningStatusLine } from '../../wallet/stations/opening-status-line.tsx';
import type { StationEntry } from '../../wallet/stations/sort-stations.ts';
import { useWeekMinute } from '../../wallet/stations/use-week-minute.ts';
import { OpeningHoursSection } from './opening-hours-section.tsx';
import { PriceBoard } from './price-board.tsx';
import { StationsMap } from './stations-map.tsx';
import { useStrings } from './strings.ts';

interface StationDetailsProps {
  entry: StationEntry;
  position: Position | undefined;
  timeZone: string;
}

export function StationDetails({ entry, position, timeZone }: StationDetailsProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const weekMinute = useWeekMinute(timeZone);
  const map = useMapAvailability();
  const mapEntries = useMemo(() => [entry], [entry]);
  const { station, distanceKm } = entry;
  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {station.name}
        </Text>
        <Text color="textMuted">
          {distanceKm === undefined
            ? station.city
            : t('distanceAway', {
                city: station.city,
                distance: formatDistance(distanceKm, language),
              })}
        </Text>
        <OpeningStatusLine week={station.openingHours.week} weekMinute={weekMinute} />
      </Column>
      <PriceBoard station={station} />
      <OpeningHoursSection hours={station.openingHours} weekMinute={weekMinute} />
      {map.isAvailable && (
        <StationsMap
          entries={mapEntries}
          position={position}
          showsAll={false}
          onError={map.reportFailure}
          style={styles.map}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADII.panel },
});
