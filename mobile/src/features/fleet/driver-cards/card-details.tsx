import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { calculateAllowanceUv } from '@fuel-card/domain/driver-rules';
import type { DriverCard, DriverException } from '@fuel-card/server/features/fleet/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../ui/amount.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { BrandSurface, Wordmark } from '../../../ui/brand-surface.tsx';
import { Column, Section } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useExceptionMessage } from '../exceptions/use-exception-message.ts';
import { RecentRefuels } from '../refuels/refuel-lists.tsx';
import { RulesPanel } from '../rules/rules-panel.tsx';
import { useRuleStrings } from '../rules/strings.ts';
import { useCardStrings } from './strings.ts';

function Allowance({ card: { status, rules, usedUv } }: { card: DriverCard }): ReactElement {
  const t = useCardStrings();
  const allowanceUv = calculateAllowanceUv(rules, usedUv);
  if (status !== 'active') return <Text variant="title">{t(status)}</Text>;
  if (allowanceUv === undefined) return <Text variant="title">{t('noLimit')}</Text>;
  return (
    <Column accessible>
      <Text variant="caption" color="textMuted">
        {t('allowance')}
      </Text>
      <Amount value={allowanceUv} testID="allowance" />
    </Column>
  );
}

function ExceptionNotice({ exception }: { exception: DriverException }): ReactElement {
  return <Banner {...useExceptionMessage(exception)} />;
}

export function CardDetails({ card }: { card: DriverCard }): ReactElement {
  const t = useCardStrings();
  const tRules = useRuleStrings();
  const { id, status, companyName, exception } = card;
  return (
    <>
      <BrandSurface stripeSize={72} style={styles.card}>
        <Wordmark name={companyName} />
        <Allowance card={card} />
      </BrandSurface>
      {status === 'invited' && <Text>{t('invitationAdvice')}</Text>}
      {status === 'frozen' && <Banner tone="warning" message={t('frozenAdvice')} />}
      {status === 'active' && exception && <ExceptionNotice exception={exception} />}
      <Section title={tRules('title')}>
        <RulesPanel rules={card.rules} usedUv={card.usedUv} timeZone={card.timeZone} />
      </Section>
      {status !== 'invited' && <RecentRefuels source="card" id={id} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl, padding: SPACING.lg, borderRadius: RADII.card },
});
