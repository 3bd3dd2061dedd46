import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { SheetPanel } from '../../ui/sheet.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useDescribeError } from './refusal-messages.ts';

export interface CloseProps {
  onClose: () => void;
}

interface ActionPanelProps extends CloseProps {
  title: string;
  actionLabel: string;
  variant?: 'primary' | 'danger';
  /** A rejection is shown above the button. */
  onSubmit: () => Promise<unknown>;
  children: ReactNode;
}

/** Sheet content whose one button sends a request. */
export function ActionPanel({
  actionLabel,
  variant,
  onSubmit,
  ...panel
}: ActionPanelProps): ReactElement {
  const describeError = useDescribeError();
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit });
  const footer = (
    <>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <ConnectionGate>
        <Button variant={variant} label={actionLabel} isBusy={isPending} onPress={() => mutate()} />
      </ConnectionGate>
    </>
  );
  return <SheetPanel footer={footer} {...panel} />;
}
