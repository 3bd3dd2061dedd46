import { setTimeout as delay } from 'node:timers/promises';
import { intersection } from 'es-toolkit';
import type { Config } from '../platform/config.ts';
import { queryRows, type Database } from '../platform/database/connection.ts';
import type { AuditCheck } from './audit.ts';

/** A busy day is summed before it closes, so that a report never adds many more entries live. */
export const MAX_UNSUMMED_ENTRIES = 5_000;
const MAX_ENTRIES_PER_RUN = 100_000;
const WRITER_POLL_INTERVAL_MS = 20;
const MAX_WRITER_POLL_COUNT = 10;

/** A table of sums over `ledger_entries`. A due task fills it, so that payments never write it. */
export interface LedgerSummary {
  tableName: string;
  keyColumns: string[];
  sumColumns: string[];
  /**
   * Selects the table's columns, in order, from `entries`: ledger entries with their `day`. A run
   * can end inside a posting, so each entry must count independently of the others.
   */
  sql: string;
}

function buildSumsSql({ sql }: LedgerSummary, sourceSql: string, zoneSql = ':timeZone'): string {
  return `with entries as (
      select *, (created_at at time zone ${zoneSql})::date as day from ${sourceSql}
    ) ${sql}`;
}

/** The stored sums, then those of the newer entries, so a key can repeat. It binds `timeZone`. */
export function buildSummarySql(summary: LedgerSummary): string {
  const newerSumsSql = buildSumsSql(summary, `list_unsummed_entries('${summary.tableName}')`);
  return `select * from ${summary.tableName} union all (${newerSumsSql})`;
}

async function listLedgerWriters(database: Database): Promise<string[]> {
  const locks = await queryRows<{ id: string }>(
    database,
    `select virtualtransaction as id from pg_locks
     where database = (select oid from pg_database where datname = current_database())
       and relation = 'ledger_entries'::regclass and mode = 'RowExclusiveLock'`,
  );
  return locks.map(({ id }) => id);
}

/**
 * Ids are not committed in order. A writer takes its table lock before it draws an id, so once the
 * current writers have ended, no entry can still appear below an id that was already visible.
 */
async function waitForLedgerWriters(database: Database): Promise<'ended' | 'timed_out'> {
  let writers = await listLedgerWriters(database);
  for (let pollCount = 0; writers.length > 0; pollCount += 1) {
    if (pollCount === MAX_WRITER_POLL_COUNT) return 'timed_out';
    await delay(WRITER_POLL_INTERVAL_MS);
    writers = intersection(writers, await listLedgerWriters(database));
  }
  return 'ended';
}

/** The id to sum up to, if a day has closed, many entries wait, or the time zone has changed. */
async function findDueEntryId(
  database: Database,
  bindings: { tableName: string; timeZone: string; now: Date },
): Promise<number | undefined> {
  const [due] = await queryRows<{ id: number }>(
    database,
    `select newest.id from ledger_summaries, (select coalesce(max(id), 0) as id from ledger_entries) newest
     where table_name = :tableName and (
       time_zone <> :timeZone
       or newest.id - last_entry_id >= ${MAX_UNSUMMED_ENTRIES}
       or (select created_at from ledger_entries where id > last_entry_id order by id limit 1)
         < date_trunc('day', cast(:now as timestamptz), time_zone)
     )`,
    bindings,
  );
  return due?.id;
}

/** Adds the next entries to a summary, and returns how many ids it covered. */
export async function updateSummary(
  summary: LedgerSummary,
  { database, config }: { database: Database; config: Config },
  now: Date,
): Promise<number> {
  const { tableName, keyColumns, sumColumns } = summary;
  const { timeZone } = config.network;
  const dueEntryId = await findDueEntryId(database, { tableName, timeZone, now });
  if (dueEntryId === undefined || (await waitForLedgerWriters(database)) === 'timed_out') return 0;

  return database.transaction(async (transaction) => {
    const state = await transaction('ledgerSummaries')
      .where({ tableName })
      .forUpdate()
      .skipLocked()
      .first<{ lastEntryId: number; timeZone: string } | undefined>();
    if (!state) return 0;
    const hasZoneChanged = state.timeZone !== timeZone;
    if (hasZoneChanged) await transaction(tableName).delete();
    const afterId = hasZoneChanged ? 0 : state.lastEntryId;
    const lastEntryId = Math.max(afterId, Math.min(dueEntryId, afterId + MAX_ENTRIES_PER_RUN));

    const additions = sumColumns.map((name) => `${name} = stored.${name} + excluded.${name}`);
    await transaction.raw(
      `insert into ${tableName} as stored
       ${buildSumsSql(summary, 'ledger_entries where id > :afterId and id <= :lastEntryId')}
       on conflict (${keyColumns.join()}) do update set ${additions.join()}`,
      { timeZone, afterId, lastEntryId },
    );
    await transaction('ledgerSummaries').where({ tableName }).update({ lastEntryId, timeZone });
    return lastEntryId - afterId;
  });
}

export function createSummaryAuditCheck(summary: LedgerSummary): AuditCheck {
  const { tableName } = summary;
  const stateSql = `from ledger_summaries where table_name = '${tableName}'`;
  const expectedSql = buildSumsSql(
    summary,
    `ledger_entries where id <= (select last_entry_id ${stateSql})`,
    `(select time_zone ${stateSql})`,
  );
  return {
    name: tableName.replaceAll('_', '-'),
    violation: `A row of ${tableName} differs from the entries that it sums`,
    sql: `select to_json(stored) as stored, to_json(expected) as expected
      from ${tableName} stored full join (${expectedSql}) expected using (${summary.keyColumns.join()})
      where to_jsonb(stored) is distinct from to_jsonb(expected)`,
  };
}
