import { useQuery } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { accountsQuery } from '../api.ts';
import { CopyButton } from '../ui/copy-button.tsx';
import { formatDemoPhone } from '../ui/format-demo-phone.ts';
import { Panel } from '../ui/panel.tsx';

export function HoldersPanel(): ReactNode {
  const { data: accounts } = useQuery(accountsQuery);
  return (
    <Panel title="Demo holders" icon={Users}>
      <ul>
        {accounts?.holders.map(({ fullName, description, phone, pin }) => (
          <li key={phone} className="row">
            <div>
              <strong>{fullName}</strong> · PIN {pin}
              <small>{description}</small>
            </div>
            <CopyButton text={formatDemoPhone(phone)} />
          </li>
        ))}
      </ul>
      <p className="empty">To sign up, try 01 97 12 34 56.</p>
    </Panel>
  );
}
