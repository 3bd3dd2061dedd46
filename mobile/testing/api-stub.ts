import { REFUSAL_STATUSES, RefusalError } from '@fuel-card/domain/refusal';
import { API_URL } from './test-device.ts';

function createResponse(status, contentType, body) {
  const headers = new Map([['content-type', contentType]]);
  return { status, ok: status === 200, headers, json: async () => body };
}

/** A handler that answers with `refusal`. */
export function refuseWith(refusal) {
  return () => Promise.reject(new RefusalError(refusal));
}

/** A handler that never answers, as a long poll with no news. */
export function waitForever() {
  return new Promise(() => undefined);
}

/**
 * Answers `fetch` from `handlers`, which are keyed as `POST /pin`. A route with no handler fails
 * as a dropped connection does. Returns the list that collects the requests.
 */
export function stubApi(handlers) {
  const requests = [];
  globalThis.fetch = async (url, { method, body }) => {
    const [path, query = ''] = url.slice(API_URL.length).split('?');
    const request = { route: `${method} ${path}`, query, body: body && JSON.parse(body) };
    requests.push(request);
    const handleRequest = handlers[request.route];
    if (!handleRequest) throw new TypeError(`No handler for ${request.route}`);
    try {
      return createResponse(200, 'application/json', await handleRequest(request));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const { refusal } = error;
      return createResponse(REFUSAL_STATUSES[refusal.code], 'application/problem+json', refusal);
    }
  };
  return requests;
}
