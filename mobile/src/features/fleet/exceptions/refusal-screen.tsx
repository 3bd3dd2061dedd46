import type { Refusal } from '@fuel-card/domain/refusal';
import type { DriverException } from '@fuel-card/server/features/fleet/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { LONG_POLL_SECONDS, useLongPoll } from '../../../platform/use-long-poll.ts';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { MessageState } from '../../../ui/states.tsx';
import { useCommonStrings } from '../../../ui/strings.ts';
import type { RefusalActions } from '../../../wallet/company-payment.ts';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../../wallet/error-messages.ts';
import { ErrorBanner } from '../error-banner.tsx';
import { useDescribeFleetRefusal } from '../refusal-strings.ts';
import { useExceptionStrings } from './strings.ts';
import { useExceptionMessage } from './use-exception-message.ts';

interface AnswerScreenProps extends RefusalActions {
  requested: DriverException;
}

function AnswerScreen({ requested, onRetry, onClose }: AnswerScreenProps): ReactElement {
  const t = useExceptionStrings();
  const tCommon = useCommonStrings();
  const { api } = useHolder();
  const { id } = requested;
  const { data: exception = requested } = useLongPoll<DriverException>({
    queryKey: ['driver-exception', id],
    isFinal: ({ status }) => status !== 'requested',
    waitForState: (_, signal) =>
      api.request('GET /driver-exceptions/:id', {
        params: { id },
        query: { wait: LONG_POLL_SECONDS },
        signal,
      }),
  });
  const footer = (
    <>
      {exception.status === 'allowed' && (
        <Button variant="accent" label={t('payAgain')} onPress={onRetry} />
      )}
      <Button variant="text" label={tCommon('close')} onPress={onClose} />
    </>
  );
  return (
    <Screen footer={footer}>
      <MessageState {...useExceptionMessage(exception)} />
    </Screen>
  );
}

interface RefusalScreenProps extends RefusalActions {
  refusal: Refusal;
}

/** Names the rule that refused a driver's sale, and follows a request for an exception. */
export function RefusalScreen({ refusal, ...actions }: RefusalScreenProps): ReactElement {
  const t = useExceptionStrings();
  const tCommon = useCommonStrings();
  const { formatUv } = useFormatters();
  const { api } = useHolder();
  const { describeRefusal } = useErrorMessages(useDescribeFleetRefusal());
  const { exceptionId, allowanceUv } = refusal.figures ?? {};
  const request = useMutation({
    mutationFn: (id: string) =>
      api.request('POST /driver-exceptions/:id/request', { params: { id } }),
  });
  if (request.data) return <AnswerScreen requested={request.data} {...actions} />;

  const isAmountRule = refusal.reason?.startsWith('per_') && typeof allowanceUv === 'number';
  const sentences = [
    ...(isAmountRule && allowanceUv > 0 ? [t('allowance', { amount: formatUv(allowanceUv) })] : []),
    t('nothingCharged'),
  ];
  const footer = (
    <>
      {typeof exceptionId === 'string' && (
        <ConnectionGate>
          <ErrorBanner error={request.error} />
          <Button
            label={t('ask')}
            isBusy={request.isPending}
            onPress={() => request.mutate(exceptionId)}
          />
        </ConnectionGate>
      )}
      <Button
        variant={exceptionId ? 'text' : 'primary'}
        label={tCommon('close')}
        onPress={actions.onClose}
      />
    </>
  );
  return (
    <Screen title={t('refusedTitle')} onBack={null} footer={footer}>
      <MessageState tone="danger" title={describeRefusal(refusal)} message={sentences.join('\n')} />
    </Screen>
  );
}
