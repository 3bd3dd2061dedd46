import type { ParseResult } from './parse-result.ts';
import { parsePhone, type CountryCode, type PhoneProblem } from './phone.ts';

export const MIN_PASS_UV = 100;
/** The highest value of the `MAX_PASS_UV` setting. Every SMS template fits this amount. */
export const MAX_PASS_UV_LIMIT = 1_000_000;
export const PASS_LIFETIME_DAYS = 7;
export const MAX_OPEN_PASSES = 5;
/** How many passes a holder may send by SMS in 24 hours, cancelled ones included. */
export const MAX_PASS_SENDS_PER_DAY = 10;
export const PASS_CODE_LENGTH = 12;
/** In hexadecimal digits. A terminal tells a pass from a payment token by this length. */
export const PASS_TOKEN_LENGTH = 40;

/** docs/fuel-pass.md gives the meaning of each status, and the transitions. */
export type PassStatus = 'open' | 'claimed' | 'used' | 'cancelled' | 'expired' | 'lapsed';

/** `accepted` means that the SMS provider took the message, not that it was delivered. */
export type PassSmsStatus = 'pending' | 'accepted' | 'refused' | 'unknown';

/** Whether the pass's amount is still held on the card. */
export function isPassActive(status: PassStatus): boolean {
  return status === 'open' || status === 'claimed';
}

/** Holders may sign in with other countries' numbers, but a pass is never sent abroad. */
export function parseRecipientPhone(
  text: string,
  country: CountryCode,
): ParseResult<string, PhoneProblem> {
  return parsePhone(text, { country, allowedCountries: [country] });
}
