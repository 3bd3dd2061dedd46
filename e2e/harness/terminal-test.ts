import { createHolder } from './api-fixtures.ts';
import { createStationTerminal, openTerminal, TERMINAL_VIEWPORT } from './terminal.ts';
import { test as baseTest } from './test.ts';

export { expect } from './test.ts';

interface TerminalFixtures {
  /** The API client of a ready terminal at a new station. */
  terminalApi: Awaited<ReturnType<typeof createStationTerminal>>;
  /** That terminal, open in `page`. */
  terminal: Awaited<ReturnType<typeof openTerminal>>;
  /** The API client of a holder with 50,000 UV. */
  holder: Awaited<ReturnType<typeof createHolder>>;
}

/** For tests that drive the terminal in the browser, and the holder through the API. */
export const test = baseTest.extend<TerminalFixtures>({
  viewport: TERMINAL_VIEWPORT,
  // page.route does not see every request of a page that a service worker controls.
  serviceWorkers: 'block',
  terminalApi: async ({ server }, use) => use(await createStationTerminal(server)),
  terminal: async ({ page, terminalUrl, terminalApi }, use) =>
    use(await openTerminal(page, terminalUrl, terminalApi)),
  holder: async ({ server }, use) => use(await createHolder(server, { balanceUv: 50_000 })),
});
