import { formatLitres, formatNumber, formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Dashboard, OperatorPerformance } from '@fuel-card/server/features/dashboard/contract';
import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../platform/strings.ts';
import { Section } from '../../ui/page.tsx';
import { BarList } from './bar-list.tsx';
import { useFuelColors } from './fuel-colors.ts';
import { dashboardStrings } from './strings.ts';

export function TopStations({ topStations }: Dashboard): ReactElement {
  const strings = useStrings(dashboardStrings);
  const language = useLanguage();
  const highestUv = topStations[0]?.amountUv ?? 0;
  const items = topStations.map(({ id, name, amountUv }) => ({
    id,
    label: name,
    valueText: formatUv(amountUv, language),
    ratio: amountUv / highestUv,
  }));
  return (
    <Section title={strings.topStations}>
      <BarList items={items} emptyText={strings.noSales} />
    </Section>
  );
}

export function FuelSales({ fuelSales }: Dashboard): ReactElement {
  const strings = useStrings(dashboardStrings);
  const language = useLanguage();
  const fuelColors = useFuelColors();
  const totalUv = sumBy(fuelSales, ({ amountUv }) => amountUv);
  const items = fuelSales.map(({ fuelType, amountUv, litres, saleCount }) => ({
    id: fuelType,
    label: FUEL_NAMES[language][fuelType],
    valueText: formatUv(amountUv, language),
    ratio: amountUv / totalUv,
    note: `${formatLitres(litres, language)} · ${strings.describeSaleCount(saleCount)}`,
    color: fuelColors[fuelType],
  }));
  return (
    <Section title={strings.fuelSales}>
      <BarList items={items} emptyText={strings.noSales} />
    </Section>
  );
}

export function OperatorRates({ operators }: Dashboard): ReactElement {
  const strings = useStrings(dashboardStrings);
  const language = useLanguage();
  const percentFormat = new Intl.NumberFormat(language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });

  function describeOperator({
    succeededCount,
    finishedCount,
    meanDelaySeconds,
    lateCount,
  }: OperatorPerformance): string {
    return compact([
      strings.describeSuccesses(
        formatNumber(succeededCount, language),
        formatNumber(finishedCount, language),
      ),
      meanDelaySeconds !== null && strings.describeDelay(meanDelaySeconds),
      lateCount > 0 && strings.describeLateCount(formatNumber(lateCount, language)),
    ]).join(' · ');
  }

  const items = operators.map((operator) => {
    const { id, name, succeededCount, finishedCount } = operator;
    const ratio = succeededCount / finishedCount;
    return {
      id,
      label: name,
      valueText: percentFormat.format(ratio),
      ratio,
      note: describeOperator(operator),
    };
  });
  return (
    <Section title={strings.operators}>
      <BarList items={items} emptyText={strings.noTopUps} />
    </Section>
  );
}
