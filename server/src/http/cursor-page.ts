import Joi from 'joi';
import type { Knex } from 'knex';
import type { List } from './endpoint.ts';

export const CURSOR_PAGE_SIZE = 30;

/** For a cursor that is a row's `sequence`. */
export const sequenceCursorSchema = Joi.string().pattern(/^\d{1,15}$/);

/** Reads one page of `query`, which is ordered and already starts after the previous cursor. */
export async function readCursorPage<Row, Item>(
  query: Knex.QueryBuilder,
  { toItem, toCursor }: { toItem: (row: Row) => Item; toCursor: (row: Row) => string },
): Promise<List<Item>> {
  // One extra row shows whether another page follows.
  const rows = (await query.limit(CURSOR_PAGE_SIZE + 1)) as Row[];
  const lastRow = rows.length > CURSOR_PAGE_SIZE ? rows[CURSOR_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, CURSOR_PAGE_SIZE).map(toItem),
    nextCursor: lastRow === undefined ? undefined : toCursor(lastRow),
  };
}
