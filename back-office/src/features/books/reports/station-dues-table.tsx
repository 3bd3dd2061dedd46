import { formatNumber } from '@fuel-card/domain/format';
import type { StationDue } from '@fuel-card/server/features/books/contract';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { CellNote } from '../../../ui/fields.tsx';
import { Figure, FigureRow } from '../../../ui/figures.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { LocalList } from '../../../ui/list/local-list.tsx';
import { AmountInput } from '../../../ui/number-inputs.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { AwaitingApprovalBadge } from '../table-cells.tsx';
import { stationDuesStrings } from './strings.ts';

const AMOUNT_FIELDS = [
  'openingUv',
  'salesUv',
  'refundsUv',
  'payoutsUv',
  'closingUv',
  'payableUv',
] as const;
const TOTAL_FIELDS = ['salesUv', 'payoutsUv', 'closingUv', 'payableUv'] as const;

const Column = ListColumn<StationDue>;

function PayoutAction({ due }: { due: StationDue }): ReactElement {
  const strings = useStrings(stationDuesStrings);
  const { amount } = useStrings(labelStrings);
  if (due.isAwaitingApproval) return <AwaitingApprovalBadge />;
  if (due.payableUv === 0) return <StatusBadge tone="success" label={strings.settled} />;
  return (
    <ApprovalDialog<{ amountUv: number }>
      label={strings.pay}
      size="small"
      subject={due.name}
      description={strings.payDescription}
      defaultValues={{ amountUv: due.payableUv }}
      onRequest={(justification, { amountUv }) =>
        api.request('POST /staff/approvals/payout', {
          body: { ...justification, details: { stationId: due.id, amountUv } },
        })
      }
    >
      <AmountInput source="amountUv" label={amount} />
    </ApprovalDialog>
  );
}

export function StationDuesTable({
  dues,
  emptyText,
}: {
  dues: StationDue[];
  emptyText: string;
}): ReactElement {
  const strings = useStrings(stationDuesStrings);
  const { status } = useStrings(labelStrings);
  const language = useLanguage();
  return (
    <>
      <FigureRow>
        {TOTAL_FIELDS.map((field) => (
          <Figure
            key={field}
            label={strings.amounts[field]}
            value={sumBy(dues, (due) => due[field])}
            unit="UV"
          />
        ))}
      </FigureRow>
      <LocalList
        rows={dues}
        sort={{ field: 'payableUv', order: 'DESC' }}
        title={strings.title}
        emptyText={emptyText}
      >
        <Column
          source="name"
          label={strings.station}
          render={({ name, city }) => (
            <>
              <strong>{name}</strong>
              <CellNote>{city}</CellNote>
            </>
          )}
        />
        {AMOUNT_FIELDS.map((field) => (
          <Column
            key={field}
            source={field}
            label={strings.amounts[field]}
            align="right"
            render={(due) => formatNumber(due[field], language)}
          />
        ))}
        <Column label={status} render={(due) => <PayoutAction due={due} />} />
      </LocalList>
    </>
  );
}
