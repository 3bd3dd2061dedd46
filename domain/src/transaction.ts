import type { FuelType } from './fuel.ts';
import type { Localized } from './language.ts';
import type { Month } from './month.ts';

export const TRANSACTION_TYPES = [
  'topup',
  'fuel',
  'transfer_out',
  'transfer_in',
  'purchase',
  'points_conversion',
  'fuel_correction',
  'purchase_refund',
  'transfer_return_out',
  'transfer_return_in',
  'refund',
  'refund_cancellation',
  'adjustment',
] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_TYPE_NAMES: Localized<Record<TransactionType, string>> = {
  fr: {
    topup: 'Recharge',
    fuel: 'Carburant',
    transfer_out: 'Transfert envoyé',
    transfer_in: 'Transfert reçu',
    purchase: 'Achat en boutique',
    points_conversion: 'Conversion de points',
    fuel_correction: 'Vente corrigée',
    purchase_refund: 'Commande remboursée',
    transfer_return_out: 'Transfert renvoyé',
    transfer_return_in: 'Transfert récupéré',
    refund: 'Demande de remboursement',
    refund_cancellation: 'Remboursement annulé',
    adjustment: 'Régularisation',
  },
  en: {
    topup: 'Top-up',
    fuel: 'Fuel',
    transfer_out: 'Transfer sent',
    transfer_in: 'Transfer received',
    purchase: 'Shop purchase',
    points_conversion: 'Points conversion',
    fuel_correction: 'Sale corrected',
    purchase_refund: 'Order refunded',
    transfer_return_out: 'Transfer sent back',
    transfer_return_in: 'Transfer returned',
    refund: 'Refund request',
    refund_cancellation: 'Refund cancelled',
    adjustment: 'Adjustment',
  },
};

export type TransactionStatus = 'pending' | 'succeeded' | 'failed' | 'expired';

export type FailureReason =
  | 'card_blocked'
  | 'insufficient_balance'
  | 'over_budget'
  | 'limit_reached'
  | 'operator_refused'
  | 'operator_failed'
  | 'timed_out'
  | 'not_confirmed';

export const FAILURE_REASON_TEXTS: Localized<Record<FailureReason, string>> = {
  fr: {
    card_blocked: 'Carte bloquée',
    insufficient_balance: 'Solde insuffisant',
    over_budget: 'Budget dépassé',
    limit_reached: 'Plafond atteint',
    operator_refused: 'L’opérateur a refusé la demande',
    operator_failed: 'Le paiement Mobile Money n’a pas abouti',
    timed_out: 'L’opérateur n’a pas répondu à temps',
    not_confirmed: 'Paiement non confirmé à temps',
  },
  en: {
    card_blocked: 'Card blocked',
    insufficient_balance: 'Insufficient balance',
    over_budget: 'This would go over budget',
    limit_reached: 'Limit reached',
    operator_refused: 'The operator refused the request',
    operator_failed: 'The Mobile Money payment did not go through',
    timed_out: 'The operator did not answer in time',
    not_confirmed: 'Payment not confirmed in time',
  },
};

/** The holder's view of a movement of money. Only a `succeeded` one changed the balance. */
export interface Transaction {
  id: string;
  cardId: string;
  receiptNumber: string;
  type: TransactionType;
  status: TransactionStatus;
  /** The signed effect on the balance: the net, for a top-up. */
  amountUv: number;
  feeUv: number;
  /** Negative when a refund takes points back. */
  pointsEarned: number;
  /** Whether the debit exceeded a budget in `warn` mode. */
  isOverBudget: boolean;
  month: Month;
  createdAt: string;
  balanceAfterUv?: number;
  failureReason?: FailureReason;
  /** The station, the operator, or the other holder's masked name. */
  counterpartyName?: string;
  counterpartyCardId?: string;
  stationId?: string;
  litres?: string;
  fuelType?: FuelType;
  unitPriceUv?: number;
  operatorId?: string;
  externalRef?: string;
  note?: string;
  pointsConverted?: number;
  /** The value of already converted points, deducted from a refund. */
  pointsDeductionUv?: number;
  /** The transaction that this one undoes, in whole or in part. */
  reversesTransactionId?: string;
  /** How much of this transaction later ones have undone. */
  reversedUv?: number;
  /** On an owner's card: the driver who made the sale. */
  driverName?: string;
  /** On a driver's receipt: the sale is in the company's history, and changed nothing on `cardId`. */
  isPaidByCompany?: true;
}

/** The last 12 hexadecimal digits of the id, which are random in UUID versions 4 and 7. */
export function getReceiptNumber(transactionId: string): string {
  const digits = transactionId.slice(-12).toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4, 8)}-${digits.slice(8)}`;
}

export function isTransaction(value: unknown): value is Transaction {
  return (
    typeof value === 'object' && value !== null && 'receiptNumber' in value && 'cardId' in value
  );
}
