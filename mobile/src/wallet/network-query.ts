import type { Network } from '@fuel-card/server/features/sign-in/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../platform/services.tsx';

const LAUNCH_TIME_MS = Date.now();

/** The network's name, country, currency and time zone. They are fetched once per launch. */
export function useNetwork(): UseQueryResult<Network> {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: ['network'],
    queryFn: () => publicApi.request('GET /network'),
    staleTime: ({ state }) => (state.dataUpdatedAt >= LAUNCH_TIME_MS ? 'static' : 0),
    meta: { isPersisted: true },
  });
}
