import { RefusalError } from '@fuel-card/domain/refusal';
import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config.ts';

/** Generating a statement counts as this many ordinary requests. */
const DOCUMENT_REQUEST_WEIGHT = 60;

/** Counts one use for `key`, and rejects with `rate_limited` past the limit. */
type RateLimit = (key: string) => Promise<unknown>;

/** These shed load, and count per process. A quota that protects money is a database column. */
export interface RateLimits {
  countAddressRequest: RateLimit;
  countSessionRequest: RateLimit;
  countAddressSms: RateLimit;
  countDocumentRequest: RateLimit;
}

function createRateLimit(points: number, duration: number): RateLimit {
  const limiter = new RateLimiterMemory({ points, duration });
  return (key) =>
    limiter.consume(key).catch((rejection: unknown) => {
      const retryAfterSeconds = Math.ceil((rejection as RateLimiterRes).msBeforeNext / 1000);
      throw new RefusalError({ code: 'rate_limited', retryAfterSeconds });
    });
}

export function createRateLimits(config: Config): RateLimits {
  const documentsPerMinute = Math.ceil(
    config.requestsPerSessionPerMinute / DOCUMENT_REQUEST_WEIGHT,
  );
  return {
    countAddressRequest: createRateLimit(config.requestsPerAddressPerMinute, MINUTE_SECONDS),
    countSessionRequest: createRateLimit(config.requestsPerSessionPerMinute, MINUTE_SECONDS),
    countAddressSms: createRateLimit(config.smsPerAddressPerHour, HOUR_SECONDS),
    countDocumentRequest: createRateLimit(documentsPerMinute, MINUTE_SECONDS),
  };
}
