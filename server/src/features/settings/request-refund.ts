import type { Transaction } from '@fuel-card/domain/transaction';
import { authorizeDebit } from '../../card/debit.ts';
import type { PinAttempt } from '../../card/pin.ts';
import type { TransactionDraft } from '../../card/transactions.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow } from '../../operations/row-requests.ts';
import { cardsTable, getAvailableUv, type CardRow } from '../../tables/cards.ts';
import { toTransaction } from '../../tables/transactions.ts';
import { usersTable } from '../../tables/users.ts';
import { openRefund } from '../../wallet/open-refund.ts';

/** Moves the whole available balance to refunds owed, payable only to the holder's own number. */
export function requestRefund(
  { id, userId }: Pick<CardRow, 'id' | 'userId'>,
  displayedAmountUv: number,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation({
    name: 'request-refund',
    rows: { card: lockRow(cardsTable, id), user: readRow(usersTable, userId) },
    decide({ card, user }, now) {
      if (!user.phone) return refuseOperation({ code: 'conflict', reason: 'phone_missing' });
      const amountUv = getAvailableUv(card);
      if (amountUv !== displayedAmountUv) {
        return refuseOperation({ code: 'figures_changed', figures: { amountUv } });
      }

      const draft: TransactionDraft = { type: 'refund', amountUv: -amountUv };
      const debit = { holderCard: card, payingCard: card, pinAttempt, draft };
      const authorization = authorizeDebit(debit, now);
      if (authorization.outcome === 'refused') return authorization;
      return acceptOperation(toTransaction(authorization.result), [
        ...authorization.writes,
        ...openRefund(card, authorization.result, user.phone),
      ]);
    },
  });
}
