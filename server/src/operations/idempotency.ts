import type { Refusal } from '@fuel-card/domain/refusal';
import { insertRow } from '../platform/database/row-writes.ts';
import { defineTable } from '../platform/database/table.ts';
import { acceptOperation, appendWrites, refuseOperation, type Decision } from './operation.ts';

export interface IdempotencyKey {
  /** From `getKeyId`. */
  id: string;
  /** A digest of the request, without its PIN. */
  fingerprint: string;
}

export interface StoredOperation {
  id: string;
  fingerprint: string | null;
  outcome: 'done' | 'refused' | 'cancelled';
  /** The result or the refusal. */
  answer: unknown;
  createdAt: Date;
}

export const operationsTable = defineTable<StoredOperation>()({
  name: 'operations',
  columns: {
    id: 'text',
    fingerprint: 'text',
    outcome: 'text',
    answer: 'json',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});

/** A key belongs to its caller: a card, a terminal or a staff member. */
export function getKeyId(callerId: string, key: string): string {
  return `${callerId}:${key}`;
}

export function replayOperation(stored: StoredOperation, key: IdempotencyKey): Decision<unknown> {
  if (stored.outcome === 'cancelled') return refuseOperation({ code: 'operation_cancelled' });
  if (stored.fingerprint !== key.fingerprint) return refuseOperation({ code: 'key_reused' });
  if (stored.outcome === 'refused') return refuseOperation(stored.answer as Refusal);
  return acceptOperation(stored.answer);
}

/** Adds the write that stores the answer with the money. A wrong PIN leaves the key unused. */
export function storeAnswer(
  decision: Decision<unknown>,
  key: IdempotencyKey,
  now: Date,
): Decision<unknown> {
  if (decision.outcome === 'refused' && decision.refusal.code === 'wrong_pin') return decision;
  const answer = decision.outcome === 'done' ? decision.result : decision.refusal;
  return appendWrites(decision, [
    insertRow(operationsTable, { ...key, outcome: decision.outcome, answer, createdAt: now }),
  ]);
}
