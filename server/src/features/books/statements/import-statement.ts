import { randomUUIDv7 } from 'node:crypto';
import { insertStaffLog } from '../../../access/staff-log.ts';
import { requireValidRows } from '../../../documents/import/read-import.ts';
import type { Services } from '../../../services.ts';
import { operatorsTable } from '../../../tables/operators.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { StatementPreview, StatementRequest } from '../contract.ts';
import { matchLines } from './match-lines.ts';
import { readStatementFile } from './read-statement-file.ts';
import { saveLines } from './save-lines.ts';

/** Reconciles a file, and stores nothing. */
export async function previewStatement(
  request: StatementRequest,
  services: Services,
): Promise<StatementPreview> {
  await getRequestedRow(services.loader, operatorsTable, request.operatorId);
  const { preview, lineBatches } = await readStatementFile(request, services);
  if (preview.missingFields.length > 0 || preview.errorCount > 0) return preview;
  const result = await services.database.transaction((transaction) =>
    matchLines(transaction, lineBatches, request, services.config.network.timeZone),
  );
  return { ...preview, ...result };
}

/** Stores a statement and raises its exceptions, all or nothing. It moves no money. */
export async function importStatement(
  request: StatementRequest,
  staffId: string,
  services: Services,
): Promise<string> {
  const { operatorId, firstDay, lastDay, file } = request;
  const operator = await getRequestedRow(services.loader, operatorsTable, operatorId);
  const { preview, lineBatches } = await readStatementFile(request, services);
  requireValidRows(preview);

  const statementId = randomUUIDv7();
  const now = services.clock.now();
  await services.database.transaction(async (transaction) => {
    // Each import must see the lines of the one before it.
    await transaction.raw(`select pg_advisory_xact_lock(hashtext('operator_statements'))`);
    const { totals } = await matchLines(
      transaction,
      lineBatches,
      request,
      services.config.network.timeZone,
    );
    await transaction('operatorStatements').insert({
      id: statementId,
      operatorId,
      fileName: file.name,
      firstDay,
      lastDay,
      mapping: preview.mapping,
      columnNames: preview.columns.map(({ name }) => name),
      totals,
      importedBy: staffId,
      createdAt: now,
    });
    await saveLines(transaction, { statementId, operatorId, now });
    const subject = { subjectId: statementId, subjectName: operator.name };
    const details = { firstDay, lastDay, lineCount: preview.validRowCount };
    await insertStaffLog(
      transaction,
      { staffId, action: 'statement_imported', ...subject, details },
      now,
    );
  });
  return statementId;
}
