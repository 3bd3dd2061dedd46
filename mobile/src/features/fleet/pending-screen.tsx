import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';

interface PendingScreenProps {
  title: string;
  query: UseQueryResult;
  onBack?: () => void;
}

/** The loading, error or offline state of a screen whose query has no data. */
export function PendingScreen({ query, ...header }: PendingScreenProps): ReactElement {
  return (
    <Screen {...header}>
      <QueryState query={query} />
    </Screen>
  );
}
