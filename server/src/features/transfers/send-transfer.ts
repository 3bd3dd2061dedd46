import type { Transaction } from '@fuel-card/domain/transaction';
import { maskName } from '@fuel-card/domain/transfer';
import { authorizeDebit, refuseDebit, type DebitRefusal } from '../../card/debit.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { createTransaction, type TransactionDraft } from '../../card/transactions.ts';
import {
  acceptOperation,
  appendWrites,
  defineOperation,
  refuseOperation,
  type Decision,
  type Operation,
} from '../../operations/operation.ts';
import {
  lockOptionalRow,
  lockOwnedRows,
  lockRow,
  readRow,
  readWithQuery,
} from '../../operations/row-requests.ts';
import type { Database } from '../../platform/database/connection.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { toTransaction } from '../../tables/transactions.ts';
import {
  findCeilingRefusal,
  readBalanceAllowance,
  readTransferAllowance,
  type CeilingServices,
} from '../../wallet/ceilings.ts';
import { settleTransfer } from '../../wallet/settle-transfer.ts';
import type { TransferRequest } from './contract.ts';
import { OWN_NUMBER_REFUSAL, partiesView, type PartyRow } from './parties.ts';
import {
  computePhoneDigest,
  countRecipient,
  quotasTable,
  type QuotaRow,
} from './recipient-quota.ts';

interface Transfer extends TransferRequest {
  cardId: string;
  pinAttempt: PinAttempt;
}

interface TransferRows {
  card: CardRow;
  recipientCard: CardRow | undefined;
  sender: PartyRow;
  quotas: QuotaRow[];
  ceilingRefusal?: DebitRefusal;
}

async function readCeilingRefusal(
  database: Database,
  { cardId, amountUv }: Transfer,
  recipient: PartyRow,
  services: CeilingServices,
): Promise<DebitRefusal | undefined> {
  const dailyAllowance = await readTransferAllowance(database, cardId, services);
  const senderRefusal = findCeilingRefusal(dailyAllowance, amountUv, 'daily_transfer_ceiling');
  if (senderRefusal) return senderRefusal;
  const balanceAllowance = await readBalanceAllowance(database, recipient.id);
  const refusal = findCeilingRefusal(balanceAllowance, amountUv, 'recipient_balance_ceiling');
  // The figures would give away the recipient's balance.
  return refusal && { ...refusal, figures: undefined };
}

function moveFunds(
  { amountUv, note, pinAttempt }: Transfer,
  rows: TransferRows & { recipient: PartyRow; recipientCard: CardRow },
  now: Date,
): Decision<Transaction> {
  const { card, sender, recipientCard, recipient, ceilingRefusal } = rows;
  const draft: TransactionDraft = {
    type: 'transfer_out',
    amountUv: -amountUv,
    spendUv: amountUv,
    counterpartyCardId: recipient.id,
    counterpartyName: maskName(recipient.fullName),
    note: note ?? null,
  };
  const debit = { holderCard: card, payingCard: card, pinAttempt, draft };
  const authorization = authorizeDebit(debit, now);
  if (authorization.outcome === 'refused') return authorization;
  if (ceilingRefusal)
    return appendWrites(refuseDebit(debit, ceilingRefusal, now), authorization.writes);

  const creditDraft: TransactionDraft = {
    type: 'transfer_in',
    amountUv,
    counterpartyCardId: sender.id,
    counterpartyName: maskName(sender.fullName),
    note: note ?? null,
  };
  const { transaction, writes } = settleTransfer(
    { card, transaction: authorization.result },
    { card: recipientCard, transaction: createTransaction(recipientCard, creditDraft, now) },
  );
  return acceptOperation(toTransaction(transaction), [...authorization.writes, ...writes]);
}

/** `recipient` comes from an unlocked look-up of `transfer.phone`. */
export function sendTransfer(
  transfer: Transfer,
  recipient: PartyRow | undefined,
  services: CeilingServices,
): Operation<Transaction> {
  const { cardId, phone } = transfer;
  const phoneDigest = computePhoneDigest(cardId, phone, services.config);
  return defineOperation<TransferRows, Transaction>({
    name: 'send-transfer',
    rows: {
      card: lockRow(cardsTable, cardId),
      recipientCard: lockOptionalRow(cardsTable, recipient?.id),
      sender: readRow(partiesView, cardId),
      quotas: lockOwnedRows(quotasTable.byId, cardId),
      ...(recipient?.hasCeilings && {
        ceilingRefusal: readWithQuery((database) =>
          readCeilingRefusal(database, transfer, recipient, services),
        ),
      }),
    },
    decide(rows, now) {
      const { card, recipientCard, quotas } = rows;
      // The account was deleted meanwhile, and a failed transaction would store the note.
      if (card.status === 'closed') return refuseOperation({ code: 'unauthenticated' });
      if (recipient?.id === cardId) return refuseOperation(OWN_NUMBER_REFUSAL);
      const quotaCheck = countRecipient(cardId, quotas[0], phoneDigest, now);
      if (quotaCheck.outcome === 'refused') return quotaCheck;
      if (!recipient || !recipientCard || recipientCard.status === 'closed') {
        return refuseOperation({ code: 'unknown_recipient' }, quotaCheck.writes);
      }
      const decision = moveFunds(transfer, { ...rows, recipient, recipientCard }, now);
      return appendWrites(decision, quotaCheck.writes);
    },
  });
}
