import type { Approval } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { approvalRequestStrings } from '../../../ui/approval/strings.ts';
import { Amount, CellNote, Instant } from '../../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { HolderName } from '../table-cells.tsx';
import { AdjustCardDialog } from './adjust-card-dialog.tsx';
import { ApprovalDecision } from './approval-decision.tsx';
import { ApprovalSubject } from './approval-subject.tsx';
import { approvalStrings } from './strings.ts';

const Column = ListColumn<Approval>;

export function ApprovalList(): ReactElement {
  const strings = useStrings(approvalStrings);
  const { amount, status } = useStrings(labelStrings);
  const { kinds } = useStrings(approvalRequestStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      actions={<AdjustCardDialog />}
      sort={{ field: 'requestedAt', order: 'DESC' }}
      filterDefaultValues={{ status: 'pending' }}
      filters={
        <>
          <SearchFilter label={strings.search} />
          <SelectFilter source="status" label={status} options={strings.statuses} />
          <SelectFilter source="kind" label={strings.columns.request} options={kinds} />
        </>
      }
    >
      <Column
        source="requestedAt"
        label={strings.columns.request}
        render={({ kind, requestedByName, requestedAt }) => (
          <>
            {kinds[kind]}
            <CellNote>
              {requestedByName} · <Instant instant={requestedAt} isDateOnly />
            </CellNote>
          </>
        )}
      />
      <Column
        label={strings.columns.subject}
        render={(approval) => (
          <>
            <HolderName {...approval} />
            <ApprovalSubject approval={approval} />
          </>
        )}
      />
      <Column
        label={strings.columns.reason}
        sx={{ maxWidth: 280, overflowWrap: 'break-word' }}
        render={({ reason, reference }) => (
          <>
            {reason}
            <CellNote>{reference}</CellNote>
          </>
        )}
      />
      <Column
        source="amountUv"
        label={amount}
        align="right"
        render={({ amountUv }) => <Amount amountUv={amountUv} />}
      />
      <Column label={status} render={(approval) => <ApprovalDecision approval={approval} />} />
    </ListPage>
  );
}
