import { hasReachedAlertThreshold } from '@fuel-card/domain/budget';
import type { Home } from '@fuel-card/server/features/home/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../platform/use-formatters.ts';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Text } from '../ui/text.tsx';
import { useBudgetProgressStrings } from './budget-strings.ts';

/** The month's spend against `limitUv`, which need not be the saved limit. */
export function BudgetProgress({ home, limitUv }: { home: Home; limitUv: number }): ReactElement {
  const t = useBudgetProgressStrings();
  const { formatUv } = useFormatters();
  const remainingUv = limitUv - home.monthSpendUv;
  const isExceeded = remainingUv < 0;
  const budget = { ...home.budget, monthlyLimitUv: limitUv };
  const barColor = hasReachedAlertThreshold(budget, home.monthSpendUv) ? 'warning' : 'primary';
  return (
    <>
      <ProgressBar
        label={t('budgetUsed')}
        ratio={limitUv > 0 ? home.monthSpendUv / limitUv : 1}
        color={isExceeded ? 'danger' : barColor}
      />
      <Text variant="caption" color={isExceeded ? 'danger' : 'textMuted'}>
        {isExceeded
          ? t('budgetExceeded', { amount: formatUv(-remainingUv) })
          : t('budgetLeft', { amount: formatUv(remainingUv), count: home.daysLeftInMonth })}
      </Text>
    </>
  );
}
