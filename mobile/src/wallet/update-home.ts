import type { Home } from '@fuel-card/server/features/home/contract';
import type { QueryClient } from '@tanstack/react-query';
import { HOME_QUERY_KEY } from './home-query.ts';

/** Applies a saved setting to the cached Home. The balance is no newer, so its time is kept. */
export async function updateHome(
  queryClient: QueryClient,
  update: (home: Home) => Home,
): Promise<void> {
  // A response that was read before the change must not overwrite it.
  await queryClient.cancelQueries({ queryKey: HOME_QUERY_KEY });
  const updatedAt = queryClient.getQueryState(HOME_QUERY_KEY)?.dataUpdatedAt;
  queryClient.setQueryData<Home>(HOME_QUERY_KEY, (home) => home && update(home), { updatedAt });
}
