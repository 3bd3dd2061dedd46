import { buildArrayPlaceholder } from './array-parameter.ts';
import { toColumnName } from './connection.ts';

type ColumnType =
  'uuid' | 'text' | 'integer' | 'bigint' | 'numeric' | 'boolean' | 'timestamptz' | 'json' | 'jsonb';

export interface AnyRow {
  id: string;
}

/** Describes a table, so that the rows of many requests are read or written in one statement. */
export interface Table<Row extends object = AnyRow, Mutable extends string = string> {
  name: string;
  columns: Readonly<Record<string, ColumnType>>;
  /** The fields that `updateRow` may change. */
  mutableFields: readonly Mutable[];
  /** Converts a row that arrived as JSON, in place. */
  parseRow: (json: Record<string, unknown>) => Row;
  byId: Selector<Row>;
}

/** Finds the rows of `table` whose `field` has a given value and that meet the SQL `condition`. */
export interface Selector<Row extends object = AnyRow> {
  table: Table<Row>;
  field: string;
  condition?: string;
}

interface TableDefinition<Row, Mutable> {
  name: string;
  columns: Record<keyof Row, ColumnType>;
  mutableFields: readonly Mutable[];
}

/** Curried, so that `Row` is given while the mutable fields are inferred. */
export function defineTable<Row extends object>(): <Mutable extends keyof Row & string = never>(
  definition: TableDefinition<Row, Mutable>,
) => Table<Row, Mutable> {
  return <Mutable extends string>(definition: TableDefinition<Row, Mutable>) => {
    const timestampFields = Object.entries(definition.columns)
      .filter(([, type]) => type === 'timestamptz')
      .map(([field]) => field);

    function parseRow(json: Record<string, unknown>): Row {
      for (const field of timestampFields) {
        if (typeof json[field] === 'string') json[field] = new Date(json[field]);
      }
      return json as Row;
    }

    const table = { ...definition, parseRow } as Table<Row, Mutable>;
    table.byId = { table, field: 'id' };
    return table;
  };
}

/** Define selectors once, at module level: requests are grouped by a selector's identity. */
export function defineSelector<Row extends AnyRow>(
  table: Table<Row>,
  field: keyof Row & string,
  condition?: string,
): Selector<Row> {
  return { table, field, condition };
}

export function getColumnType(table: Table<object>, field: string): ColumnType {
  const columnType = table.columns[field];
  if (!columnType) throw new Error(`Table ${table.name} has no field ${field}`);
  return columnType;
}

/** A select list whose rows, converted to JSON, are what `parseRow` expects. */
export function buildColumnList(table: Table): string {
  const columns = Object.entries(table.columns).map(([name, type]) => {
    // As a JSON number, a numeric would lose its exactness.
    const cast = type === 'numeric' ? '::text' : '';
    return `"${toColumnName(name)}"${cast} as "${name}"`;
  });
  return columns.join(', ');
}

/** SQL that takes an array of values as its one binding. */
export function buildSelectSql({ table, field, condition = 'true' }: Selector): string {
  const placeholder = buildArrayPlaceholder(getColumnType(table, field));
  return `select ${buildColumnList(table)} from ${table.name}
    where "${toColumnName(field)}" = any(${placeholder}) and ${condition}`;
}
