import { SPACING } from '@fuel-card/client/design-tokens';
import { describeWarning } from '@fuel-card/domain/refuel-warnings';
import type { Refuel } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { TONE_ICONS } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { StatusLabel } from '../../../ui/status-label.tsx';
import { Text } from '../../../ui/text.tsx';
import { Touchable } from '../../../ui/touchable.tsx';

export type RefuelSource = 'driver' | 'vehicle' | 'card';

interface RefuelRowProps {
  refuel: Refuel;
  /** Whose sales the list holds. The row does not repeat that name. */
  source?: RefuelSource;
}

export function RefuelRow({ refuel, source }: RefuelRowProps): ReactElement {
  const language = useLanguage();
  const { formatUv, formatLitres, formatDate } = useFormatters();
  const { id, vehicleLabel, driverName, stationName, warnings } = refuel;
  const names = [source !== 'vehicle' && vehicleLabel, source !== 'driver' && driverName];
  const title = names.filter(Boolean).join(' · ') || stationName;
  return (
    <Touchable onPress={() => router.push(`/refuels/${id}`)} style={styles.row}>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {`${formatDate(refuel.createdAt, 'dayAndTime')} · ${stationName}`}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="label">{formatUv(refuel.amountUv)}</Text>
          <Text variant="caption" color="textMuted">
            {formatLitres(refuel.litres)}
          </Text>
        </Column>
      </Row>
      {warnings.map((warning) => (
        <StatusLabel
          key={warning.kind}
          icon={TONE_ICONS.warning}
          tone="warning"
          label={describeWarning(warning, language)}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
