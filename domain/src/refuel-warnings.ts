import Big from 'big.js';
import { calculateConsumption, listTankIntervals, type LogEntry } from './consumption.ts';
import { formatLitres, formatNumber } from './format.ts';
import { FUEL_NAMES, type FuelType } from './fuel.ts';
import type { Language } from './language.ts';
import { MINUTE_SECONDS } from './time.ts';

const MIN_MINUTES_BETWEEN_REFUELS = 120;
const HIGH_CONSUMPTION_RATIO = '1.3';
/** Fewer intervals say too little about a vehicle's usual consumption. */
const MIN_BASELINE_INTERVAL_COUNT = 2;

/** Each warning carries the figures that raised it. */
export type RefuelWarning =
  | { kind: 'above_tank'; litres: string; tankLitres: string }
  | { kind: 'other_fuel'; fuelType: FuelType; vehicleFuelType: FuelType }
  | { kind: 'odometer_back'; odometerKm: number; previousKm: number }
  | { kind: 'too_soon'; minuteCount: number }
  | { kind: 'high_consumption'; lPer100km: string; usualLPer100km: string };

export interface CheckedEntry extends LogEntry {
  fuelType: FuelType;
  createdAt: Date;
}

function findConsumptionWarning(
  entry: LogEntry,
  earlierEntries: readonly LogEntry[],
): RefuelWarning | undefined {
  const intervals = listTankIntervals([...earlierEntries, entry]);
  const latest = calculateConsumption(intervals.filter(({ entryId }) => entryId === entry.id));
  const baselineIntervals = intervals.filter(({ entryId }) => entryId !== entry.id);
  const usual = calculateConsumption(baselineIntervals);
  if (!latest || !usual || baselineIntervals.length < MIN_BASELINE_INTERVAL_COUNT) return undefined;
  if (new Big(usual.lPer100km).times(HIGH_CONSUMPTION_RATIO).gte(latest.lPer100km))
    return undefined;
  return { kind: 'high_consumption', lPer100km: latest.lPer100km, usualLPer100km: usual.lPer100km };
}

/** `earlierEntries` is the vehicle's log before `entry`, oldest first. */
export function listRefuelWarnings(
  entry: CheckedEntry,
  earlierEntries: readonly CheckedEntry[],
  { fuelType: vehicleFuelType, tankLitres }: { fuelType: FuelType; tankLitres: string | null },
): RefuelWarning[] {
  const { litres, fuelType, odometerKm } = entry;
  const warnings: RefuelWarning[] = [];
  if (tankLitres !== null && new Big(litres).gt(tankLitres)) {
    warnings.push({ kind: 'above_tank', litres, tankLitres });
  }
  if (fuelType !== vehicleFuelType)
    warnings.push({ kind: 'other_fuel', fuelType, vehicleFuelType });

  const previous = earlierEntries.at(-1);
  if (!previous) return warnings;
  if (odometerKm < previous.odometerKm) {
    warnings.push({ kind: 'odometer_back', odometerKm, previousKm: previous.odometerKm });
  }
  const elapsedSeconds = (entry.createdAt.getTime() - previous.createdAt.getTime()) / 1000;
  const minuteCount = Math.floor(elapsedSeconds / MINUTE_SECONDS);
  if (minuteCount < MIN_MINUTES_BETWEEN_REFUELS) {
    warnings.push({ kind: 'too_soon', minuteCount: Math.max(1, minuteCount) });
  }
  const consumptionWarning = findConsumptionWarning(entry, earlierEntries);
  return consumptionWarning ? [...warnings, consumptionWarning] : warnings;
}

/** One sentence, the same in an alert, on a screen and in a statement. */
export function describeWarning(warning: RefuelWarning, language: Language): string {
  switch (warning.kind) {
    case 'above_tank': {
      const litres = formatLitres(warning.litres, language);
      const tank = formatLitres(warning.tankLitres, language);
      return {
        fr: `${litres} achetés, pour un réservoir de ${tank}.`,
        en: `${litres} bought, but the tank holds ${tank}.`,
      }[language];
    }
    case 'other_fuel': {
      const fuel = FUEL_NAMES[language][warning.fuelType].toLowerCase();
      const vehicleFuel = FUEL_NAMES[language][warning.vehicleFuelType].toLowerCase();
      return {
        fr: `Carburant acheté\u00A0: ${fuel}, pour un véhicule ${vehicleFuel}.`,
        en: `The fuel bought was ${fuel}, but the vehicle takes ${vehicleFuel}.`,
      }[language];
    }
    case 'odometer_back': {
      const current = formatNumber(warning.odometerKm, language);
      const previous = formatNumber(warning.previousKm, language);
      return {
        fr: `Le compteur recule de ${previous} à ${current}\u00A0km.`,
        en: `The odometer runs back from ${previous} to ${current}\u00A0km.`,
      }[language];
    }
    case 'too_soon':
      return {
        fr: `Ce véhicule avait déjà pris du carburant ${warning.minuteCount}\u00A0min plus tôt.`,
        en: `This vehicle had already taken fuel ${warning.minuteCount}\u00A0min earlier.`,
      }[language];
    case 'high_consumption': {
      const latest = formatNumber(warning.lPer100km, language);
      const usual = formatNumber(warning.usualLPer100km, language);
      return {
        fr: `${latest}\u00A0L/100\u00A0km depuis le dernier plein, contre ${usual} d’habitude.`,
        en: `${latest}\u00A0L/100\u00A0km since the last full tank, against its usual ${usual}.`,
      }[language];
    }
  }
}
