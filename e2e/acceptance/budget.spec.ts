import { sellFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { readBalance } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit, openSale } from '../harness/phone-payment.ts';
import { expect, test } from '../harness/phone.ts';

test('check 9: with 1,900 of a blocking budget of 2,000 spent, a payment of 200 is refused', async ({
  phone,
  page,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 4900 });
  const terminal = await createTerminal(server);
  await sellFuel(holder, terminal, 1900);
  await phone.signIn(holder);
  await phone.pressButton(/Set a monthly budget/);
  await phone.getField('Monthly limit').fill('2 000');
  await page.getByRole('switch', { name: 'Block' }).check();
  await phone.pressButton('Save');
  await phone.typePin();
  await expect(phone.getText('1,900 of 2,000 UV')).toBeVisible();

  await openSale(phone, terminal, 200);
  await expect(phone.sheet).toContainText('so it will be refused');
  await confirmDebit(phone);

  await expect(phone.getText('Over budget: this is more than what is left')).toBeVisible();
  expect(await readBalance(holder)).toBe(3000);
});
