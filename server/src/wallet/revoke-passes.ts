import { extendOperation } from '../operations/extend-operation.ts';
import { appendWrites, type Operation } from '../operations/operation.ts';
import { updateRow } from '../platform/database/row-writes.ts';
import { passesTable } from '../tables/passes.ts';
import { closePass, lockPassRows } from './pass-writes.ts';

/**
 * Extends `operation` so that its success also cancels the card's unclaimed passes. A claimed pass
 * can still be charged, and is cancelled if its claim is voided.
 */
export function revokePasses<Result>(
  operation: Operation<Result>,
  cardId: string,
): Operation<Result> {
  return extendOperation(operation, {
    rows: lockPassRows(cardId),
    decide(rows, decideOperation, now) {
      const decision = decideOperation();
      if (decision.outcome === 'refused') return decision;
      const writes = rows.activePasses.flatMap((pass) =>
        pass.status === 'claimed'
          ? [updateRow(passesTable, pass.id, { isRevoked: true })]
          : closePass(rows, pass, 'cancelled', now),
      );
      return appendWrites(decision, writes);
    },
  });
}
