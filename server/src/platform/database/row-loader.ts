import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { selectRows } from './select-rows.ts';
import type { AnyRow, Selector } from './table.ts';

const MAX_BATCH_SIZE = 500;

/** Unlocked look-ups. Concurrent ones share a query, and nothing is cached. */
export interface RowLoader {
  findRow: <Row extends AnyRow>(selector: Selector<Row>, value: string) => Promise<Row | undefined>;
  /** For a row that a foreign key guarantees. */
  getRow: <Row extends AnyRow>(selector: Selector<Row>, value: string) => Promise<Row>;
}

/** Runs one query at a time. The look-ups that arrive meanwhile form the next one. */
function createSelectorLoader(
  pool: pg.Pool,
  selector: Selector,
): DataLoader<string, AnyRow | undefined> {
  let runningQuery: Promise<unknown> = Promise.resolve();
  return new DataLoader(
    async (values) => {
      const query = selectRows(pool, [{ selector, values, lockMode: 'none' }]);
      runningQuery = Promise.allSettled([query]);
      const [rows] = await query;
      return values.map((value) => rows?.get(value)?.[0]);
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => void runningQuery.then(() => setImmediate(dispatch)),
    },
  );
}

export function createRowLoader(pool: pg.Pool): RowLoader {
  const getLoader = memoize((selector: Selector) => createSelectorLoader(pool, selector));

  function findRow<Row extends AnyRow>(
    selector: Selector<Row>,
    value: string,
  ): Promise<Row | undefined> {
    return getLoader(selector).load(value) as Promise<Row | undefined>;
  }

  return {
    findRow,
    async getRow(selector, value) {
      const row = await findRow(selector, value);
      if (!row) throw new Error(`No row of ${selector.table.name} has this ${selector.field}`);
      return row;
    },
  };
}
