import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Transaction } from '@fuel-card/domain/transaction';
import { useLanguage } from '../platform/i18n.ts';
import { useFormatters } from '../platform/use-formatters.ts';
import type { Detail } from '../ui/detail-rows.tsx';
import { TYPE_APPEARANCES } from './transaction-appearance.ts';
import { useTransactionStrings } from './transaction-strings.ts';

function formatIfPositive(
  value: number | undefined,
  format: (value: number) => string,
): string | undefined {
  return value !== undefined && value > 0 ? format(value) : undefined;
}

/** The lines of a transaction's receipt, leaving out those that do not apply to it. */
export function useReceiptDetails(transaction: Transaction): Detail[] {
  const t = useTransactionStrings();
  const language = useLanguage();
  const { formatUv, formatNumber, formatLitres, formatDate } = useFormatters();
  const { type, amountUv, feeUv, fuelType, litres, balanceAfterUv } = transaction;
  const hasSucceeded = transaction.status === 'succeeded';

  const subjectDetails: Detail[] = [
    { label: t(TYPE_APPEARANCES[type].counterpartyLabel), value: transaction.counterpartyName },
    { label: t('driver'), value: transaction.driverName },
    { label: t('paidBy'), value: transaction.isPaidByCompany && t('companyCard') },
    { label: t('fuel'), value: fuelType && FUEL_NAMES[language][fuelType] },
    { label: t('quantity'), value: litres && formatLitres(litres) },
    { label: t('unitPrice'), value: formatIfPositive(transaction.unitPriceUv, formatUv) },
    {
      label: t(hasSucceeded ? 'amountPaid' : 'amountRequested'),
      value: type === 'topup' ? formatUv(amountUv + feeUv) : undefined,
    },
    { label: t('note'), value: transaction.note },
  ];
  const effectDetails: Detail[] = [
    { label: t('fee'), value: formatIfPositive(feeUv, formatUv) },
    { label: t('pointsEarned'), value: formatIfPositive(transaction.pointsEarned, formatNumber) },
    {
      label: t('pointsTakenBack'),
      value: formatIfPositive(-transaction.pointsEarned, formatNumber),
    },
    {
      label: t('pointsConverted'),
      value: formatIfPositive(transaction.pointsConverted, formatNumber),
    },
    {
      label: t('pointsDeduction'),
      value: formatIfPositive(transaction.pointsDeductionUv, formatUv),
    },
    { label: t('reversed'), value: formatIfPositive(transaction.reversedUv, formatUv) },
    {
      label: t('newBalance'),
      value: balanceAfterUv === undefined ? undefined : formatUv(balanceAfterUv),
    },
  ];
  return [
    ...subjectDetails,
    ...(hasSucceeded ? effectDetails : []),
    { label: t('date'), value: formatDate(transaction.createdAt, 'dateAndTime') },
    // A transfer's `externalRef` is the internal id of its other side.
    {
      label: t('externalReference'),
      value: type === 'topup' ? transaction.externalRef : undefined,
    },
    { label: t('receiptNumber'), value: transaction.receiptNumber },
  ].filter(({ value }) => value);
}
