import { readBalance } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { dropNextReply, enterTransfer } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

test('a transfer whose reply is lost ends on its receipt, and is made once', async ({
  phone,
  server,
}) => {
  const sender = await createHolder(server, { balanceUv: 1900 });
  await phone.signIn(sender);
  await enterTransfer(phone, (await createHolder(server)).phone, '500', '<b>Taxi</b>');
  await dropNextReply(phone, '/transfers');

  await confirmDebit(phone);

  await expect(phone.receipt).toContainText('<b>Taxi</b>');
  expect(await readBalance(sender)).toBe(1400);
});
