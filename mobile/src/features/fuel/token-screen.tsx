import type { PaymentToken } from '@fuel-card/server/features/fuel/contract';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useCountdown } from '../../platform/use-countdown.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { FillScreen } from './fill-screen.tsx';
import { PaymentCode } from './payment-code.tsx';
import { PaymentConfirmation } from './payment-confirmation.tsx';
import { RenewScreen } from './renew-screen.tsx';
import { useStrings } from './strings.ts';
import { useTokenState } from './use-token-state.ts';

interface TokenScreenProps {
  token: PaymentToken;
  onRenew: () => void;
}

export function TokenScreen({ token, onRenew }: TokenScreenProps): ReactElement {
  const t = useStrings();
  const { status, expiresInSeconds, request, transaction } = useTokenState(token);
  const secondsLeft = useCountdown(expiresInSeconds);

  if (request?.kind === 'fill') {
    return <FillScreen request={request} transaction={transaction} onRenew={onRenew} />;
  }
  if (!request && (status !== 'active' || secondsLeft === 0)) {
    const title = t(status === 'replaced' ? 'replacedTitle' : 'expiredTitle');
    return <RenewScreen title={title} onRenew={onRenew} />;
  }

  const footer = (
    <ConnectionGate>
      <Button
        variant="text"
        icon={MapPin}
        label={t('findStation')}
        onPress={() => router.navigate('/stations')}
      />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer}>
        <PaymentCode token={token} secondsLeft={secondsLeft} />
      </Screen>
      {request && <PaymentConfirmation request={request} onRenew={onRenew} />}
    </>
  );
}
