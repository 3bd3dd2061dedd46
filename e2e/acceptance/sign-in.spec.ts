import { createPhone, PIN, WRONG_PIN } from '@fuel-card/server/testing/fixtures';
import { confirmRequest, openRequest } from '@fuel-card/server/testing/fuel-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit, openSale } from '../harness/phone-payment.ts';
import { expect, test } from '../harness/phone.ts';

test('check 1: a new number signs up and reaches an empty Home', async ({ phone }) => {
  await phone.openApp();
  await phone.verifyPhoneNumber(createPhone());
  await phone.getField('Full name').fill('Awa Dossou');
  await phone.getField('City').fill('Cotonou');
  await phone.pressButton('Continue');
  await phone.typePin();
  await phone.typePin();

  await expect(phone.balance).toHaveText('0 UV');
  await expect(phone.getText('No transactions yet – top up to start.')).toBeVisible();
});

test('check 7: five wrong PINs block the card and its debits for 30 minutes', async ({
  phone,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 4900 });
  const terminal = await createTerminal(server);
  await phone.signIn(holder);
  const request = await openRequest(holder, terminal, 750);
  await phone.openApp();

  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'Try again in 30 min']) {
    await phone.typePin(WRONG_PIN);
    await expect(phone.getText(message)).toBeVisible();
  }
  expect((await confirmRequest(holder, request)).body.code).toBe('card_blocked');

  await server.advanceClock(25 * 60);
  await phone.typePin(PIN);
  await expect(phone.getText(/Card blocked .* Try again in \d\smin/)).toBeVisible();

  await server.advanceClock(5 * 60);
  await phone.typePin(PIN);
  await expect(phone.balance).toBeVisible();
  await expect(phone.getText('Card blocked')).toBeHidden();
  await openSale(phone, terminal, 750);
  await confirmDebit(phone);
  await expect(phone.receipt).toContainText('Paid');
});

test('a session that the server has ended returns to Welcome', async ({ phone, server }) => {
  const holder = await createHolder(server);
  await phone.signIn(holder);
  await server
    .database('sessions')
    .where({ cardId: holder.cardId })
    .update({ revokedAt: new Date() });

  await phone.pressButton('Top up');

  await expect(phone.getText('Your session on this phone has ended')).toBeVisible();
});
