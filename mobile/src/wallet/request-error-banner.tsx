import type { ReactElement } from 'react';
import { Banner } from '../ui/banner.tsx';
import { useErrorMessages, type DescribeRefusal } from './error-messages.ts';

interface RequestErrorBannerProps {
  error: Error | null;
  describeRefusal?: DescribeRefusal;
}

/** The error of a mutation, if it has one. */
export function RequestErrorBanner({
  error,
  describeRefusal,
}: RequestErrorBannerProps): ReactElement | null {
  const { describeError } = useErrorMessages(describeRefusal);
  return error && <Banner tone="danger" message={describeError(error)} />;
}
