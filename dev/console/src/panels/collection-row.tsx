import { formatNumber } from '@fuel-card/domain/format';
import { useMutation } from '@tanstack/react-query';
import { Check, Hourglass, X } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Settlement } from '../../../src/routes/contract.ts';
import type { Collection } from '../../../src/stand-ins/mobile-money.ts';
import { devApi } from '../api.ts';
import { ErrorMessage } from '../ui/error-message.tsx';
import { formatDemoPhone } from '../ui/format-demo-phone.ts';

const STATUS_BADGES = {
  pending: { label: 'Waiting for the payer', Icon: Hourglass },
  succeeded: { label: 'Approved', Icon: Check },
  failed: { label: 'Declined', Icon: X },
};

interface CollectionRowProps {
  collection: Collection;
  callbackOptions: Omit<Settlement, 'status'>;
}

export function CollectionRow({ collection, callbackOptions }: CollectionRowProps): ReactNode {
  const { reference, operatorName, phone, amount, currency, status } = collection;
  const { label, Icon } = STATUS_BADGES[status];
  const settlement = useMutation({
    mutationFn: (newStatus: Settlement['status']) =>
      devApi.request('POST /dev/mobile-money/:reference', {
        params: { reference },
        body: { status: newStatus, ...callbackOptions },
      }),
  });
  return (
    <li>
      <div className="row">
        <strong>
          {formatNumber(amount, 'en')} {currency}
        </strong>
        <span className={`status ${status}`}>
          <Icon size={14} /> {label}
        </span>
      </div>
      <div className="row">
        <small>
          {operatorName} · {formatDemoPhone(phone)}
        </small>
        {status !== 'pending' && (
          <button
            className="link"
            disabled={settlement.isPending}
            onClick={() => settlement.mutate(status)}
          >
            Repeat callback
          </button>
        )}
      </div>
      {status === 'pending' && (
        <div className="cluster">
          <button className="primary" onClick={() => settlement.mutate('succeeded')}>
            Approve
          </button>
          <button onClick={() => settlement.mutate('failed')}>Decline</button>
        </div>
      )}
      <ErrorMessage error={settlement.error} />
    </li>
  );
}
