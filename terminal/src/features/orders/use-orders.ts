import type { OrderSummary } from '@fuel-card/server/features/shop/contract';
import { api } from '../../platform/api.ts';
import { queryClient } from '../../platform/query-client.ts';
import { usePagedList, type PagedList } from '../../platform/use-paged-list.ts';

const ORDERS_KEY = ['orders'];

export function useOrders(): PagedList<OrderSummary> {
  return usePagedList(ORDERS_KEY, (cursor, signal) =>
    api.request('GET /terminal/orders', { query: { cursor }, signal }),
  );
}

export function useNewOrderCount(): number {
  return useOrders().data?.filter(({ status }) => status === 'placed').length ?? 0;
}

export function refreshOrders(): void {
  void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}
