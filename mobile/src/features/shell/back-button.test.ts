import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { refuseWith } from '../../../testing/api-stub.ts';
import { pressButton, renderWallet, typePin } from '../../../testing/render-app.tsx';

const DECLINE_ROUTE = 'POST /payment-requests/request/decline';

const TOKEN = { id: 'token', token: 'secret', shortCode: '12345678', expiresInSeconds: 300 };

const FILL_REQUEST = {
  id: 'request',
  kind: 'fill',
  status: 'pending',
  stationName: 'Cotonou Centre',
  fuelType: 'diesel',
  unitPriceUv: 750,
  expiresInSeconds: 120,
};

async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test("Android's back button does not close the screen behind the lock", async () => {
  const verifyPin = jest
    .fn(() => ({}))
    .mockImplementationOnce(refuseWith({ code: 'wrong_pin', attemptsLeft: 4 }));
  await renderWallet({ 'POST /pin/verify': verifyPin }, { path: '/settings' });
  await screen.findByText('Wrong PIN. 4 tries left.');

  await pressBackButton();
  await typePin();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test("Android's back button declines a fill, as the header's arrow does", async () => {
  const { listBodies } = await renderWallet({
    'POST /payment-tokens': () => TOKEN,
    'GET /payment-tokens/token': () => ({ ...TOKEN, status: 'used', request: FILL_REQUEST }),
    [DECLINE_ROUTE]: () => ({}),
  });
  await pressButton('Pay');
  await typePin();
  await screen.findByRole('button', { name: 'Decline' });

  await pressBackButton();

  expect(await screen.findByTestId('balance')).toBeVisible();
  expect(listBodies(DECLINE_ROUTE)).toHaveLength(1);
});

test("Android's back button asks before it closes a new recovery code", async () => {
  await renderWallet({ 'POST /recovery-code': () => ({ recoveryCode: '1234567890123456' }) });
  await pressButton('Settings');
  await pressButton('Recovery code');
  await pressButton(/^Create/);
  await typePin();
  await screen.findByTestId('recovery-code');

  await pressBackButton();
  await pressButton('Leave anyway');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});
