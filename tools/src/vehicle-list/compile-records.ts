import type { RatingSource, VehicleRecord } from '@fuel-card/domain/vehicle';
import { countBy, groupBy, maxBy, sortBy } from 'es-toolkit';
import { cleanNames } from './clean-names.ts';
import type { Rating } from './sources.ts';

/** The stricter test comes first. */
const SOURCE_PRIORITY: RatingSource[] = ['nrcan', 'vca-wltp', 'vca-nedc'];

function toRecord(rating: Rating): VehicleRecord {
  const { year, lPer100km, fuelType, source } = rating;
  const engine = (Math.round(rating.engineLitres * 10) / 10).toFixed(1);
  const trim = rating.isHybrid ? `${engine} Hybrid` : engine;
  return { ...cleanNames(rating.make, rating.model), trim, year, lPer100km, fuelType, source };
}

/** Gives `Land Cruiser`, `Landcruiser` and `LAND CRUISER` their most frequent spelling. */
function unifyModelSpellings(records: VehicleRecord[]): VehicleRecord[] {
  const recordsByModel = groupBy(
    records,
    ({ make, model }) => `${make} ${model.toLowerCase().replace(/\W/g, '')}`,
  );
  return Object.values(recordsByModel).flatMap((modelRecords) => {
    const spellingCounts = Object.entries(countBy(modelRecords, ({ model }) => model));
    const [model = ''] = maxBy(spellingCounts, ([, count]) => count) ?? [];
    return modelRecords.map((record) => ({ ...record, model }));
  });
}

/** The median version of one source: always a published figure, never an average. */
function selectMedianVersion(versions: VehicleRecord[]): VehicleRecord | undefined {
  const source = SOURCE_PRIORITY.find((name) =>
    versions.some((version) => version.source === name),
  );
  const sourceVersions = versions.filter((version) => version.source === source);
  return sortBy(sourceVersions, ['lPer100km'])[Math.floor(sourceVersions.length / 2)];
}

/** Returns one record for each make, model, engine, fuel and year. */
export function compileVehicleRecords(ratings: Rating[]): VehicleRecord[] {
  const versions = unifyModelSpellings(ratings.map(toRecord).filter(({ model }) => model !== ''));
  const versionsByVehicle = groupBy(versions, ({ make, model, trim, fuelType, year }) =>
    [make, model, trim, fuelType, year].join(),
  );
  const records = Object.values(versionsByVehicle).flatMap(
    (group) => selectMedianVersion(group) ?? [],
  );
  return sortBy(records, ['make', 'model', 'year', 'trim', 'fuelType']);
}
