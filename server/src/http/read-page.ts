import { RefusalError } from '@fuel-card/domain/refusal';
import { isUndefined, omitBy } from 'es-toolkit';
import Joi from 'joi';
import type { Knex } from 'knex';
import type { Database } from '../platform/database/connection.ts';
import type { Page, PageQuery } from './page.ts';
import { createTextSchema } from './schemas.ts';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 2_000;
const MAX_PAGE_NUMBER = 10_000;
const MAX_COUNTED_ROWS = 10_000;

/** Without `sort`, the list is ordered by the first of `sortFields`. */
export function createPageQuerySchema(
  sortFields: [string, ...string[]],
  defaultOrder: PageQuery['order'] = 'ASC',
): Record<keyof PageQuery, Joi.Schema> {
  return {
    page: Joi.number().integer().min(1).max(MAX_PAGE_NUMBER),
    perPage: Joi.number().integer().min(1).max(MAX_PAGE_SIZE),
    sort: Joi.string()
      .valid('id', ...sortFields)
      .default(sortFields[0]),
    order: Joi.string().valid('ASC', 'DESC').default(defaultOrder),
    q: createTextSchema(100, { isBlankAbsent: true }),
  };
}

interface PageOptions<Item> {
  /** The fields in which `q` is searched, ignoring case and accents. */
  searchFields?: (keyof Item & string)[];
  /** Equality conditions. An undefined value is no condition. */
  filters?: Partial<Record<keyof Item, string | number | boolean>>;
  /** The columns that a sort field stands for, where an index orders by several. */
  sortColumns?: Record<string, string[]>;
}

function buildFoldedTextSql(expression: string): string {
  return `lower(regexp_replace(normalize(${expression}, nfd), '[\u0300-\u036f]', '', 'g'))`;
}

function applySearch(rows: Knex.QueryBuilder, searchFields: string[], searchText: string): void {
  const fieldsSql = buildFoldedTextSql(`concat_ws(' ', ${searchFields.map(() => '??').join()})`);
  for (const word of searchText.split(' ')) {
    rows.whereRaw(`strpos(${fieldsSql}, ${buildFoldedTextSql('?')}) > 0`, [...searchFields, word]);
  }
}

/** Undefined from `MAX_COUNTED_ROWS` on. */
async function countMatches(
  database: Database,
  matches: Knex.QueryBuilder,
): Promise<number | undefined> {
  // Selecting no column allows an index-only scan.
  const countedRows = matches.clone().select(1).limit(MAX_COUNTED_ROWS).as('counted');
  const [{ count }] = (await database.from(countedRows).count()) as [{ count: number }];
  return count < MAX_COUNTED_ROWS ? count : undefined;
}

/** One page of `source`, a query whose output columns are the fields of `Item`. */
export async function readPage<Item extends { id: string }>(
  database: Database,
  source: Knex.QueryBuilder,
  { page = 1, perPage = DEFAULT_PAGE_SIZE, sort = 'id', order, q }: PageQuery,
  { searchFields, filters = {}, sortColumns = {} }: PageOptions<Item> = {},
): Promise<Page<Item>> {
  const matches = database.from(source.as('items')).where(omitBy(filters, isUndefined));
  if (q && searchFields) applySearch(matches, searchFields, q);

  const offset = (page - 1) * perPage;
  const orderColumns = new Set([...(sortColumns[sort] ?? [sort]), 'id']);
  const rows = (await matches
    .clone()
    .orderBy([...orderColumns].map((column) => ({ column, order })))
    .offset(offset)
    .limit(perPage + 1)) as Item[];
  const hasNextPage = rows.length > perPage;
  const isWholeList = page === 1 && !hasNextPage;
  const total = isWholeList ? rows.length : await countMatches(database, matches);
  return { items: rows.slice(0, perPage), hasNextPage, total };
}

/** The row of `source` whose id is `id`, or a `not_found` refusal. */
export async function readItem<Item extends { id: string }>(
  database: Database,
  source: Knex.QueryBuilder,
  id: Item['id'],
): Promise<Item> {
  const [item] = (await database.from(source.as('items')).where({ id })) as Item[];
  if (!item) throw new RefusalError({ code: 'not_found' });
  return item;
}
