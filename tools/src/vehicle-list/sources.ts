import type { FuelType } from '@fuel-card/domain/fuel';
import type { VehicleRecord } from '@fuel-card/domain/vehicle';
import type { CsvRow } from './csv-rows.ts';

interface SourceRow {
  fileName: string;
  row: CsvRow;
}

/** One tested version of a car, with its make and model as the publisher wrote them. */
export interface Rating extends Omit<VehicleRecord, 'trim'> {
  engineLitres: number;
  isHybrid: boolean;
}

const FIRST_YEAR = 1995;
const LAST_YEAR = 2024;
const MIN_L_PER_100_KM = 3;
const MAX_L_PER_100_KM = 30;
const MIN_ENGINE_LITRES = 0.5;
const MAX_ENGINE_LITRES = 9;
/** A large engine that uses less is an unlabelled plug-in hybrid, tested with a charged battery. */
const MIN_L_PER_100_KM_PER_ENGINE_LITRE = 1.3;
/** L/100 km times imperial miles per gallon. */
const MPG_CONVERSION_FACTOR = 282.48;
const MPG_TOLERANCE_RATIO = 0.1;

const PLUG_IN_PATTERN = /plug[- ]?in|phev/i;
const NRCAN_FUELS: Partial<Record<string, FuelType>> = { X: 'petrol', Z: 'petrol', D: 'diesel' };
const EURO_STANDARD_YEARS: Partial<Record<string, number>> = { 3: 2006, 4: 2016, 5: 2020 };

/** Returns the first of `columns` that the file has. */
function getCell({ fileName, row }: SourceRow, ...columns: string[]): string {
  const cell = columns.map((column) => row[column]).find((value) => value !== undefined);
  if (cell === undefined) throw new Error(`${fileName} has no column ${columns.join(' or ')}`);
  return cell;
}

function isPlausible({ year, lPer100km, engineLitres }: Rating, imperialMpg: number): boolean {
  return (
    year >= FIRST_YEAR &&
    year <= LAST_YEAR &&
    lPer100km >= MIN_L_PER_100_KM &&
    lPer100km <= MAX_L_PER_100_KM &&
    engineLitres >= MIN_ENGINE_LITRES &&
    engineLitres <= MAX_ENGINE_LITRES &&
    lPer100km / engineLitres >= MIN_L_PER_100_KM_PER_ENGINE_LITRE &&
    Math.abs((lPer100km * imperialMpg) / MPG_CONVERSION_FACTOR - 1) <= MPG_TOLERANCE_RATIO
  );
}

/** Returns undefined for another fuel than petrol or diesel, or for an implausible row. */
export function readNrcanRating(sourceRow: SourceRow): Rating | undefined {
  const fuelType = NRCAN_FUELS[getCell(sourceRow, 'fueltype')];
  const model = getCell(sourceRow, 'model');
  if (!fuelType || PLUG_IN_PATTERN.test(model)) return undefined;
  const rating: Rating = {
    make: getCell(sourceRow, 'make'),
    model,
    engineLitres: Number(getCell(sourceRow, 'enginesizel')),
    isHybrid: /hybrid/i.test(model),
    year: Number(getCell(sourceRow, 'modelyear')),
    lPer100km: Number(getCell(sourceRow, 'combinedl100km')),
    fuelType,
    source: 'nrcan',
  };
  return isPlausible(rating, Number(getCell(sourceRow, 'combinedmpg'))) ? rating : undefined;
}

/** As `readNrcanRating`. The files have no year column: each name starts with its edition's. */
export function readVcaRating(sourceRow: SourceRow): Rating | undefined {
  const { fileName, row } = sourceRow;
  if (!/^\d{4}_/.test(fileName))
    throw new Error(`${fileName} does not start with a year, as 2019_`);
  // Plug-in hybrids are `Electricity / Petrol`. A dual-fuel row does not say which fuel was tested.
  const fuel = /^(pet|petrol|diesel)(?:[ /](hybrid|electric))?$/i.exec(
    getCell(sourceRow, 'fueltype'),
  );
  const cells = Object.values(row);
  if (!fuel || PLUG_IN_PATTERN.test(cells.join())) return undefined;
  const [make = '', model = ''] = cells;
  const isWltp = row.wltpmetriccombined !== undefined && row.testingscheme !== 'NEDC';
  const rating: Rating = {
    make,
    model,
    engineLitres: Number(getCell(sourceRow, 'enginecapacity', 'enginecapacitycc')) / 1000,
    isHybrid: fuel[2] !== undefined,
    year: Number.parseInt(fileName),
    lPer100km: Number(getCell(sourceRow, 'metriccombined', 'wltpmetriccombined')),
    fuelType: /diesel/i.test(fuel[0]) ? 'diesel' : 'petrol',
    source: isWltp ? 'vca-wltp' : 'vca-nedc',
  };
  const imperialMpg = Number(getCell(sourceRow, 'imperialcombined', 'wltpimperialcombined'));
  return isPlausible(rating, imperialMpg) ? rating : undefined;
}

/** Reads a class such as `Scooter, gasoline, <4 kW, EURO-3 - 2006`. */
export function readTwoWheelerRecord(sourceRow: SourceRow): VehicleRecord {
  const label = getCell(sourceRow, 'class');
  const [, make, model, standard = ''] = /^(\w+), gasoline, (.+ kW),? EURO-(\d)/.exec(label) ?? [];
  // The year follows from the standard, because one published label has the wrong one.
  const year = EURO_STANDARD_YEARS[standard];
  if (!make || !model || !year) throw new Error(`Unknown two-wheeler class "${label}"`);
  return {
    make: make.toLowerCase(),
    model,
    trim: `Euro ${standard}`,
    year,
    lPer100km: Number(getCell(sourceRow, 'lper100km')),
    fuelType: 'petrol',
    source: 'psi',
  };
}
