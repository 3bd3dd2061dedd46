import { randomUUID } from 'node:crypto';

/** Returns `{ status, body, headers }` for any status. Each request gets a new idempotency key. */
export function createHttpClient(baseUrl, token?) {
  async function send(method, path, body?, { key = randomUUID(), url = baseUrl } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        'idempotency-key': key,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: JSON.parse(await response.text()),
      headers: response.headers,
    };
  }
  return {
    token,
    send,
    get: (path, options?) => send('GET', path, undefined, options),
    post: (path, body?, options?) => send('POST', path, body, options),
    put: (path, body?, options?) => send('PUT', path, body, options),
  };
}

/** For a setup step: returns the body, and throws unless the request succeeded. */
export async function requireSuccess(request) {
  const { status, body } = await request;
  if (status !== 200)
    throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Counts responses by refusal code, with `ok` for a success. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
