import type { List } from '@fuel-card/server/http/endpoint';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useStoredValue } from './use-stored-value.ts';

/** A refetch requests every loaded page again, one after the other. */
const MAX_REFETCHED_PAGE_COUNT = 5;

export type Pages<Item> = InfiniteData<List<Item>>;

export interface StoredPage<Item> extends List<Item> {
  updatedAtMs: number;
}

export interface PageStore<Item> {
  storedPage: StoredPage<Item> | undefined;
  storePage: (page: StoredPage<Item>) => void;
}

/** Keeps a list's first page for offline use. The list itself has no bound, so it is not persisted. */
export function usePageStore<Item>(name: string): PageStore<Item> {
  const [storedPage, storePage] = useStoredValue<StoredPage<Item> | undefined>(name, undefined);
  return { storedPage, storePage };
}

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(({ items }) => items);
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>;
  /** Its page is shown until the first one is fetched, which then replaces it. */
  store?: PageStore<Item>;
}

export interface PagedQuery<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Drops the later pages, which a plain refetch would request one after the other. */
  refreshFirstPage: () => Promise<unknown>;
}

/** A list that the server pages with cursors. Its pages are released when its screen closes. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  store,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const storedPage = store?.storedPage;
  const query = useInfiniteQuery<List<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    async queryFn({ pageParam: cursor }) {
      const page = await fetchPage(cursor);
      if (cursor === undefined) store?.storePage({ ...page, updatedAtMs: Date.now() });
      return page;
    },
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: storedPage && { pages: [storedPage], pageParams: [undefined] },
    initialDataUpdatedAt: storedPage?.updatedAtMs,
    select: flattenPages,
    refetchOnMount: 'always',
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
    // An invalidation skips a static query, so a longer list waits for a pull to refresh.
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > MAX_REFETCHED_PAGE_COUNT ? 'static' : 0,
    gcTime: 0,
  });

  function refreshFirstPage(): Promise<unknown> {
    queryClient.setQueryData<Pages<Item>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }

  return { query, refreshFirstPage };
}
