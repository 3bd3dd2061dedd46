import type { Pass, PassList } from '@fuel-card/server/features/fuel-pass/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';
import { useServices } from '../../platform/services.tsx';
import { HOME_QUERY_KEY } from '../../wallet/home-query.ts';
import { replaceKeptPasses, useKeptPasses } from './kept-passes.ts';

export const PASSES_QUERY_KEY = ['passes'];

const SMS_POLL_INTERVAL_MS = 1500;

function omitSecret(pass: Pass): Pass {
  return { ...pass, secret: undefined };
}

function isSendingSms({ status, smsStatus }: Pass): boolean {
  return status === 'open' && smsStatus === 'pending';
}

/** Each fetch also updates the keychain, which is how a pass gets there after a lost reply. */
export function usePassListQuery({ isEnabled = true } = {}): UseQueryResult<PassList> {
  const holder = useHolder();
  const { analytics } = useServices();
  return useQuery<PassList>({
    queryKey: PASSES_QUERY_KEY,
    async queryFn({ signal }) {
      const list = await holder.api.request('GET /passes', { signal });
      // Without the keychain, the holder must still be able to see and cancel a pass.
      await replaceKeptPasses(list.items, holder).catch((error: unknown) =>
        analytics.trackError('storage_failed', error),
      );
      return { ...list, items: list.items.map(omitSecret) };
    },
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.items.some(isSendingSms) ? SMS_POLL_INTERVAL_MS : false,
    meta: { isPersisted: true },
  });
}

/** The listed passes, and any that only the keychain has: the cache may be older, or lost. */
export function usePasses(): { passes: Pass[]; query: UseQueryResult<PassList> } {
  const query = usePassListQuery();
  const listedPasses = query.data?.items ?? [];
  const unlistedPasses = (useKeptPasses().data ?? [])
    .filter((pass) => !listedPasses.some(({ id }) => id === pass.id))
    .map((pass) => omitSecret({ ...pass, status: 'open' }));
  return { passes: [...unlistedPasses, ...listedPasses], query };
}

/** Shows `pass`, which the server has just returned, then refetches the list and the balance. */
export function cachePass(queryClient: QueryClient, pass: Pass): void {
  queryClient.setQueryData<PassList>(
    PASSES_QUERY_KEY,
    (list) =>
      list && {
        ...list,
        items: [omitSecret(pass), ...list.items.filter(({ id }) => id !== pass.id)],
      },
  );
  void queryClient.invalidateQueries({ queryKey: PASSES_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
}
