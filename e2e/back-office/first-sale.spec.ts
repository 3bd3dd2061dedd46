import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { generateTotpCode } from '@fuel-card/server/access/staff-totp';
import { createHolder, PIN, requestTopUp } from '@fuel-card/server/testing/fixtures';
import { payForFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { createHttpClient, requireSuccess } from '@fuel-card/server/testing/http-client';
import { STAFF_PASSWORD } from '@fuel-card/server/testing/staff-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import { settleTopUp } from '../harness/api-fixtures.ts';
import { buildApp } from '../harness/app-builds.ts';
import { expectPageTitle, fillForm, openMenuEntry } from '../harness/back-office.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

const CREATE_ADMIN_PATH = fileURLToPath(
  new URL('../../server/src/commands/create-admin.ts', import.meta.url),
);

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function readSecret(page, dialogTitle) {
  const secret = await page
    .getByRole('dialog', { name: dialogTitle })
    .getByRole('code')
    .innerText();
  await saveScreenshot(page, `back-office-${dialogTitle}`);
  await clickButton(page, 'Close');
  return secret;
}

async function enrolFirstAdmin(page, server) {
  const output = execFileSync(
    process.execPath,
    [CREATE_ADMIN_PATH, 'reine@example.com', 'Reine Adjovi'],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
      encoding: 'utf8',
    },
  );
  await page.goto(server.url + output.match(/\/back-office\S+/)[0]);
  const totpSecret = (await page.getByRole('code').innerText()).replaceAll(' ', '');
  await expectAccessible(page);
  await saveScreenshot(page, 'back-office-enrolment', { fullPage: true });
  await fillForm(page, {
    'New password': STAFF_PASSWORD,
    'Repeat the password': STAFF_PASSWORD,
    '6-digit code': generateTotpCode(totpSecret, server.clock.now()),
  });
  await clickButton(page, 'Activate my access');
}

async function createOperator(page) {
  await openMenuEntry(page, 'Operators');
  await page.getByRole('link', { name: 'New operator' }).click();
  await fillForm(page, {
    Name: 'Kora Money',
    Fee: '1,5',
    'Minimum top-up': '100',
    'Maximum top-up': '1 000 000',
  });
  await clickButton(page, 'Save');
  await expectPageTitle(page, 'Operators');
}

async function createStation(page) {
  await openMenuEntry(page, 'Stations');
  await page.getByRole('link', { name: 'New station' }).click();
  await fillForm(page, {
    Name: 'Akpakpa',
    City: 'Cotonou',
    Latitude: '6,37',
    Longitude: '2.45',
    Diesel: '750',
  });
  await page.getByRole('radio', { name: '24/7' }).check();
  await clickButton(page, 'Save');
  await page.getByRole('link', { name: 'Akpakpa' }).click();
}

async function issueForecourtCodes(page) {
  await clickButton(page, 'Pair a terminal');
  await fillForm(page.getByRole('dialog'), { 'Terminal name': 'Pump 1' });
  await clickButton(page, 'Create the code');
  const pairingCode = await readSecret(page, 'Pairing code');
  await clickButton(page, 'Add a supervisor');
  await fillForm(page.getByRole('dialog'), { Name: 'Issa Bio' });
  await clickButton(page, 'Add');
  return { pairingCode, temporaryPin: await readSecret(page, 'Temporary PIN') };
}

async function openTerminal(server, { pairingCode, temporaryPin }) {
  const { credential } = await requireSuccess(
    server.anonymous.post('/terminal/pair', { code: pairingCode }),
  );
  const terminal = createHttpClient(server.url, credential);
  const [supervisor] = (await requireSuccess(terminal.get('/terminal/attendants'))).items;
  const signIn = {
    attendantId: supervisor.id,
    pin: temporaryPin,
    newPin: temporaryPin === PIN ? '7391' : PIN,
  };
  await requireSuccess(terminal.post('/terminal/sign-in', signIn));
  await requireSuccess(terminal.post('/terminal/shifts'));
  return terminal;
}

async function createFundedHolder(server, amount) {
  const holder = await createHolder(server);
  const [operator] = (await requireSuccess(holder.get('/operators'))).items;
  await settleTopUp(server, (await requireSuccess(requestTopUp(holder, operator, amount))).id);
  return holder;
}

test('an empty database reaches its first sale with no SQL', async ({
  page,
  startIsolatedServer,
}) => {
  await buildApp('back-office');
  const server = await startIsolatedServer({ isDatabaseEmpty: true });
  await enrolFirstAdmin(page, server);
  await createOperator(page);
  await createStation(page);
  const terminal = await openTerminal(server, await issueForecourtCodes(page));
  const holder = await createFundedHolder(server, 10_000);

  const sale = await requireSuccess(payForFuel(holder, terminal, 3_000));

  expect(sale).toMatchObject({
    status: 'succeeded',
    counterpartyName: 'Akpakpa',
    balanceAfterUv: 6_850,
  });
  await openMenuEntry(page, 'Terminals');
  await expect(page.getByRole('row', { name: 'Akpakpa Pump 1' })).toContainText('Active');
});
