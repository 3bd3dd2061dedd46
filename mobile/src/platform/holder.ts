import {
  createOperationClient,
  type OperationClient,
  type PendingOperationStore,
} from '@fuel-card/client/operation-client';
import type { HolderApi } from '@fuel-card/server/contract';
import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';
import type { Analytics } from './analytics.ts';
import type { Api } from './connection.ts';
import type { KeyValueStore } from './device.ts';
import type { HolderStores } from './holder-stores.ts';
import { createPendingOperationStore } from './pending-operations.ts';
import { createPinVerifier, type PinVerifier } from './pin-verifier.ts';
import { createQueryClient, persistQueries } from './query-cache.ts';

/** All that belongs to one signed-in holder. The next holder on the phone shares none of it. */
export interface Holder {
  api: Api;
  operations: OperationClient<HolderApi>;
  pendingOperations: PendingOperationStore;
  queryClient: QueryClient;
  pinVerifier: PinVerifier;
  /** In the keychain. Wiped at sign-out. */
  secrets: KeyValueStore;
  /** Encrypted under a key in the keychain. Wiped at sign-out. */
  storage: KeyValueStore;
  close: () => void;
}

export async function openHolder(
  api: Api,
  stores: HolderStores,
  analytics: Analytics,
): Promise<Holder> {
  const { secrets, storage } = stores;
  const pendingOperations = createPendingOperationStore(storage);
  const queryClient = createQueryClient(analytics);
  const stopPersisting = await persistQueries(queryClient, storage, analytics);
  return {
    api,
    operations: createOperationClient({ api, store: pendingOperations, createKey: randomUUID }),
    pendingOperations,
    queryClient,
    pinVerifier: createPinVerifier(secrets),
    secrets,
    storage,
    close() {
      stopPersisting();
      stores.close();
      queryClient.clear();
    },
  };
}

export const HolderContext = createContext<Holder | undefined>(undefined);

export function useHolder(): Holder {
  const holder = use(HolderContext);
  if (!holder) throw new Error('useHolder must be called inside the (wallet) route group');
  return holder;
}
