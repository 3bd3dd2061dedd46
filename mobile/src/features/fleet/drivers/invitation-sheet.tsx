import type { InvitationInput } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { PinSheet } from '../../../wallet/pin-prompt.tsx';
import { useFormatPhone } from '../../../wallet/use-format-phone.ts';
import { useRefreshFleet } from '../queries.ts';
import { useDescribeFleetRefusal } from '../refusal-strings.ts';
import { useDriverStrings } from './strings.ts';

interface InvitationSheetProps {
  invitation: InvitationInput;
  onClose: () => void;
}

/** Repeats the number, takes the PIN, and opens the new driver. */
export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactElement {
  const t = useDriverStrings();
  const { api } = useHolder();
  const formatPhone = useFormatPhone();
  const refreshFleet = useRefreshFleet();

  async function sendInvitation(pin: string): Promise<void> {
    const { id } = await api.request('POST /fleet/drivers', { body: { ...invitation, pin } });
    void refreshFleet();
    onClose();
    router.replace(`/fleet/drivers/${id}`);
  }

  return (
    <PinSheet
      message={t('invitePinAdvice', {
        name: invitation.name,
        phone: formatPhone(invitation.phone),
      })}
      onSubmit={sendInvitation}
      describeRefusal={useDescribeFleetRefusal()}
      onClose={onClose}
    />
  );
}
