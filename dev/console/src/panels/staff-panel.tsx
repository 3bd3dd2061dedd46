import { useQuery } from '@tanstack/react-query';
import { Building2, ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { accountsQuery } from '../api.ts';
import { CopyButton } from '../ui/copy-button.tsx';
import { Panel } from '../ui/panel.tsx';

export function StaffPanel(): ReactNode {
  const { data: accounts } = useQuery(accountsQuery);
  const link = (
    <a className="primary" href="/back-office/" target="_blank">
      Open the back office <ExternalLink size={16} />
    </a>
  );
  return (
    <Panel title="Demo staff" icon={Building2} accessory={link}>
      {accounts && (
        <ul>
          {accounts.staff.map(({ fullName, role, email }) => (
            <li key={email} className="row">
              <span>
                <strong>{fullName}</strong> · {role}
              </span>
              <CopyButton text={email} />
            </li>
          ))}
          <li className="row">
            <strong>Password, for all</strong>
            <CopyButton text={accounts.staffPassword} />
          </li>
          <li className="row">
            <div>
              <strong>Authenticator code</strong>
              <small>Changes every 30 s. Works once per person.</small>
            </div>
            <CopyButton text={accounts.staffTotpCode} />
          </li>
        </ul>
      )}
      <p className="empty">Money that one finance member moves needs the other’s approval.</p>
    </Panel>
  );
}
