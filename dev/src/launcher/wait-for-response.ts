import { retry } from 'es-toolkit';

const RETRY_DELAY_MS = 100;

/** Requests `url` until its server answers, with any status, or until `signal` aborts. */
export function waitForResponse(url: string, signal?: AbortSignal): Promise<string> {
  return retry(async () => (await fetch(url, { signal })).text(), {
    delay: RETRY_DELAY_MS,
    signal,
  });
}
