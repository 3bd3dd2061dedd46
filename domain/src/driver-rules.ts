import Big from 'big.js';
import type { FuelType } from './fuel.ts';
import type { Localized } from './language.ts';
import { DAY_MINUTES, WEEK_MINUTES } from './opening-hours.ts';
import { calculateCeilingLitres } from './pour.ts';
import { addSeconds, DAY_SECONDS } from './time.ts';

export const MAX_DRIVERS = 500;
export const MAX_DRIVER_NAME_LENGTH = 40;
export const MAX_RULE_STATIONS = 50;
export const INVITATION_LIFETIME_DAYS = 7;
/** From the owner's approval to the sale. */
export const EXCEPTION_LIFETIME_MINUTES = 15;

export const LIMIT_PERIODS = ['day', 'week', 'month'] as const;

export type LimitPeriod = (typeof LIMIT_PERIODS)[number];

export type PeriodAmounts = Record<LimitPeriod, number>;

/** Wall-clock minutes since midnight. An end before the start is on the next day. */
export interface DailyHours {
  startMinute: number;
  /** Exclusive. */
  endMinute: number;
}

/** An absent rule allows everything. */
export interface DriverRules {
  limitsUv: Partial<Record<'sale' | LimitPeriod, number>>;
  litresPerFill?: string;
  fuelType?: FuelType;
  /** 0 is Monday. Hours that cross midnight belong to the day on which they start. */
  dayIndexes?: number[];
  hours?: DailyHours;
  stationIds?: string[];
}

/** In the order of refusals: first the rules that a lower amount would not satisfy. */
export const DRIVER_RULE_NAMES = [
  'station',
  'fuel_type',
  'hours',
  'days',
  'per_sale',
  'litres_per_fill',
  'per_day',
  'per_week',
  'per_month',
] as const;

export type DriverRuleName = (typeof DRIVER_RULE_NAMES)[number];

export const BROKEN_RULE_TEXTS: Localized<Record<DriverRuleName, string>> = {
  fr: {
    station: 'Station non autorisée',
    fuel_type: 'Carburant non autorisé',
    days: 'Jour non autorisé',
    hours: 'En dehors des heures autorisées',
    per_sale: 'Plafond par achat dépassé',
    litres_per_fill: 'Trop de litres pour un plein',
    per_day: 'Plafond du jour dépassé',
    per_week: 'Plafond de la semaine dépassé',
    per_month: 'Plafond du mois dépassé',
  },
  en: {
    station: 'Station not allowed',
    fuel_type: 'Fuel not allowed',
    days: 'Day not allowed',
    hours: 'Outside the allowed hours',
    per_sale: 'Above the limit per sale',
    litres_per_fill: 'Too many litres for one fill',
    per_day: 'Above the daily limit',
    per_week: 'Above the weekly limit',
    per_month: 'Above the monthly limit',
  },
};

export interface ProposedSale {
  /** For a fill, its ceiling. */
  amountUv: number;
  /** As typed at the terminal: 0 for a fill. */
  litres: string;
  unitPriceUv: number;
  fuelType: FuelType;
  stationId: string;
  /** Wall-clock minutes since Monday 00:00, in the owner's time zone. */
  weekMinute: number;
}

/** An invitation is open only if it was sent after this instant. */
export function getInvitationCutoff(now: Date): Date {
  return addSeconds(now, -INVITATION_LIFETIME_DAYS * DAY_SECONDS);
}

/** What is left of each period that has a limit. */
export function calculateRemainingUv(
  { limitsUv }: DriverRules,
  usedUv: PeriodAmounts,
): Partial<PeriodAmounts> {
  const remainingUv: Partial<PeriodAmounts> = {};
  for (const period of LIMIT_PERIODS) {
    const limitUv = limitsUv[period];
    if (limitUv !== undefined) remainingUv[period] = Math.max(0, limitUv - usedUv[period]);
  }
  return remainingUv;
}

/** The largest sale that the limits in UV allow. Undefined if there is no such limit. */
export function calculateAllowanceUv(
  rules: DriverRules,
  usedUv: PeriodAmounts,
): number | undefined {
  const remainingUv = Object.values(calculateRemainingUv(rules, usedUv));
  const allowanceUv = Math.min(rules.limitsUv.sale ?? Infinity, ...remainingUv);
  return Number.isFinite(allowanceUv) ? allowanceUv : undefined;
}

function checkSchedule(
  { dayIndexes, hours }: DriverRules,
  weekMinute: number,
): { isDayAllowed: boolean; isHourAllowed: boolean } {
  const startMinute = hours?.startMinute ?? 0;
  const durationMinutes = hours
    ? (hours.endMinute - startMinute + DAY_MINUTES) % DAY_MINUTES
    : DAY_MINUTES;
  // In this week, each day begins at `startMinute`.
  const shiftedWeekMinute = (weekMinute - startMinute + WEEK_MINUTES) % WEEK_MINUTES;
  const isHourAllowed = shiftedWeekMinute % DAY_MINUTES < durationMinutes;
  const dayIndex = Math.floor((isHourAllowed ? shiftedWeekMinute : weekMinute) / DAY_MINUTES);
  return { isDayAllowed: dayIndexes?.includes(dayIndex) ?? true, isHourAllowed };
}

/** Understating the litres gains nothing, since those that the amount buys are checked too. */
function exceedsLitres(sale: ProposedSale, maxLitres: string): boolean {
  const pricedLitres = calculateCeilingLitres(sale.amountUv, sale.unitPriceUv);
  return new Big(sale.litres).gt(maxLitres) || new Big(pricedLitres).gt(maxLitres);
}

/** Reaching a limit exactly is allowed. */
export function listBrokenRules(
  rules: DriverRules,
  usedUv: PeriodAmounts,
  sale: ProposedSale,
): DriverRuleName[] {
  const { limitsUv, litresPerFill, fuelType, stationIds } = rules;
  const remainingUv = calculateRemainingUv(rules, usedUv);
  const { isDayAllowed, isHourAllowed } = checkSchedule(rules, sale.weekMinute);
  const isBroken: Record<DriverRuleName, boolean> = {
    station: stationIds !== undefined && !stationIds.includes(sale.stationId),
    fuel_type: fuelType !== undefined && fuelType !== sale.fuelType,
    days: !isDayAllowed,
    hours: !isHourAllowed,
    per_sale: sale.amountUv > (limitsUv.sale ?? Infinity),
    litres_per_fill: litresPerFill !== undefined && exceedsLitres(sale, litresPerFill),
    per_day: sale.amountUv > (remainingUv.day ?? Infinity),
    per_week: sale.amountUv > (remainingUv.week ?? Infinity),
    per_month: sale.amountUv > (remainingUv.month ?? Infinity),
  };
  return DRIVER_RULE_NAMES.filter((rule) => isBroken[rule]);
}
