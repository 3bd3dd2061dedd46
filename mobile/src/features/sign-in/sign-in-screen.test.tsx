import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { refuseWith } from '../../../testing/api-stub.ts';
import { PIN, WRONG_PIN } from '../../../testing/fixtures.ts';
import {
  pressButton,
  renderApp,
  renderWallet,
  typePin,
  typeText,
} from '../../../testing/render-app.tsx';

async function verifyNumber(next, handlers = {}) {
  const app = await renderApp({
    'POST /auth/otp': () => ({ resendAfterSeconds: 60 }),
    'POST /auth/verify': () => ({ token: 'token', next }),
    'POST /pin': () => ({}),
    ...handlers,
  });
  await typeText('Mobile number', '97 00 00 01');
  await pressButton('Get my code');
  await typeText('SMS code', '123 456');
  return app;
}

test('an old eight-digit number and a spaced code are sent in their clean form', async () => {
  const { listBodies } = await verifyNumber('profile');

  await screen.findByText('Set up your card');
  expect(listBodies('POST /auth/verify')).toEqual([
    { phone: '+2290197000001', code: '123456', deviceName: 'Test phone' },
  ]);
});

test('a refused code shows "Code invalid or expired"', async () => {
  await verifyNumber('profile', { 'POST /auth/verify': refuseWith({ code: 'code_invalid' }) });

  expect(await screen.findByText('Code invalid or expired')).toBeVisible();
});

test('a professional account needs a company name', async () => {
  const { listBodies } = await verifyNumber('profile');
  await typeText('Full name', 'Awa Dossou');
  await typeText('City', 'Cotonou');
  await fireEvent.press(screen.getByRole('radio', { name: 'Professional' }));

  await pressButton('Continue');

  expect(await screen.findByText('This field is required.')).toBeVisible();
  expect(listBodies('POST /profile')).toEqual([]);
});

test('a missing company name does not block a switch back to an individual account', async () => {
  await verifyNumber('profile', { 'POST /profile': () => ({}) });
  await typeText('Full name', 'Awa Dossou');
  await typeText('City', 'Cotonou');
  await fireEvent.press(screen.getByRole('radio', { name: 'Professional' }));
  await pressButton('Continue');
  await screen.findByText('This field is required.');

  await fireEvent.press(screen.getByRole('radio', { name: 'Individual' }));
  await pressButton('Continue');

  expect(await screen.findByText('Create your PIN')).toBeVisible();
});

test('a new PIN is not sent unless its confirmation matches', async () => {
  const { listBodies } = await verifyNumber('create_pin');

  await typePin(PIN + WRONG_PIN);

  expect(screen.getByText('The two PINs are different. Start again.')).toBeVisible();
  expect(listBodies('POST /pin')).toEqual([]);
});

test('a confirmed PIN opens Home', async () => {
  await verifyNumber('create_pin');

  await typePin(PIN + PIN);

  expect(await screen.findByTestId('balance')).toHaveTextContent('4,900 UV');
});

test("the server's refusal hides Home again after the keychain has opened it", async () => {
  const lockout = { code: 'card_blocked', reason: 'pin_lockout', retryAfterSeconds: 600 };

  await renderWallet({ 'POST /pin/verify': refuseWith(lockout) });

  expect(await screen.findByText(/Try again in 10 min/)).toBeVisible();
  expect(screen.queryByTestId('balance')).toBeNull();
});
