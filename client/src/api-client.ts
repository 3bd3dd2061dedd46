import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import type { Endpoint } from '@fuel-card/server/http/endpoint';

const DEFAULT_TIMEOUT_MS = 10_000;

/** No definite answer arrived: the request may or may not have taken effect. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called only when the server states that the current token is no longer valid. */
  onSessionEnded?: () => void;
  /** Called after each request with whether the server gave a definite answer. */
  onReachability?: (isReachable: boolean) => void;
  timeoutMs?: number;
  fetch?: typeof fetch;
}

interface TransportOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The `params`, `query` and `body` that an endpoint declares. */
export type EndpointInput<E> = Omit<E, 'response' | 'idempotent'>;

export type EndpointResponse<E> = E extends Endpoint ? E['response'] : never;

type RequestArguments<E> =
  object extends EndpointInput<E>
    ? [options?: EndpointInput<E> & TransportOptions]
    : [options: EndpointInput<E> & TransportOptions];

export interface ApiClient<Api> {
  /** Rejects with `RefusalError` for a definite refusal, and with `ConnectionError` otherwise. */
  request: <Route extends keyof Api & string>(
    route: Route,
    ...options: RequestArguments<Api[Route]>
  ) => Promise<EndpointResponse<Api[Route]>>;
}

export interface UntypedRequestOptions extends TransportOptions {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function buildPath(pattern: string, { params = {}, query = {} }: UntypedRequestOptions): string {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

async function readResponse(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  // A 4xx from a proxy or a captive portal is not the server's decision.
  const isProblem = response.headers.get('content-type')?.startsWith('application/problem+json');
  if (isProblem && response.status < 500) {
    throw new RefusalError((await response.json()) as Refusal);
  }
  throw new Error(`Unexpected HTTP status ${response.status}`);
}

export function createApiClient<Api>(client: ApiClientOptions): ApiClient<Api> {
  async function request(route: string, options: UntypedRequestOptions = {}): Promise<unknown> {
    const [method, pattern] = route.split(' ') as [string, string];
    const token = client.getToken();
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (options.body !== undefined) headers['content-type'] = 'application/json';
    if (options.idempotencyKey) headers['idempotency-key'] = options.idempotencyKey;

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const longPollMs = Number(options.query?.wait ?? 0) * 1000;
    const timeoutMs = options.timeoutMs ?? client.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    const timer = setTimeout(abortRequest, longPollMs + timeoutMs);
    if (options.signal?.aborted) abortRequest();
    options.signal?.addEventListener('abort', abortRequest);

    try {
      const response = await (client.fetch ?? fetch)(client.baseUrl + buildPath(pattern, options), {
        method,
        headers,
        body: JSON.stringify(options.body),
        signal: controller.signal,
      });
      const result = await readResponse(response);
      client.onReachability?.(true);
      return result;
    } catch (error) {
      if (error instanceof RefusalError) {
        client.onReachability?.(true);
        const isCurrentToken = token !== undefined && token === client.getToken();
        if (error.refusal.code === 'unauthenticated' && isCurrentToken) client.onSessionEnded?.();
        throw error;
      }
      if (!options.signal?.aborted) client.onReachability?.(false);
      throw new ConnectionError(`No definite answer to ${route}`, { cause: error });
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { request } as ApiClient<Api>;
}
