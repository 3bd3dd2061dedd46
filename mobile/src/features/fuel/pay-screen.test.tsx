import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { refuseWith, waitForever } from '../../../testing/api-stub.ts';
import { FUEL_TRANSACTION, HOME, WRONG_PIN } from '../../../testing/fixtures.ts';
import { pressButton, renderWallet, typePin } from '../../../testing/render-app.tsx';

const CONFIRM_ROUTE = 'POST /payment-requests/request/confirm';
const DECLINE_ROUTE = 'POST /payment-requests/request/decline';
const HOUR_MS = 3_600_000;

const REQUEST = {
  id: 'request',
  kind: 'fixed',
  status: 'pending',
  stationName: 'Cotonou Centre',
  fuelType: 'diesel',
  litres: '4',
  unitPriceUv: 750,
  amountUv: 3000,
  hasPriceMismatch: false,
  expiresInSeconds: 120,
};

function createTokenState(requestFields = {}) {
  return { status: 'used', expiresInSeconds: 290, request: { ...REQUEST, ...requestFields } };
}

async function openPay(readTokenState, handlers = {}) {
  const app = await renderWallet({
    'POST /payment-tokens': () => ({
      id: 'token',
      token: 'secret',
      shortCode: '12345678',
      expiresInSeconds: 300,
    }),
    'GET /payment-tokens/token': () => readTokenState(),
    ...handlers,
  });
  await pressButton('Pay');
  await typePin();
  return app;
}

test("the countdown starts at 5:00 and ignores the phone's clock", async () => {
  await openPay(waitForever);
  await screen.findByText('5:00');

  jest.setSystemTime(Date.now() + HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('4:50')).toBeVisible();
});

test('a code expires on the screen even if the server is silent', async () => {
  await openPay(waitForever);
  await screen.findByText('5:00');

  await act(() => jest.advanceTimersByTime(300_000));

  expect(screen.getByRole('button', { name: 'Generate new' })).toBeVisible();
});

test('after a wrong PIN, the right one still pays', async () => {
  const confirm = jest
    .fn(() => FUEL_TRANSACTION)
    .mockImplementationOnce(refuseWith({ code: 'wrong_pin', attemptsLeft: 4 }));
  await openPay(createTokenState, { [CONFIRM_ROUTE]: confirm });
  await pressButton('Confirm');
  await typePin(WRONG_PIN);
  await screen.findByText('Wrong PIN. 4 tries left.');

  await typePin();

  expect(await screen.findByTestId('receipt')).toHaveTextContent(/Paid.*Cotonou Centre/);
});

test('the review warns of an exceeded budget before the PIN', async () => {
  const budget = { ...HOME.budget, monthlyLimitUv: 2000 };

  await openPay(createTokenState, { 'GET /home': () => ({ ...HOME, budget }) });

  expect(await screen.findByText(/exceeds your budget for the month/)).toBeVisible();
});

test("the review shows the expected cost when the amount does not match the station's price", async () => {
  await openPay(() => createTokenState({ amountUv: 3500, hasPriceMismatch: true }));

  expect(await screen.findByText('At the station’s price, 4 L cost 3,000 UV.')).toBeVisible();
});

test('a refusal gives its reason, and says that the balance is unchanged', async () => {
  await openPay(createTokenState, {
    [CONFIRM_ROUTE]: refuseWith({ code: 'insufficient_balance' }),
  });
  await pressButton('Confirm');

  await typePin();

  expect(await screen.findByText(/Insufficient balance.*was not changed/s)).toBeVisible();
});

test('a request that the station cancels can no longer be confirmed', async () => {
  await openPay(
    jest
      .fn(() => createTokenState({ status: 'cancelled' }))
      .mockReturnValueOnce(createTokenState()),
  );

  await screen.findByText('The station cancelled this request');

  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('Decline tells the server and returns Home', async () => {
  const { listBodies } = await openPay(createTokenState, { [DECLINE_ROUTE]: () => ({}) });

  await pressButton('Decline');

  expect(await screen.findByTestId('balance')).toBeVisible();
  expect(listBodies(DECLINE_ROUTE)).toHaveLength(1);
});
