import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useDescribeFleetRefusal } from './refusal-strings.ts';

/** The error of a mutation, if it has one. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { describeError } = useErrorMessages(useDescribeFleetRefusal());
  return error && <Banner tone="danger" message={describeError(error)} />;
}
