import { submitSale } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { decodeQrCode } from './phone-qr-code.ts';
import { expect, type Phone } from './phone.ts';

/** From Home, opens Pay. Returns the token that the QR code holds. */
export async function showPaymentCode(phone: Phone) {
  await phone.pressButton(/^(Pay|Payer)$/);
  await phone.typePin();
  return decodeQrCode(phone.page);
}

/** From Home, brings a sale of diesel to the confirm sheet. Returns the terminal's request. */
export async function openSale(phone: Phone, terminal, amountUv: number) {
  const request = await requireSuccess(
    submitSale(terminal, await showPaymentCode(phone), amountUv),
  );
  await expect(phone.sheet).toBeVisible();
  return request;
}

/** From the review step of any debit. */
export async function confirmDebit(phone: Phone, pin?: string) {
  await phone.pressButton(/^(Confirm|Confirmer)$/);
  await phone.typePin(pin);
}
