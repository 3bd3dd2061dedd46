import type { Budget } from '@fuel-card/domain/budget';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goHome } from '../../platform/navigation.ts';
import { useDevice } from '../../platform/services.tsx';
import { PinSheet } from '../../wallet/pin-prompt.tsx';
import { updateHome } from '../../wallet/update-home.ts';
import { useStrings } from './strings.ts';

export function SaveBudgetSheet({
  budget,
  onClose,
}: {
  budget: Budget;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const device = useDevice();
  const { api, queryClient } = useHolder();

  async function saveBudget(pin: string): Promise<void> {
    const savedBudget = await api.request('PUT /budget', { body: { ...budget, pin } });
    await updateHome(queryClient, (home) => ({ ...home, budget: savedBudget }));
    device.showToast(t('saved'));
    goHome();
  }

  return <PinSheet message={t('pinAdvice')} onSubmit={saveBudget} onClose={onClose} />;
}
