import type { Context } from 'hono';
import type Joi from 'joi';
import type { IdempotencyKey } from '../operations/idempotency.ts';
import type { Services } from '../services.ts';
import type { Endpoint } from './endpoint.ts';

/** `sms_session` has proved a phone number but not yet the PIN. `holder` has proved both. */
export type CallerKind = 'anonymous' | 'sms_session' | 'holder' | 'terminal' | `staff_${string}`;

export interface Caller {
  /** Owns the caller's idempotency keys. */
  id: string;
}

/** Who may call a route. */
export interface Access<C extends Caller = Caller> {
  callerKinds: CallerKind[];
  /** `token` is the bearer token, or empty. Rejects with a `RefusalError`. */
  authenticate: (token: string, services: Services) => Promise<C>;
}

type InputPart = 'params' | 'query' | 'body';

export type RouteRequest<E, C> = Pick<E, InputPart & keyof E> &
  (E extends { idempotent: true } ? { key: IdempotencyKey } : unknown) & {
    caller: C;
    clientAddress: string;
    /** For the few routes that need headers or the raw body. */
    context: Context;
  };

interface RouteOptions<C extends Caller> {
  /** One line for the OpenAPI document. */
  summary: string;
  access: Access<C>;
  maxBodyBytes?: number;
}

/** Every path parameter is a UUID, so `params` needs no schema. */
type RouteDefinition<E extends Endpoint, C extends Caller> = RouteOptions<C> &
  Pick<E, 'idempotent' & keyof E> & {
    [Part in ('query' | 'body') & keyof E]-?: Record<keyof NonNullable<E[Part]>, Joi.Schema>;
  } & {
    handle: (
      request: RouteRequest<E, C>,
      services: Services,
    ) => Promise<E['response'] | Response> | E['response'];
  };

export interface Route<E = unknown> extends RouteOptions<Caller> {
  idempotent?: true;
  query?: Joi.SchemaMap;
  body?: Joi.SchemaMap;
  handle: (request: object, services: Services) => Promise<object> | object;
  /** Never set: it lets `defineRoute` infer the endpoint from its position in `Routes`. */
  endpointType?: E;
}

/** One route for each endpoint of a feature's contract. */
export type Routes<Api> = { [Name in keyof Api]: Route<Api[Name]> };

export function defineRoute<E extends Endpoint, C extends Caller>(
  definition: RouteOptions<C> & NoInfer<RouteDefinition<E, C>>,
): Route<E> {
  return definition as unknown as Route<E>;
}
