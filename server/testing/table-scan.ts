import { queryRows } from '../src/platform/database/connection.ts';

/** Searches every table of the product, pg-boss's included. */
export async function listTablesContaining(server, text) {
  const tables = await queryRows(
    server.database,
    `select tablename as name from pg_tables
     where case when schemaname not in ('pg_catalog', 'information_schema', 'stand_ins') then
       strpos(query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, ?) > 0
     end order by name`,
    [text],
  );
  return tables.map(({ name }) => name);
}
