import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { listItems, placeOrder, readBalance } from '@fuel-card/server/testing/wallet-fixtures';
import { createHolder, createTerminal } from '../harness/api-fixtures.ts';
import { confirmDebit } from '../harness/phone-payment.ts';
import { dropNextReply, openLink } from '../harness/phone-wallet.ts';
import { expect, test } from '../harness/phone.ts';

let holder;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server, { balanceUv: 9800 });
  await phone.signIn(holder);
});

async function createOrder(server) {
  const item = (await listItems(holder, '/shop/items')).find(({ priceUv }) => priceUv === 3000);
  const { stationId } = await createTerminal(server);
  const { id } = await requireSuccess(placeOrder(holder, stationId, [item]));
  return requireSuccess(holder.get(`/orders/${id}`));
}

test('a cart survives a restart, and checks out into an order with a pickup code', async ({
  phone,
}) => {
  await phone.pressButton('Shop');
  await phone.pressButton(/^Add: Huile moto 4/);
  await phone.pressButton(/^Add: Huile moto 4/);
  await phone.waitForCachedText('"qty":2');
  await phone.openApp('/shop/cart');
  await phone.typePin();

  await phone.pressButton('Choose the pickup station');
  await phone.pressButton(/Cotonou Centre/);
  await phone.pressButton('Check out');
  await confirmDebit(phone);
  await phone.pressButton('Done');

  await expect(phone.getByTestId('pickup-code')).toHaveText(/^\d{3} \d{3}$/);
  expect(await readBalance(holder)).toBe(3800);
});

test('an order that was paid while the app was killed empties the cart', async ({
  phone,
  page,
}) => {
  await phone.pressButton('Shop');
  await phone.pressButton(/^Add: Huile moto 4/);
  await phone.pressButton(/^Cart/);
  await phone.pressButton('Choose the pickup station');
  await expect(phone.getButton(/Cotonou Centre/)).toBeVisible();
  await phone.auditScreen('station-picker');
  await phone.pressButton(/Cotonou Centre/);
  await phone.waitForCachedText('"qty":1');
  await page.route('**/resolve', (route) => route.abort());
  await dropNextReply(phone, '/orders');
  await phone.pressButton('Check out');
  await confirmDebit(phone);
  await expect(phone.getText('Checking…')).toBeVisible();

  await phone.openApp('/shop/cart');
  await page.unroute('**/resolve');
  await phone.typePin();
  await phone.pressButton('Done');

  await expect(phone.getText('Your cart is empty')).toBeVisible();
});

test('cancelling an order returns its money', async ({ phone, server }) => {
  await openLink(phone, `/orders/${(await createOrder(server)).id}`);

  await phone.pressButton('Cancel the order');
  await phone.pressButton('Yes, cancel the order');
  await phone.pressButton('Done');

  await expect(phone.getByTestId('order')).toContainText('Cancelled and refunded');
  expect(await readBalance(holder)).toBe(9800);
});

test('a pickup code that was seen once is shown offline', async ({ phone, server }) => {
  const { id, pickupCode } = await createOrder(server);
  await openLink(phone, `/orders/${id}`);
  await phone.waitForCachedText(`"pickupCode":"${pickupCode}"`);

  await phone.setOffline(true);
  await phone.openApp(`/orders/${id}`);
  await phone.typePin();

  await expect(phone.getByTestId('pickup-code')).toContainText(pickupCode.slice(3));
});
