import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export function setStoredValue(queryClient: QueryClient, name: string, value: unknown): void {
  queryClient.setQueryData(['stored-value', name], value);
}

/**
 * Like `useState`, for a JSON value that is shared by `name`, survives a restart in the holder's
 * encrypted cache, and is wiped at sign-out.
 */
export function useStoredValue<Value>(
  name: string,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({
    queryKey: ['stored-value', name],
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  const setValue = useCallback(
    (value: Value) => setStoredValue(queryClient, name, value),
    [queryClient, name],
  );
  return [data ?? defaultValue, setValue];
}
