import type { EndpointInput, EndpointResponse } from '@fuel-card/client/api-client';
import {
  createOperationClient,
  type IdempotentRoute,
  type PendingOperationStore,
} from '@fuel-card/client/operation-client';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { TerminalApi } from '@fuel-card/server/contract';
import { api } from './api.ts';
import { createStore } from './store.ts';

const KEY_PREFIX = 'fuel-card.terminal.pending-operation.';

const pendingOperations: PendingOperationStore = {
  add({ key, route }) {
    localStorage.setItem(KEY_PREFIX + key, route);
    return Promise.resolve();
  },
  remove(key) {
    localStorage.removeItem(KEY_PREFIX + key);
    return Promise.resolve();
  },
  list() {
    const operations = Object.entries<string>(localStorage)
      .filter(([storageKey]) => storageKey.startsWith(KEY_PREFIX))
      .map(([storageKey, route]) => ({ key: storageKey.slice(KEY_PREFIX.length), route }));
    return Promise.resolve(operations);
  },
};

export const operationClient = createOperationClient({
  api,
  store: pendingOperations,
  createKey: () => crypto.randomUUID(),
});

/** Whether an operation's reply was lost, and its outcome is being resolved. */
export const isCheckingStore = createStore(false);

/** Settles only once the outcome is certain: with the result, or with a `RefusalError`. */
export async function runOperation<Route extends IdempotentRoute<TerminalApi>>(
  route: Route,
  input: EndpointInput<TerminalApi[Route]>,
): Promise<EndpointResponse<TerminalApi[Route]>> {
  const answer = await operationClient
    .submit(route, input, { onChecking: () => isCheckingStore.setValue(true) })
    .finally(() => isCheckingStore.setValue(false));
  if (answer.outcome === 'done') return answer.result;
  throw new RefusalError(
    answer.outcome === 'refused' ? answer.refusal : { code: 'operation_cancelled' },
  );
}
