import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from './use-paged-query.ts';

test.each([
  { pageCount: 2, requestCount: 2 },
  { pageCount: 6, requestCount: 0 },
])(
  'invalidating $pageCount loaded pages sends $requestCount requests',
  async ({ pageCount, requestCount }) => {
    // The default gcTime leaves a five-minute timer, which keeps jest's worker from exiting.
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
    const fetchPage = jest.fn(async (cursor = '') => ({
      items: [cursor],
      nextCursor: `${cursor}.`,
    }));
    const { result } = await renderHook(() => usePagedQuery({ queryKey: ['list'], fetchPage }), {
      wrapper,
    });
    await waitFor(() => expect(result.current.query.data).toHaveLength(1));
    for (let index = 1; index < pageCount; index += 1)
      await act(() => result.current.query.fetchNextPage());
    await waitFor(() => expect(result.current.query.data).toHaveLength(pageCount));
    fetchPage.mockClear();

    await act(() => queryClient.invalidateQueries());

    expect(fetchPage).toHaveBeenCalledTimes(requestCount);
  },
);
