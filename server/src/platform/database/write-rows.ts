import { isNull, sortBy } from 'es-toolkit';
import type pg from 'pg';
import { buildArrayPlaceholder, encodeArray, type ColumnValue } from './array-parameter.ts';
import { toColumnName, type Database } from './connection.ts';
import { getStatement } from './statement-cache.ts';
import { getColumnType, type Table } from './table.ts';

export interface Query {
  sql: string;
  bindings: string[][];
}

export type TableChange =
  | { kind: 'insert'; table: Table<object>; rows: object[] }
  | { kind: 'update'; table: Table<object>; rows: object[]; fields: string[] };

function listFields(change: TableChange): string[] {
  return change.kind === 'insert' ? Object.keys(change.table.columns) : ['id', ...change.fields];
}

/**
 * Each column travels as one array, and `unnest` turns the arrays back into rows. It is in the
 * select list because in FROM it would first copy each array to a tuple store.
 */
function buildChangeSql(change: TableChange): string {
  const { table } = change;
  const fields = listFields(change);
  const columns = fields.map((field) => `"${toColumnName(field)}"`);
  const placeholders = fields.map((field) => buildArrayPlaceholder(getColumnType(table, field)));
  const source = `select ${placeholders.map((placeholder) => `unnest(${placeholder})`).join()}`;
  if (change.kind === 'insert') return `insert into ${table.name} (${columns.join()}) ${source}`;
  const assignments = columns.slice(1).map((column) => `${column} = source.${column}`);
  return `update ${table.name} target set ${assignments.join()}
    from (${source}) as source(${columns.join()}) where target.id = source.id`;
}

function encodeColumns(change: TableChange): Buffer[] {
  const rows = change.rows as Record<string, ColumnValue>[];
  return listFields(change).map((field) => {
    const values = rows.map((row) => row[field]);
    // `unnest` pads a shorter array with nulls, so a column without values needs no elements.
    return encodeArray(values.every(isNull) ? [] : values, getColumnType(change.table, field));
  });
}

function describeShape(change: TableChange): string {
  return `${change.kind} ${change.table.name} ${change.kind === 'update' ? change.fields.join() : ''}`;
}

/** Unlike knex's `insert`, it has no limit on the number of rows. */
export async function insertRows<Row extends object>(
  database: Database,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  const change: TableChange = { kind: 'insert', table, rows };
  await database.raw(buildChangeSql(change), encodeColumns(change));
}

/** All `changes` and `finalSelect` as one statement. Foreign keys are checked at its end. */
export function buildWriteStatement(
  changes: TableChange[],
  finalSelect: Query,
): pg.QueryConfig | undefined {
  if (changes.length === 0) return undefined;
  const sortedChanges = sortBy(changes, [({ table }) => table.name, 'kind']);
  const shape = sortedChanges.map(describeShape).join() + finalSelect.sql;
  const { text, name } = getStatement(shape, () => {
    const clauses = sortedChanges.map(
      (change, index) => `change_${index} as (${buildChangeSql(change)})`,
    );
    return `with ${clauses.join()} ${finalSelect.sql}`;
  });
  const values = [...sortedChanges.flatMap(encodeColumns), ...finalSelect.bindings];
  return { text, name, values };
}
