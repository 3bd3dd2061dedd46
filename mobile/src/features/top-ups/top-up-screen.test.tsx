import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { refuseWith, waitForever } from '../../../testing/api-stub.ts';
import { FUEL_TRANSACTION } from '../../../testing/fixtures.ts';
import { pressButton, renderWallet, typeText } from '../../../testing/render-app.tsx';

const OPERATOR = {
  id: 'operator',
  name: 'Kora Money',
  ratePercent: '2',
  minAmount: 100,
  maxAmount: 1_000_000,
  amountStep: 1,
  requiresOtp: false,
};
const TOP_UP = {
  ...FUEL_TRANSACTION,
  id: 'top-up',
  type: 'topup',
  status: 'pending',
  amountUv: 4900,
  feeUv: 100,
};

function renderTopUp({ path = '/top-up', operator = {}, handlers = {} } = {}) {
  const listOperators = () => ({ items: [{ ...OPERATOR, ...operator }] });
  return renderWallet({ 'GET /operators': listOperators, ...handlers }, { path });
}

test.each(['10 000', '10\u202F000', '10.000', '10,000'])('"%s" is ten thousand', async (text) => {
  await renderTopUp();

  await typeText('Amount to pay', text);

  expect(screen.getByTestId('quote')).toHaveTextContent('Fee (2%)200 UVYou receive9,800 UV');
});

test.each([
  ['10,5', 'Enter a whole number, with no decimals.'],
  ['50', 'With Kora Money, pay at least 100 UV.'],
])('"%s" is refused with the reason', async (text, reason) => {
  await renderTopUp();
  await typeText('Amount to pay', text);

  await pressButton('Continue');

  expect(await screen.findByText(reason)).toBeVisible();
});

test.each([
  { netUv: 2000, amountStep: 1, quote: 'You pay2,041 UVFee (2%)41 UV' },
  { netUv: 2000, amountStep: 5, quote: 'You pay2,045 UVFee (2%)41 UVYou receive2,004 UV' },
  { netUv: 40, amountStep: 1, quote: 'You pay100 UVFee (2%)2 UVYou receive98 UV' },
])(
  'netUv=$netUv in steps of $amountStep quotes the smallest covering amount',
  async ({ netUv, amountStep, quote }) => {
    await renderTopUp({ path: `/top-up?netUv=${netUv}`, operator: { amountStep } });

    expect(await screen.findByTestId('quote')).toHaveTextContent(quote);
  },
);

test("the request carries the displayed fee and the operator's one-time code", async () => {
  const { listBodies } = await renderTopUp({
    operator: { requiresOtp: true },
    handlers: { 'POST /top-ups': () => TOP_UP },
  });
  await typeText('Amount to pay', '5000');
  await pressButton('Continue');
  await typeText('One-time code', '12 34');

  await pressButton('Pay 5,000 UV');

  await screen.findByText('Top-up pending');
  expect(listBodies('POST /top-ups')).toEqual([
    { operatorId: 'operator', amount: 5000, feeUv: 100, phone: '+2290197000001', otp: '1234' },
  ]);
});

test('a changed rate is shown before the holder can pay it', async () => {
  const listOperators = jest
    .fn(() => ({ items: [{ ...OPERATOR, ratePercent: '3' }] }))
    .mockReturnValueOnce({ items: [OPERATOR] });
  await renderTopUp({
    handlers: {
      'GET /operators': listOperators,
      'POST /top-ups': refuseWith({ code: 'figures_changed' }),
    },
  });
  await typeText('Amount to pay', '5000');
  await pressButton('Continue');

  await pressButton('Pay 5,000 UV');

  expect(await screen.findByText(/fee has changed/)).toBeVisible();
  expect(await screen.findAllByText('4,850 UV')).not.toHaveLength(0);
});

test('a USSD code opens the dialer with its # escaped', async () => {
  const progress = {
    transaction: TOP_UP,
    nextAction: { type: 'ussd', ussdCode: '*155#' },
    expiresInSeconds: 600,
  };
  const handlers = { 'GET /top-ups/top-up': ({ query }) => (query ? waitForever() : progress) };
  const { device } = await renderTopUp({ path: '/top-up/top-up', handlers });

  await pressButton('Dial *155#');

  expect(device.openUrl).toHaveBeenCalledWith('tel:*155%23');
});
