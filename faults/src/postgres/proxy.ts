import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { listenOnLoopback, LOOPBACK_HOST } from '../network/loopback.ts';
import type { Scope } from '../scope.ts';
import { getPostgresUrl } from './instance.ts';

/** The simple-query message with which knex commits: its type, its length and its text. */
const COMMIT_MESSAGE = 'Q\0\0\0\x0cCOMMIT;\0';

/** One address that follows the primary, as a virtual IP does in production. */
export interface DatabaseProxy {
  url: string;
  /** The next COMMIT reaches PostgreSQL, and its sender is disconnected before the reply. */
  cutNextCommit: () => void;
  getCutCount: () => number;
}

export async function startDatabaseProxy(
  { cleanup }: Scope,
  getPrimaryPort: () => number,
): Promise<DatabaseProxy> {
  let requestedCutCount = 0;
  let cutCount = 0;

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port: getPrimaryPort(), noDelay: true });
    // An error is always followed by `close`.
    client.on('error', noop).on('close', () => upstream.end().resume());
    upstream.on('error', noop).on('close', () => client.destroySoon());
    upstream.pipe(client);
    client.on('data', (chunk) => {
      upstream.write(chunk);
      if (cutCount < requestedCutCount && chunk.includes(COMMIT_MESSAGE)) {
        cutCount += 1;
        upstream.unpipe(client);
        client.resetAndDestroy();
      }
    });
  });
  cleanup.defer(() => void server.close());

  return {
    url: getPostgresUrl(await listenOnLoopback(server)),
    cutNextCommit() {
      requestedCutCount += 1;
    },
    getCutCount: () => cutCount,
  };
}
