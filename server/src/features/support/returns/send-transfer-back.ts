import type { Transaction } from '@fuel-card/domain/transaction';
import { authorizeDebit } from '../../../card/debit.ts';
import type { PinAttempt } from '../../../card/pin.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { toTransaction } from '../../../tables/transactions.ts';
import {
  draftReturn,
  lockTransfer,
  settleReturn,
  type Transfer,
  type TransferRows,
} from './transfer-return.ts';

export function sendTransferBack(
  transfer: Transfer,
  displayedAmountUv: number,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation<TransferRows, Transaction>({
    name: 'send-transfer-back',
    rows: lockTransfer(transfer),
    decide(rows, now) {
      const drafting = draftReturn(rows);
      if (drafting.outcome === 'refused') return drafting;
      const draft = drafting.result;
      const amountUv = -draft.amountUv;
      if (amountUv !== displayedAmountUv)
        return refuseOperation({ code: 'figures_changed', figures: { amountUv } });

      const card = rows.recipientCard;
      const authorization = authorizeDebit(
        { holderCard: card, payingCard: card, pinAttempt, draft },
        now,
      );
      if (authorization.outcome === 'refused') return authorization;
      const { transaction, writes } = settleReturn(rows, authorization.result, now);
      return acceptOperation(toTransaction(transaction), [...authorization.writes, ...writes]);
    },
  });
}
