import { RefusalError } from '@fuel-card/domain/refusal';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Analytics } from './analytics.ts';
import type { KeyValueStore, Unsubscribe } from './device.ts';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data in the holder's encrypted storage, for offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Another value discards all that is persisted, the cart included: convert old entries instead. */
const CACHE_VERSION = '1';
const PERSIST_THROTTLE_MS = 250;

export function createQueryClient(analytics: Analytics): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        const isExpected = error instanceof RefusalError || !onlineManager.isOnline();
        if (!isExpected) analytics.trackError('query_failed', error);
      },
    }),
    // Offline, a request fails instead of pausing, so that no screen shows an endless spinner.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      // A mutation's variables may hold a PIN, so they are not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the persisted queries, then saves each change until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
  analytics: Analytics,
): Promise<Unsubscribe> {
  const persister = createAsyncStoragePersister({ storage, throttleTime: PERSIST_THROTTLE_MS });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
    analytics.trackError('storage_failed', error),
  );
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default would drop a query's last data as soon as a refetch fails.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
}
