import { SPACING } from '@fuel-card/client/design-tokens';
import type { TripCost } from '@fuel-card/domain/trip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/connection.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { useIsKeyboardVisible } from '../../platform/use-is-keyboard-visible.ts';
import { Amount } from '../../ui/amount.tsx';
import { Button } from '../../ui/button.tsx';
import { Icon, TONE_ICONS } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { useStrings } from './strings.ts';

/** Top up adds the operator's fee, so that the credit covers `shortfallUv`. */
function TopUpButton({ shortfallUv }: { shortfallUv: number }): ReactElement {
  const t = useStrings();
  const offlineLabel = useCommonStrings()('connectionNeeded');
  const isOnline = useIsOnline();
  return (
    <Button
      label={isOnline ? t('topUp') : offlineLabel}
      isDisabled={!isOnline}
      onPress={() => router.push({ pathname: '/top-up', params: { netUv: shortfallUv } })}
    />
  );
}

function BalanceCoverage({ remainderUv }: { remainderUv: number }): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  // On a small phone, the button would take the room that the keyboard leaves to the fields.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCovered = remainderUv >= 0;
  const tone = isCovered ? 'success' : 'warning';
  return (
    <>
      <Row gap="xs">
        <Icon icon={TONE_ICONS[tone]} color={tone} size={16} />
        <Text variant="caption" color={tone} isStrong>
          {isCovered
            ? t('covered', { remainder: formatUv(remainderUv) })
            : t('notCovered', { shortfall: formatUv(-remainderUv) })}
        </Text>
      </Row>
      {!isCovered && !isKeyboardVisible && <TopUpButton shortfallUv={-remainderUv} />}
    </>
  );
}

export function TripResult({ cost }: { cost: TripCost | undefined }): ReactElement {
  const t = useStrings();
  const { formatLitres, formatNumber } = useFormatters();
  const availableUv = useHome().data?.availableUv;
  if (!cost) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('incomplete')}
      </Text>
    );
  }
  return (
    <>
      <Row testID="trip-result" role="status" aria-live="polite" style={styles.figures} accessible>
        <Amount value={cost.costUv} />
        <Column align="flex-end" style={styles.litres}>
          <Text variant="heading">{formatLitres(cost.litres)}</Text>
          <Text variant="caption" color="textMuted">
            {t('litresForDistance', { distance: formatNumber(cost.totalKm) })}
          </Text>
        </Column>
      </Row>
      {availableUv !== undefined && <BalanceCoverage remainderUv={availableUv - cost.costUv} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A long amount moves the litres to a second line instead of being cut.
  figures: { flexWrap: 'wrap', columnGap: SPACING.md },
  litres: { flexGrow: 1 },
});
