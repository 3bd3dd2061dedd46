import { useQuery } from '@tanstack/react-query';
import { Fuel } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import { accountsQuery } from '../api.ts';
import { pairTerminal } from '../frames/terminal-frame.ts';
import { ErrorMessage } from '../ui/error-message.tsx';
import { Panel } from '../ui/panel.tsx';

export function TerminalPanel({ frameRef }: { frameRef: Ref<HTMLIFrameElement> }): ReactNode {
  const pairing = useQuery({ queryKey: ['pairing'], queryFn: pairTerminal, staleTime: Infinity });
  const attendantPins = useQuery(accountsQuery)
    .data?.attendants.map(({ role, pin }) => `${role} ${pin}`)
    .join(', ');
  return (
    <Panel title="Terminal" icon={Fuel} accessory={<small>PINs: {attendantPins}</small>}>
      {pairing.isPending && <p className="empty">Pairing…</p>}
      <ErrorMessage error={pairing.error} />
      {pairing.data && <iframe ref={frameRef} title="Terminal" src={pairing.data} allow="camera" />}
    </Panel>
  );
}
