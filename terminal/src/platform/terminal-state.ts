import type { TerminalState } from '@fuel-card/server/features/forecourt/contract';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api } from './api.ts';
import { queryClient, TERMINAL_STATE_KEY } from './query-client.ts';

/** How often a screen rereads what other terminals or the network can change. */
export const REFRESH_INTERVAL_MS = 30_000;

export const terminalStateQuery = queryOptions({
  queryKey: TERMINAL_STATE_KEY,
  queryFn: ({ signal }) => api.request('GET /terminal/station', { signal }),
  refetchInterval: REFRESH_INTERVAL_MS,
});

export const attendantsQuery = queryOptions({
  queryKey: ['attendants'],
  queryFn: async ({ signal }) => (await api.request('GET /terminal/attendants', { signal })).items,
  refetchInterval: REFRESH_INTERVAL_MS,
});

export const TerminalStateContext = createContext<TerminalState | undefined>(undefined);

export function useTerminalState(): TerminalState {
  const state = use(TerminalStateContext);
  if (!state) throw new Error('useTerminalState must be called inside TerminalStateContext');
  return state;
}

/** A read that is in flight is older than `state`, so it is cancelled. */
export async function setTerminalState(state: TerminalState): Promise<void> {
  await queryClient.cancelQueries(terminalStateQuery);
  queryClient.setQueryData(terminalStateQuery.queryKey, state);
}
