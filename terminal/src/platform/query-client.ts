import { isTransientError } from '@fuel-card/client/retry';
import { isRefusal } from '@fuel-card/domain/refusal';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const RETRY_DELAY_MS = 2_000;

export const TERMINAL_STATE_KEY = ['terminal-state'];

/** These refusals mean that the attendant, the shift or the stock was changed elsewhere. */
function refreshStaleState(error: Error): void {
  if (isRefusal(error, 'forbidden') || isRefusal(error, 'out_of_stock')) {
    void queryClient.invalidateQueries({ queryKey: TERMINAL_STATE_KEY });
  }
}

// `always`, because navigator.onLine says nothing about whether the server can be reached.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refreshStaleState }),
  mutationCache: new MutationCache({ onError: refreshStaleState }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (_, error) => isTransientError(error),
      retryDelay: RETRY_DELAY_MS,
      // A screen that opens must never show, or print, figures from an earlier visit.
      gcTime: 0,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
