import type { OperationOutcome } from '@fuel-card/client/operation-client';
import { isTransaction } from '@fuel-card/domain/transaction';
import { useRef, useState } from 'react';
import { useHolder } from '../platform/holder.ts';
import { goHome } from '../platform/navigation.ts';
import { cacheTransaction } from './home-query.ts';
import { useOperationRecovery } from './operation-recovery.tsx';

/** To be passed on to `operations.submit`. */
export interface SubmitOptions {
  onChecking: () => void;
}

type OperationStatus = 'idle' | 'sending' | 'checking';

export interface OperationRunner<Result> {
  status: OperationStatus;
  /** Resolves once the outcome is certain, and the cached Home shows it. */
  runOperation: (
    submit: (options: SubmitOptions) => Promise<OperationOutcome<Result>>,
  ) => Promise<OperationOutcome<Result>>;
  /** Goes Home while `status` is `checking`. The outcome is shown there when it is known. */
  leaveOperation: () => void;
}

/** Runs an idempotent operation. A debit uses `DebitSequence` instead. */
export function useOperation<Result>(): OperationRunner<Result> {
  const { queryClient } = useHolder();
  const { followOutcomes } = useOperationRecovery();
  const [status, setStatus] = useState<OperationStatus>('idle');
  const pendingOutcomeRef = useRef<Promise<OperationOutcome<Result>>>(undefined);

  return {
    status,
    async runOperation(submit) {
      // A second tap before the next render must not send a second operation.
      if (pendingOutcomeRef.current) return pendingOutcomeRef.current;
      setStatus('sending');
      try {
        pendingOutcomeRef.current = submit({ onChecking: () => setStatus('checking') });
        const outcome = await pendingOutcomeRef.current;
        if (outcome.outcome === 'done' && isTransaction(outcome.result)) {
          cacheTransaction(queryClient, outcome.result);
        }
        if (outcome.outcome === 'refused' && outcome.refusal.transaction) {
          cacheTransaction(queryClient, outcome.refusal.transaction);
        }
        return outcome;
      } finally {
        pendingOutcomeRef.current = undefined;
        setStatus('idle');
      }
    },
    leaveOperation() {
      if (pendingOutcomeRef.current) void followOutcomes(Promise.all([pendingOutcomeRef.current]));
      goHome();
    },
  };
}
