import type { PaymentToken } from '@fuel-card/server/features/fuel/contract';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { PinHeading } from '../../ui/pin-pad.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { PinPrompt } from '../../wallet/pin-prompt.tsx';
import { useWalletStrings } from '../../wallet/strings.ts';
import { useStrings } from './strings.ts';
import { TokenScreen } from './token-screen.tsx';

export function PayScreen(): ReactElement {
  const t = useStrings();
  const tWallet = useWalletStrings();
  const { api } = useHolder();
  const [token, setToken] = useState<PaymentToken>();

  async function issueToken(pin: string): Promise<void> {
    setToken(await api.request('POST /payment-tokens', { body: { pin } }));
  }

  if (token) return <TokenScreen token={token} onRenew={() => setToken(undefined)} />;
  return (
    <Screen title={t('title')}>
      <ConnectionGate>
        <PinPrompt onSubmit={issueToken}>
          <PinHeading title={tWallet('enterPin')} advice={t('pinAdvice')} />
        </PinPrompt>
      </ConnectionGate>
    </Screen>
  );
}
