import type { EndpointInput, EndpointResponse } from '@fuel-card/client/api-client';
import {
  createOperationClient,
  type IdempotentRoute,
  type PendingOperation,
} from '@fuel-card/client/operation-client';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { BackOfficeApi } from '@fuel-card/server/contract';
import { api } from './api.ts';
import { loadSession } from './session.ts';

/** A key belongs to the member who sent it, so each member has a separate list. */
async function getStorageKey(): Promise<string> {
  return `back-office.pending-operations.${(await loadSession()).member.id}`;
}

function readOperations(storageKey: string): PendingOperation[] {
  return JSON.parse(sessionStorage.getItem(storageKey) ?? '[]') as PendingOperation[];
}

async function updateOperations(
  update: (pending: PendingOperation[]) => PendingOperation[],
): Promise<void> {
  const storageKey = await getStorageKey();
  sessionStorage.setItem(storageKey, JSON.stringify(update(readOperations(storageKey))));
}

export const operations = createOperationClient<BackOfficeApi>({
  api,
  createKey: () => crypto.randomUUID(),
  store: {
    list: async () => readOperations(await getStorageKey()),
    add: (operation) => updateOperations((pending) => [...pending, operation]),
    remove: (key) => updateOperations((pending) => pending.filter((other) => other.key !== key)),
  },
});

/** Calls an idempotent route. It rejects with a `RefusalError` only once nothing can take effect. */
export async function submitOperation<Route extends IdempotentRoute<BackOfficeApi>>(
  route: Route,
  input: EndpointInput<BackOfficeApi[Route]>,
): Promise<EndpointResponse<BackOfficeApi[Route]>> {
  const answer = await operations.submit(route, input);
  if (answer.outcome === 'done') return answer.result;
  throw new RefusalError(
    answer.outcome === 'refused' ? answer.refusal : { code: 'operation_cancelled' },
  );
}
