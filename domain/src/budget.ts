export const BUDGET_MODES = ['warn', 'block'] as const;

export type BudgetMode = (typeof BUDGET_MODES)[number];

export interface Budget {
  monthlyLimitUv: number | null;
  perTxLimitUv: number | null;
  mode: BudgetMode;
}

export type BudgetLimit = 'per_transaction' | 'monthly';

export const BUDGET_ALERT_PERCENT = 80;

/** The first limit that a debit of `amountUv` would exceed. Reaching a limit exactly is allowed. */
export function findExceededLimit(
  budget: Budget,
  monthSpendUv: number,
  amountUv: number,
): BudgetLimit | undefined {
  const { perTxLimitUv, monthlyLimitUv } = budget;
  if (perTxLimitUv !== null && amountUv > perTxLimitUv) return 'per_transaction';
  if (monthlyLimitUv !== null && monthSpendUv + amountUv > monthlyLimitUv) return 'monthly';
  return undefined;
}

export function hasReachedAlertThreshold(
  { monthlyLimitUv }: Budget,
  monthSpendUv: number,
): boolean {
  return monthlyLimitUv !== null && monthSpendUv * 100 >= monthlyLimitUv * BUDGET_ALERT_PERCENT;
}
