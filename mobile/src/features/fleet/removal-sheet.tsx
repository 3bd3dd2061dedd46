import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { goBack } from '../../platform/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { ConfirmSheet } from '../../wallet/confirm-sheet.tsx';
import { useRefreshFleet } from './queries.ts';
import { useDescribeFleetRefusal } from './refusal-strings.ts';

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
  const describeRefusal = useDescribeFleetRefusal();
  const removal = useMutation({ mutationFn: sendRemoval, onSuccess: () => void refreshFleet() });
  return (
    <ConfirmSheet
      title={title}
      confirmLabel={confirmLabel}
      mutation={removal}
      describeRefusal={describeRefusal}
      onConfirm={() => removal.mutate(undefined, { onSuccess: goBack })}
      onClose={onClose}
    >
      <Text color="textMuted">{message}</Text>
    </ConfirmSheet>
  );
}
