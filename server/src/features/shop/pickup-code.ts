import { PICKUP_CODE_LENGTH } from '@fuel-card/domain/shop';
import type { Config } from '../../platform/config.ts';
import { computeHmac } from '../../platform/secrets.ts';

/** Derived from the pepper, so the holder can read it again although the database never holds it. */
export function computePickupCode(orderId: string, config: Config): string {
  const digest = Buffer.from(computeHmac(config.pinPepper, 'pickup-code', orderId), 'base64url');
  return String(digest.readBigUInt64BE())
    .padStart(PICKUP_CODE_LENGTH, '0')
    .slice(-PICKUP_CODE_LENGTH);
}
