import { isRefusal } from '@fuel-card/domain/refusal';
import { ConnectionError } from './api-client.ts';

const DEFAULT_INITIAL_DELAY_MS = 500;
const MAX_DELAY_FACTOR = 8;

export interface RetryOptions {
  initialDelayMs?: number;
  /** Once aborted, the next failure is thrown instead of retried. */
  signal?: AbortSignal;
}

/** Whether the same request could get another answer later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || isRefusal(error, 'rate_limited');
}

/** Repeats `sendRequest`, with exponential backoff and jitter, until the server answers it. */
export async function retryUntilAnswered<Result>(
  sendRequest: () => Promise<Result>,
  { initialDelayMs = DEFAULT_INITIAL_DELAY_MS, signal }: RetryOptions = {},
): Promise<Result> {
  for (let attempt = 0; ; attempt += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransientError(error) || signal?.aborted) throw error;
    }
    const delayMs = initialDelayMs * Math.min(2 ** attempt, MAX_DELAY_FACTOR);
    await new Promise((resolve) => setTimeout(resolve, delayMs * (0.5 + Math.random() / 2)));
  }
}
