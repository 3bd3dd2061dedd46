import type { Dashboard } from '@fuel-card/server/features/dashboard/contract';
import { Box, Skeleton } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { lazy, Suspense, type ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { useStrings } from '../../platform/strings.ts';
import { MonthPicker, useSelectedMonth } from '../../ui/calendar/month-picker.tsx';
import { Figure, FigureRow } from '../../ui/figures.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { EmptyState, QueryState } from '../../ui/query-state.tsx';
import { FuelSales, OperatorRates, TopStations } from './breakdowns.tsx';
import { Queues } from './queues.tsx';
import { dashboardStrings } from './strings.ts';

const DailySalesChart = lazy(() => import('./daily-sales-chart.tsx'));

const REFRESH_INTERVAL_MS = 60_000;
const CHART_HEIGHT = 240;
const OWED_FIELDS = ['holdersUv', 'stationsUv', 'refundsUv'] as const;

const GRID_STYLES = {
  display: 'grid',
  gap: 2.5,
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'repeat(3, minmax(0, 1fr))' },
  '& > section:first-of-type': { gridColumn: { lg: 'span 2' } },
};

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const strings = useStrings(dashboardStrings);
  const { fuelSales, dailySales, owed } = dashboard;
  return (
    <>
      <FigureRow>
        <Figure
          label={strings.sales}
          value={sumBy(fuelSales, ({ amountUv }) => amountUv)}
          unit="UV"
          caption={strings.describeSaleCount(sumBy(fuelSales, ({ saleCount }) => saleCount))}
        />
        {OWED_FIELDS.map((field) => (
          <Figure
            key={field}
            label={strings.owed[field]}
            value={owed[field]}
            unit="UV"
            caption={strings.asOfToday}
          />
        ))}
      </FigureRow>
      <Box sx={GRID_STYLES}>
        <Section title={strings.dailySales} description={strings.dailySalesNote}>
          {dailySales.length === 0 ? (
            <EmptyState text={strings.noSales} />
          ) : (
            <Box sx={{ height: CHART_HEIGHT }}>
              <Suspense fallback={<Skeleton variant="rounded" height={CHART_HEIGHT} />}>
                <DailySalesChart dashboard={dashboard} />
              </Suspense>
            </Box>
          )}
        </Section>
        <Queues {...dashboard} />
        <TopStations {...dashboard} />
        <FuelSales {...dashboard} />
        <OperatorRates {...dashboard} />
      </Box>
    </>
  );
}

export function DashboardPage(): ReactElement {
  const strings = useStrings(dashboardStrings);
  const month = useSelectedMonth();
  const query = useQuery({
    queryKey: ['dashboard', month],
    queryFn: ({ signal }) => api.request('GET /staff/dashboard', { query: { month }, signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <Page title={strings.title} actions={<MonthPicker />}>
      <QueryState query={query}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryState>
    </Page>
  );
}
