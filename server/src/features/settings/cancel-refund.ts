import type { Transaction } from '@fuel-card/domain/transaction';
import { createTransaction, recordTransaction } from '../../card/transactions.ts';
import { getCardAccount, REFUNDS_OWED_ACCOUNT } from '../../ledger/accounts.ts';
import { postToLedger } from '../../ledger/ledger.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { cardsTable } from '../../tables/cards.ts';
import { refundsTable } from '../../tables/refunds.ts';
import { toTransaction, transactionsTable } from '../../tables/transactions.ts';

export function cancelRefund(refundId: string, cardId: string): Operation<Transaction> {
  return defineOperation({
    name: 'cancel-refund',
    rows: {
      card: lockRow(cardsTable, cardId),
      refund: lockRow(refundsTable, refundId),
      debit: lockRow(transactionsTable, refundId),
    },
    decide({ card, refund }, now) {
      if (refund.cardId !== cardId) return refuseOperation({ code: 'not_found' });
      // The account was deleted meanwhile, and money returned to its card would be stranded.
      if (card.status === 'closed') return refuseOperation({ code: 'unauthenticated' });
      if (refund.status !== 'pending') {
        return refuseOperation({ code: 'conflict', reason: `refund_${refund.status}` });
      }

      const { amountUv } = refund;
      const transaction = createTransaction(
        card,
        { type: 'refund_cancellation', amountUv, reversesTransactionId: refundId },
        now,
      );
      return acceptOperation(toTransaction(transaction), [
        postToLedger({
          id: transaction.id,
          reversesPostingId: refundId,
          movements: [
            {
              unit: 'uv',
              amount: amountUv,
              from: REFUNDS_OWED_ACCOUNT,
              to: getCardAccount(cardId),
            },
          ],
        }),
        updateRow(refundsTable, refundId, { status: 'cancelled', closedAt: now }),
        updateRow(transactionsTable, refundId, { reversedUv: amountUv }),
        ...recordTransaction(card, transaction),
      ]);
    },
  });
}
