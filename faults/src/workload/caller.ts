import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  type EndpointInput,
  type EndpointResponse,
} from '@fuel-card/client/api-client';
import {
  createOperationClient,
  type IdempotentRoute,
  type PendingOperationStore,
} from '@fuel-card/client/operation-client';
import { retryUntilAnswered } from '@fuel-card/client/retry';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { OperationsApi } from '@fuel-card/server/features/operations/contract';
import type { Journal } from './journal.ts';

const INITIAL_RETRY_DELAY_MS = 15;
const MAX_ATTEMPTS_IN_FAILED_RUN = 10;

type CallRoute<Api, Routes extends keyof Api> = <Route extends Routes>(
  route: Route,
  input: EndpointInput<Api[Route]>,
) => Promise<EndpointResponse<Api[Route]>>;

/** The apps' own client code. Each call rejects with `RefusalError` unless its outcome is done. */
export interface Caller<Api> {
  /** An operation with an idempotency key, which is resolved if its outcome is unknown. */
  submit: CallRoute<Api, IdempotentRoute<Api>>;
  /** An operation without a key, which is repeated until it is answered. */
  send: CallRoute<Api, keyof Api & string>;
  /** A query, which the journal does not count. */
  read: CallRoute<Api, keyof Api & string>;
}

export interface CallerOptions {
  fetch: typeof fetch;
  journal: Journal;
  signal: AbortSignal;
  hasInternalErrors: () => boolean;
}

function createStore({ pendingOperations }: Journal): PendingOperationStore {
  return {
    list: () => Promise.resolve([...pendingOperations.values()]),
    add: (operation) => Promise.resolve(void pendingOperations.set(operation.key, operation)),
    remove: (key) => Promise.resolve(void pendingOperations.delete(key)),
  };
}

export function createCaller<Api extends OperationsApi>(
  token: string,
  { fetch, journal, signal, hasInternalErrors }: CallerOptions,
): Caller<Api> {
  const api = createApiClient<Api>({ baseUrl: '', getToken: () => token, fetch });
  const request = api.request as Caller<Api>['read'];
  const store = createStore(journal);
  const retryOptions = { initialDelayMs: INITIAL_RETRY_DELAY_MS, signal };

  function countUnknown(): void {
    journal.unknownCount += 1;
  }

  return {
    async submit(route, input) {
      const key = randomUUID();
      const client = createOperationClient({ ...retryOptions, api, store, createKey: () => key });
      journal.operationCount += 1;
      const answer = await client.submit(route, input, { onChecking: countUnknown, signal });
      journal.outcomeCounts.increment(answer.outcome);
      journal.outcomesByKey.set(key, answer.outcome);
      if (answer.outcome === 'done') return answer.result;
      if (answer.outcome === 'cancelled') throw new RefusalError({ code: 'operation_cancelled' });
      journal.refusalCounts.increment(answer.refusal.code);
      throw new RefusalError(answer.refusal);
    },

    async send(route, input) {
      journal.operationCount += 1;
      let attemptCount = 0;
      try {
        const result = await retryUntilAnswered(() => {
          attemptCount += 1;
          // One 500 fails the run. A request that always gets one must not also hang it.
          if (attemptCount > MAX_ATTEMPTS_IN_FAILED_RUN && hasInternalErrors()) {
            throw new RefusalError({ code: 'operation_cancelled' });
          }
          return request(route, input);
        }, retryOptions);
        journal.outcomeCounts.increment('done');
        return result;
      } catch (error) {
        if (error instanceof RefusalError) {
          journal.outcomeCounts.increment('refused');
          journal.refusalCounts.increment(error.refusal.code);
        }
        throw error;
      } finally {
        if (attemptCount > 1) countUnknown();
      }
    },

    read: (route, input) => retryUntilAnswered(() => request(route, input), retryOptions),
  };
}
