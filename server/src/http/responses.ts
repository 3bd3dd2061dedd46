import { REFUSAL_STATUSES, RefusalError } from '@fuel-card/domain/refusal';
import { isDatabaseUnavailable } from '../platform/database/errors.ts';
import { UnavailableError } from '../platform/unavailable-error.ts';
import type { Services } from '../services.ts';

/** Identifies a request in the log. `route` is the pattern: a request's own URL is never logged. */
export interface RequestLabel {
  requestId: string;
  route: string;
}

interface Problem {
  status: number;
  code: string;
  retryAfterSeconds?: number;
}

function createHeaders(contentType: string, { requestId }: RequestLabel): Record<string, string> {
  return {
    'content-type': contentType,
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-request-id': requestId,
  };
}

function toProblem(error: unknown): Problem {
  if (error instanceof RefusalError) {
    return { status: REFUSAL_STATUSES[error.refusal.code], ...error.refusal };
  }
  if (error instanceof UnavailableError || isDatabaseUnavailable(error)) {
    return { status: 503, code: 'unavailable', retryAfterSeconds: 1 };
  }
  return { status: 500, code: 'internal_error' };
}

export function createJsonResponse(answer: object, label: RequestLabel): Response {
  return new Response(JSON.stringify(answer), {
    headers: createHeaders('application/json', label),
  });
}

/** Logs and counts the failure, and returns it as an RFC 9457 problem document. */
export function createProblemResponse(
  error: unknown,
  label: RequestLabel,
  { logger, metrics }: Services,
): Response {
  const problem = toProblem(error);
  const { status, code, retryAfterSeconds } = problem;
  metrics.refusalCount.inc({ route: label.route, code });
  if (status < 500) logger.info({ ...label, code }, 'request refused');
  else logger.error({ ...label, code, error }, 'request failed');

  const headers = createHeaders('application/problem+json', label);
  if (retryAfterSeconds) headers['retry-after'] = String(retryAfterSeconds);
  const title = code.replaceAll('_', ' ');
  return new Response(JSON.stringify({ title, ...problem }), { status, headers });
}
