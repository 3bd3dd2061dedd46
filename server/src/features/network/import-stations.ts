import { randomUUID } from 'node:crypto';
import { countBy, omit } from 'es-toolkit';
import { describeChanges, insertStaffLog } from '../../access/staff-log.ts';
import type { ImportRequest } from '../../documents/import/contract.ts';
import { requireValidRows, type ImportedRow } from '../../documents/import/read-import.ts';
import { iterateWithYields } from '../../platform/iterate-with-yields.ts';
import type { Services } from '../../services.ts';
import type {
  ImportCounts,
  ImportOutcome,
  StationImportField,
  StationImportPreview,
  StationRecord,
} from './contract.ts';
import { matchStations } from './match-stations.ts';
import { readStationFile, type StationFileRow } from './read-station-file.ts';
import { describeAction } from './records.ts';
import { lockStations, selectStations, upsertStations } from './stations.ts';

const SAMPLE_ROW_COUNT = 20;
const SAMPLE_ORDER: ImportOutcome[] = ['updated', 'created', 'unchanged'];

const NEW_STATION_DEFAULTS = {
  code: null,
  openingHours: '',
  petrolPriceUv: null,
  dieselPriceUv: null,
  active: true,
};

interface PlannedRow {
  rowNumber: number;
  outcome: ImportOutcome;
  /** As it would be stored. */
  station: StationRecord;
  changes?: object;
}

/** An empty cell keeps the station's current value. */
function planRow(
  { rowNumber, ...fields }: ImportedRow<StationFileRow>,
  match?: StationRecord,
): PlannedRow {
  if (!match) {
    const station = { ...NEW_STATION_DEFAULTS, ...fields, id: randomUUID() };
    return { rowNumber, outcome: 'created', station };
  }
  const changes = describeChanges(match, fields);
  const outcome = Object.keys(changes).length > 0 ? 'updated' : 'unchanged';
  return { rowNumber, outcome, station: { ...match, ...fields }, changes };
}

async function planImport(
  rows: ImportedRow<StationFileRow>[],
  stations: StationRecord[],
): Promise<PlannedRow[]> {
  const matches = await matchStations(rows, stations);
  return Array.fromAsync(iterateWithYields(rows), (row) => planRow(row, matches.get(row)));
}

function countOutcomes(plan: PlannedRow[]): ImportCounts {
  const counts: Partial<ImportCounts> = countBy(plan, ({ outcome }) => outcome);
  return { created: 0, updated: 0, unchanged: 0, ...counts };
}

export async function previewStationImport(
  request: ImportRequest<StationImportField>,
  { database }: Services,
): Promise<StationImportPreview> {
  const { preview, rows } = await readStationFile(request);
  const plan = await planImport(rows, await selectStations(database));
  const sampleRows = SAMPLE_ORDER.flatMap((outcome) =>
    plan.filter((row) => row.outcome === outcome),
  )
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ rowNumber, outcome, station }) => ({ rowNumber, outcome, ...omit(station, ['id']) }));
  return { ...preview, counts: countOutcomes(plan), sampleRows };
}

export async function importStations(
  staffId: string,
  request: ImportRequest<StationImportField>,
  { database, clock }: Services,
): Promise<ImportCounts> {
  const { preview, rows } = await readStationFile(request);
  requireValidRows(preview);
  return database.transaction(async (transaction) => {
    // Two concurrent imports of one file would otherwise each create its stations.
    await transaction.raw(`select pg_advisory_xact_lock(hashtext('station-import'))`);
    const plan = await planImport(rows, await lockStations(transaction));
    const changedRows = plan.filter(({ outcome }) => outcome !== 'unchanged');
    await upsertStations(
      transaction,
      changedRows.map(({ station }) => station),
    );

    const counts = countOutcomes(plan);
    const updates = plan
      .filter(({ outcome }) => outcome === 'updated')
      .map(({ station, changes }) => describeAction(staffId, 'station_updated', station, changes));
    const summary = {
      staffId,
      action: 'stations_imported',
      subjectName: request.file.name,
      details: counts,
    };
    await insertStaffLog(transaction, [...updates, summary], clock.now());
    return counts;
  });
}
