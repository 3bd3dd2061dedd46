import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono, MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

/** The directory of each built web app, keyed by the path that serves it, such as `/terminal`. */
export type WebApps = Record<string, string>;

function createSecurityHeaders(basePath: string): MiddlewareHandler {
  const isTerminal = basePath === '/terminal';
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // The terminal's QR decoder is WebAssembly.
      scriptSrc: isTerminal ? ["'self'", "'wasm-unsafe-eval'"] : ["'self'"],
      // The back office's component library inserts style elements.
      styleSrc: isTerminal ? ["'self'"] : ["'self'", "'unsafe-inline'"],
      imgSrc: isTerminal ? ["'self'", 'data:'] : ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
    permissionsPolicy: { camera: isTerminal ? ['self'] : [], microphone: [], geolocation: [] },
  });
}

export function mountWebApps(app: Hono, webApps: WebApps): void {
  for (const [basePath, root] of Object.entries(webApps)) {
    const serveFile = serveStatic({
      root,
      rewriteRequestPath: (path) => path.slice(basePath.length),
    });
    app.get(basePath, (context) => context.redirect(`${basePath}/`));
    app.get(`${basePath}/*`, createSecurityHeaders(basePath), compress(), (context, next) => {
      // Vite puts a content hash in the name of each file under assets/.
      const isImmutable = context.req.path.startsWith(`${basePath}/assets/`);
      context.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      return serveFile(context, next);
    });
  }
}
