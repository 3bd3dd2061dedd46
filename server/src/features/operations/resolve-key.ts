import type { Refusal } from '@fuel-card/domain/refusal';
import { isTransaction } from '@fuel-card/domain/transaction';
import { operationsTable, type StoredOperation } from '../../operations/idempotency.ts';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockOptionalRow } from '../../operations/row-requests.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import type { Resolution } from './contract.ts';

function toResolution({ outcome, answer }: StoredOperation): Resolution {
  if (outcome === 'cancelled') return { outcome };
  if (outcome === 'done') {
    return { outcome, result: answer, transaction: isTransaction(answer) ? answer : undefined };
  }
  const refusal = answer as Refusal;
  return { outcome, refusal, transaction: refusal.transaction };
}

/**
 * Returns the key's outcome, or cancels the key. A cancellation and the operation itself insert the
 * same primary key, so exactly one of them commits, and the runner reruns the other.
 */
export function resolveKey(keyId: string): Operation<Resolution> {
  return defineOperation({
    name: 'resolve-key',
    rows: { stored: lockOptionalRow(operationsTable, keyId) },
    decide({ stored }, now) {
      if (stored) return acceptOperation(toResolution(stored));
      const cancellation: StoredOperation = {
        id: keyId,
        fingerprint: null,
        outcome: 'cancelled',
        answer: null,
        createdAt: now,
      };
      return acceptOperation(toResolution(cancellation), [
        insertRow(operationsTable, cancellation),
      ]);
    },
  });
}
