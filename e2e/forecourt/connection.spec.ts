import { readHome } from '@fuel-card/server/testing/fixtures';
import { authorizeFill, confirmRequest, issueToken } from '@fuel-card/server/testing/fuel-fixtures';
import { expect, test } from '../harness/terminal-test.ts';

/** The server handles the request, and the terminal gets no reply. */
async function dropReply(route) {
  await route.fetch();
  await route.abort();
}

async function confirmTokenRequest(holder, { id }) {
  const { body } = await holder.get(`/payment-tokens/${id}?wait=25`);
  await confirmRequest(holder, body.request);
}

test('a reload after a lost reply returns to the sale that was opened', async ({
  page,
  terminal,
  holder,
}) => {
  const paymentToken = await issueToken(holder);
  await page.route('**/terminal/payment-requests', dropReply);
  await page.route('**/resolve', (route) => route.abort());
  await terminal.scanCode(paymentToken.token);
  await terminal.requestPayment('3000');
  await expect(page.getByText('Checking…')).toBeVisible();

  await page.reload();
  await page.unrouteAll();
  await terminal.expectHeading('Waiting');
  await confirmTokenRequest(holder, paymentToken);
  await terminal.expectHeading('Paid');
});

test('with no connection a sale stays Waiting, until the server says Paid', async ({
  page,
  terminal,
  holder,
}) => {
  const paymentToken = await issueToken(holder);
  await page.route('**/terminal/payment-requests/*', (route) => route.abort());
  await terminal.scanCode(paymentToken.token);
  await terminal.requestPayment('3000');
  await confirmTokenRequest(holder, paymentToken);
  await terminal.expectText('the payment is not confirmed');
  await terminal.expectHeading('Waiting');

  await page.unrouteAll();
  await terminal.expectHeading('Paid');
});

test.describe('the charge of a fill', () => {
  test.beforeEach(async ({ page, terminal, terminalApi, holder }) => {
    await authorizeFill(holder, terminalApi, 10_000);
    await page.reload();
    await terminal.pressButton(/^Up to 10,000/);
  });

  test('is paid once when its reply is lost', async ({ page, terminal, holder }) => {
    await page.route('**/charge', dropReply);
    await terminal.chargeFill('8400');
    await terminal.expectHeading('Paid');
    expect((await readHome(holder)).availableUv).toBe(41_600);
  });

  test('can be sent again when it never arrived', async ({ page, terminal }) => {
    await page.route('**/charge', (route) => route.abort(), { times: 1 });
    await terminal.chargeFill('8400');
    await terminal.expectText('nothing was recorded');
    await terminal.pressButton('Charge 8,400 UV');
    await terminal.expectHeading('Paid');
  });

  test('goes to review when the hold has lapsed', async ({ server, terminal }) => {
    await server.advanceClock(1_800);
    await terminal.expectHeading('The hold has lapsed');
    await terminal.chargeFill('8400');
    await terminal.expectHeading('In review');
  });
});
