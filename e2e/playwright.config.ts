import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

// The timeouts are sized for a loaded machine. Only a failing test waits that long.
export default defineConfig({
  testMatch: /\.(?:spec|test)\.ts$/,
  globalSetup: './harness/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // A worker may hold two servers of up to 20 connections, and PostgreSQL allows 100 by default.
  workers: Math.min(2, availableParallelism()),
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
