import type pg from 'pg';
import {
  selectRows,
  type LockMode,
  type RowsByValue,
  type Selection,
} from '../platform/database/select-rows.ts';
import type { AnyRow, Selector } from '../platform/database/table.ts';
import { cardsTable } from '../tables/cards.ts';

/** Collects the reads of many operations, and fetches them in one statement. */
export interface BatchReads {
  add: (selector: Selector, value: string) => void;
  fetch: (client: pg.ClientBase) => Promise<void>;
  getRows: (selector: Selector, value: string | undefined) => AnyRow[];
}

/** Cards first, then the other tables by name: one order for all transactions avoids deadlocks. */
function getLockOrder({ selector }: Selection): string {
  return selector.table === cardsTable ? '' : `${selector.table.name} ${selector.field}`;
}

export function createBatchReads(lockMode: LockMode): BatchReads {
  const selections = new Map<Selector, Selection & { values: string[] }>();
  const results = new Map<Selector, RowsByValue | undefined>();
  return {
    add(selector, value) {
      const selection = selections.get(selector) ?? { selector, values: [] as string[], lockMode };
      selection.values.push(value);
      selections.set(selector, selection);
    },
    async fetch(client) {
      const sortedSelections = [...selections.values()].sort((first, second) =>
        getLockOrder(first) < getLockOrder(second) ? -1 : 1,
      );
      const rowSets = await selectRows(client, sortedSelections);
      sortedSelections.forEach(({ selector }, index) => results.set(selector, rowSets[index]));
    },
    getRows: (selector, value) => results.get(selector)?.get(value) ?? [],
  };
}
