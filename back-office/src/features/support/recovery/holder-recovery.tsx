import type { QueuedRecoveryRequest } from '@fuel-card/server/features/support/contract';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { useStrings } from '../../../platform/strings.ts';
import { Section } from '../../../ui/page.tsx';
import { ErrorState } from '../../../ui/query-state.tsx';
import { RecordTable } from '../record-table.tsx';
import { useRequestColumns } from './request-columns.tsx';
import { recoveryStrings } from './strings.ts';

const LISTED_REQUEST_COUNT = 5;

/** A holder's latest recovery requests, if there are any. */
export function HolderRecovery({ cardId }: { cardId: string }): ReactElement | null {
  const { title, empty } = useStrings(recoveryStrings);
  const columns = useRequestColumns();
  const {
    data: requests = [],
    error,
    refetch,
  } = useGetList<QueuedRecoveryRequest>('recovery-requests', {
    filter: { cardId },
    sort: { field: 'createdAt', order: 'DESC' },
    pagination: { page: 1, perPage: LISTED_REQUEST_COUNT },
  });
  if (!error && requests.length === 0) return null;
  return (
    <Section title={title}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <RecordTable title={title} emptyText={empty} rows={requests} columns={columns} />
      )}
    </Section>
  );
}
