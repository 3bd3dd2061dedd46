import { isTransientError } from '@fuel-card/client/retry';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

export const LONG_POLL_SECONDS = 25;

const NEXT_POLL_DELAY_MS = 250;
const RETRY_DELAY_MS = 2000;

interface LongPollOptions<State> {
  queryKey: QueryKey;
  /** Resolves when the state differs from `knownState`, or when the server's wait times out. */
  waitForState: (knownState: State | undefined, signal: AbortSignal) => Promise<State>;
  isFinal: (state: State) => boolean;
}

/** Follows a state on the server until it is final, across connection failures. */
export function useLongPoll<State>({
  queryKey,
  waitForState,
  isFinal,
}: LongPollOptions<State>): UseQueryResult<State> {
  return useQuery<State>({
    queryKey,
    queryFn: ({ client, signal }) => waitForState(client.getQueryData<State>(queryKey), signal),
    enabled: ({ state }) => state.data === undefined || !isFinal(state.data),
    refetchInterval({ state }) {
      if (!state.error) return NEXT_POLL_DELAY_MS;
      return isTransientError(state.error) && RETRY_DELAY_MS;
    },
    gcTime: 0,
  });
}
