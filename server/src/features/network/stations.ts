import { FUEL_TYPES } from '@fuel-card/domain/fuel';
import { formatOpeningWeek } from '@fuel-card/domain/opening-hours';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import { chunk, omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { parseOpeningHours } from '../../documents/opening-hours.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Station, StationFields, StationRecord } from './contract.ts';
import type { RecordType } from './records.ts';

export const MAX_CODE_LENGTH = 40;

const MAX_HOURS_LENGTH = 255;
const ROWS_PER_STATEMENT = 500;

/** Converts typed opening hours to OpenStreetMap's syntax. */
export function parseHoursForStorage(text: string): ParseResult<string, string> {
  const week = parseOpeningHours(text);
  if (!week) return { isValid: false, problem: 'unknown_hours' };
  const value = formatOpeningWeek(week);
  if (value.length > MAX_HOURS_LENGTH) return { isValid: false, problem: 'too_long' };
  return { isValid: true, value };
}

export function selectStations(database: Database): Knex.QueryBuilder<object, StationRecord[]> {
  const priceColumns = FUEL_TYPES.map((fuelType) =>
    database.raw(
      `(select (fuel->>'priceUv')::integer from jsonb_array_elements(fuels) fuel
        where fuel->>'fuelType' = ?) as ??`,
      [fuelType, `${fuelType}PriceUv`],
    ),
  );
  return database<object>('stations').select<StationRecord[]>(
    ...['id', 'name', 'code', 'city', 'openingHours', 'active'],
    database.raw('lat::float8, lng::float8'),
    ...priceColumns,
  );
}

/** In id order, so that two changes to many stations cannot deadlock. */
export function lockStations(transaction: Database): Knex.QueryBuilder<object, StationRecord[]> {
  return selectStations(transaction).orderBy('id').forNoKeyUpdate();
}

function encodeFuels(station: StationFields): string {
  const fuels = FUEL_TYPES.map((fuelType) => ({
    fuelType,
    priceUv: station[`${fuelType}PriceUv`],
  })).filter(({ priceUv }) => priceUv !== null);
  return JSON.stringify(fuels);
}

function toColumns(station: StationFields): object {
  return { ...omit(station, ['petrolPriceUv', 'dieselPriceUv']), fuels: encodeFuels(station) };
}

export const stationType: RecordType<StationRecord> = {
  tableName: 'stations',
  logPrefix: 'station',
  select: selectStations,
  toColumns,
};

export function toStation(record: StationRecord, parseHours = parseOpeningHours): Station {
  return { ...record, openingWeek: parseHours(record.openingHours) };
}

/** Inserts new stations, and replaces existing ones, which `transaction` must have locked. */
export async function upsertStations(
  transaction: Database,
  stations: StationRecord[],
): Promise<void> {
  for (const batch of chunk(stations, ROWS_PER_STATEMENT)) {
    await transaction('stations').insert(batch.map(toColumns)).onConflict('id').merge();
  }
}

/** Writes only the prices of `stations`, which `transaction` must have locked. */
export async function updatePrices(
  transaction: Database,
  stations: StationRecord[],
): Promise<void> {
  await transaction.raw(
    `update stations set fuels = changed.fuels
     from unnest(?::uuid[], ?::jsonb[]) as changed(id, fuels) where stations.id = changed.id`,
    [stations.map(({ id }) => id), stations.map(encodeFuels)],
  );
}
