import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { goBack } from '../../platform/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { ErrorBanner } from './error-banner.tsx';
import { useRefreshFleet } from './queries.ts';

interface RemovalSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  sendRemoval: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms the removal of what the screen shows, then leaves that screen. */
export function RemovalSheet({
  title,
  message,
  confirmLabel,
  sendRemoval,
  onClose,
}: RemovalSheetProps): ReactElement {
  const refreshFleet = useRefreshFleet();
  const removal = useMutation({ mutationFn: sendRemoval, onSuccess: () => void refreshFleet() });
  const footer = (
    <ConnectionGate>
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={removal.isPending}
        onPress={() => removal.mutate(undefined, { onSuccess: goBack })}
      />
    </ConnectionGate>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="textMuted">{message}</Text>
      <ErrorBanner error={removal.error} />
    </Sheet>
  );
}
