import type { PaymentToken } from '@fuel-card/server/features/fuel/contract';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { PinHeading } from '../../ui/pin-pad.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { PinPrompt } from '../../wallet/pin-prompt.tsx';
import { useWalletStrings } from '../../wallet/strings.ts';
import { useStrings } from './strings.ts';
import { TokenScreen } from './token-screen.tsx';

export function PayScreen(): ReactElement {
  const t = useStrings();
  const tWallet = useWalletStrings();
  const { api } = useHolder();
  const company = useCompanyPayment();
  const [token, setToken] = useState<PaymentToken>();

  async function issueToken(pin: string): Promise<void> {
    setToken(
      await api.request('POST /payment-tokens', { body: { pin, company: company?.choice } }),
    );
  }

  if (token) return <TokenScreen token={token} onRenew={() => setToken(undefined)} />;
  const advice = company ? t('companyPinAdvice', { company: company.companyName }) : t('pinAdvice');
  return (
    <Screen title={t('title')}>
      <ConnectionGate isFullScreen>
        <PinPrompt onSubmit={issueToken} describeRefusal={company?.describeRefusal}>
          <PinHeading title={tWallet('enterPin')} advice={advice} />
        </PinPrompt>
      </ConnectionGate>
    </Screen>
  );
}
