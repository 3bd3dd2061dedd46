import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { fileURLToPath } from 'node:url';
import { isRefusal } from '@fuel-card/domain/refusal';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { createServer as createViteServer, type ViteDevServer } from 'vite';
import { requireLoopback } from '../routes/loopback.ts';
import { waitForResponse } from './wait-for-response.ts';

const WEB_APP_DIRECTORIES = ['terminal', 'back-office', 'dev/console'];
const API_RESTART_TIMEOUT_MS = 20_000;

interface FrontServerOptions {
  host: string;
  port: number;
  apiUrl: string;
  phonePort: number;
  /** With a key, the phone in the console uses Stadia Maps instead of its stand-in. */
  stadiaApiKey?: string;
}

function startVite(directory: string, server: Server): Promise<ViteDevServer> {
  return createViteServer({
    root: fileURLToPath(new URL(`../../../${directory}`, import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    server: { middlewareMode: true, ws: { server } },
  });
}

function getConsolePath({ phonePort, stadiaApiKey }: FrontServerOptions): string {
  const query = new URLSearchParams({ phonePort: String(phonePort) });
  if (stadiaApiKey) query.set('stadiaApiKey', stadiaApiKey);
  return `/dev/console/?${query.toString()}`;
}

/** Holds the request while the API restarts after an edit. */
async function forwardToApi(request: Request, apiUrl: string): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  try {
    await waitForResponse(`${apiUrl}/health`, AbortSignal.timeout(API_RESTART_TIMEOUT_MS));
    return await proxy(apiUrl + pathname + search, { raw: request, redirect: 'manual' });
  } catch {
    return new Response('The API did not answer: see the output of npm run dev.', { status: 502 });
  }
}

/** The one address of `npm run dev`: Vite serves the web apps, and the API gets the rest. */
export async function startFrontServer(options: FrontServerOptions): Promise<AsyncDisposable> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  const viteServers = await Promise.all(WEB_APP_DIRECTORIES.map((path) => startVite(path, server)));

  // The API sees only this proxy's address, so the caller's is checked here.
  app.use('/dev/*', requireLoopback);
  app.get('/', requireLoopback, (context) => context.redirect(getConsolePath(options)));
  for (const { config, middlewares } of viteServers) {
    app.get(config.base.slice(0, -1), (context) => context.redirect(config.base));
    // The API has routes under /terminal/ too, which unlike Vite's paths are plain words.
    app.get(`${config.base}*`, (context, next) => {
      if (/^[\w/-]+\w$/.test(context.req.path)) return next();
      middlewares(context.env.incoming, context.env.outgoing);
      return Promise.resolve(RESPONSE_ALREADY_SENT);
    });
  }
  app.all('*', (context) => forwardToApi(context.req.raw, options.apiUrl));
  app.onError((error, context) => {
    if (isRefusal(error, 'not_found')) return context.notFound();
    throw error;
  });
  await once(server.listen(options.port, options.host), 'listening');

  return {
    async [Symbol.asyncDispose]() {
      server.close().closeAllConnections();
      await Promise.all(viteServers.map((viteServer) => viteServer.close()));
    },
  };
}
