import { RefusalError } from '@fuel-card/domain/refusal';
import { calculateReturnableUv } from '@fuel-card/domain/support';
import { createTransaction, type TransactionDraft } from '../../../card/transactions.ts';
import {
  acceptOperation,
  refuseOperation,
  type Decision,
  type Write,
} from '../../../operations/operation.ts';
import { lockRow, type RowRequest } from '../../../operations/row-requests.ts';
import type { RowLoader } from '../../../platform/database/row-loader.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable, getAvailableUv, type CardRow } from '../../../tables/cards.ts';
import { transactionsTable, type TransactionRow } from '../../../tables/transactions.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import { settleTransfer } from '../../../wallet/settle-transfer.ts';

/** The two sides of a succeeded transfer. */
export interface Transfer {
  sent: TransactionRow;
  received: TransactionRow;
}

export interface TransferRows extends Transfer {
  senderCard: CardRow;
  recipientCard: CardRow;
}

/** `transactionId` is the id of either side. Rejects with `not_found`. */
export async function getTransfer(loader: RowLoader, transactionId: string): Promise<Transfer> {
  const side = await getRequestedRow(loader, transactionsTable, transactionId);
  const isTransfer = side.type === 'transfer_out' || side.type === 'transfer_in';
  if (!isTransfer || side.status !== 'succeeded' || !side.externalRef) {
    throw new RefusalError({ code: 'not_found' });
  }
  const otherSide = await loader.getRow(transactionsTable.byId, side.externalRef);
  return side.type === 'transfer_out'
    ? { sent: side, received: otherSide }
    : { sent: otherSide, received: side };
}

export function lockTransfer({ sent, received }: Transfer): {
  [Name in keyof TransferRows]: RowRequest<TransferRows[Name]>;
} {
  return {
    senderCard: lockRow(cardsTable, sent.cardId),
    recipientCard: lockRow(cardsTable, received.cardId),
    sent: lockRow(transactionsTable, sent.id),
    received: lockRow(transactionsTable, received.id),
  };
}

function linkToOriginal({
  id,
  counterpartyCardId,
  counterpartyName,
}: TransactionRow): Partial<TransactionDraft> {
  return { reversesTransactionId: id, counterpartyCardId, counterpartyName };
}

/** The recipient's debit for all that can go back now. It is not spend, so no budget refuses it. */
export function draftReturn({
  senderCard,
  recipientCard,
  received,
}: TransferRows): Decision<TransactionDraft> {
  if (received.reversedUv === received.amountUv)
    return refuseOperation({ code: 'conflict', reason: 'already_returned' });
  if (senderCard.status === 'closed')
    return refuseOperation({ code: 'conflict', reason: 'sender_closed' });
  const amountUv = calculateReturnableUv(received, getAvailableUv(recipientCard));
  if (amountUv === 0)
    return refuseOperation({ code: 'insufficient_balance', reason: 'nothing_available' });
  return acceptOperation({
    ...linkToOriginal(received),
    type: 'transfer_return_out',
    amountUv: -amountUv,
  });
}

/** Credits the sender, and takes the amount off their spend in the transfer's own month. */
export function settleReturn(
  { senderCard, recipientCard, sent, received }: TransferRows,
  debit: TransactionRow,
  now: Date,
): { transaction: TransactionRow; writes: Write[] } {
  const amountUv = -debit.amountUv;
  const credit = createTransaction(
    senderCard,
    {
      ...linkToOriginal(sent),
      type: 'transfer_return_in',
      amountUv,
      spendUv: -amountUv,
      spendMonth: sent.spendMonth,
    },
    now,
  );
  const { transaction, writes } = settleTransfer(
    { card: recipientCard, transaction: debit },
    { card: senderCard, transaction: credit },
    sent.id,
  );
  const originalWrites = [sent, received].map(({ id, reversedUv }) =>
    updateRow(transactionsTable, id, { reversedUv: reversedUv + amountUv }),
  );
  return { transaction, writes: [...writes, ...originalWrites] };
}
