import { globSync } from 'node:fs';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createAnalytics } from '../src/platform/analytics.ts';
import { createConnection } from '../src/platform/connection.ts';
import { ServicesProvider } from '../src/platform/services.tsx';
import { createSession } from '../src/platform/session.ts';
import { stubApi } from './api-stub.ts';
import { HOME, NETWORK, PIN } from './fixtures.ts';
import { createTestDevice } from './test-device.ts';

const ROUTES_DIRECTORY = join(__dirname, '../src/routes');

// Loaded now, because with an empty transform cache it could exceed the first test's timeout.
for (const path of globSync(join(ROUTES_DIRECTORY, '**/_layout.tsx'))) jest.requireActual(path);

const DEFAULT_HANDLERS = {
  'GET /network': () => NETWORK,
  'GET /home': () => HOME,
  'POST /pin/verify': () => ({}),
};

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function typePin(pin = PIN) {
  for (const digit of pin) await fireEvent.press(await screen.findByLabelText(digit));
}

/** Renders the real routes under fake timers, with `handlers` as in `stubApi`. */
export async function renderApp(handlers = {}, { device = createTestDevice(), path = '/' } = {}) {
  const requests = stubApi({ ...DEFAULT_HANDLERS, ...handlers });
  onlineManager.setOnline(true);
  await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider device={device}>{children}</ServicesProvider>,
  });
  return {
    device,
    listBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}

export async function signInOnDevice(device, token: string) {
  const session = createSession(device, createConnection(device), createAnalytics(device.settings));
  await session.completeSignIn(token, PIN);
  return session;
}

/** As `renderApp`, for a holder who is signed in and has entered the PIN. */
export async function renderWallet(
  handlers = {},
  { device = createTestDevice(), path = '/' } = {},
) {
  await signInOnDevice(device, 'token');
  const app = await renderApp(handlers, { device, path });
  await typePin();
  return app;
}
