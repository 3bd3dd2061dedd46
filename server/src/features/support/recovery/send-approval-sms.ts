import { randomUUID } from 'node:crypto';
import type { Localized } from '@fuel-card/domain/language';
import { toGsmText } from '@fuel-card/domain/sms-text';
import { RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import type { Services } from '../../../services.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { usersTable } from '../../../tables/users.ts';

const MESSAGES: Localized<(networkName: string) => string> = {
  fr: (networkName) =>
    `${networkName} : un nouveau code PIN a été demandé. Si ce n'est pas vous, annulez sous ${RECOVERY_WAIT_HOURS} h dans l'application ou contactez l'assistance.`,
  en: (networkName) =>
    `${networkName}: a PIN reset was requested. If this was not you, cancel it in the app or contact support within ${RECOVERY_WAIT_HOURS} hours.`,
};

/** Tells the holder that the wait has started. A push needs data and a signed-in device. */
export async function sendApprovalSms(
  cardId: string,
  { loader, config, sms }: Services,
): Promise<void> {
  const { userId, language } = await loader.getRow(cardsTable.byId, cardId);
  const { phone } = await loader.getRow(usersTable.byId, userId);
  if (!phone) return;
  const text = toGsmText(MESSAGES[language](config.network.name));
  await sms.send({ to: phone, text, reference: randomUUID() });
}
