import { REFUSAL_STATUSES } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import type { Route } from './route.ts';

const UUID_SCHEMA = { type: 'string', format: 'uuid' };

const PROBLEM_SCHEMA = {
  type: 'object',
  required: ['status', 'code'],
  properties: {
    status: { type: 'integer' },
    code: { enum: Object.keys(REFUSAL_STATUSES) },
    reason: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    figures: { type: 'object' },
    attemptsLeft: { type: 'integer' },
    retryAfterSeconds: { type: 'integer' },
  },
};

const RESPONSES = {
  200: { description: 'Done', content: { 'application/json': { schema: { type: 'object' } } } },
  '4XX': {
    description: 'Refused',
    content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
  },
  '5XX': { description: 'The outcome is unknown: retry with the same key, or resolve it' },
};

interface ObjectJsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

function toJsonSchema(fields: Joi.SchemaMap): ObjectJsonSchema {
  return Joi.object(fields)['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeParameters(path: string, route: Route): object[] {
  const { properties = {}, required = [] } = toJsonSchema(route.query ?? {});
  const pathNames = path.match(/(?<=:)\w+/g) ?? [];
  const headerNames = route.idempotent ? ['Idempotency-Key'] : [];
  return [
    ...pathNames.map((name) => ({ name, in: 'path', required: true, schema: UUID_SCHEMA })),
    ...headerNames.map((name) => ({ name, in: 'header', required: true, schema: UUID_SCHEMA })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

export function buildOpenApiDocument(routes: Record<string, Route>, title: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(routes)) {
    const [method, path] = name.split(' ') as [string, string];
    const pathItem = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[method.toLowerCase()] = {
      summary: route.summary,
      'x-callers': route.access.callerKinds,
      security: route.access.callerKinds.includes('anonymous') ? [] : [{ bearer: [] }],
      parameters: describeParameters(path, route),
      requestBody: route.body && {
        required: true,
        content: { 'application/json': { schema: toJsonSchema(route.body) } },
      },
      responses: RESPONSES,
    };
  }
  return {
    openapi: '3.1.0',
    info: { title, version: '1' },
    paths,
    components: {
      schemas: { Problem: PROBLEM_SCHEMA },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
