import type { List } from '@fuel-card/server/http/endpoint';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { REFRESH_INTERVAL_MS } from './terminal-state.ts';

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

/** Its `data` holds the items of all the pages loaded so far. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined, signal: AbortSignal) => Promise<List<Item>>,
): PagedList<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => readPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
