import { sumLitres } from '@fuel-card/domain/sum-litres';
import type { MonthConsumption } from '@fuel-card/server/features/history/contract';
import { useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Section } from '../../ui/layout.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatMonthTitle } from '../../wallet/reports/use-format-month-title.ts';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { ChartPanel } from '../../wallet/reports/chart-panel.tsx';
import { useStrings } from './strings.ts';

const SHORT_MONTH_COUNT = 6;
const LONG_MONTH_COUNT = 12;

function MonthRow({ month, litres, amountUv, saleCount }: MonthConsumption): ReactElement {
  const t = useStrings();
  const { formatLitres, formatUv } = useFormatters();
  const formatMonthTitle = useFormatMonthTitle();
  const figures = (
    <Column align="flex-end">
      <Text variant="label">{formatLitres(litres)}</Text>
      <Text variant="caption" color="textMuted">
        {formatUv(amountUv)}
      </Text>
    </Column>
  );
  return (
    <View accessible testID="month-consumption">
      <ListRow
        title={formatMonthTitle(month)}
        subtitle={t('saleCount', { count: saleCount })}
        trailing={figures}
      />
    </View>
  );
}

function Consumption({ allMonths }: { allMonths: MonthConsumption[] }): ReactElement {
  const t = useStrings();
  const { formatLitres, formatUv, formatMonth } = useFormatters();
  const [monthCount, setMonthCount] = useState(SHORT_MONTH_COUNT);
  if (allMonths.every(({ amountUv }) => amountUv === 0)) {
    return (
      <MessageState
        icon={ChartColumn}
        title={t('noConsumption')}
        message={t('noConsumptionAdvice')}
      />
    );
  }

  const months = allMonths.slice(-monthCount);
  const otherMonthCount = monthCount === SHORT_MONTH_COUNT ? LONG_MONTH_COUNT : SHORT_MONTH_COUNT;
  const periodButton = (
    <Button
      variant="text"
      label={t('showPeriod', { monthCount: otherMonthCount })}
      onPress={() => setMonthCount(otherMonthCount)}
    />
  );
  return (
    <>
      <Section title={t('period', { monthCount })} action={periodButton}>
        <Column gap="lg">
          <ChartPanel
            title={t('litresBought')}
            total={formatLitres(sumLitres(months.map(({ litres }) => litres)))}
            bars={months.map(({ month, litres }) => ({
              label: formatMonth(month, 'shortMonth'),
              value: Number(litres),
            }))}
          />
          <ChartPanel
            title={t('fuelSpend')}
            total={formatUv(months.reduce((totalUv, { amountUv }) => totalUv + amountUv, 0))}
            bars={months.map(({ month, amountUv }) => ({
              label: formatMonth(month, 'shortMonth'),
              value: amountUv,
            }))}
          />
        </Column>
      </Section>
      <Section title={t('byMonth')}>
        <List>
          {[...months].reverse().map((consumption) => (
            <MonthRow key={consumption.month} {...consumption} />
          ))}
        </List>
      </Section>
    </>
  );
}

export function ConsumptionTab(): ReactElement {
  const { api } = useHolder();
  const query = useQuery({
    queryKey: ['consumption'],
    queryFn: () => api.request('GET /consumption', { query: { monthCount: LONG_MONTH_COUNT } }),
    meta: { isPersisted: true },
  });
  return (
    <ScrollBody onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryState query={query}>{({ items }) => <Consumption allMonths={items} />}</QueryState>
    </ScrollBody>
  );
}
