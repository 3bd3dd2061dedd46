import type { StaffRefund } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { Amount, CellNote, Instant, NO_VALUE } from '../../../ui/fields.tsx';
import { SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { booksStrings } from '../strings.ts';
import { HolderName } from '../table-cells.tsx';
import { RefundActions } from './refund-actions.tsx';
import { refundStrings } from './strings.ts';

const Column = ListColumn<StaffRefund>;

export function RefundList(): ReactElement {
  const { title, description, empty, columns } = useStrings(refundStrings);
  const { amount, holder, status } = useStrings(labelStrings);
  const { openStates } = useStrings(booksStrings);
  return (
    <ListPage
      title={title}
      description={description}
      emptyText={empty}
      sort={{ field: 'createdAt', order: 'ASC' }}
      filterDefaultValues={{ isOpen: 'true' }}
      filters={<SelectFilter source="isOpen" label={status} options={openStates} />}
    >
      <Column
        source="createdAt"
        label={columns.createdAt}
        render={({ createdAt }) => <Instant instant={createdAt} />}
      />
      <Column label={holder} render={(refund) => <HolderName {...refund} />} />
      <Column
        source="amountUv"
        label={amount}
        align="right"
        render={({ amountUv }) => <Amount amountUv={amountUv} />}
      />
      <Column
        label={columns.reference}
        render={({ reference, requestedByName }) => (
          <>
            {reference ?? NO_VALUE}
            <CellNote>{requestedByName}</CellNote>
          </>
        )}
      />
      <Column label={status} render={(refund) => <RefundActions refund={refund} />} />
    </ListPage>
  );
}
