import { sellFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { expect, test } from '../harness/phone.ts';

test('check 10: converting 120 points adds 600 UV and leaves no points', async ({
  phone,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 12_000 });
  await sellFuel(holder, await createTerminal(server), 12_000);
  await phone.signIn(holder);

  await phone.pressButton('Points');
  await phone.getField('Points to convert').fill('120');
  await expect(phone.getByTestId('conversion-preview')).toContainText('600 UV');
  await phone.pressButton('Convert');
  await confirmDebit(phone);
  await phone.pressButton('Done');

  await expect(phone.balance).toHaveText('600 UV');
  await expect(phone.getByTestId('points-balance')).toHaveText('0 points');
});
