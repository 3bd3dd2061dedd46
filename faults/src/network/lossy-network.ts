import { Agent, request as createRequest } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Random } from '../random.ts';
import type { Scope } from '../scope.ts';
import { LOOPBACK_HOST } from './loopback.ts';

const DROPPED_REQUEST_PERCENT = 5;
const DROPPED_REPLY_PERCENT = 10;
const REPEATED_REQUEST_PERCENT = 10;
const MAX_REPEAT_DELAY_MS = 100;
const MAX_DISCONNECT_DELAY_MS = 20;

interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface LossyNetwork {
  /** Takes a path as its URL, and sends each request to a random server. */
  fetch: typeof fetch;
  counts: Record<
    'requests' | 'droppedRequests' | 'droppedReplies' | 'repeatedRequests' | 'inFlight',
    number
  >;
  /** The requests that were answered with status 500. An outage must give 503. */
  internalErrors: string[];
}

export function createLossyNetwork(
  { cleanup }: Scope,
  getServerPorts: () => number[],
  random: Random,
): LossyNetwork {
  // node:http takes a fraction of the CPU time of fetch, which would limit the load.
  const agent = new Agent({ keepAlive: true });
  cleanup.defer(() => agent.destroy());
  const internalErrors: string[] = [];
  const counts = {
    requests: 0,
    droppedRequests: 0,
    droppedReplies: 0,
    repeatedRequests: 0,
    inFlight: 0,
  };

  function sendRequest({ method, path, headers, body }: HttpRequest): Promise<Response> {
    const port = random.pickItem(getServerPorts());
    return new Promise((resolve, reject) => {
      createRequest({ host: LOOPBACK_HOST, port, agent, method, path, headers }, (reply) => {
        const status = reply.statusCode;
        if (status === 500) internalErrors.push(`${method} ${path}`);
        const init = { status, headers: { 'content-type': reply.headers['content-type'] ?? '' } };
        const chunks: Buffer[] = [];
        reply.on('data', (chunk: Buffer) => chunks.push(chunk));
        reply.on('end', () => resolve(new Response(Buffer.concat(chunks), init)));
        reply.on('error', reject);
      })
        .on('error', reject)
        .end(body);
    });
  }

  async function deliverRequest(request: HttpRequest, delayMs = 0): Promise<Response> {
    counts.inFlight += 1;
    try {
      if (delayMs > 0) await delay(delayMs);
      return await sendRequest(request);
    } finally {
      counts.inFlight -= 1;
    }
  }

  async function sendWithFaults(path: string, init: Omit<HttpRequest, 'path'>): Promise<Response> {
    const request = { ...init, path };
    counts.requests += 1;
    // Independent of the drops: the only copy that arrives may do so after its key was resolved.
    if (random.drawInteger(1, 100) <= REPEATED_REQUEST_PERCENT) {
      counts.repeatedRequests += 1;
      deliverRequest(request, random.drawInteger(0, MAX_REPEAT_DELAY_MS)).catch(noop);
    }
    const percentile = random.drawInteger(1, 100);
    if (percentile <= DROPPED_REQUEST_PERCENT) {
      counts.droppedRequests += 1;
      throw new Error('Request dropped');
    }
    if (percentile <= DROPPED_REQUEST_PERCENT + DROPPED_REPLY_PERCENT) {
      counts.droppedReplies += 1;
      deliverRequest(request).catch(noop);
      // The failure may precede the commit, so that `resolve` races the operation.
      await delay(random.drawInteger(0, MAX_DISCONNECT_DELAY_MS));
      throw new Error('Reply dropped');
    }
    return deliverRequest(request);
  }

  return { fetch: sendWithFaults as typeof fetch, counts, internalErrors };
}
