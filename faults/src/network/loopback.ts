import { once } from 'node:events';
import { createServer as createHttpServer, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Scope } from '../scope.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns the port that the system chose. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  await using server = createServer();
  return await listenOnLoopback(server);
}

/** Serves the JSON that `handleRequest` returns, or 404 for undefined. Returns the base URL. */
export async function startJsonServer(
  { cleanup }: Scope,
  handleRequest: (request: IncomingMessage, body: unknown) => object | undefined,
): Promise<string> {
  const server = createHttpServer((request, response) => {
    text(request)
      .then((body) => {
        const answer = handleRequest(request, body ? JSON.parse(body) : undefined);
        response.writeHead(answer ? 200 : 404, { 'content-type': 'application/json' });
        response.end(JSON.stringify(answer ?? {}));
      })
      .catch(() => response.writeHead(400).end());
  });
  cleanup.defer(() => server.close().closeAllConnections());
  return getLoopbackUrl(await listenOnLoopback(server));
}
