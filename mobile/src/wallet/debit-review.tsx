import { findExceededLimit } from '@fuel-card/domain/budget';
import type { Home } from '@fuel-card/server/features/home/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormatters } from '../platform/use-formatters.ts';
import { Amount } from '../ui/amount.tsx';
import { Banner } from '../ui/banner.tsx';
import { DashedRule, DetailRows, type Detail } from '../ui/detail-rows.tsx';
import { useHome } from './home-query.ts';
import { useWalletStrings } from './strings.ts';

/**
 * What the amount does to the holder's own card. `spend` also counts against the budget, and
 * `withdrawal` does not. `none` is for an amount that another card pays.
 */
export type BalanceEffect = 'spend' | 'withdrawal' | 'credit' | 'none';

export interface DebitReviewProps {
  /** Positive. */
  amountUv: number;
  details: readonly Detail[];
  effect?: BalanceEffect;
  /** The feature's own notices or inputs. */
  children?: ReactNode;
}

interface FundsWarningProps {
  home: Home;
  amountUv: number;
  isSpend: boolean;
}

/** Only warns: the cached figures may be out of date, so the server decides. */
function FundsWarning({ home, amountUv, isSpend }: FundsWarningProps): ReactElement | null {
  const t = useWalletStrings();
  const { formatUv } = useFormatters();
  const { availableUv, budget, monthSpendUv } = home;
  if (amountUv > availableUv) {
    const shortfall = formatUv(amountUv - availableUv);
    return <Banner tone="danger" message={t('balanceTooLow', { shortfall })} />;
  }
  const exceededLimit = isSpend && findExceededLimit(budget, monthSpendUv, amountUv);
  if (!exceededLimit) return null;
  return (
    <Banner
      tone={budget.mode === 'block' ? 'danger' : 'warning'}
      title={t('overBudget')}
      message={t(`${exceededLimit}_${budget.mode}`)}
    />
  );
}

export function DebitReview({
  amountUv,
  details,
  effect = 'spend',
  children,
}: DebitReviewProps): ReactElement {
  const t = useWalletStrings();
  const { formatUv } = useFormatters();
  const home = useHome().data;
  const isDebit = effect === 'spend' || effect === 'withdrawal';

  function getBalanceDetails(): Detail[] {
    if (!home || effect === 'none') return [];
    const balanceAfterUv = home.availableUv + (isDebit ? -amountUv : amountUv);
    if (balanceAfterUv < 0) return [{ label: t('available'), value: formatUv(home.availableUv) }];
    return [{ label: t('balanceAfter'), value: formatUv(balanceAfterUv) }];
  }

  return (
    <>
      <Amount value={amountUv} align="center" />
      {home && isDebit && (
        <FundsWarning home={home} amountUv={amountUv} isSpend={effect === 'spend'} />
      )}
      {children}
      <DashedRule />
      <DetailRows details={[...details, ...getBalanceDetails()]} />
    </>
  );
}
