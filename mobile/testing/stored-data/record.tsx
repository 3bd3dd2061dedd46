import '@shopify/flash-list/jestSetup';
import { readFileSync, writeFileSync } from 'node:fs';
import { formatUv } from '@fuel-card/domain/format';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { stubApi, waitForever } from '../api-stub.ts';
import { PIN } from '../fixtures.ts';
import { pressButton, renderWallet, signInOnDevice, typeText } from '../render-app.tsx';
import { createTestDevice } from '../test-device.ts';
import { readDeviceKey } from './read-device-key.tsx';
import { getRecordingPath } from './release-files.ts';

const RELEASE_NAME = `release-${process.env.RELEASE}`;
const CACHING_PATHS = ['/orders', '/points', '/transfer', '/simulator', '/passes', '/history'];
const PAYER_PHONE = '01 96 12 34 56';

const { now, callers } = JSON.parse(readFileSync(getRecordingPath(RELEASE_NAME, 'server'), 'utf8'));
const { answers } = callers.holder;

/** Lets the queries answer, and the throttled cache be written. */
function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function openScreen(path) {
  await act(() => router.navigate(path));
  await advanceTimers();
}

async function signOutUnanswered(device) {
  stubApi({ 'POST /auth/sign-out': waitForever });
  const session = await signInOnDevice(device, 'previous-token');
  await session.signOut();
}

async function fillCart(itemName) {
  await openScreen('/shop');
  await pressButton(`Add: ${itemName}`);
  await pressButton(/^Cart/);
  await pressButton('Choose the pickup station');
  await fireEvent.press(await screen.findByTestId('station-row'));
}

async function sendTopUp(operatorName) {
  await openScreen('/top-up');
  await fireEvent.press(await screen.findByRole('radio', { name: new RegExp(operatorName) }));
  await typeText('Amount to pay', '5000');
  await pressButton('Continue');
  await typeText(`${operatorName} number to charge`, PAYER_PHONE);
  await pressButton('Pay 5,000 UV');
  await advanceTimers();
}

test(`records what the app of ${RELEASE_NAME} stores`, async () => {
  jest.useFakeTimers({ now: new Date(now) });
  const device = createTestDevice();
  await signOutUnanswered(device);
  const deviceKey = await readDeviceKey(device);
  const [shopItem] = answers['/shop/items'].items;
  const operator = answers['/operators'].items.at(-1);
  const transactions = answers['/transactions'].items;
  const topUp = transactions.find(({ status }) => status === 'pending');
  const refusedTransfer = transactions.find(({ status }) => status === 'failed');
  const stationName = answers['/orders'].items[0].pickupStationName;
  const readHandlers = Object.entries(answers).map(([path, body]) => [`GET ${path}`, () => body]);
  // The second top-up gets no answer, so its operation stays pending.
  const answerTopUp = jest.fn(waitForever).mockResolvedValueOnce(topUp);
  const handlers = { ...Object.fromEntries(readHandlers), 'POST /top-ups': answerTopUp };
  await renderWallet(handlers, { device });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  for (const path of CACHING_PATHS) await openScreen(path);
  await fireEvent.press(screen.getByText('Consumption'));
  await fillCart(shopItem.name);
  await sendTopUp(operator.name);
  await sendTopUp(operator.name);

  expect(answerTopUp).toHaveBeenCalledTimes(2);
  const [, { headers }] = fetchSpy.mock.calls.findLast(([url]) => url.endsWith('/top-ups'));
  const recording = {
    now,
    secrets: Object.fromEntries(device.secrets.entries),
    storage: Object.fromEntries(device.storage.entries),
    pin: PIN,
    deviceKey,
    authorization: headers.authorization,
    pendingKey: headers['idempotency-key'],
    language: answers['/home'].profile.language,
    pass: answers['/passes'].items.find(({ secret }) => secret),
    cart: { shopItem, stationName },
    payerPhone: PAYER_PHONE,
    textsByPath: {
      '/': formatUv(answers['/home'].availableUv, 'en'),
      '/history': formatUv(-refusedTransfer.amountUv, 'en'),
      '/orders': shopItem.name,
      '/points': String(answers['/points'].pointsBalance),
      '/simulator': answers['/vehicles'].items[0].label,
      '/stations': stationName,
      '/top-up': operator.name,
      '/transfer': answers['/recipients/recent'].items[0].maskedName,
    },
  };
  writeFileSync(getRecordingPath(RELEASE_NAME, 'phone'), `${JSON.stringify(recording, null, 1)}\n`);
});
