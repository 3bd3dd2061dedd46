import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../platform/services.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import type { MonthlyBarChartProps } from './monthly-bar-chart.tsx';
import { useReportStrings } from './strings.ts';

// Skia and Reanimated are large, so they are evaluated with the first chart instead of at launch.
const MonthlyBarChart = lazy(() => import('./monthly-bar-chart.tsx'));

interface ChartPanelProps extends MonthlyBarChartProps {
  title: string;
  total: string;
}

export function ChartPanel({ title, total, bars }: ChartPanelProps): ReactElement {
  const t = useReportStrings();
  const device = useDevice();
  const preparation = useQuery({
    queryKey: ['chart-preparation'],
    queryFn: () => device.prepareCharts().then(() => true),
    staleTime: 'static',
  });

  return (
    <Panel>
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        <Text variant="title">{total}</Text>
      </Column>
      {preparation.isError ? (
        <Text variant="caption" color="textMuted">
          {t('chartUnavailable')}
        </Text>
      ) : (
        <View accessible role="img" aria-label={t('chartLabel', { title })} style={styles.chart}>
          <Suspense fallback={<LoadingState />}>
            {preparation.isSuccess ? <MonthlyBarChart bars={bars} /> : <LoadingState />}
          </Suspense>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { height: 160 },
});
