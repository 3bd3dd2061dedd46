import { Button, Skeleton, Stack, Typography } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { CircleAlert, Inbox, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useDescribeError } from '../platform/errors.ts';
import { useStrings } from '../platform/strings.ts';
import { uiStrings } from './strings.ts';

/** For a react-admin page that shows `ErrorState`. By default, a failed read is also notified. */
export const INLINE_ERROR_OPTIONS = { onError: noop };

export function LoadingState(): ReactElement {
  const strings = useStrings(uiStrings);
  return (
    <Stack role="status" aria-label={strings.loading} spacing={1.5} sx={{ p: 3 }}>
      {['40%', '100%', '100%', '70%'].map((width, index) => (
        <Skeleton key={index} variant="rounded" width={width} height={24} />
      ))}
    </Stack>
  );
}

interface EmptyStateProps {
  text: string;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function EmptyState({ text, icon: Icon = Inbox, action }: EmptyStateProps): ReactElement {
  return (
    <Stack spacing={1.5} sx={{ alignItems: 'center', px: 2, py: 4, color: 'text.secondary' }}>
      <Icon size={32} />
      <Typography sx={{ maxWidth: 440, textAlign: 'center' }}>{text}</Typography>
      {action}
    </Stack>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const strings = useStrings(uiStrings);
  const describeError = useDescribeError();
  const retryButton = (
    <Button variant="outlined" onClick={() => onRetry()}>
      {strings.retry}
    </Button>
  );
  return (
    <div role="alert">
      <EmptyState icon={CircleAlert} text={describeError(error)} action={retryButton} />
    </div>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or error state. A failed refresh keeps the data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
