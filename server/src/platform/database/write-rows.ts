import { queryRows, toColumnName, type Database } from './connection.ts';
import { getStatement } from './statement-cache.ts';
import type { AnyRow, Table } from './table.ts';

export type TableChange =
  | { kind: 'insert'; table: Table<object>; rows: object[] }
  | { kind: 'update'; table: Table<object>; rows: AnyRow[] };

function buildRecordSetSql(table: Table<object>, fields: readonly string[]): string {
  const definitions = fields.map((field) => `"${field}" ${table.columns[field] ?? 'text'}`);
  return `json_to_recordset(?::json) as source(${definitions.join(', ')})`;
}

function buildInsertSql(table: Table<object>): string {
  const fields = Object.keys(table.columns);
  const columns = fields.map((field) => `"${toColumnName(field)}"`);
  return `insert into ${table.name} (${columns.join(', ')})
    select * from ${buildRecordSetSql(table, fields)}`;
}

function buildUpdateSql(table: Table<object>): string {
  const assignments = table.mutableFields.map(
    (field) => `"${toColumnName(field)}" = source."${field}"`,
  );
  // The array of ids keeps the planner on the primary key: it cannot size the record set.
  return `update ${table.name} target set ${assignments.join(', ')}
    from ${buildRecordSetSql(table, ['id', ...table.mutableFields])}
    where target.id = source.id and target.id = any(?::${table.columns.id ?? 'uuid'}[])`;
}

function buildSql(changes: TableChange[]): string {
  const clauses = changes.map(({ kind, table }, index) => {
    const sql = kind === 'insert' ? buildInsertSql(table) : buildUpdateSql(table);
    return `change_${index} as (${sql})`;
  });
  return `with ${clauses.join(', ')} select`;
}

function describeShape({ kind, table }: TableChange): string {
  return `${kind} ${table.name}`;
}

/** Applies all `changes` in one statement. Foreign keys are checked at its end. */
export async function writeRows(transaction: Database, changes: TableChange[]): Promise<void> {
  if (changes.length === 0) return;
  const sortedChanges = changes.toSorted((first, second) =>
    describeShape(first) < describeShape(second) ? -1 : 1,
  );
  const { sql, name } = getStatement(sortedChanges.map(describeShape).join(), () =>
    buildSql(sortedChanges),
  );
  const bindings = sortedChanges.flatMap(({ kind, rows }) =>
    kind === 'insert' ? [JSON.stringify(rows)] : [JSON.stringify(rows), rows.map(({ id }) => id)],
  );
  await queryRows(transaction, sql, bindings, name);
}
