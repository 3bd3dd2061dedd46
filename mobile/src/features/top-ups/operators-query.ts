import type { Operator } from '@fuel-card/server/features/top-ups/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';

export const OPERATORS_QUERY_KEY = ['operators'];

export function useOperators(): UseQueryResult<Operator[]> {
  const { api } = useHolder();
  return useQuery({
    queryKey: OPERATORS_QUERY_KEY,
    queryFn: async () => (await api.request('GET /operators')).items,
    meta: { isPersisted: true },
  });
}
