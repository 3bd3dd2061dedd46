import type { QueuedReport } from '@fuel-card/server/features/support/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { Amount, Instant, NO_VALUE, RowLink } from '../../../ui/fields.tsx';
import { SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { ReportStatusBadge } from './report-status-badge.tsx';
import { reportStrings } from './strings.ts';

const Column = ListColumn<QueuedReport>;

export function ReportList(): ReactElement {
  const strings = useStrings(reportStrings);
  const labels = useStrings(labelStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      rowClick={(id) => `/top-ups/${id}`}
      sort={{ field: 'createdAt', order: 'ASC' }}
      filterDefaultValues={{ status: 'open' }}
      filters={<SelectFilter source="status" label={labels.status} options={strings.statuses} />}
    >
      <Column
        label={labels.holder}
        render={({ id, holderName }) => <RowLink to={`/top-ups/${id}`}>{holderName}</RowLink>}
      />
      <Column
        source="createdAt"
        label={labels.date}
        render={({ createdAt }) => <Instant instant={createdAt} />}
      />
      <Column label={strings.operator} render={({ operatorName }) => operatorName} />
      <Column
        label={strings.operatorReference}
        render={({ operatorReference }) => operatorReference ?? NO_VALUE}
      />
      <Column
        source="amount"
        label={labels.amount}
        align="right"
        render={({ amount }) => <Amount amountUv={amount} />}
      />
      <Column
        label={labels.status}
        render={({ status }) => <ReportStatusBadge status={status} />}
      />
    </ListPage>
  );
}
