import '@shopify/flash-list/jestSetup';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderWallet } from '../../../testing/render-app.tsx';

const OIL = { id: 'oil', name: 'Oil', priceUv: 1000, stock: 2, imageUrl: '' };

/** Adds two of `OIL` to the cart. Returns the catalogue, which a test may then change. */
async function fillCart() {
  const catalogue = { items: [OIL] };
  await renderWallet({ 'GET /shop/items': () => catalogue }, { path: '/shop' });
  await pressButton('Add: Oil');
  await screen.findByText(/^Cart \(1\)/);
  await pressButton('Add: Oil');
  await screen.findByText(/^Cart \(2\)/);
  return catalogue;
}

test('the cart takes no more than the stock', async () => {
  await fillCart();

  expect(screen.getByRole('button', { name: 'Add: Oil' })).toBeDisabled();
});

test('a cart that exceeds the stock is adjusted to it before checkout', async () => {
  const catalogue = await fillCart();
  catalogue.items = [{ ...OIL, stock: 1 }];
  await pressButton(/^Cart/);

  await pressButton('Adjust to the stock');

  expect(await screen.findByTestId('cart-total')).toHaveTextContent('Total1,000 UV');
});

test('the cart says when an item is no longer on sale', async () => {
  const catalogue = await fillCart();
  catalogue.items = [];

  await pressButton(/^Cart/);

  expect(await screen.findByText(/no longer on sale/)).toBeOnTheScreen();
});
