import type { OperationOutcome } from '@fuel-card/client/operation-client';
import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { isTransaction } from '@fuel-card/domain/transaction';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../platform/holder.ts';
import { goHome } from '../platform/navigation.ts';
import { Amount } from '../ui/amount.tsx';
import { Button } from '../ui/button.tsx';
import { Overlay, SheetPanel } from '../ui/sheet.tsx';
import { MessageState } from '../ui/states.tsx';
import { useCommonStrings } from '../ui/strings.ts';
import { CheckingScreen } from './checking-screen.tsx';
import { ConnectionGate } from './connection-gate.tsx';
import { DebitReview, type DebitReviewProps } from './debit-review.tsx';
import type { DescribeRefusal } from './error-messages.ts';
import { OutcomeScreen } from './outcome-screen.tsx';
import { PinPrompt } from './pin-prompt.tsx';
import { useWalletStrings } from './strings.ts';
import { useOperation, type SubmitOptions } from './use-operation.ts';

interface DebitSequenceProps<Result> extends DebitReviewProps {
  title: string;
  /** Calls `operations.submit`, and passes `options` on to it. */
  submit: (pin: string, options: SubmitOptions) => Promise<OperationOutcome<Result>>;
  /** No money moved: the holder backed out, or has read `refusal`. */
  onClose: (refusal?: Refusal) => void;
  /** Called after the receipt, or at once if `result` is no transaction. Defaults to going Home. */
  onDone?: (result: Result) => void;
  describeRefusal?: DescribeRefusal;
  /** Replaces the screen that shows a refusal, unless it returns undefined. */
  renderRefusal?: (refusal: Refusal, onClose: () => void) => ReactElement | undefined;
  /** Adds a button under Confirm that calls `onClose`. */
  declineLabel?: string;
  /** Why the debit can no longer be made. It never replaces the outcome of one already sent. */
  interruption?: { title: string; message: string };
}

/**
 * Review, PIN and receipt, over the screen where the amount was entered. Every step returns the
 * same `Overlay`, because iOS cannot present one modal while it dismisses another.
 */
export function DebitSequence<Result>({
  title,
  submit,
  onClose,
  onDone = goHome,
  describeRefusal,
  renderRefusal,
  declineLabel,
  interruption,
  ...review
}: DebitSequenceProps<Result>): ReactElement {
  const t = useWalletStrings();
  const tCommon = useCommonStrings();
  const { queryClient } = useHolder();
  const { status, runOperation, leaveOperation } = useOperation<Result>();
  // If a refetch changes the amount, the holder has to review it again.
  const [reviewedAmountUv, setReviewedAmountUv] = useState<number>();
  const [outcome, setOutcome] = useState<OperationOutcome<Result>>();

  async function submitPin(pin: string): Promise<void> {
    const newOutcome = await runOperation((options) => submit(pin, options));
    if (newOutcome.outcome === 'refused' && newOutcome.refusal.code === 'wrong_pin') {
      throw new RefusalError(newOutcome.refusal);
    }
    if (newOutcome.outcome === 'done' && !isTransaction(newOutcome.result))
      onDone(newOutcome.result);
    else setOutcome(newOutcome);
  }

  function returnToReview(): void {
    setOutcome(undefined);
    setReviewedAmountUv(undefined);
  }

  function closeSequence(): void {
    // Deferred until now, so that the receipt costs no further request.
    if (outcome) void queryClient.invalidateQueries();
    if (outcome?.outcome === 'done') onDone(outcome.result);
    else onClose(outcome?.outcome === 'refused' ? outcome.refusal : undefined);
  }

  if (outcome) {
    const refusalScreen =
      outcome.outcome === 'refused' ? renderRefusal?.(outcome.refusal, closeSequence) : undefined;
    return (
      <Overlay title={title} onClose={closeSequence}>
        {refusalScreen ?? (
          <OutcomeScreen
            outcome={outcome}
            describeRefusal={describeRefusal}
            onClose={closeSequence}
            onRetry={outcome.outcome === 'cancelled' ? returnToReview : undefined}
          />
        )}
      </Overlay>
    );
  }

  if (status === 'checking') {
    return (
      <Overlay title={title} onClose={leaveOperation}>
        <CheckingScreen onLeave={leaveOperation} />
      </Overlay>
    );
  }

  const isSending = status === 'sending';
  if (interruption && !isSending) {
    return (
      <Overlay title={title} onClose={closeSequence}>
        <SheetPanel
          title={title}
          footer={<Button label={tCommon('close')} onPress={closeSequence} />}
        >
          <MessageState tone="warning" {...interruption} />
        </SheetPanel>
      </Overlay>
    );
  }

  if (isSending || reviewedAmountUv === review.amountUv) {
    const closePinStep = isSending ? undefined : returnToReview;
    return (
      <Overlay title={title} onClose={closePinStep}>
        <SheetPanel title={t('enterPin')} onClose={closePinStep}>
          <PinPrompt onSubmit={submitPin} isBusy={isSending}>
            <Amount value={reviewedAmountUv ?? review.amountUv} />
          </PinPrompt>
        </SheetPanel>
      </Overlay>
    );
  }

  const footer = (
    <>
      <ConnectionGate>
        <Button label={t('confirm')} onPress={() => setReviewedAmountUv(review.amountUv)} />
      </ConnectionGate>
      {declineLabel !== undefined && (
        <Button variant="text" label={declineLabel} onPress={closeSequence} />
      )}
    </>
  );
  return (
    <Overlay title={title} onClose={closeSequence}>
      <SheetPanel
        title={title}
        onClose={declineLabel === undefined ? closeSequence : undefined}
        footer={footer}
      >
        <DebitReview {...review} />
      </SheetPanel>
    </Overlay>
  );
}
