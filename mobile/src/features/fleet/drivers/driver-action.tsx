import type { Driver } from '@fuel-card/server/features/fleet/contract';
import { useMutation } from '@tanstack/react-query';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { Button } from '../../../ui/button.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { PinSheet } from '../../../wallet/pin-prompt.tsx';
import { ErrorBanner } from '../error-banner.tsx';
import { useRefreshFleet } from '../queries.ts';
import { useDescribeFleetRefusal } from '../refusal-strings.ts';
import { InvitationSheet } from './invitation-sheet.tsx';
import { useDriverStrings } from './strings.ts';

function FreezeButton({ id }: Driver): ReactElement {
  const t = useDriverStrings();
  const { api } = useHolder();
  const freeze = useMutation({
    mutationFn: () => api.request('POST /fleet/drivers/:id/freeze', { params: { id } }),
    onSuccess: useRefreshFleet(),
  });
  return (
    <ConnectionGate>
      <ErrorBanner error={freeze.error} />
      <Button
        variant="secondary"
        icon={Snowflake}
        label={t('freeze')}
        isBusy={freeze.isPending}
        onPress={freeze.mutate}
      />
    </ConnectionGate>
  );
}

function UnfreezeButton({ id, name }: Driver): ReactElement {
  const t = useDriverStrings();
  const { api } = useHolder();
  const refreshFleet = useRefreshFleet();
  const describeRefusal = useDescribeFleetRefusal();
  const [isPinOpen, setIsPinOpen] = useState(false);

  async function unfreezeDriver(pin: string): Promise<void> {
    await api.request('POST /fleet/drivers/:id/unfreeze', { params: { id }, body: { pin } });
    await refreshFleet();
    setIsPinOpen(false);
  }

  return (
    <ConnectionGate>
      <Button label={t('unfreeze')} onPress={() => setIsPinOpen(true)} />
      {isPinOpen && (
        <PinSheet
          message={t('unfreezePinAdvice', { name })}
          onSubmit={unfreezeDriver}
          describeRefusal={describeRefusal}
          onClose={() => setIsPinOpen(false)}
        />
      )}
    </ConnectionGate>
  );
}

function InviteAgainButton({ name, phone, rules }: Driver & { phone: string }): ReactElement {
  const t = useDriverStrings();
  const [isPinOpen, setIsPinOpen] = useState(false);
  return (
    <ConnectionGate>
      <Button label={t('inviteAgain')} onPress={() => setIsPinOpen(true)} />
      {isPinOpen && (
        <InvitationSheet invitation={{ name, phone, rules }} onClose={() => setIsPinOpen(false)} />
      )}
    </ConnectionGate>
  );
}

/** The main action for the driver's status, if it has one. */
export function renderDriverAction(driver: Driver): ReactElement | undefined {
  const { status, phone } = driver;
  if (status === 'active') return <FreezeButton {...driver} />;
  if (status === 'frozen') return <UnfreezeButton {...driver} />;
  if (status === 'expired' && phone) return <InviteAgainButton {...driver} phone={phone} />;
  return undefined;
}
