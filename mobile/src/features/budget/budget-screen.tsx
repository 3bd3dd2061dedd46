import type { ReactElement } from 'react';
import { QueryStateScreen } from '../../ui/query-state-screen.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { BudgetForm } from './budget-form.tsx';
import { useStrings } from './strings.ts';

export function BudgetScreen(): ReactElement {
  const t = useStrings();
  const homeQuery = useHome();
  if (homeQuery.data) return <BudgetForm home={homeQuery.data} />;
  return <QueryStateScreen title={t('title')} query={homeQuery} />;
}
