import { revokeSessions } from '../../access/holder-sessions.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import { acceptOperation, type Operation } from '../../operations/operation.ts';
import { writeWithQuery } from '../../platform/database/row-writes.ts';
import { revokePasses } from '../../wallet/revoke-passes.ts';

/**
 * Extends a freeze or a PIN reset, which locks the card, to end its sessions and its fuel passes.
 * `newSessionId` is a session that `operation` itself creates.
 */
export function revokeAccess<Result>(
  operation: Operation<Result>,
  cardId: string,
  newSessionId: string | null = null,
): Operation<Result> {
  return extendOperation(revokePasses(operation, cardId), {
    rows: {},
    decide(_, decideOperation, now) {
      const decision = decideOperation();
      if (decision.outcome === 'refused') return decision;
      return acceptOperation(decision.result, [
        ...decision.writes,
        writeWithQuery((database) =>
          revokeSessions(database, cardId, now).whereNot({ id: newSessionId }),
        ),
      ]);
    },
  });
}
