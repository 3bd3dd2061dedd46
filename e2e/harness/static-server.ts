import { once } from 'node:events';
import { createAdaptorServer } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves `root` on a free port, with `index.html` for every path that is not a file. */
export async function serveSinglePageApp(root: string, host: string) {
  const app = new Hono().get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const server = createAdaptorServer(app);
  await once(server.listen(0, host), 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
