import { PIN, readHome } from '@fuel-card/server/testing/fixtures';
import { readBalance, requestRefund } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { dropNextReply } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

const NEW_PIN = '7391';

let holder;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server, { balanceUv: 4900 });
  await phone.signIn(holder);
  await phone.pressButton('Settings');
});

test('after a PIN change whose reply is lost, the new PIN unlocks the app offline', async ({
  phone,
}) => {
  await phone.pressButton('Change PIN');
  await phone.typePin(PIN);
  await expect(phone.getText('New PIN')).toBeVisible();
  await dropNextReply(phone, '/pin');
  await phone.typePin(NEW_PIN + NEW_PIN);
  await expect(phone.getText('PIN changed')).toBeVisible();

  await phone.waitForCachedText('"balanceUv":4900');
  await phone.setOffline(true);
  await phone.openApp();
  await phone.typePin(NEW_PIN);

  await expect(phone.balance).toHaveText('4,900 UV');
});

test('a change of language applies to the app and to the profile', async ({ phone, page }) => {
  await phone.pressButton(/Language/);

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(phone.getText('Réglages')).toBeVisible();
  expect((await readHome(holder)).profile.language).toBe('fr');
});

test("signing another device out ends that device's session", async ({ phone }) => {
  await phone.pressButton('Signed-in devices');
  await phone.pressButton(/Unnamed device/);

  await phone.pressButton('Sign the device out');

  await expect(phone.getText('Unnamed device')).toHaveCount(0);
  expect((await holder.get('/home')).status).toBe(401);
});

test('cancelling a refund request restores the balance', async ({ phone }) => {
  await requestRefund(holder, 4900);
  await phone.pressButton('Refund');

  await phone.pressButton('Cancel the request');
  await phone.pressButton('Yes, cancel the request');

  await expect(phone.receipt).toContainText('+4,900 UV');
  expect(await readBalance(holder)).toBe(4900);
});

test('an account with a balance can be deleted only after a refund request', async ({ phone }) => {
  await phone.pressButton('Delete my account');
  await expect(phone.getButton('Delete for good')).toBeDisabled();
  await phone.pressButton('Get a refund');
  await phone.pressButton('Request a refund');
  await confirmDebit(phone);
  await phone.pressButton('Done');
  await phone.pressButton('Back');

  await phone.pressButton('Delete for good');
  await phone.typePin();

  await expect(phone.getField('Mobile number')).toBeVisible();
  expect((await holder.get('/home')).status).toBe(401);
});
