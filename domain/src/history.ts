import type { TransactionType } from './transaction.ts';

/** The history's filters. Each holds a type of transaction and the types that undo it. */
export const TYPES_BY_CATEGORY = {
  fuel: ['fuel', 'fuel_correction'],
  top_ups: ['topup'],
  transfers: ['transfer_out', 'transfer_in', 'transfer_return_out', 'transfer_return_in'],
  shop: ['purchase', 'purchase_refund'],
  points: ['points_conversion'],
  other: ['refund', 'refund_cancellation', 'adjustment'],
} satisfies Record<string, TransactionType[]>;

export type HistoryCategory = keyof typeof TYPES_BY_CATEGORY;

/** How many transactions Home lists. */
export const RECENT_TRANSACTION_COUNT = 5;

export const STATEMENT_FORMATS = ['pdf', 'csv'] as const;

export type StatementFormat = (typeof STATEMENT_FORMATS)[number];
