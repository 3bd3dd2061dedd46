import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { TopUpRequest } from '@fuel-card/server/features/top-ups/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useHolder } from '../../platform/holder.ts';
import { useDevice } from '../../platform/services.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useWalletStrings } from '../../wallet/strings.ts';
import { useOperation, type OperationRunner } from '../../wallet/use-operation.ts';
import { OPERATORS_QUERY_KEY } from './operators-query.ts';
import { usePayerHistory } from './payer-history.ts';
import { useStrings } from './strings.ts';

interface TopUpSender extends Pick<OperationRunner<Transaction>, 'status' | 'leaveOperation'> {
  /** Opens the Pending screen once the server has accepted the request. */
  requestTopUp: (request: TopUpRequest) => void;
  errorMessage: string | undefined;
}

export function useTopUpRequest(): TopUpSender {
  const t = useStrings();
  const tWallet = useWalletStrings();
  const { describeError } = useErrorMessages(describeRefusal);
  const device = useDevice();
  const { operations, queryClient } = useHolder();
  const { recordPayer } = usePayerHistory();
  const { status, runOperation, leaveOperation } = useOperation<Transaction>();

  function describeRefusal({ code, reason }: Refusal): string | undefined {
    if (code === 'operation_cancelled') return tWallet('notCompleted');
    if (code === 'figures_changed') return t('feeChanged');
    return reason === 'pending_top_ups' ? t('tooManyPending') : undefined;
  }

  const submission = useMutation({
    async mutationFn(body: TopUpRequest) {
      const outcome = await runOperation((options) =>
        operations.submit('POST /top-ups', { body }, options),
      );
      if (outcome.outcome === 'cancelled') throw new RefusalError({ code: 'operation_cancelled' });
      if (outcome.outcome === 'refused') throw new RefusalError(outcome.refusal);
      recordPayer(body.operatorId, body.phone);
      return outcome.result;
    },
    onError(error) {
      // A toast, because the sheet closes when the refetch drops its operator.
      if (error instanceof RefusalError && error.refusal.reason === 'operator_inactive') {
        device.showToast(t('operatorInactive'), 'error');
      }
      void queryClient.invalidateQueries({ queryKey: OPERATORS_QUERY_KEY });
    },
  });

  return {
    status,
    leaveOperation,
    errorMessage: submission.error ? describeError(submission.error) : undefined,
    // A callback passed to `mutate` is skipped if the holder has left the screen.
    requestTopUp: (request) =>
      submission.mutate(request, { onSuccess: ({ id }) => router.replace(`/top-up/${id}`) }),
  };
}
