import { createApiClient } from '@fuel-card/client/api-client';
import { isTransientError } from '@fuel-card/client/retry';
import type { BackOfficeApi } from '@fuel-card/server/contract';
import { QueryClient } from '@tanstack/react-query';

const TOKEN_STORAGE_KEY = 'back-office.token';
const TIMEOUT_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // By default, a request made offline is queued. Here it fails visibly instead.
    mutations: { networkMode: 'always' },
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
  },
});

export function getToken(): string | undefined {
  return localStorage.getItem(TOKEN_STORAGE_KEY) ?? undefined;
}

export function saveToken(token: string): void {
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
}

export function removeToken(): void {
  localStorage.removeItem(TOKEN_STORAGE_KEY);
}

export const api = createApiClient<BackOfficeApi>({
  baseUrl: '',
  timeoutMs: TIMEOUT_MS,
  getToken,
  onSessionEnded() {
    removeToken();
    // react-admin then repeats its authentication check, and shows the sign-in page.
    void queryClient.invalidateQueries({ queryKey: ['auth', 'checkAuth'] });
  },
});
