import { difference, uniq } from 'es-toolkit';
import { queryRows } from '../../src/platform/database/connection.ts';
import { listUnionValues } from './union-values.ts';

/** A list is on its column, or on the column's domain. */
const CHECK_LISTS_SQL = `
  select relname as relation, attname as expression,
    array(select (regexp_matches(parts[1], '''([^'']*)''', 'g'))[1]) as values
  from pg_constraint
    join pg_attribute on atttypid = contypid or (attrelid = conrelid and attnum = conkey[1])
    join pg_class on pg_class.oid = attrelid and relkind = 'r',
    regexp_match(
      pg_get_constraintdef(pg_constraint.oid, true), '^CHECK \\(\\w+ = ANY \\(ARRAY(.*)\\)\\)$'
    ) parts
  where connamespace = 'public'::regnamespace and parts is not null`;

const COLUMNS_SQL = `
  select table_name as relation, quote_ident(column_name) as expression, data_type
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE'`;

const IDLE_QUEUES_SQL = `
  select name from pgboss.queue where not starts_with(name, '__pgboss__')
  except select name from pgboss.job where state = 'created'`;

async function listStoredValues(database, { relation, expression }) {
  const sql = `select distinct (${expression})::text as value from ${relation}`;
  return (await queryRows(database, sql)).map(({ value }) => value);
}

/** Names each empty table, column or job queue, and each allowed value that no row has. */
export async function findGaps(database) {
  const gaps = [];
  const columns = await queryRows(database, COLUMNS_SQL);
  for (const column of columns) {
    const storedValues = await listStoredValues(database, column);
    if (storedValues.length === 0) gaps.push(`${column.relation} has no row`);
    else if (storedValues.every((value) => value === null)) {
      gaps.push(`${column.relation} has no row where ${column.expression} is not null`);
    }
  }

  const valueLists = [
    ...(await queryRows(database, CHECK_LISTS_SQL)),
    ...listUnionValues(),
    ...columns
      .filter(({ dataType }) => dataType === 'boolean')
      .map((column) => ({ ...column, values: ['true', 'false'] })),
  ];
  for (const { values, ...column } of valueLists) {
    for (const value of difference(values, await listStoredValues(database, column))) {
      gaps.push(`${column.relation} has no row where ${column.expression} = '${value}'`);
    }
  }

  for (const { name } of await queryRows(database, IDLE_QUEUES_SQL)) {
    gaps.push(`pgboss.job has no queued job where name = '${name}'`);
  }
  return uniq(gaps);
}
