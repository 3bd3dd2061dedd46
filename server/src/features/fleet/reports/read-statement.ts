import {
  calculateConsumption,
  listTankIntervals,
  type Consumption,
} from '@fuel-card/domain/consumption';
import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import { RefusalError } from '@fuel-card/domain/refusal';
import { sumLitres } from '@fuel-card/domain/sum-litres';
import { compact, sortBy, sumBy } from 'es-toolkit';
import type { Services } from '../../../services.ts';
import { isLogEntry, type RefuelRow, type VehicleRefuelRow } from '../../../tables/refuels.ts';
import { readVehicleLogs } from '../../../wallet/fleet/vehicle-logs.ts';
import type { Spend } from '../contract.ts';
import type { Company } from '../look-ups.ts';
import { selectNamedRefuels, type NamedRefuelRow } from '../refuels/list-refuels.ts';

/** Two sales a day for the largest company. */
const MAX_LINE_COUNT = 31_000;

export interface VehicleStatement extends Spend {
  /** Null for the sales made while the company had no vehicle. */
  plate: string | null;
  /** Over the intervals between full tanks that end in the month. */
  consumption: Consumption | undefined;
  /** Oldest first. */
  lines: NamedRefuelRow[];
}

export interface FleetStatement {
  month: Month;
  language: Language;
  timeZone: string;
  networkName: string;
  companyDetails: string[];
  issuedAt: Date;
  total: Spend;
  vehicles: VehicleStatement[];
}

function sumSpend(lines: RefuelRow[]): Spend {
  return {
    saleCount: lines.length,
    litres: sumLitres(lines.map(({ litres }) => litres)),
    amountUv: sumBy(lines, ({ amountUv }) => amountUv),
  };
}

function calculateMonthConsumption(
  lines: RefuelRow[],
  earlierLog: VehicleRefuelRow[] = [],
): Consumption | undefined {
  const lineIds = new Set(lines.map(({ id }) => id));
  const intervals = listTankIntervals([...earlierLog, ...lines.filter(isLogEntry)]);
  return calculateConsumption(intervals.filter(({ entryId }) => lineIds.has(entryId)));
}

export async function readFleetStatement(
  { card, user, companyName }: Company,
  month: Month,
  { database, clock, config }: Services,
): Promise<FleetStatement> {
  const allLines = (await selectNamedRefuels(database)
    .where({ 'refuels.cardId': card.id, month, isCompany: true })
    .where('amountUv', '>', 0)
    .orderBy(['refuels.createdAt', 'refuels.id'])
    .limit(MAX_LINE_COUNT + 1)) as NamedRefuelRow[];
  if (allLines.length > MAX_LINE_COUNT) {
    const figures = { limit: MAX_LINE_COUNT };
    throw new RefusalError({ code: 'limit_reached', reason: 'statement_lines', figures });
  }

  const linesByVehicle = Map.groupBy(allLines, ({ vehicleId }) => vehicleId);
  const vehicleIds = compact([...linesByVehicle.keys()]);
  const earlierLogs = await readVehicleLogs(database, vehicleIds, allLines[0]);
  const vehicles = [...linesByVehicle].map(([vehicleId, lines]) => ({
    ...sumSpend(lines),
    plate: lines[0]?.vehicleLabel ?? null,
    consumption: vehicleId
      ? calculateMonthConsumption(lines, earlierLogs.get(vehicleId))
      : undefined,
    lines,
  }));
  return {
    month,
    language: card.language,
    timeZone: card.timeZone,
    networkName: config.network.name,
    companyDetails: [companyName, user.fullName, user.city],
    issuedAt: clock.now(),
    total: sumSpend(allLines),
    vehicles: sortBy(vehicles, [({ plate }) => plate ?? '']),
  };
}
