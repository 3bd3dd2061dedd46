import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { calculateCeilingLitres } from '@fuel-card/domain/pour';
import type { Transaction } from '@fuel-card/domain/transaction';
import { useEffect, useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goHome } from '../../platform/navigation.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import type { Detail } from '../../ui/detail-rows.tsx';
import { Text } from '../../ui/text.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { CeilingForm } from './ceiling-form.tsx';
import { useFillStrings } from './fill-strings.ts';
import { HoldScreen } from './hold-screen.tsx';
import { RenewScreen } from './renew-screen.tsx';
import { useRequestAnswer } from './use-request-answer.ts';

interface FillScreenProps {
  request: PaymentRequest;
  /** Present once the fill is paid. */
  transaction: Transaction | undefined;
  onRenew: () => void;
}

/** Takes the holder's ceiling, then follows the hold until the station charges or releases it. */
export function FillScreen({
  request: polledRequest,
  transaction,
  onRenew,
}: FillScreenProps): ReactElement {
  const t = useFillStrings();
  const { formatLitres } = useFormatters();
  const { operations, queryClient } = useHolder();
  const company = useCompanyPayment();
  const [chosenCeilingUv, setChosenCeilingUv] = useState<number>();
  // The answer to the approval can arrive before the long poll's.
  const [approvedRequest, setApprovedRequest] = useState<PaymentRequest>();
  const request =
    polledRequest.status === 'pending' ? (approvedRequest ?? polledRequest) : polledRequest;
  const { id, status, ceilingUv, unitPriceUv } = request;
  const { listDetails, interruption, describeRefusal, declineRequest } = useRequestAnswer(request);

  // Each later status changes what is held, so the cached Home is out of date.
  useEffect(() => {
    if (status !== 'pending') void queryClient.invalidateQueries();
  }, [status, queryClient]);

  function listFillDetails(amountUv: number | undefined): Detail[] {
    if (amountUv === undefined) return listDetails(undefined);
    const litres = formatLitres(calculateCeilingLitres(amountUv, unitPriceUv));
    return listDetails(t('upTo', { litres }));
  }

  function declineFill(): void {
    declineRequest();
    goHome();
  }

  function renderStep(): ReactElement {
    if (interruption) return <RenewScreen title={interruption.title} onRenew={onRenew} />;
    if (ceilingUv === undefined) {
      return (
        <CeilingForm
          request={request}
          listDetails={listFillDetails}
          onSubmit={setChosenCeilingUv}
          onDecline={declineFill}
        />
      );
    }
    return (
      <HoldScreen
        status={status}
        ceilingUv={ceilingUv}
        details={listFillDetails(ceilingUv)}
        transaction={transaction}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {chosenCeilingUv !== undefined && (
        <DebitSequence<PaymentRequest>
          title={t('approveTitle')}
          amountUv={chosenCeilingUv}
          details={listFillDetails(chosenCeilingUv)}
          submit={(pin, options) =>
            operations.submit(
              'POST /payment-requests/:id/approve',
              { params: { id }, body: { ceilingUv: chosenCeilingUv, pin } },
              options,
            )
          }
          interruption={interruption}
          describeRefusal={describeRefusal}
          effect={company ? 'none' : 'spend'}
          renderRefusal={(refusal, onClose) =>
            company?.renderRefusal(refusal, { onClose, onRetry: onClose })
          }
          onClose={() => setChosenCeilingUv(undefined)}
          onDone={(result) => {
            setApprovedRequest(result);
            setChosenCeilingUv(undefined);
          }}
        >
          <Text color="textMuted" align="center">
            {t('ceilingAdvice')}
          </Text>
        </DebitSequence>
      )}
    </>
  );
}
