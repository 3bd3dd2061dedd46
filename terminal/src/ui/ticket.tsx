import { Printer } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTerminalState } from '../platform/terminal-state.ts';
import { Button } from './button.tsx';
import { useCommonStrings } from './strings.ts';
import './ticket.css';

/** A document for 80 mm paper. It is the only part of its page that prints. */
export function Ticket({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const t = useCommonStrings();
  const { networkName, stationName, city } = useTerminalState();
  return (
    <article className="ticket panel">
      <div className="centered">
        <strong>{networkName}</strong>
        <p className="caption">
          {stationName} · {city}
        </p>
      </div>
      <h2 className="centered">{title}</h2>
      {children}
      <p className="ticket-section caption centered">{t('notATaxInvoice')}</p>
    </article>
  );
}

export function TicketSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="ticket-section">
      {title && <h3>{title}</h3>}
      <dl>{children}</dl>
    </section>
  );
}

interface TicketRowProps {
  label: string;
  value: string;
  detail?: string;
}

export function TicketRow({ label, value, detail }: TicketRowProps): ReactElement {
  return (
    <div className="ticket-row">
      <dt>
        {label}
        {detail && <div className="caption">{detail}</div>}
      </dt>
      <dd>{value}</dd>
    </div>
  );
}

export function PrintButton(): ReactElement {
  const t = useCommonStrings();
  return (
    <Button icon={Printer} onClick={() => window.print()}>
      {t('print')}
    </Button>
  );
}
