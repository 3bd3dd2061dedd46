import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileVehicleRecords } from './vehicle-list/compile-records.ts';
import { readCsvRows } from './vehicle-list/csv-rows.ts';
import { mergeYears } from './vehicle-list/merge-years.ts';
import { readNrcanRating, readTwoWheelerRecord, readVcaRating } from './vehicle-list/sources.ts';

const OUTPUT_URL = new URL(
  '../../mobile/src/features/simulator/vehicles/vehicles.generated.json',
  import.meta.url,
);

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error('Usage: npm run vehicles:build -- DIRECTORY (holds nrcan/, vca/, two-wheelers/)');
  process.exit(2);
}

const ratings = [
  ...readCsvRows(join(sourceDirectory, 'nrcan')).map(readNrcanRating),
  ...readCsvRows(join(sourceDirectory, 'vca')).map(readVcaRating),
];
const usableRatings = ratings.filter((rating) => rating !== undefined);
const records = mergeYears([
  ...compileVehicleRecords(usableRatings),
  ...readCsvRows(join(sourceDirectory, 'two-wheelers')).map(readTwoWheelerRecord),
]);

// One record a line keeps the diff of a rebuild readable.
writeFileSync(OUTPUT_URL, `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
console.log(
  `Used ${usableRatings.length} of ${ratings.length} car rows; wrote ${records.length} records`,
);
