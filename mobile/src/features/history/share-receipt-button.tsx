import {
  FAILURE_REASON_TEXTS,
  TRANSACTION_TYPE_NAMES,
  type Transaction,
} from '@fuel-card/domain/transaction';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { useDevice } from '../../platform/services.tsx';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { useReceiptDetails } from '../../wallet/receipt-details.ts';
import { useTransactionStrings } from '../../wallet/transaction-strings.ts';
import { useStrings } from './strings.ts';

function useReceiptText(transaction: Transaction): string {
  const t = useStrings();
  const tTransaction = useTransactionStrings();
  const language = useLanguage();
  const { formatUv } = useFormatters();
  const networkName = useNetwork().data?.name;
  // Whoever receives the receipt must not learn the holder's balance.
  const details = useReceiptDetails({ ...transaction, balanceAfterUv: undefined });
  const { type, status, amountUv, failureReason } = transaction;
  return [
    networkName,
    t('receiptLine', {
      label: TRANSACTION_TYPE_NAMES[language][type],
      value: formatUv(Math.abs(amountUv)),
    }),
    tTransaction(status),
    failureReason && FAILURE_REASON_TEXTS[language][failureReason],
    ...details.map(({ label, value }) => value && t('receiptLine', { label, value })),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShareReceiptButton({ transaction }: { transaction: Transaction }): ReactElement {
  const t = useStrings();
  const device = useDevice();
  const receiptText = useReceiptText(transaction);

  function shareReceipt(): void {
    device.shareText(receiptText).catch(() => device.showToast(t('shareFailed'), 'error'));
  }

  return <Button icon={Share} label={t('shareReceipt')} onPress={shareReceipt} />;
}
