import { ConfigError, type Environment } from '@fuel-card/server/platform/config';
import which from 'which';

const DEFAULT_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the executable at `CHROMIUM_PATH`, or else the first one found on `PATH`. */
export function findChromium({ CHROMIUM_PATH, PATH }: Environment): string {
  for (const command of CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_COMMANDS) {
    const executablePath = which.sync(command, { path: PATH, nothrow: true });
    if (executablePath) return executablePath;
  }
  const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
  throw new ConfigError([
    `The browser tests found no Chromium ${location}: install it (Debian: sudo apt install chromium), or set CHROMIUM_PATH to its executable.`,
  ]);
}

/** As `findChromium`, but prefers Debian's headless shell on `PATH`, which uses less CPU. */
export function findHeadlessChromium(environment: Environment): string {
  const shellPath = which.sync('chromium-headless-shell', {
    path: environment.PATH,
    nothrow: true,
  });
  return shellPath && !environment.CHROMIUM_PATH ? shellPath : findChromium(environment);
}
