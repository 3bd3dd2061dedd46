import { useMutation, useQuery } from '@tanstack/react-query';
import { Wallet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { CollectBehavior } from '../../../src/stand-ins/mobile-money.ts';
import { devApi, mobileMoneyQuery } from '../api.ts';
import { ErrorMessage } from '../ui/error-message.tsx';
import { InboxList } from '../ui/inbox-list.tsx';
import { Panel } from '../ui/panel.tsx';
import { CollectionRow } from './collection-row.tsx';

const CALLBACK_OPTIONS = {
  send: {},
  delay: { callbackDelaySeconds: 20 },
  drop: { callback: false },
};

type CallbackMode = keyof typeof CALLBACK_OPTIONS;

export function MobileMoneyPanel(): ReactNode {
  const { data: gateway } = useQuery(mobileMoneyQuery);
  const [callbackMode, setCallbackMode] = useState<CallbackMode>('send');
  const behaviorChange = useMutation({
    mutationFn: (collectBehavior: CollectBehavior) =>
      devApi.request('PUT /dev/mobile-money', { body: { collectBehavior } }),
  });
  return (
    <Panel title="Mobile Money" icon={Wallet}>
      <InboxList emptyText="Top up on the phone, then approve it here as the payer.">
        {gateway?.items.map((collection) => (
          <CollectionRow
            key={collection.reference}
            collection={collection}
            callbackOptions={CALLBACK_OPTIONS[callbackMode]}
          />
        ))}
      </InboxList>
      <footer className="row">
        <label>
          New requests
          <select
            value={gateway?.collectBehavior ?? 'accept'}
            onChange={({ target }) => behaviorChange.mutate(target.value as CollectBehavior)}
          >
            <option value="accept">Accept</option>
            <option value="refuse">Refuse</option>
            <option value="hang">Never answer</option>
          </select>
        </label>
        <label>
          Callbacks
          <select
            value={callbackMode}
            onChange={({ target }) => setCallbackMode(target.value as CallbackMode)}
          >
            <option value="send">Send at once</option>
            <option value="delay">Delay by {CALLBACK_OPTIONS.delay.callbackDelaySeconds} s</option>
            <option value="drop">Drop</option>
          </select>
        </label>
      </footer>
      <ErrorMessage error={behaviorChange.error} />
    </Panel>
  );
}
