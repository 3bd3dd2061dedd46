import { randomUUID } from 'node:crypto';
import type { Language, Localized } from '@fuel-card/domain/language';
import { SMS_CODE_LENGTH } from '@fuel-card/domain/pin';
import { RefusalError } from '@fuel-card/domain/refusal';
import { toGsmText } from '@fuel-card/domain/sms-text';
import { addSeconds, DAY_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { queryRows } from '../platform/database/connection.ts';
import { countQuotaDelaySeconds } from '../platform/quota-delay.ts';
import { computeHmac, createRandomDigits } from '../platform/secrets.ts';
import type { Services } from '../services.ts';

export const RESEND_DELAY_SECONDS = 60;
const CODE_LIFETIME_MINUTES = 5;
const MAX_SENDS_PER_DAY = 10;
const MAX_ATTEMPT_COUNT = 5;

const MESSAGES: Localized<(code: string, networkName: string) => string> = {
  fr: (code, networkName) =>
    `${code} est votre code ${networkName}, valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
  en: (code, networkName) =>
    `${code} is your ${networkName} code, valid for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone.`,
};

function hashCode(phone: string, code: string, { config }: Services): string {
  return computeHmac(config.pinPepper, 'sms-code', phone, code);
}

/** `recentSends` holds the sends of the last day, oldest first. */
function enforceSendLimits(recentSends: Date[], now: Date): void {
  const limits = [
    { reason: 'daily_sms_limit', send: recentSends.at(-MAX_SENDS_PER_DAY), seconds: DAY_SECONDS },
    { reason: 'resend_delay', send: recentSends.at(-1), seconds: RESEND_DELAY_SECONDS },
  ];
  for (const { reason, send, seconds } of limits) {
    const retryAfterSeconds = countQuotaDelaySeconds(send, seconds, now);
    if (retryAfterSeconds)
      throw new RefusalError({ code: 'rate_limited', reason, retryAfterSeconds });
  }
}

/** Replaces the number's code with a new one, and sends it. */
export async function sendSmsCode(
  phone: string,
  language: Language,
  services: Services,
): Promise<void> {
  const now = services.clock.now();
  const code = createRandomDigits(SMS_CODE_LENGTH);
  await services.database.transaction(async (transaction) => {
    // The upsert locks the row, whether or not it existed.
    const [row] = await transaction('smsCodes')
      .insert({ phone, expiresAt: now })
      .onConflict('phone')
      .merge(['phone'])
      .returning<{ recentSends: Date[] }[]>('recentSends');
    const recentSends =
      row?.recentSends.filter((send) => addSeconds(send, DAY_SECONDS) > now) ?? [];
    enforceSendLimits(recentSends, now);
    await transaction('smsCodes')
      .where({ phone })
      .update({
        codeHash: hashCode(phone, code, services),
        expiresAt: addSeconds(now, CODE_LIFETIME_MINUTES * MINUTE_SECONDS),
        attemptCount: 0,
        recentSends: [...recentSends, now],
      });
  });
  const text = toGsmText(MESSAGES[language](code, services.config.network.name));
  const { status } = await services.sms.send({ to: phone, text, reference: randomUUID() });
  if (status === 'refused') throw new RefusalError({ code: 'sms_refused' });
}

/** Uses up the number's code, or rejects with `code_invalid`. */
export async function consumeSmsCode(
  phone: string,
  code: string,
  services: Services,
): Promise<void> {
  // One statement counts and compares under the row's lock, so parallel guesses get no extra tries.
  const [attempt] = await queryRows<{ isCorrect: boolean }>(
    services.database,
    `update sms_codes set attempt_count = attempt_count + 1, code_hash = nullif(code_hash, ?)
     where phone = ? and code_hash is not null and expires_at > ? and attempt_count < ?
     returning code_hash is null as is_correct`,
    [hashCode(phone, code, services), phone, services.clock.now(), MAX_ATTEMPT_COUNT],
  );
  if (!attempt?.isCorrect) throw new RefusalError({ code: 'code_invalid' });
}
