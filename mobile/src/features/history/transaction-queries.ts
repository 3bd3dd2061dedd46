import type { Transaction } from '@fuel-card/domain/transaction';
import type { HistoryQuery } from '@fuel-card/server/features/history/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';
import {
  flattenPages,
  usePagedQuery,
  usePageStore,
  type PagedQuery,
  type Pages,
  type PageStore,
  type StoredPage,
} from '../../platform/use-paged-query.ts';
import { useHome } from '../../wallet/home-query.ts';
import { mergeRecent } from './merge-recent.ts';

const HISTORY_QUERY_KEY = ['history'];

export type HistoryFilter = Pick<HistoryQuery, 'category' | 'month'>;

export function isFiltered({ category, month }: HistoryFilter): boolean {
  return category !== undefined || month !== undefined;
}

function useHistoryStore(): PageStore<Transaction> {
  const store = usePageStore<Transaction>('history');
  const { data: home, dataUpdatedAt } = useHome();
  if (!home) return store;
  const recent = { items: home.recent, updatedAtMs: dataUpdatedAt };
  return { ...store, storedPage: mergeRecent(recent, store.storedPage) };
}

export function useTransactions(filter: HistoryFilter): PagedQuery<Transaction> {
  const { api } = useHolder();
  const store = useHistoryStore();
  return usePagedQuery({
    queryKey: [...HISTORY_QUERY_KEY, filter],
    fetchPage: (cursor) => api.request('GET /transactions', { query: { ...filter, cursor } }),
    store: isFiltered(filter) ? undefined : store,
  });
}

function listLoadedPages(queryClient: QueryClient): StoredPage<Transaction>[] {
  return queryClient
    .getQueriesData<Pages<Transaction>>({ queryKey: HISTORY_QUERY_KEY })
    .map(([queryKey, data]) => ({
      items: data ? flattenPages(data) : [],
      updatedAtMs: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }));
}

/** Starts from the copy in a cached list, so that a receipt opens at once, and offline. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const { api, queryClient } = useHolder();
  const { storedPage } = useHistoryStore();
  const hasId = (transaction: Transaction): boolean => transaction.id === id;

  function findCachedPage(): StoredPage<Transaction> | undefined {
    return [storedPage, ...listLoadedPages(queryClient)].find((page) => page?.items.some(hasId));
  }

  return useQuery({
    queryKey: ['transaction', id],
    queryFn: () => api.request('GET /transactions/:id', { params: { id } }),
    initialData: () => findCachedPage()?.items.find(hasId),
    initialDataUpdatedAt: () => findCachedPage()?.updatedAtMs,
    gcTime: 0,
  });
}
