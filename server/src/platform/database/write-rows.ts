import { toArrayLiteral, type ColumnValue } from './array-literal.ts';
import { queryRows, toColumnName, type Database, type Query } from './connection.ts';
import { getStatement } from './statement-cache.ts';
import type { Table } from './table.ts';

export type TableChange =
  | { kind: 'insert'; table: Table<object>; rows: object[] }
  | { kind: 'update'; table: Table<object>; rows: object[]; fields: string[] };

function listFields(change: TableChange): string[] {
  return change.kind === 'insert' ? Object.keys(change.table.columns) : ['id', ...change.fields];
}

/** Each column travels as one array, and `unnest` turns the arrays back into rows. */
function buildChangeSql(change: TableChange): string {
  const { name, columns: columnTypes } = change.table;
  const fields = listFields(change);
  const columns = fields.map((field) => `"${toColumnName(field)}"`);
  const source = `unnest(${fields.map((field) => `?::${columnTypes[field] ?? 'text'}[]`).join()})`;
  if (change.kind === 'insert')
    return `insert into ${name} (${columns.join()}) select * from ${source}`;
  const assignments = columns.slice(1).map((column) => `${column} = source.${column}`);
  return `update ${name} target set ${assignments.join()}
    from ${source} as source(${columns.join()}) where target.id = source.id`;
}

function listColumnValues(change: TableChange): string[] {
  const rows = change.rows as Record<string, ColumnValue>[];
  return listFields(change).map((field) => {
    const values = rows.map((row) => row[field]);
    return toArrayLiteral(values, change.table.columns[field] ?? 'text');
  });
}

function describeShape(change: TableChange): string {
  return `${change.kind} ${change.table.name} ${change.kind === 'update' ? change.fields.join() : ''}`;
}

/** Runs all `changes` and `finalSelect` as one statement. Foreign keys are checked at its end. */
export async function writeRows(
  transaction: Database,
  changes: TableChange[],
  finalSelect: Query = { sql: 'select', bindings: [] },
): Promise<void> {
  if (changes.length === 0) return;
  const sortedChanges = changes.toSorted((first, second) =>
    describeShape(first) < describeShape(second) ? -1 : 1,
  );
  const shape = sortedChanges.map(describeShape).join() + finalSelect.sql;
  const { sql, name } = getStatement(shape, () => {
    const clauses = sortedChanges.map(
      (change, index) => `change_${index} as (${buildChangeSql(change)})`,
    );
    return `with ${clauses.join()} ${finalSelect.sql}`;
  });
  const bindings = [...sortedChanges.flatMap(listColumnValues), ...finalSelect.bindings];
  await queryRows(transaction, sql, bindings, name);
}
