import {
  calculatePointsEarned,
  calculatePointsValueUv,
  type PointsRule,
} from '@fuel-card/domain/points';
import { getCardAccount, LOYALTY_ACCOUNT, type Account } from '../ledger/accounts.ts';
import { postToLedger } from '../ledger/ledger.ts';
import type { Write } from '../operations/operation.ts';
import { updateRow } from '../platform/database/row-writes.ts';
import type { CardRow } from '../tables/cards.ts';
import { transactionsTable, type TransactionRow } from '../tables/transactions.ts';
import { createTransaction, recordTransaction, type TransactionDraft } from './transactions.ts';

/** Adds the points that a fuel or shop sale earns, with the rule that a refund will need. */
export function addEarnedPoints(draft: TransactionDraft, rule: PointsRule): TransactionDraft {
  const { pointsPerUvSpent, uvPerPoint } = rule;
  const pointsEarned = calculatePointsEarned(-draft.amountUv, pointsPerUvSpent);
  return { ...draft, pointsEarned, pointsPerUvSpent, uvPerPoint };
}

interface SaleRefund {
  type: 'fuel_correction' | 'purchase_refund';
  /** The part of the sale to undo. */
  refundUv: number;
  /** The account that the sale paid. */
  payee: Account;
  details?: Partial<Pick<TransactionRow, 'litres' | 'note' | 'externalRef'>>;
}

/**
 * Undoes part of a locked sale, and takes back the points that this part earned. Points that the
 * card no longer has are deducted from the refund, at the sale's own rule.
 */
export function refundSale(
  card: CardRow,
  sale: TransactionRow,
  { type, refundUv, payee, details }: SaleRefund,
  now: Date,
): { transaction: TransactionRow; writes: Write[] } {
  const chargedUv = -sale.amountUv - sale.reversedUv;
  const pointsPerUvSpent = sale.pointsPerUvSpent ?? '0';
  const pointsOwed =
    calculatePointsEarned(chargedUv, pointsPerUvSpent) -
    calculatePointsEarned(chargedUv - refundUv, pointsPerUvSpent);
  const pointsTaken = Math.min(pointsOwed, card.pointsBalance);
  const missingPointsUv = calculatePointsValueUv(pointsOwed - pointsTaken, sale.uvPerPoint ?? '0');
  const pointsDeductionUv = Math.min(missingPointsUv, refundUv);

  const draft: TransactionDraft = {
    type,
    amountUv: refundUv - pointsDeductionUv,
    spendUv: -refundUv,
    spendMonth: sale.spendMonth,
    pointsEarned: -pointsTaken,
    pointsDeductionUv: pointsDeductionUv > 0 ? pointsDeductionUv : null,
    reversesTransactionId: sale.id,
    counterpartyName: sale.counterpartyName,
    stationId: sale.stationId,
    fuelType: sale.fuelType,
    unitPriceUv: sale.unitPriceUv,
    ...details,
  };
  const transaction = createTransaction(card, draft, now);
  const cardAccount = getCardAccount(card.id);
  const writes = [
    postToLedger({
      id: transaction.id,
      reversesPostingId: sale.id,
      movements: [
        { unit: 'uv', amount: transaction.amountUv, from: payee, to: cardAccount },
        { unit: 'uv', amount: pointsDeductionUv, from: payee, to: LOYALTY_ACCOUNT },
        { unit: 'points', amount: pointsTaken, from: cardAccount, to: LOYALTY_ACCOUNT },
      ],
    }),
    updateRow(transactionsTable, sale.id, { reversedUv: sale.reversedUv + refundUv }),
    ...recordTransaction(card, transaction),
  ];
  return { transaction, writes };
}
