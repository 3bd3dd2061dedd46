import { quoteTopUp, quoteTopUpForNet, type TopUpQuote } from '@fuel-card/domain/fees';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import { parseAmount, type AmountProblem } from '@fuel-card/domain/typed-numbers';
import type { Operator } from '@fuel-card/server/features/top-ups/contract';

export const AMOUNT_BASES = ['gross', 'net'] as const;

/** Whether the typed amount is what the holder pays, or what should arrive on the card. */
export type AmountBasis = (typeof AMOUNT_BASES)[number];

/** For a `net` amount, quotes the smallest top-up that the operator collects and that covers it. */
export function quoteTypedAmount(
  text: string,
  basis: AmountBasis,
  { ratePercent, minAmount, amountStep }: Operator,
): ParseResult<TopUpQuote, AmountProblem> {
  const typedAmount = parseAmount(text);
  if (!typedAmount.isValid) return typedAmount;
  if (basis === 'gross')
    return { isValid: true, value: quoteTopUp(typedAmount.value, ratePercent) };
  const { amount } = quoteTopUpForNet(typedAmount.value, ratePercent);
  const collectableAmount = Math.ceil(Math.max(amount, minAmount) / amountStep) * amountStep;
  return { isValid: true, value: quoteTopUp(collectableAmount, ratePercent) };
}
