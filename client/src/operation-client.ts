import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import type { OperationsApi } from '@fuel-card/server/features/operations/contract';
import type {
  ApiClient,
  EndpointInput,
  EndpointResponse,
  UntypedRequestOptions,
} from './api-client.ts';
import { isTransientError, retryUntilAnswered, type RetryOptions } from './retry.ts';

/** What is saved before an operation is sent. It never holds the body, and so never the PIN. */
export interface PendingOperation {
  key: string;
  route: string;
}

export interface PendingOperationStore {
  list: () => Promise<PendingOperation[]>;
  add: (operation: PendingOperation) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** `cancelled` means that the operation did not happen, and that it no longer can. */
export type OperationOutcome<Result> =
  | { outcome: 'done'; result: Result }
  | { outcome: 'refused'; refusal: Refusal }
  | { outcome: 'cancelled' };

export type RecoveredOperation = PendingOperation & OperationOutcome<unknown>;

export type IdempotentRoute<Api> = {
  [Route in keyof Api & string]: Api[Route] extends { idempotent: true } ? Route : never;
}[keyof Api & string];

interface SubmitOptions {
  /** Called when the outcome is unknown and is being resolved. */
  onChecking?: () => void;
  /** Stops resolving. The operation stays in the store, for `recover`. */
  signal?: AbortSignal;
}

export interface OperationClient<Api> {
  /** Sends an operation under a new key, and settles only once its outcome is certain. */
  submit: <Route extends IdempotentRoute<Api>>(
    route: Route,
    input: EndpointInput<Api[Route]>,
    options?: SubmitOptions,
  ) => Promise<OperationOutcome<EndpointResponse<Api[Route]>>>;
  /** Resolves the stored operations that no `submit` is waiting for, as after a restart. */
  recover: (options?: SubmitOptions) => Promise<RecoveredOperation[]>;
}

export interface OperationClientOptions<Api> extends Pick<RetryOptions, 'initialDelayMs'> {
  api: ApiClient<Api>;
  store: PendingOperationStore;
  /** Returns a random UUID. */
  createKey: () => string;
}

export function createOperationClient<Api extends OperationsApi>({
  api,
  store,
  createKey,
  initialDelayMs,
}: OperationClientOptions<Api>): OperationClient<Api> {
  const request = api.request as (route: string, input: UntypedRequestOptions) => Promise<unknown>;
  const inFlightKeys = new Set<string>();

  async function resolveKey(
    key: string,
    { onChecking, signal }: SubmitOptions,
  ): Promise<OperationOutcome<unknown>> {
    onChecking?.();
    const resolution = await retryUntilAnswered(
      () => request('POST /operations/:key/resolve', { params: { key }, signal }),
      { initialDelayMs, signal },
    );
    return resolution as EndpointResponse<OperationsApi['POST /operations/:key/resolve']>;
  }

  async function sendOperation(
    { key, route }: PendingOperation,
    input: UntypedRequestOptions,
    options: SubmitOptions,
  ): Promise<OperationOutcome<unknown>> {
    try {
      return { outcome: 'done', result: await request(route, { ...input, idempotencyKey: key }) };
    } catch (error) {
      if (!(error instanceof RefusalError)) return resolveKey(key, options);
      if (isTransientError(error)) {
        // A rate limit leaves the key unused, so a duplicate of the request could still commit.
        const resolution = await resolveKey(key, options);
        if (resolution.outcome !== 'cancelled') return resolution;
      }
      return { outcome: 'refused', refusal: error.refusal };
    }
  }

  async function submit(
    route: string,
    input: UntypedRequestOptions,
    options: SubmitOptions = {},
  ): Promise<OperationOutcome<unknown>> {
    const operation = { key: createKey(), route };
    inFlightKeys.add(operation.key);
    try {
      await store.add(operation);
      const outcome = await sendOperation(operation, input, options);
      // A storage failure must not hide a known outcome. `recover` clears a key left behind.
      await store.remove(operation.key).catch(() => undefined);
      return outcome;
    } finally {
      inFlightKeys.delete(operation.key);
    }
  }

  async function recover(options: SubmitOptions = {}): Promise<RecoveredOperation[]> {
    const operations = (await store.list()).filter(({ key }) => !inFlightKeys.has(key));
    const recovered = await Promise.all(
      operations.map(async (operation) => ({
        ...operation,
        ...(await resolveKey(operation.key, options)),
      })),
    );
    for (const { key } of recovered) await store.remove(key);
    return recovered;
  }

  return { submit, recover } as OperationClient<Api>;
}
