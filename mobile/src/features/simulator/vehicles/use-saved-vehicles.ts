import { isRefusal } from '@fuel-card/domain/refusal';
import type { Vehicle } from '@fuel-card/server/features/simulator/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useHolder } from '../../../platform/holder.ts';

const QUERY_KEY = ['vehicles'];

/** The holder's saved vehicles, offline too. */
export function useSavedVehicles(): Vehicle[] {
  const { api } = useHolder();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.request('GET /vehicles'),
    meta: { isPersisted: true },
  });
  return data?.items ?? [];
}

export function useSaveVehicle(): UseMutationResult<Vehicle, Error, Vehicle> {
  const { api, queryClient } = useHolder();
  return useMutation({
    mutationFn: ({ id, ...body }) => api.request('PUT /vehicles/:id', { params: { id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export function useRemoveVehicle(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useHolder();
  return useMutation({
    mutationFn: (id) =>
      api.request('DELETE /vehicles/:id', { params: { id } }).catch((error: unknown) => {
        // Another phone, or an attempt whose reply was lost, has already removed it.
        if (!isRefusal(error, 'not_found')) throw error;
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
