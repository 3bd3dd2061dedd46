import { createRequire } from 'node:module';
import { ConfigError } from '@fuel-card/server/platform/config';
import { getLocalUrl, LOOPBACK_ADDRESS } from '../local-url.ts';
import { copyCanvasKit } from './copy-canvaskit.ts';
import { startNodeProcess } from './node-process.ts';
import { PHONE_DIRECTORY } from './phone-directory.ts';
import { waitForResponse } from './wait-for-response.ts';

// Expo's banner would print a second address to open.
const BANNER_PATTERN =
  /Starting|Skipping|Waiting on|Logs for your project|Networking has been|offline mode|headless/i;

/** Runs Expo's dev server for the browser entry of the phone app, on loopback and offline. */
export function startPhoneBundler(port: number): AsyncDisposable {
  copyCanvasKit();
  const expoPath = createRequire(PHONE_DIRECTORY).resolve('expo/bin/cli');
  const expoArguments = ['start', '--web', '--localhost', '--port', String(port)];
  return startNodeProcess({
    name: 'phone',
    // Expo listens on the first address of `localhost`, which must be LOOPBACK_ADDRESS.
    nodeArguments: ['--dns-result-order=ipv4first', expoPath, ...expoArguments],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      // Expo does not watch files under CI.
      CI: '0',
    },
    workingDirectory: PHONE_DIRECTORY,
    hiddenLinePattern: BANNER_PATTERN,
  });
}

/** Metro bundles on demand, so this requests the bundle that the browser will request. */
export async function waitForPhoneBundle(port: number): Promise<void> {
  const url = getLocalUrl(LOOPBACK_ADDRESS, port);
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForResponse(url))?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} has no script element`);
  const response = await fetch(url + bundlePath);
  await response.arrayBuffer();
  if (!response.ok) throw new ConfigError(['The phone app failed to bundle: fix the error above.']);
}
