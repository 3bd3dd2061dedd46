import { SPACING } from '@fuel-card/client/design-tokens';
import type { DriverStatus, FleetOverview, Spend } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { DriverStatusLabel } from '../drivers/driver-status-label.tsx';
import { useOverviewStrings } from './strings.ts';

export type SpendGroup = 'drivers' | 'vehicles';

export interface SpendItem extends Spend {
  name: string;
  status: DriverStatus;
  path: string;
  /** Its spend over the highest of its group. */
  ratio: number;
}

export function listSpendItems(overview: FleetOverview, group: SpendGroup): SpendItem[] {
  const items: Omit<SpendItem, 'ratio'>[] =
    group === 'drivers'
      ? overview.drivers.map((driver) => ({ ...driver, path: `/fleet/drivers/${driver.id}` }))
      : overview.vehicles.map((vehicle) => ({
          ...vehicle,
          name: vehicle.plate,
          status: vehicle.isRemoved ? 'removed' : 'active',
          path: `/vehicles/${vehicle.id}`,
        }));
  const highestUv = Math.max(1, ...items.map(({ amountUv }) => amountUv));
  return items.map((item) => ({ ...item, ratio: item.amountUv / highestUv }));
}

/** One bar of the chart of spend by driver or by vehicle. */
export function SpendRow({ item }: { item: SpendItem }): ReactElement {
  const t = useOverviewStrings();
  const { formatUv, formatLitres } = useFormatters();
  const { name, status, saleCount, litres, amountUv } = item;
  const summary = `${t('saleCount', { count: saleCount })} · ${formatLitres(litres)}`;
  return (
    <Touchable onPress={() => router.navigate(item.path)} style={styles.row}>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
        </Column>
        {saleCount > 0 && <Text variant="label">{formatUv(amountUv)}</Text>}
      </Row>
      {saleCount > 0 && (
        <View aria-hidden>
          <ProgressBar label={name} ratio={item.ratio} />
        </View>
      )}
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="textMuted">
          {saleCount > 0 ? summary : t('noSales')}
        </Text>
        {status !== 'active' && <DriverStatusLabel status={status} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
