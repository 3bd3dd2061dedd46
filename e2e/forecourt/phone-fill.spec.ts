import { chargeFill } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit, showPaymentCode } from '../harness/phone-payment.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test } from '../harness/phone.ts';
import { createStationTerminal } from '../harness/terminal.ts';

test.use(SMALL_FRENCH_DARK_PHONE);

let terminal;
let fill;

test.beforeEach(async ({ server, phone }) => {
  terminal = await createStationTerminal(server);
  await phone.signIn(await createHolder(server, { balanceUv: 12_000, language: 'fr' }));
  const token = await showPaymentCode(phone);
  fill = await requireSuccess(terminal.post('/terminal/fills', { token, fuelType: 'diesel' }));
});

async function submitCeiling(phone, chipLabel: string) {
  await phone.pressButton(chipLabel);
  await phone.pressButton('Continuer');
  await confirmDebit(phone);
}

test('the screens of a fill are accessible', { tag: '@extended' }, async ({ phone }) => {
  await phone.getField('Montant maximum').waitFor();
  await phone.auditScreen('fill-ceiling');
  await submitCeiling(phone, '10 000');
  await phone.getText('Le pompiste peut servir').waitFor();
  await phone.auditScreen('fill-held');
  await chargeFill(terminal, fill, 8_400);
  await phone.receipt.waitFor();
  await phone.auditScreen('fill-receipt');
});

test('a ceiling above the balance can be lowered without a new code', async ({ phone }) => {
  await submitCeiling(phone, '20 000');
  await phone.getText('Opération refusée').waitFor();
  await phone.pressButton('Fermer');
  await submitCeiling(phone, '10 000');
  await expect(phone.getText('Le pompiste peut servir')).toBeVisible();
});

test('the phone says so when the station voids the fill', async ({ phone }) => {
  await submitCeiling(phone, '10 000');
  await phone.getText('Le pompiste peut servir').waitFor();
  await terminal.post(`/terminal/payment-requests/${fill.id}/void`);
  await expect(phone.getText('La station a annulé ce plein')).toBeVisible();
});
