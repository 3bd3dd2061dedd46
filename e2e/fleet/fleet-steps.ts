import { decodeQrCode } from '../harness/phone-qr-code.ts';
import type { Phone } from '../harness/phone.ts';

export const COMPANY = { accountType: 'pro', companyName: 'Transports Dossou', balanceUv: 490_000 };

export function selectOption(phone: Phone, name: string | RegExp) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

/** From Home, chooses the company's card. Ends on the reading of its only vehicle. */
async function chooseCompanyCard(phone: Phone) {
  await phone.pressButton(/^(Pay|Payer)$/);
  await phone.getButton(/^(Personal card|Carte personnelle)/).waitFor();
  await phone.pressButton(/^Transports Dossou/);
}

export async function enterReading(phone: Phone, odometerText: string) {
  await selectOption(phone, /^(Full|Plein)$/);
  await phone.getField(/^(Odometer|Compteur)$/).fill(odometerText);
}

/** From Home. Returns the token that the QR code holds. */
export async function showCompanyCode(phone: Phone, odometerText: string) {
  await chooseCompanyCard(phone);
  await enterReading(phone, odometerText);
  await phone.pressButton(/^Continuer?$/);
  await phone.typePin();
  return decodeQrCode(phone.page);
}

/** Taps the push of the holder's latest notice. */
export async function openLatestNotice(phone: Phone, server, { cardId }) {
  const notice = await server
    .database('notices')
    .where({ cardId })
    .orderBy('sequence', 'desc')
    .first();
  await phone.tapPush({ link: notice.link });
}
