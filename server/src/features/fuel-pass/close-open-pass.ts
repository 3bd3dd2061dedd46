import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { selectDueRows, type ProcessRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';
import type { PassRow } from '../../tables/passes.ts';
import { closePass, findActivePass, lockPassRows } from '../../wallet/pass-writes.ts';

/** Ends an open pass with no charge. In any other status, leaves it unchanged. */
export function closeOpenPass(
  ids: Pick<PassRow, 'id' | 'cardId'>,
  status: 'cancelled' | 'expired',
): Operation<undefined> {
  return defineOperation({
    name: 'close-open-pass',
    rows: lockPassRows(ids.cardId),
    decide(rows, now) {
      const pass = findActivePass(rows, ids.id);
      const writes = pass?.status === 'open' ? closePass(rows, pass, status, now) : [];
      return acceptOperation(undefined, writes);
    },
  });
}

export function expireDuePasses(
  { database, runner }: Services,
  now: Date,
  processRows: ProcessRows,
): Promise<number> {
  const duePasses = selectDueRows<PassRow>(database, 'passes', 'expiresAt', now);
  return processRows(duePasses.where({ status: 'open' }), (pass) =>
    runner.run(closeOpenPass(pass, 'expired')),
  );
}
