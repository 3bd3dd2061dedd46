import { RECENT_TRANSACTION_COUNT } from '@fuel-card/domain/history';
import type { Transaction, TransactionType } from '@fuel-card/domain/transaction';
import type { Home } from '@fuel-card/server/features/home/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../platform/holder.ts';

export const HOME_QUERY_KEY = ['home'];

const STALE_AFTER_MS = 5000;
const SPEND_TYPES: readonly TransactionType[] = ['fuel', 'transfer_out', 'purchase'];

/** The profile, balances and budget. Calling it from another screen costs no request. */
export function useHome(): UseQueryResult<Home> {
  const { api } = useHolder();
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: () => api.request('GET /home'),
    staleTime: STALE_AFTER_MS,
    refetchOnMount: false,
    refetchOnReconnect: 'always',
    meta: { isPersisted: true },
  });
}

/** Applying the same transaction twice changes nothing, nor does a sale that a company paid. */
export function applyTransaction(home: Home, transaction: Transaction): Home {
  const { id, status, type, amountUv, pointsEarned, pointsConverted = 0 } = transaction;
  if (transaction.isPaidByCompany) return home;
  if (home.recent.some((known) => known.id === id && known.status === status)) return home;

  const recent = [transaction, ...home.recent.filter((known) => known.id !== id)]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, RECENT_TRANSACTION_COUNT);
  if (status !== 'succeeded') return { ...home, recent };

  const balanceUv = transaction.balanceAfterUv ?? home.balanceUv;
  return {
    ...home,
    recent,
    balanceUv,
    availableUv: home.availableUv + balanceUv - home.balanceUv,
    pointsBalance: home.pointsBalance + pointsEarned - pointsConverted,
    monthSpendUv: home.monthSpendUv - (SPEND_TYPES.includes(type) ? amountUv : 0),
  };
}

/** Shows a new transaction on Home at once, and marks every query stale without refetching it. */
export function cacheTransaction(queryClient: QueryClient, transaction: Transaction): void {
  // A response that was read before the transaction must not overwrite it.
  void queryClient.cancelQueries({ queryKey: HOME_QUERY_KEY });
  queryClient.setQueryData<Home>(
    HOME_QUERY_KEY,
    (home) => home && applyTransaction(home, transaction),
  );
  void queryClient.invalidateQueries({ refetchType: 'none' });
}
