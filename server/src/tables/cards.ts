import type { BudgetMode } from '@fuel-card/domain/budget';
import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import { updateRow, type RowWrite } from '../platform/database/row-writes.ts';
import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface CardRow {
  id: string;
  userId: string;
  /** A PIN lockout is not a status: it is `blockedUntil`, and ends by itself. */
  status: 'active' | 'frozen' | 'closed';
  balanceUv: number;
  heldUv: number;
  pointsBalance: number;
  pinHash: string | null;
  failedPinCount: number;
  blockedUntil: Date | null;
  /** Wrong PINs in a row from sessions that have proved the PIN. A lockout does not reset it. */
  wrongPinStreak: number;
  /** Wrong PINs from sessions that never proved it. The holder's own payments do not reset it. */
  failedSignInCount: number;
  /** After a PIN reset, money leaves only at a pump until this instant. */
  pumpOnlyUntil: Date | null;
  language: Language;
  timeZone: string;
  /** The latest month stamp. `monthSpendUv` belongs to it. */
  month: Month;
  monthSpendUv: number;
  monthlyLimitUv: number | null;
  perTxLimitUv: number | null;
  budgetMode: BudgetMode;
  /** The last month whose budget alert was sent. */
  budgetAlertMonth: Month | null;
}

export const cardsTable = defineTable<CardRow>()({
  name: 'cards',
  columns: {
    id: 'uuid',
    userId: 'uuid',
    status: 'text',
    balanceUv: 'bigint',
    heldUv: 'bigint',
    pointsBalance: 'bigint',
    pinHash: 'text',
    failedPinCount: 'integer',
    blockedUntil: 'timestamptz',
    wrongPinStreak: 'integer',
    failedSignInCount: 'integer',
    pumpOnlyUntil: 'timestamptz',
    language: 'text',
    timeZone: 'text',
    month: 'text',
    monthSpendUv: 'bigint',
    monthlyLimitUv: 'bigint',
    perTxLimitUv: 'bigint',
    budgetMode: 'text',
    budgetAlertMonth: 'text',
  },
  mutableFields: [
    'status',
    'balanceUv',
    'heldUv',
    'pointsBalance',
    'pinHash',
    'failedPinCount',
    'blockedUntil',
    'wrongPinStreak',
    'failedSignInCount',
    'pumpOnlyUntil',
    'language',
    'timeZone',
    'month',
    'monthSpendUv',
    'monthlyLimitUv',
    'perTxLimitUv',
    'budgetMode',
    'budgetAlertMonth',
  ],
});

export const cardByUserId = defineSelector(cardsTable, 'userId');

/** Balances are left out: only the ledger writes them. */
type CardChanges = Partial<
  Omit<CardRow, 'id' | 'userId' | 'balanceUv' | 'heldUv' | 'pointsBalance'>
>;

export function updateCard(
  cardId: string,
  changes: CardChanges | ((card: CardRow) => CardChanges),
): RowWrite {
  return updateRow(cardsTable, cardId, changes);
}

export function getAvailableUv(card: CardRow): number {
  return card.balanceUv - card.heldUv;
}
