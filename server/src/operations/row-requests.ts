import type { Database } from '../platform/database/connection.ts';
import type { AnyRow, Selector, Table } from '../platform/database/table.ts';

/** Names something that an operation needs. The runner fetches it, for a whole batch at once. */
export type RowRequest<Value> = (
  | { kind: 'lock'; table: Table; id: string | undefined; isRequired: boolean }
  | { kind: 'read'; selector: Selector; value: string; isLocking: boolean; isList: boolean }
  | { kind: 'query'; run: (transaction: Database) => PromiseLike<unknown> }
) & {
  /** Never set: it carries the type that `decide` receives. */
  valueType?: { value: Value };
};

/** Locks and rereads a row. If it does not exist, the operation is refused with `not_found`. */
export function lockRow<Row extends AnyRow>(table: Table<Row>, id: string): RowRequest<Row> {
  return { kind: 'lock', table, id, isRequired: true };
}

/** For an id from a look-up that may have found nothing, so that `decide` picks the refusal. */
export function lockOptionalRow<Row extends AnyRow>(
  table: Table<Row>,
  id: string | null | undefined,
): RowRequest<Row | undefined> {
  return { kind: 'lock', table, id: id ?? undefined, isRequired: false };
}

/** Reads a row that the operation does not change. If it does not exist: `not_found`. */
export function readRow<Row extends AnyRow>(table: Table<Row>, id: string): RowRequest<Row> {
  return { kind: 'read', selector: table.byId, value: id, isLocking: false, isList: false };
}

/** Reads rows once the locks are held. */
export function readRows<Row extends AnyRow>(
  selector: Selector<Row>,
  value: string,
): RowRequest<Row[]> {
  return { kind: 'read', selector, value, isLocking: false, isList: true };
}

/**
 * Locks the rows that belong to a locked row, such as a card's open tokens. Every operation that
 * changes one of them must also lock their owner, or two could be decided from the same read.
 */
export function lockOwnedRows<Row extends AnyRow>(
  selector: Selector<Row>,
  ownerId: string,
): RowRequest<Row[]> {
  return { kind: 'read', selector, value: ownerId, isLocking: true, isList: true };
}

/** Any other read, once the locks are held. It costs the batch a round trip. */
export function readWithQuery<Value>(
  run: (transaction: Database) => PromiseLike<Value>,
): RowRequest<Value> {
  return { kind: 'query', run };
}
