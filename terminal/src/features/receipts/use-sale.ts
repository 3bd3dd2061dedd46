import type { Sale } from '@fuel-card/server/features/forecourt/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api } from '../../platform/api.ts';
import { queryClient } from '../../platform/query-client.ts';

/** The sale that the route's `id` names. */
export function useSale(): UseQueryResult<Sale> {
  const { id = '' } = useParams();
  return useQuery({
    queryKey: ['sale', id],
    queryFn: ({ signal }) => api.request('GET /terminal/sales/:id', { params: { id }, signal }),
  });
}

/** Rereads the sale, and keeps its old figures on screen meanwhile. */
export function refreshSale(id: string): void {
  void queryClient.invalidateQueries({ queryKey: ['sale', id] });
}

/** Rereads the sale, and drops its old figures so that they cannot be printed. */
export function resetSale(id: string): void {
  void queryClient.resetQueries({ queryKey: ['sale', id] });
}
