import { isOrderOpen } from '@fuel-card/domain/shop';
import type { Order } from '@fuel-card/server/features/shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';
import { usePagedQuery, usePageStore, type PagedQuery } from '../../platform/use-paged-query.ts';

/** For a holder who has denied push alerts. */
const OPEN_ORDER_REFRESH_MS = 30_000;

export function useOrders(): PagedQuery<Order> {
  const { api } = useHolder();
  return usePagedQuery({
    queryKey: ['orders'],
    fetchPage: (cursor) => api.request('GET /orders', { query: { cursor } }),
    store: usePageStore<Order>('orders'),
  });
}

/** Also refreshes the stored list, so that a pickup code seen once can be shown offline. */
export function useOrder(id: string): UseQueryResult<Order> {
  const { api } = useHolder();
  const listQuery = useOrders().query;
  return useQuery({
    queryKey: ['order', id],
    queryFn: () => api.request('GET /orders/:id', { params: { id } }),
    initialData: listQuery.data?.find((order) => order.id === id),
    initialDataUpdatedAt: listQuery.dataUpdatedAt,
    refetchInterval: ({ state }) =>
      state.data && isOrderOpen(state.data.status) ? OPEN_ORDER_REFRESH_MS : false,
    gcTime: 0,
  });
}
