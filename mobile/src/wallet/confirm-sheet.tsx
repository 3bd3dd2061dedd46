import type { ReactElement, ReactNode } from 'react';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { ConnectionGate } from './connection-gate.tsx';
import type { DescribeRefusal } from './error-messages.ts';
import { RequestErrorBanner } from './request-error-banner.tsx';

interface ConfirmSheetProps {
  title: string;
  confirmLabel: string;
  /** The request that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null };
  describeRefusal?: DescribeRefusal;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Confirms a destructive request. One that takes an idempotency key uses `ConfirmSequence`. */
export function ConfirmSheet({
  title,
  confirmLabel,
  mutation,
  describeRefusal,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <ConnectionGate>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={mutation.isPending}
        onPress={onConfirm}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <RequestErrorBanner error={mutation.error} describeRefusal={describeRefusal} />
    </Sheet>
  );
}
