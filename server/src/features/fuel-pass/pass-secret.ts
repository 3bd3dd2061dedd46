import { PASS_CODE_LENGTH, PASS_TOKEN_LENGTH } from '@fuel-card/domain/pass';
import type { Config } from '../../platform/config.ts';
import { computeHmac } from '../../platform/secrets.ts';
import type { PassRow } from '../../tables/passes.ts';
import type { PassSecret } from './contract.ts';

/** Secrets are derived, so that they can be delivered after a crash without ever being stored. */
function deriveBytes(purpose: string, passId: string, config: Config): Buffer {
  return Buffer.from(computeHmac(config.pinPepper, purpose, passId), 'base64url');
}

export function derivePassCode(passId: string, config: Config): string {
  const value = deriveBytes('pass-code', passId, config).readBigUInt64BE();
  return String(value % 10n ** BigInt(PASS_CODE_LENGTH)).padStart(PASS_CODE_LENGTH, '0');
}

export function derivePassToken(passId: string, config: Config): string {
  return deriveBytes('pass-token', passId, config).toString('hex').slice(0, PASS_TOKEN_LENGTH);
}

export function hashPassCode(phone: string, code: string, config: Config): string {
  return computeHmac(config.pinPepper, 'pass-lookup', phone, code);
}

/** The session that proved the PIN for a kept pass may read its secret again, as after a lost reply. */
export function findPassSecret(
  pass: PassRow,
  sessionId: string,
  config: Config,
): PassSecret | undefined {
  const { id, bearerPhone: phone } = pass;
  if (pass.sessionId !== sessionId || pass.smsStatus || pass.closedAt || !phone) return undefined;
  return { token: derivePassToken(id, config), phone, code: derivePassCode(id, config) };
}
