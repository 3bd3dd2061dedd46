import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { describeWarning } from '@fuel-card/domain/refuel-warnings';
import type { Refuel } from '@fuel-card/server/features/fleet/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Amount } from '../../../ui/amount.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { DashedRule, DetailRows } from '../../../ui/detail-rows.tsx';
import { Column, Panel } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTransactionStrings } from '../../../wallet/transaction-strings.ts';
import { useRefuelStrings } from './strings.ts';

export function RefuelTicket({ refuel }: { refuel: Refuel }): ReactElement {
  const t = useRefuelStrings();
  const tTransaction = useTransactionStrings();
  const language = useLanguage();
  const { formatNumber, formatLitres, formatDate } = useFormatters();
  const { reading, amountUv } = refuel;

  function formatOdometer(odometerKm: number | undefined): string | undefined {
    return odometerKm === undefined ? undefined : `${formatNumber(odometerKm)}\u00A0km`;
  }

  return (
    <Panel gap="lg" testID="refuel">
      <Column align="center">
        <Amount value={amountUv} />
        <Text color="textMuted">
          {`${formatLitres(refuel.litres)} · ${FUEL_NAMES[language][refuel.fuelType]}`}
        </Text>
      </Column>
      {amountUv === 0 && <Banner message={t('voided')} />}
      {refuel.warnings.map((warning) => (
        <Banner key={warning.kind} tone="warning" message={describeWarning(warning, language)} />
      ))}
      <DashedRule />
      <DetailRows
        details={[
          { label: tTransaction('driver'), value: refuel.driverName },
          { label: t('vehicle'), value: refuel.vehicleLabel },
          { label: t('odometer'), value: formatOdometer(reading?.odometerKm) },
          { label: t('originalOdometer'), value: formatOdometer(refuel.originalOdometerKm) },
          { label: t('tank'), value: reading && t(reading.isTankFull ? 'full' : 'partial') },
          { label: tTransaction('station'), value: refuel.stationName },
          { label: tTransaction('date'), value: formatDate(refuel.createdAt, 'dateAndTime') },
          { label: tTransaction('receiptNumber'), value: refuel.receiptNumber },
        ]}
      />
    </Panel>
  );
}
