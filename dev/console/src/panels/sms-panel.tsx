import { useQuery } from '@tanstack/react-query';
import { MessageSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { findSmsCode } from '../../../src/stand-ins/sms-code.ts';
import { smsQuery } from '../api.ts';
import { CopyButton } from '../ui/copy-button.tsx';
import { formatDemoPhone } from '../ui/format-demo-phone.ts';
import { InboxList } from '../ui/inbox-list.tsx';
import { Panel } from '../ui/panel.tsx';

export function SmsPanel(): ReactNode {
  const { data: messages } = useQuery(smsQuery);
  return (
    <Panel title="SMS" icon={MessageSquare}>
      <InboxList emptyText="Ask for a sign-in code on the phone. It arrives here.">
        {messages?.items.map(({ id, to, text }) => {
          const code = findSmsCode(text);
          return (
            <li key={id}>
              <div className="row">
                <strong>To {formatDemoPhone(to)}</strong>
                {code && <CopyButton text={code} />}
              </div>
              <small>{text}</small>
            </li>
          );
        })}
      </InboxList>
    </Panel>
  );
}
