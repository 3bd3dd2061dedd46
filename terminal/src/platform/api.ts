import { createApiClient } from '@fuel-card/client/api-client';
import type { TerminalApi } from '@fuel-card/server/contract';
import { credentialStore, isReachableStore } from './stores.ts';

export const api = createApiClient<TerminalApi>({
  baseUrl: location.origin,
  getToken: credentialStore.getValue,
  onSessionEnded: () => credentialStore.setValue(undefined),
  onReachability: isReachableStore.setValue,
});
