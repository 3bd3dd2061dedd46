import { randomUUID } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import { once } from 'es-toolkit';
import { Hono } from 'hono';
import { publicAccess } from './access/public-access.ts';
import { features } from './features.ts';
import { mountRoutes } from './http/mount-routes.ts';
import { buildOpenApiDocument } from './http/openapi.ts';
import { createProblemResponse } from './http/responses.ts';
import { defineRoute, type Route, type Routes } from './http/route.ts';
import { mountWebApps, type WebApps } from './http/web-apps.ts';
import type { Services } from './services.ts';

interface ServiceApi {
  'GET /health': { response: { status: 'ok' } };
  'GET /openapi.json': { response: object };
}

const serviceRoutes: Routes<ServiceApi> = {
  'GET /health': defineRoute({
    summary: 'Answer 200 while the server can reach its database',
    access: publicAccess,
    async handle(_, { database }) {
      await database.raw('select 1');
      return { status: 'ok' as const };
    },
  }),
  'GET /openapi.json': defineRoute({
    summary: 'Describe every route',
    access: publicAccess,
    handle: () => getOpenApiDocument(),
  }),
};

const routeEntries = [{ routes: serviceRoutes }, ...features].flatMap(({ routes }) =>
  Object.entries<Route>(routes),
);

export const routeTable: Record<string, Route> = Object.fromEntries(routeEntries);

const getOpenApiDocument = once(() => buildOpenApiDocument(routeTable, 'Fuel Card'));

export function createApp(services: Services, webApps: WebApps, app: Hono = new Hono()): Hono {
  const duplicate = routeEntries.find(([name, route]) => routeTable[name] !== route);
  if (duplicate) throw new Error(`Two features define the route ${duplicate[0]}`);
  mountRoutes(app, routeTable, services);
  mountWebApps(app, webApps);
  const answerError = (error: unknown): Response =>
    createProblemResponse(error, { requestId: randomUUID(), route: 'unlisted' }, services);
  app.notFound(() => answerError(new RefusalError({ code: 'not_found' })));
  app.onError(answerError);
  return app;
}
