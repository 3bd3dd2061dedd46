import {
  createPhone,
  readHome,
  readSmsCode,
  requestTopUp,
} from '@fuel-card/server/testing/fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createRecoveryCode, NEW_PIN } from '@fuel-card/server/testing/support-fixtures';
import { readBalance, sendTransfer } from '@fuel-card/server/testing/wallet-fixtures';
import {
  getRow,
  grantApproval,
  openDialog,
  requestApproval,
  submitDialog,
} from '../back-office/books-steps.ts';
import { createHolder, creditCard, getOperator, settleTopUp } from '../harness/api-fixtures.ts';
import { fillForm } from '../harness/back-office.ts';
import { expect, test } from './support-test.ts';

const HOUR_SECONDS = 3_600;

/** Types the new PIN twice in the sheet, which covers another PIN pad, and then signs in with it. */
async function chooseNewPin(phone) {
  for (const digit of NEW_PIN + NEW_PIN) {
    await phone.sheet.getByRole('button', { name: digit, exact: true }).click();
  }
  await expect(phone.getText('PIN reset. Enter it to continue.')).toBeVisible();
  await phone.typePin(NEW_PIN);
}

test('lost phone: the holder freezes the card from another phone, and support lifts the freeze', async ({
  phone,
  backOffice,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 4_900, fullName: '<b>Awa</b> =1+1' });
  const recoveryCode = await createRecoveryCode(holder);

  await phone.openApp();
  await phone.pressButton('Lost your phone?');
  await phone.getField('Number of the lost phone').fill(holder.phone);
  await phone.getField('Recovery code').fill(recoveryCode);
  await phone.pressButton('Freeze the card');
  await phone.pressButton('Done');
  expect((await holder.get('/home')).body.code).toBe('unauthenticated');
  await phone.verifyPhoneNumber(holder.phone);
  await phone.typePin();
  await expect(phone.getText('Card frozen.')).toBeVisible();

  await backOffice.openHolder(holder.phone, '<b>Awa</b> =1+1');
  const dialog = await openDialog(backOffice.main, 'Unfreeze the card');
  await backOffice.submitIdentityCheck(dialog, 'Unfreeze the card');

  await phone.typePin();
  await expect(phone.balance).toHaveText('4,900 UV');
});

test('forgotten PIN: the recovery code that Home offered resets it', async ({ phone, server }) => {
  const holder = await createHolder(server);
  await phone.signIn(holder);
  await phone.pressButton('Create my recovery code');
  await expect(phone.getText('Your spare key')).toBeVisible();
  await phone.pressButton('Create my recovery code');
  await phone.typePin();
  const recoveryCode = await phone.getByTestId('recovery-code').innerText();

  await server.advanceClock(HOUR_SECONDS);
  await phone.openApp();
  await phone.pressButton('Forgot PIN? Help');
  await phone.pressButton('I forgot my PIN');
  await phone.pressButton('Get a code by SMS');
  await phone.getField('SMS code').waitFor();
  await phone.getField('SMS code').fill(await readSmsCode(server, holder.phone));
  await phone.getField('Recovery code').fill(recoveryCode);
  await phone.pressButton('Continue');
  await chooseNewPin(phone);

  await expect(phone.getText(/pays only at a pump until/)).toBeVisible();
});

test('forgotten PIN: an identity check and 72 hours reset it', async ({
  phone,
  backOffice,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 4_900, fullName: 'Bio Sabi' });
  async function openHelp() {
    await phone.openApp();
    await phone.verifyPhoneNumber(holder.phone);
    await phone.pressButton('Forgot PIN? Help');
  }

  await openHelp();
  await phone.pressButton('I forgot my PIN');
  await phone.pressButton('I do not have this code');
  await phone.pressButton('Make the request');
  const requestNumber = await phone.getByTestId('request-number').innerText();

  await backOffice.openPage('/recovery-requests');
  const dialog = await openDialog(getRow(backOffice.page, 'Bio Sabi'), 'Confirm identity');
  await fillForm(dialog, { 'Request number': requestNumber });
  await backOffice.submitIdentityCheck(dialog, 'Confirm identity');
  await server.advanceClock(72 * HOUR_SECONDS);

  await openHelp();
  await phone.pressButton(/My PIN reset request/);
  await chooseNewPin(phone);
  await expect(phone.balance).toHaveText('4,900 UV');
});

