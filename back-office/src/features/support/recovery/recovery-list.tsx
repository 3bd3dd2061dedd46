import type { QueuedRecoveryRequest } from '@fuel-card/server/features/support/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { RowLink } from '../../../ui/fields.tsx';
import { SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { useRequestColumns } from './request-columns.tsx';
import { recoveryStrings } from './strings.ts';

const Column = ListColumn<QueuedRecoveryRequest>;

export function RecoveryList(): ReactElement {
  const { title, description, empty, statuses } = useStrings(recoveryStrings);
  const { holder, status } = useStrings(labelStrings);
  const columns = useRequestColumns();
  return (
    <ListPage
      title={title}
      description={description}
      emptyText={empty}
      sort={{ field: 'createdAt', order: 'ASC' }}
      filterDefaultValues={{ status: 'pending' }}
      filters={<SelectFilter source="status" label={status} options={statuses} />}
    >
      <Column
        label={holder}
        render={({ cardId, holderName }) => (
          <RowLink to={`/holders/${cardId}`}>{holderName}</RowLink>
        )}
      />
      {Object.entries(columns).map(([label, renderCell]) => (
        <Column key={label} label={label} render={renderCell} />
      ))}
    </ListPage>
  );
}
