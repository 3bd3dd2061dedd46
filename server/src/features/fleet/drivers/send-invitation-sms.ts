import { randomUUID } from 'node:crypto';
import { INVITATION_LIFETIME_DAYS } from '@fuel-card/domain/driver-rules';
import type { Language, Localized } from '@fuel-card/domain/language';
import { toGsmText } from '@fuel-card/domain/sms-text';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { Services } from '../../../services.ts';

/** In any 24 hours, from all companies together. */
const MAX_MESSAGES_PER_NUMBER = 3;

// No text of the owner's goes in: it would reach any number under the network's sender name.
const MESSAGES: Localized<(networkName: string) => string> = {
  fr: (networkName) =>
    `Une entreprise vous invite comme conducteur. Pour répondre, ouvrez l'application ${networkName} avec ce numéro sous ${INVITATION_LIFETIME_DAYS} jours.`,
  en: (networkName) =>
    `A company invites you as a driver. To answer, open the ${networkName} app with this number within ${INVITATION_LIFETIME_DAYS} days.`,
};

/** The invitation stands whatever becomes of the message, and the owner is not told. */
export async function sendInvitationSms(
  phone: string,
  language: Language,
  { database, clock, config, sms }: Services,
): Promise<void> {
  const recentInvitations = await database('drivers')
    .select('id')
    .where({ phone })
    .where('invitedAt', '>', addSeconds(clock.now(), -DAY_SECONDS))
    .limit(MAX_MESSAGES_PER_NUMBER + 1);
  if (recentInvitations.length > MAX_MESSAGES_PER_NUMBER) return;
  const text = toGsmText(MESSAGES[language](config.network.name));
  await sms.send({ to: phone, text, reference: randomUUID() });
}
