import type { Database } from './connection.ts';
import type { AnyRow, Table } from './table.ts';

/** A write as data. An operation returns it, and the runner applies it. */
export type RowWrite =
  | { kind: 'insert'; table: Table<object>; row: object }
  | { kind: 'update'; table: Table; id: string; getChanges: (row: AnyRow) => object }
  | { kind: 'query'; run: (transaction: Database) => PromiseLike<unknown> };

export function insertRow<Row extends object>(table: Table<Row>, row: NoInfer<Row>): RowWrite {
  return { kind: 'insert', table, row };
}

/**
 * Changes a row that the operation has locked. A function receives the row as the operation's
 * earlier writes left it, so that several increments add up.
 */
export function updateRow<Row extends AnyRow, Mutable extends keyof Row & string>(
  table: Table<Row, Mutable>,
  id: string,
  changes: NoInfer<Partial<Pick<Row, Mutable>> | ((row: Row) => Partial<Pick<Row, Mutable>>)>,
): RowWrite {
  const getChanges = (row: AnyRow): object =>
    typeof changes === 'function' ? changes(row as Row) : changes;
  return { kind: 'update', table, id, getChanges };
}

/** Any other write. It runs after the row writes, and costs the batch a round trip. */
export function writeWithQuery(run: (transaction: Database) => PromiseLike<unknown>): RowWrite {
  return { kind: 'query', run };
}
