import { mountRoutes } from '@fuel-card/server/http/mount-routes';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createStadiaApp } from '../stand-ins/stadia/stadia-app.ts';
import { createCheckoutApp } from './checkout-page.ts';
import { createDevRoutes, type DevCore } from './dev-routes.ts';
import { isLoopbackUrl, requireLoopback } from './loopback.ts';

// The phone app's browser entry is served from another loopback port.
const allowLoopbackOrigin = cors({
  origin: (origin) => (isLoopbackUrl(origin) ? origin : null),
  exposeHeaders: ['*'],
  maxAge: 3_600,
});

/** What `dev/` adds in front of the server's own routes. */
export function createDevApp(core: DevCore, consoleDirectory?: string): Hono {
  const { services, standIns, clock } = core;
  clock.subscribeToAdvances(services.wakeListener, services.logger);

  const app = new Hono();
  app.use(async (context, next) => {
    await clock.waitForReload();
    return context.req.header('origin') ? allowLoopbackOrigin(context, next) : next();
  });
  app.use('/dev/*', requireLoopback);
  mountRoutes(app, createDevRoutes(core), services);
  app.route('/dev/checkout', createCheckoutApp(standIns.mobileMoney, services.logger));
  app.route('/dev/stadia', createStadiaApp());
  if (consoleDirectory) {
    // Not one of the server's `webApps`, whose content security policy refuses the phone's frame.
    const rewriteRequestPath = (path: string): string => path.replace('/dev/console', '');
    app.get('/dev/console/*', serveStatic({ root: consoleDirectory, rewriteRequestPath }));
  }
  return app;
}
