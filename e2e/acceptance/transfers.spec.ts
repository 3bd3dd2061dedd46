import { readBalance } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { enterTransfer } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

test('check 8: on a balance of 1,900, a transfer of 2,500 is rejected and one of 500 arrives', async ({
  phone,
  server,
}) => {
  const recipient = await createHolder(server, { fullName: 'Koffi Agbo' });
  await phone.signIn(await createHolder(server, { balanceUv: 1900 }));

  await enterTransfer(phone, recipient.phone, '2,500');
  await confirmDebit(phone);
  await expect(phone.getText('Insufficient balance. Top up')).toBeVisible();
  expect(await readBalance(recipient)).toBe(0);

  await phone.pressButton('Close');
  await phone.getField('Amount to send').fill('500');
  await phone.pressButton('Continue');
  await confirmDebit(phone);
  await expect(phone.receipt).toContainText('Ko••• Ag•••');
  await phone.pressButton('Done');

  await expect(phone.balance).toHaveText('1,400 UV');
  expect(await readBalance(recipient)).toBe(500);
});
