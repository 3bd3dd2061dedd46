import { createApiClient } from '@fuel-card/client/api-client';
import { MutationCache, QueryClient, queryOptions } from '@tanstack/react-query';
import type { DevApi } from '../../src/routes/contract.ts';

const POLL_INTERVAL_MS = 1_000;

export const devApi = createApiClient<DevApi>({ baseUrl: '', getToken: () => undefined });

export const queryClient: QueryClient = new QueryClient({
  // A machine with only loopback reports that it is offline.
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['dev'] }),
  }),
});
queryClient.setQueryDefaults(['dev'], { refetchInterval: POLL_INTERVAL_MS, retry: false });

export const accountsQuery = queryOptions({
  queryKey: ['dev', 'accounts'],
  queryFn: () => devApi.request('GET /dev/accounts'),
});

export const clockQuery = queryOptions({
  queryKey: ['dev', 'clock'],
  queryFn: () => devApi.request('GET /dev/clock'),
});

export const smsQuery = queryOptions({
  queryKey: ['dev', 'sms'],
  queryFn: () => devApi.request('GET /dev/sms'),
});

export const mobileMoneyQuery = queryOptions({
  queryKey: ['dev', 'mobile-money'],
  queryFn: () => devApi.request('GET /dev/mobile-money'),
});

export const pushesQuery = queryOptions({
  queryKey: ['dev', 'pushes'],
  queryFn: () => devApi.request('GET /dev/pushes'),
});
