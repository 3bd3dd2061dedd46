import { SPACING } from '@fuel-card/client/design-tokens';
import { formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../platform/i18n.ts';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { formatDistance } from './format-distance.ts';
import { OpeningStatusLine } from './opening-status-line.tsx';
import type { StationEntry } from './sort-stations.ts';
import type { Station } from './station.ts';
import { useStationListStrings } from './strings.ts';

function FuelPrices({ station }: { station: Station }): ReactElement {
  const t = useStationListStrings();
  const language = useLanguage();
  return (
    <Row style={styles.prices}>
      {station.fuels.map(({ fuelType, priceUv }) => {
        const isOutOfStock = station.outOfStockFuels.includes(fuelType);
        return (
          <Text key={fuelType} variant="caption" color="textMuted">
            {`${FUEL_NAMES[language][fuelType]} `}
            <Text variant="caption" color={isOutOfStock ? 'warning' : 'text'} isStrong>
              {isOutOfStock ? t('outOfStock') : `${formatUv(priceUv, language)}/L`}
            </Text>
          </Text>
        );
      })}
    </Row>
  );
}

interface StationRowProps {
  entry: StationEntry;
  /** From `useWeekMinute`. */
  weekMinute: number;
  onPress: (station: Station) => void;
}

export function StationRow({ entry, weekMinute, onPress }: StationRowProps): ReactElement {
  const language = useLanguage();
  const { station, distanceKm } = entry;
  return (
    <Touchable testID="station-row" onPress={() => onPress(station)} style={styles.row}>
      <Row gap="md" align="flex-start" justify="space-between">
        <Text variant="label" numberOfLines={2}>
          {station.name}
          {!station.name.includes(station.city) && (
            <Text color="textMuted">{` · ${station.city}`}</Text>
          )}
        </Text>
        {distanceKm !== undefined && (
          <Text variant="label" style={styles.distance}>
            {formatDistance(distanceKm, language)}
          </Text>
        )}
      </Row>
      <OpeningStatusLine week={station.openingHours.week} weekMinute={weekMinute} />
      <FuelPrices station={station} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  distance: { flexShrink: 0 },
  prices: { flexWrap: 'wrap', columnGap: SPACING.lg },
});
