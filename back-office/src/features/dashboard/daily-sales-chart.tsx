import { RADII } from '@fuel-card/client/design-tokens';
import { formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import { addDays, getMonthPeriod } from '@fuel-card/domain/period';
import type { Dashboard } from '@fuel-card/server/features/dashboard/contract';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { useLanguage, useStrings } from '../../platform/strings.ts';
import { formatDay } from '../../ui/calendar/format-days.ts';
import { usePalette } from '../../ui/theme.ts';
import { useFuelColors } from './fuel-colors.ts';
import { dashboardStrings } from './strings.ts';

/** One point for every day of the month, with or without sales. */
function listPoints({ month, dailySales }: Dashboard): object[] {
  const { firstDay, lastDay } = getMonthPeriod(month);
  return range(new Date(lastDay).getUTCDate()).map((index) => {
    const day = addDays(firstDay, index);
    const amounts = dailySales
      .filter((sales) => sales.day === day)
      .map(({ fuelType, amountUv }) => [fuelType, amountUv] as const);
    return { day, ...Object.fromEntries(amounts) };
  });
}

export default function DailySalesChart({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const strings = useStrings(dashboardStrings);
  const language = useLanguage();
  const colors = usePalette();
  const fuelColors = useFuelColors();
  const compactFormat = new Intl.NumberFormat(language, {
    notation: 'compact',
    maximumSignificantDigits: 3,
  });
  const axisProps = {
    tickLine: false,
    axisLine: false,
    tick: { fill: colors.textMuted, fontSize: 13 },
  };
  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      data={listPoints(dashboard)}
      stackOffset="sign"
      aria-label={strings.dailySales}
    >
      <CartesianGrid vertical={false} stroke={colors.divider} />
      <XAxis
        dataKey="day"
        tickFormatter={(day: string) => String(new Date(day).getUTCDate())}
        interval="equidistantPreserveStart"
        minTickGap={16}
        {...axisProps}
      />
      <YAxis
        width={52}
        allowDecimals={false}
        tickFormatter={(amountUv: number) => compactFormat.format(amountUv)}
        {...axisProps}
      />
      <Tooltip
        cursor={{ fill: colors.surfaceMuted }}
        labelFormatter={(day) => formatDay(day as string, language)}
        formatter={(amountUv) => formatUv(Number(amountUv), language)}
        separator=" · "
        contentStyle={{
          background: colors.surface,
          borderColor: colors.border,
          borderRadius: RADII.control,
        }}
        itemStyle={{ color: colors.text }}
      />
      <Legend
        iconType="square"
        formatter={(name: string) => <span style={{ color: colors.text }}>{name}</span>}
      />
      {FUEL_TYPES.map((fuelType) => (
        <Bar
          key={fuelType}
          dataKey={fuelType}
          name={FUEL_NAMES[language][fuelType]}
          stackId="sales"
          fill={fuelColors[fuelType]}
          stroke={colors.surface}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
