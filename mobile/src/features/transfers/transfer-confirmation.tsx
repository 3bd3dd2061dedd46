import type { Refusal } from '@fuel-card/domain/refusal';
import type { Recipient, TransferRequest } from '@fuel-card/server/features/transfers/contract';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useTransactionStrings } from '../../wallet/transaction-strings.ts';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { useStrings } from './strings.ts';

export type Transfer = TransferRequest & Recipient;

interface TransferConfirmationProps {
  transfer: Transfer;
  onClose: () => void;
}

export function TransferConfirmation({
  transfer,
  onClose,
}: TransferConfirmationProps): ReactElement {
  const t = useStrings();
  const tTransaction = useTransactionStrings();
  const { formatUv } = useFormatters();
  const formatPhone = useFormatPhone();
  const { operations } = useHolder();
  const { phone, maskedName, amountUv, note } = transfer;

  function describeRefusal({ reason, figures }: Refusal): string | undefined {
    if (reason === 'recipient_balance_ceiling') return t('recipientCeiling');
    if (reason !== 'daily_transfer_ceiling' || !figures) return undefined;
    return t('dailyCeiling', { amount: formatUv(Number(figures.remainingUv)) });
  }

  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={amountUv}
      details={[
        { label: tTransaction('recipient'), value: maskedName },
        { label: t('number'), value: formatPhone(phone) },
        { label: tTransaction('note'), value: note },
      ]}
      submit={(pin, options) =>
        operations.submit('POST /transfers', { body: { phone, amountUv, note, pin } }, options)
      }
      describeRefusal={describeRefusal}
      onClose={onClose}
    />
  );
}
