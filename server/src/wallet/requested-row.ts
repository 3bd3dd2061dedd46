import { RefusalError } from '@fuel-card/domain/refusal';
import type { RowLoader } from '../platform/database/row-loader.ts';
import type { AnyRow, Table } from '../platform/database/table.ts';

/** The row whose `id` the caller sent. Rejects with `not_found`. */
export async function getRequestedRow<Row extends AnyRow>(
  loader: RowLoader,
  table: Table<Row>,
  id: string,
): Promise<Row> {
  const row = await loader.findRow(table.byId, id);
  if (!row) throw new RefusalError({ code: 'not_found' });
  return row;
}
