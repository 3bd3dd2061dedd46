import type pg from 'pg';
import { encodeArray } from './array-parameter.ts';
import { getStatement } from './statement-cache.ts';
import { buildSelectSql, getColumnType, type AnyRow, type Selector } from './table.ts';

// NO KEY UPDATE lets other transactions insert rows that reference a locked one.
const LOCK_CLAUSES = {
  none: '',
  wait: 'order by id for no key update',
  skip_locked: 'for no key update skip locked',
};

export type LockMode = keyof typeof LOCK_CLAUSES;

export interface Selection {
  selector: Selector;
  values: readonly string[];
  lockMode: LockMode;
}

export type RowsByValue = Map<unknown, AnyRow[]>;

function buildSql(selections: Selection[]): string {
  const subqueries = selections.map(
    ({ selector, lockMode }) =>
      `(select coalesce(json_agg(selected), '[]')
        from (${buildSelectSql(selector)} ${LOCK_CLAUSES[lockMode]}) selected)`,
  );
  return `select json_build_array(${subqueries.join(', ')}) as "rowSets"`;
}

const selectorIndexes = new Map<Selector, number>();

function describeShape({ selector, lockMode }: Selection): string {
  const selectorIndex = selectorIndexes.get(selector) ?? selectorIndexes.size;
  selectorIndexes.set(selector, selectorIndex);
  return `${selectorIndex} ${lockMode}`;
}

function encodeValues({ selector: { table, field }, values }: Selection): Buffer {
  return encodeArray(values, getColumnType(table, field));
}

/** Runs all `selections` in one statement, in order, and groups each one's rows by value. */
export async function selectRows(
  client: pg.Pool | pg.ClientBase,
  selections: Selection[],
): Promise<RowsByValue[]> {
  if (selections.length === 0) return [];
  const { text, name } = getStatement(selections.map(describeShape).join(), () =>
    buildSql(selections),
  );
  const values = selections.map(encodeValues);
  const result = await client.query<{ rowSets: Record<string, unknown>[][] }>({
    text,
    name,
    values,
  });
  return selections.map(({ selector }, index) => {
    const rows = result.rows[0]?.rowSets[index]?.map(selector.table.parseRow) ?? [];
    return Map.groupBy(rows, (row) => row[selector.field as keyof AnyRow]);
  });
}
