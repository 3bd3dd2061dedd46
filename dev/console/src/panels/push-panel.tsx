import { useQuery } from '@tanstack/react-query';
import { Bell } from 'lucide-react';
import type { ReactNode } from 'react';
import type { SentPush } from '../../../src/stand-ins/push.ts';
import { pushesQuery } from '../api.ts';
import { InboxList } from '../ui/inbox-list.tsx';
import { Panel } from '../ui/panel.tsx';

export function PushPanel({ onOpen }: { onOpen: (push: SentPush) => void }): ReactNode {
  const { data: pushes } = useQuery(pushesQuery);
  return (
    <Panel title="Pushes" icon={Bell}>
      <InboxList emptyText="Every transaction sends an alert. It arrives here.">
        {pushes?.items.map((push) => (
          <li key={push.id} className="row">
            <div>
              <strong>{push.title}</strong>
              <small>{push.body}</small>
            </div>
            <button onClick={() => onOpen(push)}>Open</button>
          </li>
        ))}
      </InboxList>
    </Panel>
  );
}
