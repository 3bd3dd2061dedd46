import { createPhone, PIN, readSmsCode } from '@fuel-card/server/testing/fixtures';
import { submitSale } from '@fuel-card/server/testing/fuel-fixtures';
import { createTerminal, settleTopUp } from '../harness/api-fixtures.ts';
import { decodeQrCode } from '../harness/phone-qr-code.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test, type Phone } from '../harness/phone.ts';

const VARIANTS = [
  { name: 'light', options: {} },
  { name: 'small-french-dark', options: SMALL_FRENCH_DARK_PHONE },
];

async function auditSignUp(phone: Phone, server, auditScreen) {
  const phoneNumber = createPhone();
  await phone.openApp();
  await phone.getField(/mobile/i).pressSequentially(phoneNumber.slice('+229'.length));
  await auditScreen('welcome');
  await phone.pressButton(/code/);
  await expect(phone.sheet).toBeVisible();
  await auditScreen('code');
  await phone.getField(/SMS/).fill(await readSmsCode(server, phoneNumber));
  await phone.getField(/Full name|Nom complet/).fill('Awa Dossou');
  await phone.pressButton(/Continue/);
  await auditScreen('profile');
  await phone.getField(/City|Ville/).fill('Cotonou');
  await phone.pressButton(/Continue/);
  await phone.typePin('1234');
  await auditScreen('create-pin');
  await phone.typePin(PIN + PIN);
  await expect(phone.balance).toBeVisible();
  await auditScreen('home-empty');
}

async function auditTopUp(phone: Phone, server, auditScreen) {
  await phone.pressButton(/^(Top up|Recharger)$/);
  await phone.pressButton(/^20.000$/);
  await auditScreen('top-up');
  await phone.pressButton(/Continue/);
  await expect(phone.sheet).toBeVisible();
  await auditScreen('top-up-payer');
  await phone.pressButton(/^Pay.* 20/);
  await expect(phone.getText(/Approve it on|Validez sur/)).toBeVisible();
  await auditScreen('top-up-pending');
  const [{ reference }] = await server.mobileMoney.listCollections(1);
  const { cardId } = await server.database('topUps').where({ id: reference }).first();
  await server.database('cards').where({ id: cardId }).update({ monthlyLimitUv: 15_000 });
  await settleTopUp(server, reference);
  await phone.pressButton(/Done|Terminé/);
}

async function auditPayment(phone: Phone, server, auditScreen) {
  await phone.pressButton(/^(Pay|Payer)$/);
  await expect(phone.getButton('1')).toBeVisible();
  await auditScreen('pay-pin');
  await phone.typePin();
  const token = await decodeQrCode(phone.page);
  await auditScreen('pay-code');
  await submitSale(await createTerminal(server), token, 7500);
  await expect(phone.sheet).toBeVisible();
  await auditScreen('pay-review');
  await phone.pressButton(/^Confirm/);
  await auditScreen('pay-confirm-pin');
  await phone.typePin();
  await expect(phone.receipt).toBeVisible();
  await auditScreen('pay-receipt');
  await phone.pressButton(/Done|Terminé/);
}

for (const { name: variantName, options } of VARIANTS) {
  test.describe(variantName, { tag: '@extended' }, () => {
    test.use(options);

    test('axe finds nothing from Welcome to the first receipt', async ({ phone, server }) => {
      const auditScreen = (name) => phone.auditScreen(`${variantName}-${name}`);
      await auditSignUp(phone, server, auditScreen);
      await auditTopUp(phone, server, auditScreen);
      await auditPayment(phone, server, auditScreen);
      await expect(phone.balance).toBeVisible();
      await auditScreen('home');
      await phone.setOffline(true);
      await auditScreen('home-offline');
    });
  });
}
