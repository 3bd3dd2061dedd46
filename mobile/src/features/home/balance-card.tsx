import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { Home } from '@fuel-card/server/features/home/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Amount } from '../../ui/amount.tsx';
import { BrandSurface, Wordmark } from '../../ui/brand-surface.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { useStrings } from './strings.ts';

export function BalanceCard({
  home,
  updatedAtMs,
}: {
  home: Home;
  updatedAtMs: number;
}): ReactElement {
  const t = useStrings();
  const { formatUv, formatNumber, formatDate } = useFormatters();
  const network = useNetwork().data;
  const { profile, balanceUv, availableUv, pointsBalance } = home;
  const heldUv = balanceUv - availableUv;

  return (
    <BrandSurface stripeSize={104} style={styles.card}>
      <Wordmark name={network?.name} />
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {t('balanceAt', { time: formatDate(updatedAtMs, 'dayAndTime') })}
        </Text>
        <Amount value={balanceUv} testID="balance" />
        {heldUv > 0 && (
          <Text variant="caption" color="textMuted">
            {t('held', { held: formatUv(heldUv), available: formatUv(availableUv) })}
          </Text>
        )}
      </Column>
      <Row gap="md" justify="space-between">
        <Text variant="caption" isStrong numberOfLines={1} style={styles.holderName}>
          {profile.companyName ?? profile.fullName}
        </Text>
        <Row gap="xs">
          <Icon icon={Star} color="accent" size={16} />
          <Text variant="caption" isStrong testID="points-balance">
            {t('pointCount', { count: pointsBalance, points: formatNumber(pointsBalance) })}
          </Text>
        </Row>
      </Row>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 192,
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  holderName: { textTransform: 'uppercase', letterSpacing: 1.2 },
});
