import { finalizeTransaction } from '../../card/transactions.ts';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { selectDueRows, type ProcessRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import { topUpsTable, type TopUpRow } from '../../tables/top-ups.ts';
import { transactionsTable } from '../../tables/transactions.ts';

function timeOutTopUp({ id, cardId }: TopUpRow): Operation<undefined> {
  return defineOperation({
    name: 'time-out-top-up',
    rows: {
      card: lockRow(cardsTable, cardId),
      topUp: lockRow(topUpsTable, id),
      transaction: lockRow(transactionsTable, id),
    },
    decide({ card, topUp, transaction }, now) {
      if (topUp.status !== 'pending') return acceptOperation(undefined);
      return acceptOperation(undefined, [
        updateRow(topUpsTable, id, { status: 'timed_out' }),
        ...finalizeTransaction(card, transaction, { failureReason: 'timed_out' }, now),
        wakeWaiters(id),
      ]);
    },
  });
}

export function timeOutDueTopUps(
  { database, runner }: Services,
  now: Date,
  processRows: ProcessRows,
): Promise<number> {
  const dueTopUps = selectDueRows<TopUpRow>(database, 'topUps', 'expiresAt', now);
  return processRows(dueTopUps.where({ status: 'pending' }), (topUp) =>
    runner.run(timeOutTopUp(topUp)),
  );
}
