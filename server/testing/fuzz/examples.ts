import { snakeCase } from 'es-toolkit';
import { queryRows } from '../../src/platform/database/connection.ts';

const IDS_PER_TABLE = 3;

/** The nouns of the API that are not part of their table's name. */
const TABLE_NOUNS = {
  sale: 'payment_request',
  device: 'session',
  supervisor: 'attendant',
  pickup_station: 'station',
  item: 'shop_item',
  staff: 'staff_member',
};

/** By table, the ids of the rows that were written last. */
export async function readRecentIds(database) {
  const tables = await queryRows(
    database,
    `select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and attname = 'id' and atttypid = 'uuid'::regtype order by 1`,
  );
  const selects = tables.map(
    ({ name }) => `select '${name}' as table_name,
      array(select id from ${name} order by age(xmin) limit ${IDS_PER_TABLE}) as ids`,
  );
  return queryRows(database, selects.join(' union all '));
}

/** `/orders/{id}` and `orderId` both name an order. Undefined for a field that is not an id. */
function getNoun(path, fieldName) {
  const isPathParameter = path.includes(`{${fieldName}}`);
  if (isPathParameter && path.includes('/approval')) return 'approval';
  const name = isPathParameter
    ? path.split(`/{${fieldName}}`)[0].split('/').at(-1)
    : /^(.+)Ids?$/.exec(fieldName)?.[1];
  const noun = name && snakeCase(name).replace(/s$/, '');
  return TABLE_NOUNS[noun] ?? noun;
}

/** The ids in the table that a field names or, if it names none, in every table. */
export function listExampleIds(recentIds, path, fieldName) {
  const noun = getNoun(path, fieldName);
  if (!noun) return [];
  const namedTables = recentIds.filter(({ tableName }) => tableName.endsWith(`${noun}s`));
  const tables = namedTables.length > 0 ? namedTables : recentIds;
  // A newer row is more likely to belong to the current callers, so it is listed more often.
  return tables.flatMap(({ ids }) => ids.flatMap((_, index) => ids.slice(0, index + 1)));
}
