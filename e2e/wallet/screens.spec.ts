import { addMonths } from '@fuel-card/domain/month';
import { PIN } from '@fuel-card/server/testing/fixtures';
import { payForFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { sendTransfer, setBudget } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { openLink } from '../harness/phone-wallet.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test, type Phone } from '../harness/phone.ts';

const VARIANTS = [
  { name: 'light', language: 'en', options: {} },
  { name: 'small-french-dark', language: 'fr', options: SMALL_FRENCH_DARK_PHONE },
];

/** The current month first. */
const MONTHLY_SALES_UV = [15_000, 31_500, 22_500, 27_000];

async function createActiveHolder(server, language) {
  const holder = await createHolder(server, { balanceUv: 147_000, language });
  const terminal = await createTerminal(server);
  for (const [monthOffset, amountUv] of MONTHLY_SALES_UV.entries()) {
    const sale = await requireSuccess(payForFuel(holder, terminal, amountUv));
    const month = addMonths(sale.month, -monthOffset);
    await server
      .database('transactions')
      .where({ id: sale.id })
      .update({ month, spendMonth: month });
  }
  const recipient = await createHolder(server, { fullName: 'Koffi Agbo' });
  await requireSuccess(sendTransfer(holder, recipient, 2500, { note: 'Taxi' }));
  await requireSuccess(setBudget(holder, { monthlyLimitUv: 150_000 }));
  return holder;
}

async function auditForms(phone: Phone, auditScreen) {
  await openLink(phone, '/transfer');
  const recentRecipient = phone.getButton(/^Ko•••/);
  await auditScreen('transfer-empty', recentRecipient);
  await recentRecipient.click();
  await phone.pressButton('500');
  await auditScreen('transfer', phone.getText(/(Holder|Titulaire).*Ko•••/));
  await phone.pressButton(/Continue/);
  await auditScreen('transfer-review', phone.sheet);
  await openLink(phone, '/budget');
  await auditScreen('budget', phone.page.getByRole('switch'));
  await openLink(phone, '/points');
  await phone.pressButton(/All my|Tous mes/);
  await auditScreen('points', phone.getByTestId('conversion-preview'));
}

async function auditHistory(phone: Phone, auditScreen) {
  await openLink(phone, '/history');
  await auditScreen('history', phone.getByTestId('paged-list'));
  await phone.pressButton(/^(Statement|Relevé)$/);
  await auditScreen('statement', phone.sheet);
  await phone.pressButton(/Close|Fermer/);
  await phone.page.getByRole('radio', { name: /Cons/ }).click();
  await phone.pressButton(/12 mo/);
  await auditScreen('consumption', phone.page.locator('canvas').first());
  await openLink(phone, '/inbox');
  await auditScreen('inbox', phone.getByTestId('paged-list'));
  await phone.pressButton(/^Transfer.*2.500/);
  await auditScreen('transaction', phone.receipt);
}

async function auditShop(phone: Phone, auditScreen) {
  await openLink(phone, '/shop');
  await phone.pressButton(/^(Add|Ajouter).*Casque/);
  const cartButton = phone.getButton(/^(Cart|Panier)/);
  await auditScreen('shop', cartButton);
  await cartButton.click();
  await phone.pressButton(/^(Choose|Choisir)/);
  await phone.pressButton(/Cotonou Centre/);
  const checkoutButton = phone.getButton(/^(Check out|Commander)$/);
  await auditScreen('cart', checkoutButton);
  await checkoutButton.click();
  await auditScreen('checkout', phone.sheet);
  await confirmDebit(phone);
  await phone.pressButton(/Done|Terminé/);
  await auditScreen('order', phone.getByTestId('pickup-code'));
  await openLink(phone, '/orders');
  await auditScreen('orders', phone.getButton(/Casque/));
}

async function auditSettings(phone: Phone, auditScreen) {
  await openLink(phone, '/settings');
  await auditScreen('settings', phone.getButton(/^Langu/));
  await phone.pressButton(/^Langu/);
  await auditScreen('language', phone.sheet);
  await openLink(phone, '/settings/pin');
  await phone.typePin(PIN + PIN);
  await auditScreen('change-pin', phone.page.getByRole('alert'));
  await openLink(phone, '/settings/devices');
  await auditScreen('devices', phone.getText('Browser'));
  await openLink(phone, '/settings/delete-account');
  await auditScreen('delete-account', phone.getButton(/for good|définitivement/));
  await phone.pressButton(/Get a refund|Me faire rembourser/);
  const requestButton = phone.getButton(/^(Request|Demander)/);
  await auditScreen('refund', requestButton);
  await requestButton.click();
  await confirmDebit(phone);
  await phone.pressButton(/Done|Terminé/);
  await auditScreen('refund-pending', phone.getButton(/^(Cancel|Annuler)/));
}

const AUDITS = {
  forms: auditForms,
  history: auditHistory,
  shop: auditShop,
  settings: auditSettings,
};

for (const { name: variantName, language, options } of VARIANTS) {
  test.describe(variantName, { tag: '@extended' }, () => {
    test.use(options);

    for (const [areaName, auditArea] of Object.entries(AUDITS)) {
      test(`axe finds nothing in the ${areaName}`, async ({ phone, server }) => {
        await phone.signIn(await createActiveHolder(server, language));
        await auditArea(phone, async (screenName, loadedElement) => {
          await expect(loadedElement).toBeVisible();
          await phone.auditScreen(`${variantName}-${screenName}`);
        });
      });
    }
  });
}
