import { calculateFuelCostUv } from '@fuel-card/domain/fuel';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { Refusal } from '@fuel-card/domain/refusal';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goHome } from '../../platform/navigation.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useStrings } from './strings.ts';
import { useRequestAnswer } from './use-request-answer.ts';

interface PaymentConfirmationProps {
  request: PaymentRequest;
  onRenew: () => void;
}

export function PaymentConfirmation({ request, onRenew }: PaymentConfirmationProps): ReactElement {
  const t = useStrings();
  const { formatUv, formatLitres } = useFormatters();
  const { operations } = useHolder();
  const company = useCompanyPayment();
  const { id, amountUv, litres, unitPriceUv } = request;
  const { listDetails, interruption, describeRefusal, declineRequest } = useRequestAnswer(request);

  function closeRequest(refusal?: Refusal): void {
    declineRequest();
    if (interruption && !refusal) onRenew();
    else goHome();
  }

  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={amountUv}
      details={listDetails(formatLitres(litres))}
      submit={(pin, options) =>
        operations.submit(
          'POST /payment-requests/:id/confirm',
          { params: { id }, body: { amountUv, pin } },
          options,
        )
      }
      declineLabel={t('decline')}
      interruption={interruption}
      describeRefusal={describeRefusal}
      effect={company ? 'none' : 'spend'}
      renderRefusal={(refusal, onClose) =>
        company?.renderRefusal(refusal, { onClose, onRetry: onRenew })
      }
      onClose={closeRequest}
    >
      {request.hasPriceMismatch && (
        <Banner
          tone="warning"
          title={t('priceMismatch')}
          message={t('priceMismatchAdvice', {
            litres: formatLitres(litres),
            expectedAmount: formatUv(calculateFuelCostUv(litres, unitPriceUv)),
          })}
        />
      )}
    </DebitSequence>
  );
}
