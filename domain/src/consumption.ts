import Big from 'big.js';
import { sumLitres } from './sum-litres.ts';

export const MAX_ODOMETER_KM = 9_999_999;

/** What the person at the pump says about the vehicle. */
export interface VehicleReading {
  vehicleId: string;
  odometerKm: number;
  /** Whether the tank is full after the sale. */
  isTankFull: boolean;
}

/** One sale in a vehicle's log, net of corrections. */
export interface LogEntry extends Omit<VehicleReading, 'vehicleId'> {
  id: string;
  litres: string;
  amountUv: number;
}

/** From one full tank to the next. Its fuel is all that was bought after the first. */
export interface TankInterval {
  /** The id of the entry that ends it. */
  entryId: string;
  distanceKm: number;
  litres: string;
  amountUv: number;
}

export interface Consumption {
  distanceKm: number;
  lPer100km: string;
  costPerKmUv: string;
}

/** When an odometer runs back, either of the two readings may be the mistyped one. */
function isOutOfOrder(entry: LogEntry, previous?: LogEntry, next?: LogEntry): boolean {
  return (
    entry.odometerKm < (previous?.odometerKm ?? 0) ||
    entry.odometerKm > (next?.odometerKm ?? Infinity)
  );
}

/** `log` is oldest first. A reading that is out of order counts as a partial fill. */
export function listTankIntervals(log: readonly LogEntry[]): TankInterval[] {
  const intervals: TankInterval[] = [];
  let start: { index: number; odometerKm: number } | undefined;
  for (const [index, entry] of log.entries()) {
    const { odometerKm, isTankFull } = entry;
    if (!isTankFull || isOutOfOrder(entry, log[index - 1], log[index + 1])) continue;
    if (odometerKm === start?.odometerKm) continue;
    if (start && odometerKm > start.odometerKm) {
      const entries = log.slice(start.index + 1, index + 1);
      intervals.push({
        entryId: entry.id,
        distanceKm: odometerKm - start.odometerKm,
        litres: sumLitres(entries.map(({ litres }) => litres)),
        amountUv: entries.reduce((totalUv, { amountUv }) => totalUv + amountUv, 0),
      });
    }
    start = { index, odometerKm };
  }
  return intervals;
}

/** Total fuel over total distance, which is not the mean of the intervals' own figures. */
export function calculateConsumption(intervals: readonly TankInterval[]): Consumption | undefined {
  if (intervals.length === 0) return undefined;
  const distanceKm = intervals.reduce((totalKm, interval) => totalKm + interval.distanceKm, 0);
  const amountUv = intervals.reduce((totalUv, interval) => totalUv + interval.amountUv, 0);
  const litres = new Big(sumLitres(intervals.map((interval) => interval.litres)));
  return {
    distanceKm,
    lPer100km: litres.times(100).div(distanceKm).round(2, Big.roundHalfUp).toFixed(),
    costPerKmUv: new Big(amountUv).div(distanceKm).round(1, Big.roundHalfUp).toFixed(),
  };
}
