import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { useMutation } from '@tanstack/react-query';
import { Hourglass } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { useStore } from '../../platform/store.ts';
import { isReachableStore } from '../../platform/stores.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Countdown } from './countdown.tsx';
import { showRequest } from './current-sale.ts';
import { StatusPanel } from './status-panel.tsx';
import { useStrings } from './strings.ts';

export function WaitingStep({ request }: { request: PaymentRequest }): ReactElement {
  const t = useStrings();
  const isReachable = useStore(isReachableStore);
  const cancellation = useMutation({
    mutationFn: () =>
      api.request('POST /terminal/payment-requests/:id/cancel', { params: { id: request.id } }),
    onSuccess: showRequest,
  });

  const onlineAdvice = (
    <>
      {t(request.kind === 'fill' ? 'waitingForCeiling' : 'waitingForConfirmation')}
      <br />
      <Countdown expiresInSeconds={request.expiresInSeconds} />
    </>
  );
  return (
    <StatusPanel
      request={request}
      tone="waiting"
      icon={Hourglass}
      title={t('waiting')}
      advice={isReachable ? onlineAdvice : t('waitingOffline')}
    >
      <ErrorBanner error={cancellation.error} />
      <Button
        variant="secondary"
        isBusy={cancellation.isPending}
        onClick={() => cancellation.mutate()}
      >
        {t('cancelRequest')}
      </Button>
    </StatusPanel>
  );
}
