import { createHolder, creditCard } from '../harness/api-fixtures.ts';
import { readPhoneStorage } from '../harness/phone-storage.ts';
import { expect, test } from '../harness/phone.ts';

let holder;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server, { balanceUv: 4900 });
  await phone.signIn(holder);
  await phone.waitForCachedText('"balanceUv":4900');
});

test('check 11: in airplane mode, Home shows cached data with its time, and Pay is disabled', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await phone.openApp();
  await phone.typePin();

  await expect(phone.balance).toHaveText('4,900 UV');
  await expect(phone.getText(/Last updated .*\d\d:\d\d/)).toBeVisible();
  await expect(phone.getButton('Pay')).toBeDisabled();
  await expect(phone.getText('Connection needed')).toBeVisible();
});

test('the app refreshes by itself when the connection returns', async ({ phone, server }) => {
  await phone.setOffline(true);
  await expect(phone.getButton('Pay')).toBeDisabled();
  await creditCard(server, holder, 980);

  await phone.setOffline(false);

  await expect(phone.balance).toHaveText('5,880 UV');
  await expect(phone.getButton('Pay')).toBeEnabled();
});

test('when every request hangs, the PIN opens the cached Home with its time', async ({
  phone,
  page,
  server,
}) => {
  await page.route(`${server.url}/**`, () => undefined);
  await page.clock.install();
  await phone.openApp();
  await phone.typePin();
  await expect(phone.balance).toHaveText('4,900 UV');

  await page.clock.fastForward(10_000);

  await expect(phone.getText('Last updated')).toBeVisible();
  await expect(phone.getButton('Pay')).toBeDisabled();
});

test("a second holder on the phone never sees the first one's data", async ({
  phone,
  page,
  server,
}) => {
  const secondHolder = await createHolder(server, { fullName: 'Koffi Agbo' });
  await phone.openApp();
  await phone.pressButton('Use another number');
  await phone.pressButton('Sign out');
  await expect
    .poll(async () => Object.keys(await readPhoneStorage(page)))
    .toEqual(['storage.language']);

  await page.route('**/home', (route) => route.abort());
  await phone.verifyPhoneNumber(secondHolder.phone);
  await phone.typePin();

  await expect(phone.getText('This could not be loaded')).toBeVisible();
  expect(await page.content()).not.toMatch(/Awa Dossou|4,900/);
});
