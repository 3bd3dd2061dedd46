import Big from 'big.js';

export interface TopUpQuote {
  /** What the operator collects. */
  amount: number;
  feeUv: number;
  netUv: number;
}

/** The fee rounds up to a whole UV. */
export function quoteTopUp(amount: number, ratePercent: string): TopUpQuote {
  const feeUv = new Big(amount).times(ratePercent).div(100).round(0, Big.roundUp).toNumber();
  return { amount, feeUv, netUv: amount - feeUv };
}

/** The smallest top-up that credits `netUv`. */
export function quoteTopUpForNet(netUv: number, ratePercent: string): TopUpQuote {
  const netPercent = new Big(100).minus(ratePercent);
  const amount = new Big(netUv).times(100).div(netPercent).round(0, Big.roundUp).toNumber();
  return quoteTopUp(amount, ratePercent);
}

export interface TopUpLimits {
  minAmount: number;
  maxAmount: number;
  /** The operator collects only multiples of this. */
  amountStep: number;
}

export type TopUpAmountProblem = 'below_minimum' | 'above_maximum' | 'not_a_multiple';

export function findTopUpAmountProblem(
  amount: number,
  limits: TopUpLimits,
): TopUpAmountProblem | undefined {
  if (amount < limits.minAmount) return 'below_minimum';
  if (amount > limits.maxAmount) return 'above_maximum';
  if (amount % limits.amountStep !== 0) return 'not_a_multiple';
  return undefined;
}
