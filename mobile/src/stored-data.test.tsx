import '@shopify/flash-list/jestSetup';
import { readFileSync } from 'node:fs';
import { formatDigitGroups } from '@fuel-card/domain/format';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { waitForever } from '../testing/api-stub.ts';
import { pressButton, renderApp, typePin, typeText } from '../testing/render-app.tsx';
import { readDeviceKey } from '../testing/stored-data/read-device-key.tsx';
import { getRecordingPath, listReleaseNames } from '../testing/stored-data/release-files.ts';
import { createTestDevice } from '../testing/test-device.ts';
import { restoreLanguage, useLanguage } from './platform/i18n.ts';

/** With these unanswered, whatever a screen shows comes from the phone's own storage. */
const SILENT_HANDLERS = {
  'GET /network': waitForever,
  'GET /home': waitForever,
  'POST /pin/verify': waitForever,
  'POST /auth/sign-out': waitForever,
};

describe.each(listReleaseNames())('a phone that ran %s', (releaseName) => {
  const recording = JSON.parse(readFileSync(getRecordingPath(releaseName, 'phone'), 'utf8'));
  let device;

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(recording.now) });
    device = createTestDevice();
    for (const storeName of ['secrets', 'storage']) {
      for (const entry of Object.entries(recording[storeName])) {
        device[storeName].entries.set(...entry);
      }
    }
  });

  async function unlockApp(path, handlers = {}) {
    await renderApp({ ...SILENT_HANDLERS, ...handlers }, { device, path });
    await typePin(recording.pin);
  }

  test('sends its session token', async () => {
    await renderApp(SILENT_HANDLERS, { device });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await typePin(recording.pin);

    const [, { headers }] = fetchSpy.mock.calls.find(([url]) => url.endsWith('/pin/verify'));
    expect(headers.authorization).toBe(recording.authorization);
  });

  test('sends its pending sign-out', async () => {
    const { listBodies } = await renderApp(SILENT_HANDLERS, { device });

    await waitFor(() => expect(listBodies('POST /auth/sign-out')).toHaveLength(1));
  });

  test('resolves its pending operation', async () => {
    const route = `POST /operations/${recording.pendingKey}/resolve`;

    await unlockApp('/', { [route]: () => ({ outcome: 'cancelled' }) });

    expect(await screen.findByText(/the operation that was interrupted/)).toBeOnTheScreen();
  });

  test("shows its pass's code after checking the PIN without the server", async () => {
    const { id, secret } = recording.pass;
    await unlockApp(`/passes/${id}`);

    await pressButton('Show the code');
    await typePin(recording.pin);

    expect(await screen.findByText(formatDigitGroups(secret.code))).toBeOnTheScreen();
  });

  test.each(Object.entries(recording.textsByPath))(
    'shows %s from its cache',
    async (path, text) => {
      await unlockApp(path);

      expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
    },
  );

  test('keeps its cart and pickup station', async () => {
    const { shopItem, stationName } = recording.cart;

    await unlockApp('/shop/cart', { 'GET /shop/items': () => ({ items: [shopItem] }) });

    expect(await screen.findByText(shopItem.name)).toBeOnTheScreen();
    expect(screen.getByText(stationName)).toBeOnTheScreen();
  });

  test('keeps its last Mobile Money number', async () => {
    await unlockApp('/top-up');

    await typeText('Amount to pay', '5000');
    await pressButton('Continue');

    expect(await screen.findByDisplayValue(recording.payerPhone)).toBeOnTheScreen();
  });

  test('keeps the key of its recovery request', async () => {
    expect(await readDeviceKey(device)).toBe(recording.deviceKey);
  });

  test("prefers its stored language to the system's", async () => {
    jest
      .spyOn(jest.requireMock('expo-localization'), 'getLocales')
      .mockReturnValueOnce([{ languageCode: 'fr' }]);

    await restoreLanguage(device.storage);

    expect((await renderHook(useLanguage)).result.current).toBe(recording.language);
  });
});
