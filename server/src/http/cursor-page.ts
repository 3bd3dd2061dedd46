import Joi from 'joi';
import type { Knex } from 'knex';
import type { List } from './endpoint.ts';

const PAGE_SIZE = 30;
/** One extra row shows whether another page follows. */
export const CURSOR_PAGE_ROW_LIMIT = PAGE_SIZE + 1;

/** For a cursor that is a row's `sequence`. */
export const sequenceCursorSchema = Joi.string().pattern(/^\d{1,15}$/);

export function toSequenceCursor({ sequence }: { sequence: number }): string {
  return String(sequence);
}

interface RowMappers<Row, Item> {
  toItem: (row: Row) => Item;
  toCursor: (row: Row) => string;
}

/** `rows` come from a query whose limit is `CURSOR_PAGE_ROW_LIMIT`. */
export function toCursorPage<Row, Item>(
  rows: Row[],
  { toItem, toCursor }: RowMappers<Row, Item>,
): List<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow === undefined ? undefined : toCursor(lastRow),
  };
}

/** Reads one page of `query`, which is ordered and already starts after the previous cursor. */
export async function readCursorPage<Row, Item>(
  query: Knex.QueryBuilder,
  mappers: RowMappers<Row, Item>,
): Promise<List<Item>> {
  return toCursorPage((await query.limit(CURSOR_PAGE_ROW_LIMIT)) as Row[], mappers);
}
