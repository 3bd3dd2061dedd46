import { readFile } from 'node:fs/promises';
import { createPhone } from '@fuel-card/server/testing/fixtures';
import { addDriver } from '@fuel-card/server/testing/fleet-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { decodeQrCode } from '../harness/phone-qr-code.ts';
import { openLink } from '../harness/phone-wallet.ts';
import { createPhoneDriver, expect, PHONE_VIEWPORT, test } from '../harness/phone.ts';
import { createStationTerminal, openTerminal, TERMINAL_VIEWPORT } from '../harness/terminal.ts';
import { COMPANY, openLatestNotice, selectOption, showCompanyCode } from './fleet-steps.ts';

test('an owner runs two drivers, from the invitation to the statement', async ({
  browser,
  server,
  phone: ownerPhone,
  phoneUrl,
  terminalUrl,
}) => {
  test.slow();
  await using koffiPage = await browser.newPage({ viewport: PHONE_VIEWPORT });
  await using senaPage = await browser.newPage({ viewport: PHONE_VIEWPORT });
  await using terminalPage = await browser.newPage({ viewport: TERMINAL_VIEWPORT });
  const koffiPhone = createPhoneDriver(koffiPage, { server, phoneUrl });
  const senaPhone = createPhoneDriver(senaPage, { server, phoneUrl });
  const terminal = await openTerminal(
    terminalPage,
    terminalUrl,
    await createStationTerminal(server),
  );
  const owner = await createHolder(server, COMPANY);
  const koffiNumber = createPhone();

  await test.step('the owner adds a vehicle, and invites a number that has no account', async () => {
    await ownerPhone.signIn(owner);
    await ownerPhone.pressButton(/^My fleet/);
    await ownerPhone.pressButton('Add a vehicle');
    await ownerPhone.getField('Plate').fill('ab 1234 rb');
    await ownerPhone.getField('Tank size').fill('60');
    await ownerPhone.pressButton('Save');
    await ownerPhone.pressButton('Invite');
    await ownerPhone.getField('Name').fill('Koffi');
    await ownerPhone.getField('Phone number').fill(koffiNumber);
    await ownerPhone.getField('Limit per day').fill('10 000');
    await ownerPhone.pressButton('Send the invitation');
    await ownerPhone.typePin();
    await expect(ownerPhone.getText('The driver has 7 days to accept')).toBeVisible();
  });

  await test.step('the driver signs up and accepts', async () => {
    const koffi = await createHolder(server, { phone: koffiNumber, balanceUv: 980 });
    const sena = await addDriver(server, owner, { name: 'Sena' });
    await Promise.all([koffiPhone.signIn(koffi), senaPhone.signIn(sena)]);
    await koffiPhone.pressButton(/Invites you as a driver/);
    await koffiPhone.pressButton('Accept the invitation');
    await expect(koffiPhone.getByTestId('allowance')).toContainText('10,000');
    await koffiPhone.pressButton('Back');
  });

  await test.step("a sale shows the driver no balance, and leaves the driver's own", async () => {
    await terminal.scanCode(await showCompanyCode(koffiPhone, '10 000'));
    await terminal.requestPayment('7500');
    await confirmDebit(koffiPhone);
    await terminal.expectHeading('Paid');
    await expect(koffiPhone.receipt).toContainText('Company card');
    await expect(koffiPhone.receipt).not.toContainText(/balance|Points/);
    await koffiPhone.pressButton('Done');
    await expect(koffiPhone.getButton(/up to 2,500/)).toBeVisible();
    await expect(koffiPhone.balance).toContainText('980');
  });

  await test.step('a refusal names the rule', async () => {
    await terminal.pressButton('New sale');
    await terminal.scanCode(await showCompanyCode(koffiPhone, '10 100'));
    await terminal.requestPayment('6000');
    await confirmDebit(koffiPhone);
    await expect(koffiPhone.getText('Above the daily limit')).toBeVisible();
    await terminal.expectHeading(/Declined/);
  });

  await test.step('an exception lets the sale through', async () => {
    await koffiPhone.pressButton('Ask for an exception');
    await koffiPhone.getText('Request sent').waitFor();
    await openLatestNotice(ownerPhone, server, owner);
    await ownerPhone.pressButton('Allow once');
    await ownerPhone.typePin();
    await koffiPhone.pressButton('Pay now');
    await koffiPhone.typePin();
    await terminal.pressButton('New sale');
    await terminal.scanCode(await decodeQrCode(koffiPage));
    await terminal.requestPayment('6000');
    await confirmDebit(koffiPhone);
    await terminal.expectHeading('Paid');
  });

  await test.step("the second driver's fill warns the owner", async () => {
    await terminal.pressButton('New sale');
    await terminal.scanCode(await showCompanyCode(senaPhone, '10 600'));
    await terminal.requestFill();
    await senaPhone.getField('Maximum amount').fill('60000');
    await senaPhone.pressButton('Continue');
    await confirmDebit(senaPhone);
    await terminal.chargeFill('52500');
    await senaPhone.pressButton('Done');
    await openLatestNotice(ownerPhone, server, owner);
    await expect(ownerPhone.getByTestId('refuel')).toContainText(
      '70 L bought, but the tank holds 60 L.',
    );
  });

  await test.step('a removal stops a code that is already on screen', async () => {
    const token = await showCompanyCode(senaPhone, '10 700');
    await openLink(ownerPhone, '/fleet');
    await ownerPhone.pressButton(/^Sena/);
    await ownerPhone.pressButton('Remove this driver');
    await ownerPhone.pressButton('Remove');
    await ownerPhone.getButton(/^Sena.*Removed/).waitFor();
    await terminal.pressButton('New sale');
    await terminal.scanCode(token);
    await terminal.requestPayment('750');
    await confirmDebit(senaPhone);
    await expect(senaPhone.getText('This company card has been removed.')).toBeVisible();
  });

  await test.step('the statement lists the three sales under their vehicle', async () => {
    await ownerPhone.pressButton('Statement');
    await selectOption(ownerPhone, /^CSV/);
    const [download] = await Promise.all([
      ownerPhone.page.waitForEvent('download'),
      ownerPhone.pressButton('Share the statement'),
    ]);
    const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
    expect(rows).toEqual([
      expect.stringMatching(/^AB 1234 RB,.*,Koffi,.*,10,7500,10000,/),
      expect.stringMatching(/^AB 1234 RB,.*,Koffi,.*,8,6000,10100,/),
      expect.stringMatching(/^AB 1234 RB,.*,Sena,.*,70,52500,10600,/),
    ]);
  });
});
