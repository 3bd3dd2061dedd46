import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { Points } from '@fuel-card/server/features/points/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Amount } from '../../ui/amount.tsx';
import { BrandSurface } from '../../ui/brand-surface.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

export function PointsCard({ pointsBalance, uvPerPoint }: Points): ReactElement {
  const t = useStrings();
  const { formatNumber } = useFormatters();
  return (
    <BrandSurface stripeSize={72} style={styles.card} accessible>
      <Column>
        <Text variant="caption" color="textMuted">
          {t('balance')}
        </Text>
        <Amount value={pointsBalance} unit={t('unit', { count: pointsBalance })} />
      </Column>
      <Row gap="xs">
        <Icon icon={Star} color="accent" size={16} />
        <Text variant="label">{t('rate', { value: formatNumber(uvPerPoint) })}</Text>
      </Row>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
});
