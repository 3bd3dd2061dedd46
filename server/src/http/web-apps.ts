import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';
import { compress } from 'hono/compress';

/** The directory of each built web app, keyed by the path that serves it, such as `/terminal`. */
export type WebApps = Record<string, string>;

export function mountWebApps(app: Hono, webApps: WebApps): void {
  for (const [basePath, root] of Object.entries(webApps)) {
    const serveFile = serveStatic({
      root,
      rewriteRequestPath: (path) => path.slice(basePath.length),
    });
    app.get(basePath, (context) => context.redirect(`${basePath}/`));
    app.get(`${basePath}/*`, compress(), (context, next) => {
      // Vite puts a content hash in the name of each file under assets/.
      const isImmutable = context.req.path.startsWith(`${basePath}/assets/`);
      context.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      return serveFile(context, next);
    });
  }
}
