import { SPACING } from '@fuel-card/client/design-tokens';
import { useFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Bar, CartesianChart } from 'victory-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { FONT_SOURCES, usePalette } from '../../ui/theme.ts';

const AXIS_FONT_SIZE = 12;
/** More month names than this overlap on a 320-point screen. */
const MAX_LABEL_COUNT = 6;

export interface MonthlyBarChartProps {
  /** Oldest first. */
  bars: { label: string; value: number }[];
}

export default function MonthlyBarChart({ bars }: MonthlyBarChartProps): ReactElement | null {
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const font = useFont(FONT_SOURCES.Barlow_400Regular, AXIS_FONT_SIZE);
  const data = bars.map(({ value }, index) => ({ index, value }));
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const labelledIndexes = data
    .map(({ index }) => index)
    .filter((index) => (index + 1) % labelStep === 0);
  // Without the font the axes take no room, and the bars would shift once it loads.
  if (!font) return null;

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['value']}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0] }}
      padding={{ top: SPACING.sm, right: SPACING.sm }}
      xAxis={{
        font,
        labelColor: palette.textMuted,
        lineWidth: 0,
        tickCount: labelledIndexes.length,
        tickValues: labelledIndexes,
        formatXLabel: (index) => bars[index]?.label ?? '',
      }}
      yAxis={[
        {
          font,
          labelColor: palette.textMuted,
          lineColor: palette.divider,
          lineWidth: 1,
          tickCount: 4,
          formatYLabel: formatNumber,
        },
      ]}
    >
      {({ points, chartBounds }) => (
        <Bar
          points={points.value}
          chartBounds={chartBounds}
          color={palette.primary}
          barCount={bars.length}
          innerPadding={0.35}
          roundedCorners={{ topLeft: 4, topRight: 4 }}
        />
      )}
    </CartesianChart>
  );
}
