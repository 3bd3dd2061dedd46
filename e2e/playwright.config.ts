import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';

const WEB_APP_SPECS = [
  'back-office/*.spec.ts',
  'forecourt/{connection,sale-entry,screens,setup}.spec.ts',
];

// The timeouts are sized for a loaded machine. Only a failing test waits that long.
export default defineConfig({
  testMatch: /\.(?:spec|test)\.ts$/,
  globalSetup: './harness/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // The extra worker uses the time that the others spend waiting for frames and timers. Each one
  // has a server, and PostgreSQL allows only 100 connections by default.
  workers: Math.min(3, availableParallelism() + 1),
  projects: [
    // Keeps one worker busy while the others wait for the phone app's build.
    { name: 'web-apps', testMatch: WEB_APP_SPECS, workers: 1 },
    { name: 'phone', testIgnore: WEB_APP_SPECS },
  ],
  // Node strips the types of these workspaces faster than Playwright's Babel does.
  build: { external: [join(import.meta.dirname, '../{dev,domain,server}/**')] },
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    timezoneId: 'Africa/Porto-Novo',
    // Otherwise each click waits for the transition of a dialog or a menu.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
