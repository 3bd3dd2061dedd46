import type { DailyHours, DriverRules } from '@fuel-card/domain/driver-rules';
import { LITRES_LIMITS, type FuelType } from '@fuel-card/domain/fuel';
import { DAY_CODES, DAY_MINUTES, formatClockTime } from '@fuel-card/domain/opening-hours';
import { parseAmount, parseDecimal } from '@fuel-card/domain/typed-numbers';

export const LIMIT_NAMES = ['sale', 'day', 'week', 'month'] as const;

const EVERY_DAY_INDEXES = DAY_CODES.map((_, index) => index);

/** The rules as typed. An empty text means no rule. */
export interface RuleValues extends Record<(typeof LIMIT_NAMES)[number], string> {
  litres: string;
  fuelType: FuelType | 'any';
  dayIndexes: number[];
  start: string;
  end: string;
  stationIds: string[];
}

/** Reads `6`, `6h`, `06:30`, `6.30` or `630` as minutes since midnight. `24:00` is 0. */
export function parseClockTime(text: string): number | undefined {
  const match = /^(\d{1,2})\s*[:h.,]?\s*([0-5]\d)?$/i.exec(text.trim());
  if (!match) return undefined;
  const dayMinute = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return dayMinute <= DAY_MINUTES ? dayMinute % DAY_MINUTES : undefined;
}

export function findHoursProblems({
  start,
  end,
}: Pick<RuleValues, 'start' | 'end'>): Partial<
  Record<'start' | 'end', 'invalidTime' | 'sameTime'>
> {
  if (start.trim() === '' && end.trim() === '') return {};
  if (parseClockTime(start) === undefined) return { start: 'invalidTime' };
  if (parseClockTime(end) === undefined) return { end: 'invalidTime' };
  return parseClockTime(start) === parseClockTime(end) ? { end: 'sameTime' } : {};
}

export function parseLimitUv(text: string): number | undefined {
  const amount = parseAmount(text);
  return amount.isValid ? amount.value : undefined;
}

function parseHours({ start, end }: RuleValues): DailyHours | undefined {
  const startMinute = parseClockTime(start);
  const endMinute = parseClockTime(end);
  if (startMinute === undefined || endMinute === undefined) return undefined;
  return { startMinute, endMinute };
}

export function toRuleValues(rules: DriverRules): RuleValues {
  const { limitsUv, hours } = rules;
  return {
    sale: String(limitsUv.sale ?? ''),
    day: String(limitsUv.day ?? ''),
    week: String(limitsUv.week ?? ''),
    month: String(limitsUv.month ?? ''),
    litres: rules.litresPerFill ?? '',
    fuelType: rules.fuelType ?? 'any',
    dayIndexes: rules.dayIndexes ?? EVERY_DAY_INDEXES,
    start: hours ? formatClockTime(hours.startMinute) : '',
    end: hours ? formatClockTime(hours.endMinute) : '',
    stationIds: rules.stationIds ?? [],
  };
}

/** `values` have passed the form's validation. */
export function toRules(values: RuleValues): DriverRules {
  const { fuelType, dayIndexes, stationIds } = values;
  const litres = parseDecimal(values.litres, LITRES_LIMITS);
  return {
    limitsUv: {
      sale: parseLimitUv(values.sale),
      day: parseLimitUv(values.day),
      week: parseLimitUv(values.week),
      month: parseLimitUv(values.month),
    },
    litresPerFill: litres.isValid ? litres.value : undefined,
    fuelType: fuelType === 'any' ? undefined : fuelType,
    dayIndexes: dayIndexes.length < DAY_CODES.length ? dayIndexes : undefined,
    hours: parseHours(values),
    stationIds: stationIds.length > 0 ? stationIds : undefined,
  };
}
