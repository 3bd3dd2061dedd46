import { mountRoutes } from '@fuel-card/server/http/mount-routes';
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
export function createDevApp(core: DevCore): Hono {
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
  return app;
}