test('recycled number: support detaches it, and the owner adds a new one', async ({
  phone,
  backOffice,
  server,
}) => {
  const holder = await createHolder(server, { balanceUv: 4_900 });
  const newPhone = createPhone();
  await phone.signIn(holder);

  await backOffice.openHolder(holder.phone, 'Awa Dossou');
  const dialog = await openDialog(backOffice.main, 'Detach the number');
  await fillForm(dialog, { Reason: 'The operator recycled it' });
  await submitDialog(dialog, 'Detach the number');
  expect(await readBalance(await createHolder(server, { phone: holder.phone }))).toBe(0);

  await phone.tapPush({ link: '/settings/phone' });
  await phone.getField('New number').fill(newPhone);
  await phone.pressButton('Get my code');
  await phone.getField('SMS code').waitFor();
  await phone.getField('SMS code').fill(await readSmsCode(server, newPhone));
  await phone.typePin();

  await expect(phone.getText('Number changed').first()).toBeVisible();
  await expect(phone.balance).toHaveText('4,900 UV');
});

test('wrong transfer: the recipient sends part back, and staff reverse the rest', async ({
  phone,
  backOffice,
  server,
}) => {
  const sender = await createHolder(server, { balanceUv: 4_900, fullName: 'Sènami Houngbo' });
  const recipient = await createHolder(server);
  await requireSuccess(sendTransfer(sender, recipient, 4_900));
  await requireSuccess(sendTransfer(recipient, await createHolder(server), 900));

  await phone.signIn(recipient);
  await phone.pressButton(/Transfer received/);
  await phone.pressButton('Send it back');
  await phone.pressButton('Confirm');
  await phone.typePin();
  await expect(phone.sheet.getByTestId('receipt')).toContainText('4,000');

  await creditCard(server, recipient, 9_800);
  await backOffice.openHolder('senami houngbo', 'Sènami Houngbo');
  const transferRow = getRow(backOffice.page, 'Returned: 4,000 UV');
  await expect(transferRow).toBeVisible();
  await backOffice.auditPage('holder');
  await requestApproval(await openDialog(transferRow, 'Reverse'), 'CALL-4');
  await backOffice.openPage('/approvals', 'finance');
  await grantApproval(backOffice.page, 'CALL-4');

  expect(await readHome(sender)).toMatchObject({ balanceUv: 4_900, monthSpendUv: 0 });
});

test('charged but not credited: support asks the gateway again', async ({
  phone,
  backOffice,
  server,
}) => {
  const holder = await createHolder(server, { fullName: 'Reine Agbo' });
  const topUp = await requireSuccess(requestTopUp(holder, await getOperator(holder), 5_000));
  // The operator settles it after the server has stopped polling, and sends no callback.
  await server.advanceClock(73 * HOUR_SECONDS);
  await settleTopUp(server, topUp.id, { status: 'succeeded', callback: false });

  await phone.signIn(holder);
  await phone.pressButton(/Top-up/);
  await phone.pressButton('Charged but not credited?');
  await phone.getField('Reference (optional)').fill('MP-4242');
  await phone.pressButton('Send the report');
  await expect(phone.getText('Report in progress')).toBeVisible();

  await backOffice.openPage('/top-up-reports');
  await getRow(backOffice.page, 'MP-4242').getByRole('link').click();
  await backOffice.main.getByRole('button', { name: 'Ask the gateway again' }).click();
  await expect(getRow(backOffice.page, 'Status query')).toContainText('Card credited');
  await backOffice.auditPage('top-up');

  await phone.openApp(`/transactions/${topUp.id}`);
  await phone.typePin();
  await expect(phone.getText('Report resolved')).toBeVisible();
  expect(await readBalance(holder)).toBe(4_900);
});
