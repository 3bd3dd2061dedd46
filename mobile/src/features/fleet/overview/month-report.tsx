import type { FleetOverview } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { IconBadge, TONE_ICONS } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ChartPanel } from '../../../wallet/reports/chart-panel.tsx';
import { useOverviewStrings } from './strings.ts';

const CHART_MONTH_COUNT = 6;

/** The month's total beside those of the months before it, and its warnings. */
export function MonthReport({ overview }: { overview: FleetOverview }): ReactElement {
  const t = useOverviewStrings();
  const { formatUv, formatLitres, formatMonth } = useFormatters();
  const months = overview.months.slice(-CHART_MONTH_COUNT);
  const total = months.at(-1);
  return (
    <>
      {overview.warningCount > 0 && (
        <ListRow
          leading={<IconBadge icon={TONE_ICONS.warning} tone="warning" />}
          title={t('warningCount', { count: overview.warningCount })}
          onPress={() => router.navigate(`/fleet/warnings?month=${overview.month}`)}
        />
      )}
      {total && months.some(({ amountUv }) => amountUv > 0) && (
        <ChartPanel
          title={t('spend', { litres: formatLitres(total.litres) })}
          total={formatUv(total.amountUv)}
          bars={months.map(({ month, amountUv }) => ({
            label: formatMonth(month, 'shortMonth'),
            value: amountUv,
          }))}
        />
      )}
    </>
  );
}
