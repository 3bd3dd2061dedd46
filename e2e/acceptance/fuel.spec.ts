import { readHome } from '@fuel-card/server/testing/fixtures';
import { submitSale } from '@fuel-card/server/testing/fuel-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit, openSale, showPaymentCode } from '../harness/phone-payment.ts';
import { decodeQrCode } from '../harness/phone-qr-code.ts';
import { expect, test, type Phone } from '../harness/phone.ts';

let holder;
let terminal;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server, { balanceUv: 4900 });
  terminal = await createTerminal(server);
  await phone.signIn(holder);
});

/** The server commits the payment. The phone gets no reply, and cannot resolve it yet. */
async function payWithLostReply(phone: Phone) {
  await phone.page.route('**/resolve', (route) => route.abort());
  await phone.page.route('**/confirm', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openSale(phone, terminal, 3000);
  await confirmDebit(phone);
  await expect(phone.getText('Checking…')).toBeVisible();
}

test('check 5: paying 3,000 for 4 L of diesel leaves 1,900, and earns points', async ({
  phone,
}) => {
  await openSale(phone, terminal, 3000);
  await expect(phone.sheet).toContainText(/3,000\sUV.*Cotonou Centre.*Diesel.*4\sL/);

  await confirmDebit(phone);

  await expect(phone.receipt).toContainText(/Paid.*3,000.*Cotonou Centre/);
  await phone.pressButton('Done');
  await expect(phone.balance).toHaveText('1,900 UV');
  await expect(phone.getByTestId('points-balance')).toHaveText('30 points');
});

test('check 6: a code older than 5 minutes is refused, and the app offers a new one', async ({
  phone,
  server,
}) => {
  const expiredToken = await showPaymentCode(phone);

  await server.advanceClock(5 * 60 + 1);

  expect((await submitSale(terminal, expiredToken, 3000)).body.code).toBe('token_expired');
  await phone.pressButton('Generate new');
  await phone.typePin();
  const newToken = await decodeQrCode(phone.page);
  expect((await submitSale(terminal, newToken, 3000)).body.status).toBe('pending');
});

test('a sale costs three requests up to the receipt, repeated waits aside', async ({
  phone,
  page,
}) => {
  const routes: string[] = [];
  await phone.pressButton('Pay');
  await phone.typePin('258');
  page.on('request', (request) => {
    const path = new URL(request.url()).pathname.replace(/[\da-f-]{36}/, ':id');
    const route = `${request.method()} ${path}`;
    const isRepeatedWait = request.url().includes('wait=') && routes.includes(route);
    if (!isRepeatedWait) routes.push(route);
  });

  await phone.typePin('0');
  await submitSale(terminal, await decodeQrCode(page), 3000);
  await confirmDebit(phone);
  await expect(phone.receipt).toBeVisible();

  expect(routes).toEqual([
    'POST /payment-tokens',
    'GET /payment-tokens/:id',
    'POST /payment-requests/:id/confirm',
  ]);
});

test('the QR code decodes in the dark theme', async ({ phone, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  const response = await submitSale(terminal, await showPaymentCode(phone), 3000);

  expect(response.body.status).toBe('pending');
});

test('a lost reply shows "Checking…", then the receipt', async ({ phone, page }) => {
  await payWithLostReply(phone);

  await page.unroute('**/resolve');

  await expect(phone.receipt).toContainText('Paid');
  expect((await readHome(holder)).balanceUv).toBe(1900);
});

test('an app killed during a payment shows its receipt after the PIN', async ({ phone, page }) => {
  await payWithLostReply(phone);

  await phone.openApp();
  await page.unroute('**/resolve');
  await phone.typePin();

  await expect(phone.receipt).toContainText('Paid');
  await phone.pressButton('Done');
  await expect(phone.balance).toHaveText('1,900 UV');
});

test('a holder who leaves "Checking…" still gets the receipt', async ({ phone, page }) => {
  await payWithLostReply(phone);

  await phone.pressButton('Back to Home');
  await expect(phone.balance).toBeVisible();
  await page.unroute('**/resolve');

  await expect(phone.receipt).toContainText('Paid');
});

test('a confirmation that never arrived is reported, and can be sent again', async ({
  phone,
  page,
}) => {
  await page.route('**/confirm', (route) => route.abort(), { times: 1 });
  await openSale(phone, terminal, 3000);
  await confirmDebit(phone);
  await expect(
    phone.getText('Operation not completed – your balance was not changed'),
  ).toBeVisible();

  await phone.pressButton('Try again');
  await confirmDebit(phone);

  await expect(phone.receipt).toContainText('New balance1,900 UV');
});
