import { RefusalError } from '@fuel-card/domain/refusal';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';

const LOOPBACK_HOST = /^(?:localhost|(?:::ffff:)?127(?:\.\d{1,3}){3}|::1|\[::1\])$/;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST.test(URL.parse(url)?.hostname ?? '');
}

/**
 * `/dev/*` reveals sign-in codes and creates money. Besides a remote peer, this refuses a tunnel
 * (`X-Forwarded-For`), DNS rebinding (`Host`) and another site in the same browser (`Origin`).
 */
export const requireLoopback: MiddlewareHandler = (context, next) => {
  const { req: request } = context;
  const forwardedAddresses = request.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [getConnInfo(context).remote.address ?? '', ...forwardedAddresses];
  const isLoopback =
    addresses.every((address) => LOOPBACK_HOST.test(address.trim())) &&
    isLoopbackUrl(request.url) &&
    isLoopbackUrl(request.header('origin') ?? request.url);
  if (!isLoopback) throw new RefusalError({ code: 'not_found' });
  return next();
};
