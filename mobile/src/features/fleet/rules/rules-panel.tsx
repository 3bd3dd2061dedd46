import { calculateRemainingUv, LIMIT_PERIODS } from '@fuel-card/domain/driver-rules';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { DAY_CODES, formatClockTime } from '@fuel-card/domain/opening-hours';
import type { Driver } from '@fuel-card/server/features/fleet/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { DashedRule, DetailRows } from '../../../ui/detail-rows.tsx';
import { Column, Panel } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { useHome } from '../../../wallet/home-query.ts';
import { AllowedStations } from './station-rule.tsx';
import { useRuleStrings } from './strings.ts';

interface LimitGaugeProps {
  label: string;
  remainingUv: number;
  limitUv: number;
}

function LimitGauge({ label, remainingUv, limitUv }: LimitGaugeProps): ReactElement {
  const t = useRuleStrings();
  const { formatNumber, formatUv } = useFormatters();
  return (
    <Column gap="xs">
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label">
          {t('remaining', { remaining: formatUv(remainingUv), limit: formatNumber(limitUv) })}
        </Text>
      </Column>
      <ProgressBar
        label={label}
        ratio={1 - remainingUv / limitUv}
        color={remainingUv === 0 ? 'danger' : 'primary'}
      />
    </Column>
  );
}

interface RulesPanelProps extends Pick<Driver, 'rules' | 'usedUv'> {
  /** The owner's. It is shown only to a driver whose own zone differs. */
  timeZone?: string;
}

/** A driver's rules, with what is left of each limit. The owner and the driver see the same. */
export function RulesPanel({ rules, usedUv, timeZone }: RulesPanelProps): ReactElement {
  const t = useRuleStrings();
  const language = useLanguage();
  const { formatUv, formatLitres } = useFormatters();
  const ownTimeZone = useHome().data?.profile.timeZone;
  const { limitsUv, litresPerFill, fuelType, dayIndexes, hours, stationIds } = rules;
  const remainingByPeriod = calculateRemainingUv(rules, usedUv);

  const gauges = LIMIT_PERIODS.flatMap((period) => {
    const limitUv = limitsUv[period];
    const remainingUv = remainingByPeriod[period];
    if (limitUv === undefined || remainingUv === undefined) return [];
    return [{ label: t(`current_${period}`), remainingUv, limitUv }];
  });
  const dayNames = DAY_CODES.filter((_, index) => dayIndexes?.includes(index)).map((day) => t(day));
  const details = [
    { label: t('sale'), value: limitsUv.sale === undefined ? undefined : formatUv(limitsUv.sale) },
    { label: t('limits'), value: Object.keys(limitsUv).length === 0 ? t('noLimit') : undefined },
    { label: t('litres'), value: litresPerFill && formatLitres(litresPerFill) },
    { label: t('fuel'), value: fuelType ? FUEL_NAMES[language][fuelType] : t('anyFuel') },
    { label: t('days'), value: dayIndexes ? dayNames.join(', ') : t('everyDay') },
    {
      label: t('hours'),
      value: hours
        ? `${formatClockTime(hours.startMinute)} – ${formatClockTime(hours.endMinute)}`
        : t('anyHour'),
    },
    { label: t('timeZone'), value: timeZone === ownTimeZone ? undefined : timeZone },
    { label: t('stations'), value: stationIds ? undefined : t('everyStation') },
  ];
  return (
    <Panel testID="driver-rules">
      {gauges.map((gauge) => (
        <LimitGauge key={gauge.label} {...gauge} />
      ))}
      {gauges.length > 0 && <DashedRule />}
      <Column gap="sm">
        <DetailRows details={details} />
        {stationIds && <AllowedStations stationIds={stationIds} />}
      </Column>
    </Panel>
  );
}
