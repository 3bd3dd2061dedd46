import { useMutation, useQuery } from '@tanstack/react-query';
import { ScanLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { accountsQuery } from './api.ts';
import { CopyButton } from './ui/copy-button.tsx';
import { ErrorMessage } from './ui/error-message.tsx';
import { formatDemoPhone } from './ui/format-demo-phone.ts';

export function FirstSaleSteps({ scanCode }: { scanCode: () => Promise<void> }): ReactNode {
  const holder = useQuery(accountsQuery).data?.holders[0];
  const scan = useMutation({ mutationFn: scanCode });
  return (
    <section className="first-sale" aria-labelledby="first-sale-title">
      <h2 id="first-sale-title">Your first sale</h2>
      <ol>
        <li>
          <h3>Sign in</h3>
          <p>Type this number on the phone, then the SMS code.</p>
          {holder && <CopyButton text={formatDemoPhone(holder.phone)} />}
        </li>
        <li>
          <h3>Tap Pay</h3>
          <p>A QR code appears. This holder’s PIN is</p>
          <strong className="pin">{holder?.pin}</strong>
        </li>
        <li>
          <h3>Scan</h3>
          <p>Carry the phone’s QR code to the terminal below.</p>
          <button className="accent" onClick={() => scan.mutate()}>
            <ScanLine size={18} /> Scan the code
          </button>
        </li>
        <li>
          <h3>Sell</h3>
          <p>Enter a fuel and an amount below. Confirm on the phone.</p>
        </li>
      </ol>
      <ErrorMessage error={scan.error} />
    </section>
  );
}
