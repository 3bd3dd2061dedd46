import type { Services } from '../../services.ts';
import type { OperatorRow } from '../../tables/operators.ts';
import type { Operator } from './contract.ts';

const MAX_OPERATOR_COUNT = 100;

export async function listOperators({ database, mobileMoney }: Services): Promise<Operator[]> {
  const rows = await database<OperatorRow>('mobileMoneyOperators')
    .where({ active: true })
    .orderBy('name')
    .limit(MAX_OPERATOR_COUNT);
  return rows.map((row) => {
    const { id, name, logoUrl, ratePercent, minAmount, maxAmount } = row;
    const { amountStep, requiresOtp, otpUssdCode } = mobileMoney.capabilities(row);
    return {
      id,
      name,
      logoUrl: logoUrl ?? undefined,
      ratePercent,
      minAmount,
      maxAmount,
      amountStep,
      requiresOtp,
      otpUssdCode,
    };
  });
}
