import type { StaffSession } from '@fuel-card/server/features/staff/contract';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, queryClient } from './api.ts';

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => api.request('GET /staff/session'),
});

export function loadSession(): Promise<StaffSession> {
  return queryClient.query({ ...sessionQuery, staleTime: 'static' });
}

export const SessionContext = createContext<StaffSession | undefined>(undefined);

export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside the Layout');
  return session;
}
