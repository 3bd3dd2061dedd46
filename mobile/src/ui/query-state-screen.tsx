import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from './screen.tsx';
import { QueryState } from './states.tsx';

interface QueryStateScreenProps {
  title: string;
  query: UseQueryResult;
  onBack?: () => void;
}

/** The loading, error or offline state of a screen whose query has no data. */
export function QueryStateScreen({ query, ...header }: QueryStateScreenProps): ReactElement {
  return (
    <Screen {...header}>
      <QueryState query={query} />
    </Screen>
  );
}
