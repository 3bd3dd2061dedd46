import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { describeWarning } from '@fuel-card/domain/refuel-warnings';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { createCsvTimeFormat } from '../../../documents/csv-time-format.ts';
import { writeCsvRecords, type CsvCell } from '../../../documents/csv-writer.ts';
import type { NamedRefuelRow } from '../refuels/list-refuels.ts';
import type { FleetStatement, VehicleStatement } from './read-statement.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

const COLUMNS = [
  'vehicle',
  'date',
  'receipt',
  'driver',
  'station',
  'fuel',
  'litres',
  'amount',
  'odometer',
  'tank',
  'warnings',
  'monthLitres',
  'monthAmount',
  'distance',
  'consumption',
  'costPerKm',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

function toSummaryRecord({ litres, amountUv, consumption }: VehicleStatement): CsvRecord {
  return {
    monthLitres: { decimal: litres },
    monthAmount: amountUv,
    distance: consumption?.distanceKm,
    consumption: consumption && { decimal: consumption.lPer100km },
    costPerKm: consumption && { decimal: consumption.costPerKmUv },
  };
}

/** One row for each sale. A vehicle's summary is on its last row, so every column can be summed. */
export function writeFleetStatementCsv({ language, timeZone, vehicles }: FleetStatement): Buffer {
  const texts = STATEMENT_TEXTS[language];
  const timeFormat = createCsvTimeFormat(timeZone);

  function toRecord(line: NamedRefuelRow): CsvRecord {
    return {
      vehicle: line.vehicleLabel ?? texts.noVehicle,
      date: timeFormat.format(line.createdAt),
      receipt: getReceiptNumber(line.id),
      driver: line.driverName ?? texts.owner,
      station: line.stationName,
      fuel: FUEL_NAMES[language][line.fuelType],
      litres: { decimal: line.litres },
      amount: line.amountUv,
      odometer: line.odometerKm,
      tank: line.vehicleId && (line.isTankFull ? texts.full : texts.partial),
      warnings: line.warnings.map((warning) => describeWarning(warning, language)).join(' '),
    };
  }

  const records = vehicles.flatMap((vehicle) =>
    vehicle.lines.map((line) => ({
      ...toRecord(line),
      ...(line === vehicle.lines.at(-1) && toSummaryRecord(vehicle)),
    })),
  );
  return writeCsvRecords(COLUMNS, [texts, ...records], language);
}
