import { calculateFuelCostUv, FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Refusal } from '@fuel-card/domain/refusal';
import type { PaymentRequest } from '@fuel-card/server/features/fuel/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useLanguage } from '../../platform/i18n.ts';
import { goHome } from '../../platform/navigation.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useTransactionStrings } from '../../wallet/transaction-strings.ts';
import { useStrings } from './strings.ts';

const UNPAID_STATUSES = ['cancelled', 'expired', 'declined'] as const;
const DECLINE_RETRY_COUNT = 3;

interface PaymentConfirmationProps {
  request: PaymentRequest;
  onRenew: () => void;
}

export function PaymentConfirmation({ request, onRenew }: PaymentConfirmationProps): ReactElement {
  const t = useStrings();
  const tTransaction = useTransactionStrings();
  const language = useLanguage();
  const { formatUv, formatLitres } = useFormatters();
  const { api, operations } = useHolder();
  const { id, amountUv, litres, unitPriceUv } = request;
  const unpaidStatus = UNPAID_STATUSES.find((status) => status === request.status);

  // Not awaited: if the decline never arrives, the request expires unpaid.
  const decline = useMutation({
    mutationFn: () => api.request('POST /payment-requests/:id/decline', { params: { id } }),
    retry: DECLINE_RETRY_COUNT,
  });

  function closeRequest(refusal?: Refusal): void {
    if (request.status === 'pending') decline.mutate();
    if (unpaidStatus && !refusal) onRenew();
    else goHome();
  }

  function describeRefusal({ reason }: Refusal): string | undefined {
    const closedStatus = UNPAID_STATUSES.find((status) => reason === `request_${status}`);
    return closedStatus && `${t(`request_${closedStatus}`)}.`;
  }

  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={amountUv}
      details={[
        { label: tTransaction('station'), value: request.stationName },
        { label: tTransaction('fuel'), value: FUEL_NAMES[language][request.fuelType] },
        { label: tTransaction('quantity'), value: formatLitres(litres) },
        { label: tTransaction('unitPrice'), value: formatUv(unitPriceUv) },
      ]}
      submit={(pin, options) =>
        operations.submit(
          'POST /payment-requests/:id/confirm',
          { params: { id }, body: { amountUv, pin } },
          options,
        )
      }
      declineLabel={t('decline')}
      interruption={
        unpaidStatus && { title: t(`request_${unpaidStatus}`), message: t('nothingCharged') }
      }
      describeRefusal={describeRefusal}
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
