import { REFUSAL_STATUSES, RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { isDatabaseUnavailable } from '../platform/database/errors.ts';
import type { Logger } from '../platform/logger.ts';
import { UnavailableError } from '../platform/unavailable-error.ts';

interface Problem {
  code: string;
  retryAfterSeconds?: number;
}

/** An RFC 9457 problem document. */
function createProblemResponse(status: number, problem: Problem): Response {
  const headers: Record<string, string> = { 'content-type': 'application/problem+json' };
  if (problem.retryAfterSeconds) headers['retry-after'] = String(problem.retryAfterSeconds);
  const title = problem.code.replaceAll('_', ' ');
  return new Response(JSON.stringify({ status, title, ...problem }), { status, headers });
}

export function createRefusalResponse(refusal: Refusal): Response {
  return createProblemResponse(REFUSAL_STATUSES[refusal.code], refusal);
}

/** `route` is the route's pattern. The request's own URL is never logged. */
export function createErrorResponse(error: unknown, route: string, logger: Logger): Response {
  if (error instanceof RefusalError) return createRefusalResponse(error.refusal);
  if (error instanceof UnavailableError || isDatabaseUnavailable(error)) {
    logger.warn({ error, route }, 'service unavailable');
    return createProblemResponse(503, { code: 'unavailable', retryAfterSeconds: 1 });
  }
  logger.error({ error, route }, 'request failed');
  return createProblemResponse(500, { code: 'internal_error' });
}
