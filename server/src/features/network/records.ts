import { randomUUID } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Knex } from 'knex';
import pg from 'pg';
import { describeChanges, insertStaffLog, type StaffAction } from '../../access/staff-log.ts';
import { readItem } from '../../http/read-page.ts';
import { createFieldError } from '../../http/validate.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';

export interface EditableRecord {
  id: string;
  name?: string;
}

/** A table that staff edit through a form. */
export interface RecordType<Item extends EditableRecord> {
  tableName: string;
  /** Starts the names of its log actions: `station` gives `station_updated`. */
  logPrefix: string;
  select: (database: Database) => Knex.QueryBuilder;
  /** For fields that are not stored as they are. */
  toColumns?: (fields: Omit<Item, 'id'>) => object;
}

interface RecordCreation<Item> {
  staffId: string;
  id?: string;
  fields: Omit<Item, 'id'>;
}

/** The rules across fields or rows are the database's, so that they also bind an edit in SQL. */
const FIELD_PROBLEMS_BY_CONSTRAINT: Record<string, [field: string, problem: string]> = {
  station_codes_are_unique: ['code', 'already_used'],
  amounts_are_ordered: ['maxAmount', 'below_minimum'],
  minimum_covers_its_fee: ['minAmount', 'consumed_by_fee'],
  points_are_worth_less_than_the_spend: ['uvPerPoint', 'worth_the_whole_spend'],
};

function rethrowAsFieldError(error: unknown): never {
  const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
  const fieldProblem = FIELD_PROBLEMS_BY_CONSTRAINT[constraint ?? ''];
  throw fieldProblem ? createFieldError(...fieldProblem) : error;
}

export function describeAction(
  staffId: string,
  action: string,
  { id, name }: EditableRecord,
  details?: object,
): StaffAction {
  return { staffId, action, subjectId: id, subjectName: name, details };
}

export function readRecord<Item extends EditableRecord>(
  type: RecordType<Item>,
  id: string,
  database: Database,
): Promise<Item> {
  return readItem<Item>(database, type.select(database), id);
}

/** Answers a repeated creation with its record, and refuses one whose `fields` differ. */
function replayCreation<Item extends EditableRecord>(record: Item, fields: object): Item {
  const hasChanges = Object.keys(describeChanges<object>(record, fields)).length > 0;
  if (hasChanges) throw new RefusalError({ code: 'conflict', reason: 'already_created' });
  return record;
}

/** A caller that chooses `id` can repeat the request after a lost reply. */
export function createRecord<Item extends EditableRecord>(
  type: RecordType<Item>,
  { staffId, id = randomUUID(), fields }: RecordCreation<Item>,
  { database, clock }: Services,
): Promise<Item> {
  async function insertAndLog(transaction: Database): Promise<Item> {
    const insertedRows = await transaction(type.tableName)
      .insert({ ...(type.toColumns?.(fields) ?? fields), id }, ['id'])
      .onConflict('id')
      .ignore();
    const record = await readRecord(type, id, transaction);
    if (insertedRows.length === 0) return replayCreation(record, fields);

    const action = describeAction(staffId, `${type.logPrefix}_created`, record, fields);
    await insertStaffLog(transaction, action, clock.now());
    return record;
  }
  return database.transaction(insertAndLog).catch(rethrowAsFieldError);
}

export function updateRecord<Item extends EditableRecord>(
  type: RecordType<Item>,
  { staffId, id, changes }: { staffId: string; id: string; changes: Partial<NoInfer<Item>> },
  { database, clock }: Services,
): Promise<Item> {
  async function updateAndLog(transaction: Database): Promise<Item> {
    const [record] = (await type.select(transaction).where({ id }).forNoKeyUpdate()) as Item[];
    if (!record) throw new RefusalError({ code: 'not_found' });
    const details = describeChanges(record, changes);
    if (Object.keys(details).length === 0) return record;

    const updatedRecord = { ...record, ...changes };
    await transaction(type.tableName)
      .where({ id })
      .update(type.toColumns?.(updatedRecord) ?? changes);
    const action = describeAction(staffId, `${type.logPrefix}_updated`, updatedRecord, details);
    await insertStaffLog(transaction, action, clock.now());
    return updatedRecord;
  }
  return database.transaction(updateAndLog).catch(rethrowAsFieldError);
}
