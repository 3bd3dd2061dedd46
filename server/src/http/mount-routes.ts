import { randomUUID } from 'node:crypto';
import type { Context, Env, Hono } from 'hono';
import Joi from 'joi';
import { getKeyId } from '../operations/idempotency.ts';
import type { Services } from '../services.ts';
import { createAddressResolver } from './client-address.ts';
import {
  computeFingerprint,
  enforceBodyLimit,
  readIdempotencyKey,
  readJsonBody,
  readPathIds,
  readQuery,
} from './read-request.ts';
import { createJsonResponse, createProblemResponse } from './responses.ts';
import type { Route } from './route.ts';
import { validateInput } from './validate.ts';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

/** Every request passes the same steps: rate limit, authentication, size limit, validation. */
function createHandler(
  name: string,
  route: Route,
  services: Services,
): (context: Context<Env, string>) => Promise<Response> {
  const { config, rateLimits, logger } = services;
  const getClientAddress = createAddressResolver(config.trustedProxies);
  const querySchema = route.query && Joi.object(route.query);
  const bodySchema = route.body && Joi.object(route.body).required();
  const queryOptions = { convert: true, context: { network: config.network } };
  const bodyOptions = { ...queryOptions, convert: false };

  return async (context) => {
    const label = { requestId: randomUUID(), route: name };
    try {
      const clientAddress = getClientAddress(context);
      await rateLimits.countAddressRequest(clientAddress);
      const token = /^Bearer (.+)/i.exec(context.req.header('authorization') ?? '')?.[1] ?? '';
      const caller = await route.access.authenticate(token, services);
      await enforceBodyLimit(context, route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);

      const params = readPathIds(context);
      const query = querySchema && validateInput(querySchema, readQuery(context), queryOptions);
      const body =
        bodySchema && validateInput(bodySchema, await readJsonBody(context), bodyOptions);
      const key = route.idempotent && {
        id: getKeyId(caller.id, readIdempotencyKey(context)),
        fingerprint: computeFingerprint(config.pinPepper, name, { params, body }),
      };

      const request = { params, query, body, key, caller, clientAddress, context };
      const answer = await route.handle(request, services);
      logger.debug(label, 'request answered');
      return answer instanceof Response ? answer : createJsonResponse(answer, label);
    } catch (error) {
      return createProblemResponse(error, label, services);
    }
  };
}

export function mountRoutes(app: Hono, routes: Record<string, Route>, services: Services): void {
  for (const [name, route] of Object.entries(routes)) {
    const [method, path] = name.split(' ') as [string, string];
    app.on(method, path, createHandler(name, route, services));
  }
}
