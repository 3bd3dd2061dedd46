import type { OperationOutcome } from '@fuel-card/client/operation-client';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../platform/holder.ts';
import { Button } from '../ui/button.tsx';
import { Overlay, SheetPanel } from '../ui/sheet.tsx';
import { Text } from '../ui/text.tsx';
import { CheckingScreen } from './checking-screen.tsx';
import { ConnectionGate } from './connection-gate.tsx';
import type { DescribeRefusal } from './error-messages.ts';
import { OutcomeScreen } from './outcome-screen.tsx';
import { useOperation, type SubmitOptions } from './use-operation.ts';

interface ConfirmSequenceProps {
  title: string;
  /** What confirming does to the money. */
  message: string;
  confirmLabel: string;
  /** Calls `operations.submit`, and passes `options` on to it. */
  submit: (options: SubmitOptions) => Promise<OperationOutcome<unknown>>;
  describeRefusal?: DescribeRefusal;
  onClose: () => void;
}

/** Confirmation and receipt for an operation that takes no PIN, such as a cancellation. */
export function ConfirmSequence({
  title,
  message,
  confirmLabel,
  submit,
  describeRefusal,
  onClose,
}: ConfirmSequenceProps): ReactElement {
  const { queryClient } = useHolder();
  const { status, runOperation, leaveOperation } = useOperation();
  const [outcome, setOutcome] = useState<OperationOutcome<unknown>>();

  async function confirmOperation(): Promise<void> {
    setOutcome(await runOperation(submit));
    await queryClient.invalidateQueries();
  }

  if (status === 'checking') {
    return (
      <Overlay title={title} onClose={leaveOperation}>
        <CheckingScreen onLeave={leaveOperation} />
      </Overlay>
    );
  }

  if (outcome) {
    return (
      <Overlay title={title} onClose={onClose}>
        <OutcomeScreen outcome={outcome} describeRefusal={describeRefusal} onClose={onClose} />
      </Overlay>
    );
  }

  const isSending = status === 'sending';
  const closeSheet = isSending ? undefined : onClose;
  const footer = (
    <ConnectionGate>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={isSending}
        onPress={() => void confirmOperation()}
      />
    </ConnectionGate>
  );
  return (
    <Overlay title={title} onClose={closeSheet}>
      <SheetPanel title={title} onClose={closeSheet} footer={footer}>
        <Text color="textMuted">{message}</Text>
      </SheetPanel>
    </Overlay>
  );
}
