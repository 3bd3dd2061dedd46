import type { Month } from '@fuel-card/domain/month';
import type { Driver, DriverCard, FleetOverview } from '@fuel-card/server/features/fleet/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';

/** The first element of every query key of this feature. */
export const FLEET_KEY = 'fleet';

/** Returns a function that refetches this feature's mounted queries after a change. */
export function useRefreshFleet(): () => Promise<void> {
  const { queryClient } = useHolder();
  return () => queryClient.invalidateQueries({ queryKey: [FLEET_KEY] });
}

export function useOverview(month: Month | undefined): UseQueryResult<FleetOverview> {
  const { api } = useHolder();
  return useQuery({
    queryKey: [FLEET_KEY, 'overview', month],
    queryFn: () => api.request('GET /fleet/overview', { query: { month } }),
  });
}

export function useDriver(id: string): UseQueryResult<Driver> {
  const { api } = useHolder();
  return useQuery({
    queryKey: [FLEET_KEY, 'driver', id],
    queryFn: () => api.request('GET /fleet/drivers/:id', { params: { id } }),
  });
}

export function useDriverCards(): UseQueryResult<DriverCard[]> {
  const { api } = useHolder();
  return useQuery({
    queryKey: [FLEET_KEY, 'driver-cards'],
    queryFn: async () => (await api.request('GET /driver-cards')).items,
    meta: { isPersisted: true },
  });
}
