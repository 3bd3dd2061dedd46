import { calculateReturnableUv } from '@fuel-card/domain/support';
import type { Transaction } from '@fuel-card/domain/transaction';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { useDescribeRefusal } from './refusal-messages.ts';
import { useStrings } from './strings.ts';

export function SendBackButton({ transfer }: { transfer: Transaction }): ReactElement {
  const t = useStrings();
  const describeRefusal = useDescribeRefusal();
  const { formatUv } = useFormatters();
  const { operations } = useHolder();
  const availableUv = useHome().data?.availableUv ?? 0;
  // Fixed when the review opens, because the return itself changes both figures.
  const [amountUv, setAmountUv] = useState<number>();
  const remainingUv = transfer.amountUv - (transfer.reversedUv ?? 0);

  function openReview(): void {
    // With an empty card, the review of the whole amount explains what is missing.
    setAmountUv(availableUv > 0 ? calculateReturnableUv(transfer, availableUv) : remainingUv);
  }

  return (
    <>
      {remainingUv > 0 && (
        <Button variant="secondary" icon={Undo2} label={t('sendBack')} onPress={openReview} />
      )}
      {amountUv !== undefined && (
        <DebitSequence
          title={t('sendBack')}
          amountUv={amountUv}
          effect="withdrawal"
          details={[{ label: t('sendBackTo'), value: transfer.counterpartyName }]}
          submit={(pin, options) =>
            operations.submit(
              'POST /transfers/:id/return',
              { params: { id: transfer.id }, body: { amountUv, pin } },
              options,
            )
          }
          describeRefusal={describeRefusal}
          onClose={() => setAmountUv(undefined)}
        >
          {amountUv < remainingUv && (
            <Banner message={t('partialReturn', { amount: formatUv(remainingUv) })} />
          )}
        </DebitSequence>
      )}
    </>
  );
}
