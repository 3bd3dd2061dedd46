import { SHORT_CODE_LENGTH } from '@fuel-card/domain/payment-request';
import type { Config } from '../../platform/config.ts';
import { computeHmac } from '../../platform/secrets.ts';

export function isShortCode(code: string): boolean {
  return code.length === SHORT_CODE_LENGTH;
}

/** Keyed, since a plain hash of so few digits is reversed by trying them all. */
export function hashShortCode(shortCode: string, config: Config): string {
  return computeHmac(config.pinPepper, 'short-code', shortCode);
}
