import type { ReactElement } from 'react';
import { RequestErrorBanner } from '../../wallet/request-error-banner.tsx';
import { useDescribeFleetRefusal } from './refusal-strings.ts';

/** A `RequestErrorBanner` with the fleet's wording of refusals. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement {
  return <RequestErrorBanner error={error} describeRefusal={useDescribeFleetRefusal()} />;
}
