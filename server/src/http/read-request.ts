import { RefusalError } from '@fuel-card/domain/refusal';
import { isPlainObject, mapValues, omitBy } from 'es-toolkit';
import type { Context, Env } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { computeHmac } from '../platform/secrets.ts';
import { UUID_PATTERN } from './schemas.ts';
import { createFieldError } from './validate.ts';

export async function enforceBodyLimit(
  context: Context<Env, string>,
  maxBodyBytes: number,
): Promise<void> {
  const refuseBody = (): never => {
    throw new RefusalError({ code: 'payload_too_large', figures: { maxBodyBytes } });
  };
  if (context.req.header('transfer-encoding')) {
    // Only a chunked body needs counting, which builds a stream and is slow.
    await bodyLimit({ maxSize: maxBodyBytes, onError: refuseBody })(context, () =>
      Promise.resolve(),
    );
  } else if (Number(context.req.header('content-length')) > maxBodyBytes) {
    refuseBody();
  }
}

export function readJsonBody(context: Context): Promise<unknown> {
  return context.req.json().catch(() => {
    throw createFieldError('body', 'invalid_json');
  });
}

export function readPathIds(context: Context): Record<string, string> {
  return mapValues(context.req.param(), (id: string) => {
    if (!UUID_PATTERN.test(id)) throw new RefusalError({ code: 'not_found' });
    return id.toLowerCase();
  });
}

/** A parameter with an empty value counts as absent. */
export function readQuery(context: Context): object {
  return omitBy(context.req.query(), (value) => value === '');
}

export function readIdempotencyKey(context: Context): string {
  const key = context.req.header('idempotency-key');
  if (!key) throw createFieldError('Idempotency-Key', 'required');
  if (!UUID_PATTERN.test(key)) throw createFieldError('Idempotency-Key', 'not_a_uuid');
  return key.toLowerCase();
}

/** The same value gives the same form, whatever the order of its fields. */
function toCanonicalForm(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(toCanonicalForm);
  if (!isPlainObject(value)) return value;
  return Object.keys(value)
    .filter((field) => field !== 'pin' && value[field] !== undefined)
    .sort()
    .map((field) => [field, toCanonicalForm(value[field])]);
}

/** Leaves out the PIN. It is keyed, because a body may hold another short code. */
export function computeFingerprint(pepper: string, route: string, input: object): string {
  return computeHmac(pepper, 'fingerprint', route, JSON.stringify(toCanonicalForm(input)));
}
