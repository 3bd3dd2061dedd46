import { useQuery } from '@tanstack/react-query';
import { Bell } from 'lucide-react';
import { useEffect, type ReactNode, type RefObject } from 'react';
import { pushesQuery } from '../api.ts';
import { announcePush, openPush } from '../frames/phone-frame.ts';
import { InboxList } from '../ui/inbox-list.tsx';
import { Panel } from '../ui/panel.tsx';

export function PushPanel({
  phoneFrame,
}: {
  phoneFrame: RefObject<HTMLIFrameElement | null>;
}): ReactNode {
  const { data: pushes } = useQuery(pushesQuery);
  const newestPushId = pushes?.items[0]?.id;
  useEffect(() => {
    if (newestPushId) announcePush(phoneFrame.current);
  }, [newestPushId, phoneFrame]);

  return (
    <Panel title="Pushes" icon={Bell}>
      <InboxList emptyText="Every transaction sends an alert. It arrives here.">
        {pushes?.items.map((push) => (
          <li key={push.id} className="row">
            <div>
              <strong>{push.title}</strong>
              <small>{push.body}</small>
            </div>
            <button onClick={() => openPush(phoneFrame.current, push.data)}>Open</button>
          </li>
        ))}
      </InboxList>
    </Panel>
  );
}
