import type { QueuedReport } from '@fuel-card/server/features/support/contract';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { useStrings } from '../../../platform/strings.ts';
import { Amount, Instant, NO_VALUE, RowLink } from '../../../ui/fields.tsx';
import { ListPage, SelectFilter } from '../../../ui/list-page.tsx';
import { supportStrings } from '../strings.ts';
import { ReportStatusBadge } from './report-status-badge.tsx';
import { reportStrings } from './strings.ts';

const Column = DataTable.Col<QueuedReport>;

export function ReportList(): ReactElement {
  const strings = useStrings(reportStrings);
  const common = useStrings(supportStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      rowClick={(id) => `/top-ups/${id}`}
      sort={{ field: 'createdAt', order: 'ASC' }}
      filterDefaultValues={{ status: 'open' }}
      filters={<SelectFilter source="status" label={common.status} options={strings.statuses} />}
    >
      <Column
        label={common.holder}
        render={({ id, holderName }) => <RowLink to={`/top-ups/${id}`}>{holderName}</RowLink>}
      />
      <Column
        source="createdAt"
        label={common.date}
        render={({ createdAt }) => <Instant instant={createdAt} />}
      />
      <Column label={strings.operator} render={({ operatorName }) => operatorName} />
      <Column
        label={strings.operatorReference}
        render={({ operatorReference }) => operatorReference ?? NO_VALUE}
      />
      <Column
        source="amount"
        label={common.amount}
        align="right"
        render={({ amount }) => <Amount amountUv={amount} />}
      />
      <Column
        label={common.status}
        render={({ status }) => <ReportStatusBadge status={status} />}
      />
    </ListPage>
  );
}
