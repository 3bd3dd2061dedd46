import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { BudgetForm } from './budget-form.tsx';
import { useStrings } from './strings.ts';

export function BudgetScreen(): ReactElement {
  const t = useStrings();
  const homeQuery = useHome();
  if (homeQuery.data) return <BudgetForm home={homeQuery.data} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={homeQuery} />
    </Screen>
  );
}
