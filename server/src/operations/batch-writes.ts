import type pg from 'pg';
import { applyPosting } from '../ledger/ledger.ts';
import { addToPushOutbox } from '../notices/push-queue.ts';
import { createWakeQuery } from '../notices/wake-channel.ts';
import type { BatchTransaction } from '../platform/database/batch-transaction.ts';
import type { Database } from '../platform/database/connection.ts';
import { insertRow, type RowWrite } from '../platform/database/row-writes.ts';
import type { AnyRow, Table } from '../platform/database/table.ts';
import { buildWriteStatement, type TableChange } from '../platform/database/write-rows.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import { noticesTable } from '../tables/notices.ts';
import { operationsTable } from './idempotency.ts';
import type { Write } from './operation.ts';

/** Collects the writes of many operations, and sends their rows in one statement. */
export interface BatchWrites {
  /** Only a registered row can be updated. */
  registerLockedRows: (table: Table, rows: AnyRow[]) => void;
  apply: (write: Write) => void;
  /** Returns the rows' statement unsent if no query must follow it, for COMMIT to go with it. */
  flush: (transaction: BatchTransaction) => Promise<pg.QueryConfig | undefined>;
}

interface TableState {
  lockedRows: Map<string, AnyRow>;
  updatedRows: Map<string, AnyRow>;
  updatedFields: Set<string>;
  insertedRows: object[];
}

export function createBatchWrites(now: Date): BatchWrites {
  const states = new Map<Table<object>, TableState>();
  const queries: ((transaction: Database) => PromiseLike<unknown>)[] = [];
  const noticeIds: string[] = [];
  const wakeTopics: string[] = [];

  function getState(table: Table<object>): TableState {
    let state = states.get(table);
    if (!state) {
      state = {
        lockedRows: new Map(),
        updatedRows: new Map(),
        updatedFields: new Set(),
        insertedRows: [],
      };
      states.set(table, state);
    }
    return state;
  }

  function getLockedRow(table: Table, id: string): AnyRow {
    const { updatedRows, lockedRows } = getState(table);
    const row = updatedRows.get(id) ?? lockedRows.get(id);
    if (!row) throw new Error(`The operation writes a row of ${table.name} that it did not lock`);
    return row;
  }

  function applyRowWrite(write: RowWrite): void {
    if (write.kind === 'insert') {
      getState(write.table).insertedRows.push(write.row);
    } else if (write.kind === 'update') {
      const row = getLockedRow(write.table, write.id);
      const changes = write.getChanges(row);
      const { updatedRows, updatedFields } = getState(write.table);
      updatedRows.set(write.id, { ...row, ...changes });
      for (const field of Object.keys(changes)) updatedFields.add(field);
    } else {
      queries.push(write.run);
    }
  }

  const getLockedCard = (cardId: string): CardRow => getLockedRow(cardsTable, cardId) as CardRow;

  function listChanges(): TableChange[] {
    // Two batches may insert the same keys. In sorted order, one waits instead of deadlocking.
    const keyRows = getState(operationsTable).insertedRows as AnyRow[];
    keyRows.sort((first, second) => (first.id < second.id ? -1 : 1));
    const changes: TableChange[] = [];
    for (const [table, { insertedRows, updatedRows, updatedFields }] of states) {
      if (insertedRows.length > 0) changes.push({ kind: 'insert', table, rows: insertedRows });
      const fields = table.mutableFields.filter((field) => updatedFields.has(field));
      const rows = [...updatedRows.values()];
      if (fields.length > 0) changes.push({ kind: 'update', table, rows, fields });
    }
    return changes;
  }

  return {
    registerLockedRows(table, rows) {
      for (const row of rows) getState(table).lockedRows.set(row.id, row);
    },
    apply(write) {
      if (write.kind === 'posting') {
        applyPosting(write.posting, { getLockedCard, applyRowWrite }, now);
      } else if (write.kind === 'notice') {
        applyRowWrite(insertRow(noticesTable, write.notice));
        noticeIds.push(write.notice.id);
      } else if (write.kind === 'wake') {
        wakeTopics.push(write.topic);
      } else {
        applyRowWrite(write);
      }
    },
    async flush({ client, database }) {
      if (noticeIds.length > 0) applyRowWrite(addToPushOutbox(noticeIds, now));
      const statement = buildWriteStatement(listChanges(), createWakeQuery(wakeTopics));
      if (queries.length === 0) return statement;
      if (statement) await client.query(statement);
      for (const runQuery of queries) await runQuery(database);
      return undefined;
    },
  };
}
